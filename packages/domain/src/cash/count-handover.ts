import * as z from 'zod';
import { applyChanges, defineCommand, type Applied } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { deriveId } from '../records/derived-id';
import { queryById } from '../records/record-query';
import { refuse } from '../refusals/refusal';
import { amountField, idField } from '../validation/fields';
import { createTransferEntries } from './cash-transfer';
import { createHandover, listHandoverSubject } from './declare-handover';
import { deriveCountEntryId, getMissingAmount, type Handover } from './handover';
import { checkCashHolder, postEntries, queryCashHolder, type EntryFields } from './post-entries';

/**
 * Moves the counted cash to the actor and books what is missing from the declared amount as a
 * shortage. With `isUndeclared` it records cash from someone whose phone cannot declare it.
 */
export const countHandover = defineCommand({
  version: 1,
  operation: 'update',
  isEvidence: true,
  schema: z.object({
    handoverId: idField,
    fromUserId: idField,
    countedAmount: amountField,
    isUndeclared: z.boolean().default(false),
  }),
  listSubjects: listHandoverSubject,
  listReads: ({ actor }, { handoverId, fromUserId }) => [
    ...queryCashHolder(actor, fromUserId),
    ...queryCashHolder(actor, actor.id),
    queryById('ledgerEntry', deriveCountEntryId(handoverId, actor.id)),
  ],
  run(context, { handoverId, fromUserId, countedAmount, isUndeclared }) {
    const { actor, records } = context;
    if (!isUndeclared && !records.find('handover', handoverId)) return refuse('not_found');
    const handover =
      records.find('handover', handoverId) ??
      createHandover(context, { id: handoverId, fromUserId, declaredAmount: countedAmount });
    const refused =
      checkPermission(actor, 'countCash', handover) ?? checkCashHolder(context, fromUserId);
    if (refused) return refused;
    if (handover.fromUserId !== fromUserId) return refuse('id_in_use');
    if (fromUserId === actor.id) return refuse('own_handover');
    const transferId = deriveCountEntryId(handoverId, actor.id);
    if (handover.countedBy === actor.id || records.find('ledgerEntry', transferId))
      return applyChanges({});

    const entries = createTransferEntries({
      id: transferId,
      fromUserId,
      toUserId: actor.id,
      amount: countedAmount,
    });
    const applyCount = (counted: Handover, entryFields: EntryFields[]): Applied =>
      applyChanges({
        handover: [counted],
        ...postEntries(
          context,
          entryFields.map((entry) => ({ ...entry, handoverId })),
        ),
      });
    if (handover.countedBy) return applyCount({ ...handover, status: 'disputed' }, entries);

    const countedByName = records.find('user', actor.id)?.name ?? '';
    const missingAmount = getMissingAmount({ ...handover, countedAmount });
    return applyCount(
      {
        ...handover,
        status: 'counted',
        countedBy: actor.id,
        countedByName,
        countedAmount,
        closedAt: context.at,
      },
      [
        ...entries,
        {
          id: deriveId(handoverId, 'shortage'),
          userId: fromUserId,
          kind: 'shortage',
          method: 'cash',
          amount: -missingAmount,
        },
      ],
    );
  },
});
