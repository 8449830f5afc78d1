import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { listReceiptSubject } from '../receipts/receipt-lookup';
import { deriveId } from '../records/derived-id';
import { refuse } from '../refusals/refusal';
import { idField } from '../validation/fields';
import { PAYMENT_METHODS, sumAmounts, type LedgerEntry } from './ledger-entry';
import { checkCashHolder, queryCashHolder, type EntryFields } from './post-entries';
import {
  listDoorEntries,
  postReceiptEntries,
  queryReceiptEntries,
  RECEIPT_ENTRY_DEFINITION,
  receiptEntrySchema,
  splitDoorEntry,
} from './receipt-entries';
import { MAX_PAYMENT_AMOUNT } from './record-payment';
import { createReversal, isCollectionVoided, isReversed } from './reversal';

/** True when an agent reported the collection for its collector, and with another amount or method. */
function isContradicted(
  reportedEntries: LedgerEntry[],
  { userId, method, amount }: EntryFields,
): boolean {
  return (
    reportedEntries.every(({ recordedBy }) => recordedBy !== userId) &&
    (sumAmounts(reportedEntries) !== amount ||
      reportedEntries.some((entry) => entry.method !== method))
  );
}

/** Records money taken at the door. A person collects once for a receipt, however many phones report it. */
export const recordCollection = defineCommand({
  ...RECEIPT_ENTRY_DEFINITION,
  version: 1,
  schema: receiptEntrySchema.extend({
    collectorId: idField,
    amount: z.int().min(0).max(MAX_PAYMENT_AMOUNT),
    method: z.enum(PAYMENT_METHODS),
    /** It then waits for its receipt as that void does, or it would count as a repeat of the voided collection. */
    followsVoid: z.boolean().default(false),
  }),
  listPrerequisites: (input) => (input.followsVoid ? listReceiptSubject(input) : []),
  listReads: ({ actor }, { receiptId, collectorId }) => [
    queryReceiptEntries(receiptId),
    ...queryCashHolder(actor, collectorId),
  ],
  run(context, input) {
    const { actor, records } = context;
    const { receiptId, collectorId: userId, amount, method } = input;
    const refused =
      checkPermission(actor, 'handleCash', { branchId: actor.branchId, userId }) ??
      checkCashHolder(context, userId);
    if (refused) return refused;
    const receipt = records.find('receipt', receiptId);
    if (input.followsVoid && !receipt) return refuse('receipt_not_found');

    const payments = listDoorEntries(context, receiptId).filter(
      (entry) => entry.kind === 'payment' && entry.userId === userId,
    );
    // Two phones derive the same id, so a closing on either one lists the entry that is kept.
    const id = deriveId('collection', receiptId, userId, String(payments.length));
    const collection: EntryFields = { id, userId, kind: 'payment', method, amount };
    const reportedEntries = payments.filter((entry) => !isReversed(records, entry));
    // The collector's own report replaces one that was made for them.
    const replacesReport = actor.id === userId && isContradicted(reportedEntries, collection);
    if (reportedEntries.length > 0 && !replacesReport) return applyChanges({});

    const entries = splitDoorEntry(receipt, collection);
    // A void can reach the server between a delivery and its collection.
    const voidedEntries = receipt && isCollectionVoided(receipt, userId) ? entries : [];
    const reversals = [...reportedEntries, ...voidedEntries].map((entry) =>
      createReversal(entry, ''),
    );
    return applyChanges(postReceiptEntries(context, input, [...reversals, ...entries]));
  },
});
