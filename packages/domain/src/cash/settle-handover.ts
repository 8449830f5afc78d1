import * as z from 'zod';
import { applyChanges, defineCommand, type CommandContext } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { deriveId } from '../records/derived-id';
import { queryByField, queryByIds } from '../records/record-query';
import { refuse } from '../refusals/refusal';
import { idField, requiredTextField } from '../validation/fields';
import { listHandoverSubject } from './declare-handover';
import { deriveCountEntryId, getMissingAmount, type Handover } from './handover';
import type { LedgerEntry } from './ledger-entry';
import { postEntries, queryCashHolder, type EntryFields } from './post-entries';

const MAX_CLAIMANT_COUNT = 50;

/** `receiverId` is the person who really has the cash. */
export const settlementFieldsSchema = z.object({ receiverId: idField, reason: requiredTextField });

const settlementSchema = settlementFieldsSchema.extend({
  handoverId: idField,
  /** The people whose count the user saw. They may have left the branch. */
  claimantIds: z.array(idField).max(MAX_CLAIMANT_COUNT),
});

type SettlementInput = z.output<typeof settlementSchema>;

/** The id of the correction that takes a rejected count off its claimant. */
export function deriveRejectionId(countEntryId: string): string {
  return deriveId(countEntryId, 'rejected');
}

/** Includes the whole branch, because a further count may have arrived since the user looked. */
function listPossibleClaimantIds(
  { actor, records }: Pick<CommandContext, 'actor' | 'records'>,
  { claimantIds }: SettlementInput,
): string[] {
  const users = records.list('user', 'branchId', actor.branchId);
  return [...new Set([...claimantIds, ...users.map(({ id }) => id)])];
}

function createRejectionEntries(count: LedgerEntry, { fromUserId }: Handover): EntryFields[] {
  const id = deriveRejectionId(count.id);
  const fields = { kind: 'correction', method: 'cash' } as const;
  return [
    { ...fields, id, userId: count.userId, amount: -count.amount },
    { ...fields, id: deriveId(id, 'giver'), userId: fromUserId, amount: count.amount },
  ];
}

/** Keeps one count of a disputed handover, and corrects the others and the shortage. */
export const settleHandover = defineCommand({
  version: 1,
  operation: 'update',
  schema: settlementSchema,
  listSubjects: listHandoverSubject,
  listReads(context, input) {
    const { actor, records } = context;
    const claimantIds = listPossibleClaimantIds(context, input);
    const countEntryIds = claimantIds.map((id) => deriveCountEntryId(input.handoverId, id));
    const giverId = records.find('handover', input.handoverId)?.fromUserId ?? actor.id;
    return [
      queryByField('user', 'branchId', actor.branchId),
      ...queryByIds('ledgerEntry', [...countEntryIds, ...countEntryIds.map(deriveRejectionId)]),
      ...[giverId, ...claimantIds].flatMap((id) => queryCashHolder(actor, id)),
    ];
  },
  run(context, input) {
    const { records } = context;
    const { handoverId, receiverId, reason } = input;
    const handover = records.find('handover', handoverId);
    if (!handover) return refuse('not_found');
    const refused = checkPermission(context.actor, 'manageBranch', handover);
    if (refused) return refused;
    if (handover.status !== 'disputed') return refuse('handover_counted');
    const counts = listPossibleClaimantIds(context, input)
      .flatMap((id) => records.find('ledgerEntry', deriveCountEntryId(handoverId, id)) ?? [])
      .filter(({ id }) => !records.find('ledgerEntry', deriveRejectionId(id)));
    const keptCount = counts.find(({ userId }) => userId === receiverId);
    if (!keptCount) return refuse('not_found');

    const settled: Handover = {
      ...handover,
      status: 'counted',
      countedBy: receiverId,
      countedByName: records.find('user', receiverId)?.name ?? '',
      countedAmount: keptCount.amount,
    };
    const entries: EntryFields[] = [
      ...counts
        .filter((count) => count !== keptCount)
        .flatMap((count) => createRejectionEntries(count, handover)),
      {
        id: deriveId(context.commandId, 'shortage'),
        userId: handover.fromUserId,
        kind: 'shortage',
        method: 'cash',
        amount: getMissingAmount(handover) - getMissingAmount(settled),
      },
    ];
    return applyChanges({
      handover: [settled],
      ...postEntries(
        context,
        entries.map((entry) => ({ ...entry, handoverId, reason })),
      ),
    });
  },
});
