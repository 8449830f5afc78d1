import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { idField, optionalTextField, positiveAmountField } from '../validation/fields';
import { checkCashHolder, listEntrySubject, postEntries, queryCashHolder } from './post-entries';

/** `userId` is the person whose cash went to the bank. */
export const depositFieldsSchema = z.object({
  userId: idField,
  amount: positiveAmountField,
  note: optionalTextField,
});

export const recordDeposit = defineCommand({
  version: 1,
  operation: 'create',
  isEvidence: true,
  schema: depositFieldsSchema.extend({ entryId: idField }),
  listSubjects: listEntrySubject,
  listReads: ({ actor }, { userId }) => queryCashHolder(actor, userId),
  run: (context, { entryId: id, userId, amount, note }) =>
    checkPermission(context.actor, 'manageBranch', context.actor) ??
    checkCashHolder(context, userId) ??
    applyChanges(
      postEntries(context, [
        { id, userId, kind: 'deposit', method: 'cash', amount: -amount, reason: note },
      ]),
    ),
});
