import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { deriveId } from '../records/derived-id';
import { refuse } from '../refusals/refusal';
import { withCode } from '../validation/field-errors';
import { idField } from '../validation/fields';
import { createTransferEntries } from './cash-transfer';
import { ENTRY_METHODS } from './ledger-entry';
import {
  checkCashHolder,
  listEntrySubject,
  postEntries,
  queryBalance,
  queryCashHolder,
} from './post-entries';
import { depositFieldsSchema } from './record-deposit';

export const repaymentFieldsSchema = depositFieldsSchema.extend({
  method: z.enum(ENTRY_METHODS, withCode('required')),
});

/**
 * Reduces the shortage of `userId`. Cash goes to the supervisor who records it. `isRefund` gives back
 * what was repaid beyond the shortage, as happens when two phones record one repayment.
 */
export const recordRepayment = defineCommand({
  version: 1,
  operation: 'create',
  isEvidence: true,
  schema: repaymentFieldsSchema.extend({ entryId: idField, isRefund: z.boolean().default(false) }),
  listSubjects: listEntrySubject,
  listReads: ({ actor }, { userId }) => [
    ...queryCashHolder(actor, userId),
    queryBalance(actor, actor.id),
  ],
  run(context, input) {
    const { entryId: id, userId, method, note } = input;
    const { actor } = context;
    const refused =
      checkPermission(actor, 'manageBranch', actor) ?? checkCashHolder(context, userId);
    if (refused) return refused;
    if (context.records.find('ledgerEntry', id)) return refuse('id_in_use');

    const amount = input.isRefund ? -input.amount : input.amount;
    const needsTransfer = method === 'cash' && userId !== actor.id;
    const transfer = { id: deriveId(id, 'in'), fromUserId: userId, toUserId: actor.id, amount };
    return applyChanges(
      postEntries(context, [
        { id, userId, kind: 'repayment', method, amount, reason: note },
        ...(needsTransfer ? createTransferEntries(transfer) : []),
      ]),
    );
  },
});
