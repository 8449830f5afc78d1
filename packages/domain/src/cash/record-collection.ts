import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import type { Receipt } from '../receipts/receipt';
import { deriveId } from '../records/derived-id';
import { isVoided } from '../status/status-rule';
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
import { createReversal } from './reversal';

export function countVoidedDeliveries(receipt: Receipt): number {
  return receipt.events.filter((event) => event.status === 'delivered' && isVoided(receipt, event))
    .length;
}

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

/** Records money taken at the door. The entry ids follow from the collection, so two reports of it count once. */
export const recordCollection = defineCommand({
  ...RECEIPT_ENTRY_DEFINITION,
  version: 1,
  schema: receiptEntrySchema.extend({
    collectorId: idField,
    amount: z.int().min(0).max(MAX_PAYMENT_AMOUNT),
    method: z.enum(PAYMENT_METHODS),
    /** `countVoidedDeliveries` as the user saw it. A delivery after a void is a new collection. */
    voidedDeliveryCount: z.int().min(0).default(0),
  }),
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
    const id = deriveId('collection', receiptId, userId, String(input.voidedDeliveryCount));
    const collection: EntryFields = { id, userId, kind: 'payment', method, amount };
    const entries = splitDoorEntry(receipt, collection);
    const doorEntries = listDoorEntries(context, receiptId);
    const reportedEntries = doorEntries.filter((stored) =>
      entries.some((entry) => entry.id === stored.id),
    );
    if (reportedEntries.length === 0)
      return applyChanges(postReceiptEntries(context, input, entries));

    // The collector's own report replaces one made for them, unless a void has reversed that.
    const reversals = reportedEntries.map((entry) => createReversal(entry, ''));
    const isReversed = reversals.some((reversal) => records.find('ledgerEntry', reversal.id));
    if (actor.id !== userId || isReversed || !isContradicted(reportedEntries, collection))
      return applyChanges({});
    const ownEntries = splitDoorEntry(receipt, { ...collection, id: deriveId(id, 'own') });
    return applyChanges(postReceiptEntries(context, input, [...reversals, ...ownEntries]));
  },
});
