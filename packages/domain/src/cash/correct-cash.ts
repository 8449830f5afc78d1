import * as z from 'zod';
import { applyChanges, defineCommand, type CommandContext } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { queryById } from '../records/record-query';
import { withCode } from '../validation/field-errors';
import { idField, positiveAmountField, requiredTextField } from '../validation/fields';
import { ENTRY_METHODS } from './ledger-entry';
import {
  checkCashHolder,
  listEntrySubject,
  postEntries,
  queryCashHolder,
  type EntryFields,
} from './post-entries';
import {
  listClaims,
  listDoorEntries,
  postReceiptEntries,
  queryReceiptEntries,
  receiptEntrySchema,
  splitDoorEntry,
} from './receipt-entries';

export const correctionFieldsSchema = z.object({
  userId: idField,
  direction: z.enum(['add', 'subtract'], withCode('required')),
  amount: positiveAmountField,
  method: z.enum(ENTRY_METHODS, withCode('required')),
  reason: requiredTextField,
});

/** In a dispute each claim covers the COD by itself, so the correction applies to its user's claim. */
function splitDoorCorrection(
  context: CommandContext,
  receiptId: string,
  entry: EntryFields,
): EntryFields[] {
  const receipt = context.records.find('receipt', receiptId);
  if (!receipt?.isDisputed) return splitDoorEntry(receipt, entry, receipt?.paidAtDoor);
  const claims = listClaims(listDoorEntries(context, receiptId));
  const claim = claims.find(({ userId }) => userId === entry.userId);
  return splitDoorEntry(receipt, entry, claim?.amount);
}

/** Appends a supervisor's correction to one person's money and, with `receipt`, to that receipt's paid total. */
export const correctCash = defineCommand({
  version: 1,
  operation: 'create',
  isEvidence: true,
  schema: correctionFieldsSchema.extend({
    entryId: idField,
    receipt: receiptEntrySchema
      .omit({ entryId: true })
      .extend({ paidAt: z.enum(['origin', 'door']) })
      .optional(),
  }),
  listSubjects: listEntrySubject,
  listReads: ({ actor }, { userId, receipt }) => [
    ...queryCashHolder(actor, userId),
    ...(receipt
      ? [queryById('receipt', receipt.receiptId), queryReceiptEntries(receipt.receiptId)]
      : []),
  ],
  run(context, input) {
    const { entryId: id, userId, method, reason, receipt } = input;
    const refused =
      checkPermission(context.actor, 'manageBranch', context.actor) ??
      checkCashHolder(context, userId);
    if (refused) return refused;

    const amount = input.direction === 'add' ? input.amount : -input.amount;
    const entry: EntryFields = { id, userId, kind: 'correction', method, amount, reason };
    if (!receipt) return applyChanges(postEntries(context, [entry]));
    const entries: EntryFields[] =
      receipt.paidAt === 'origin'
        ? [{ ...entry, purpose: 'origin_shipping' }]
        : splitDoorCorrection(context, receipt.receiptId, entry);
    return applyChanges(postReceiptEntries(context, receipt, entries));
  },
});
