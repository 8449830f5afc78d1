import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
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
        : splitDoorEntry(context.records.find('receipt', receipt.receiptId), entry);
    return applyChanges(postReceiptEntries(context, receipt, entries));
  },
});
