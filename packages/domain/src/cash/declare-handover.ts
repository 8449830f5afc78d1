import * as z from 'zod';
import { applyChanges, defineCommand, type CommandContext } from '../commands/command';
import { queryById } from '../records/record-query';
import type { RecordKey } from '../records/record-types';
import { refuse } from '../refusals/refusal';
import { idField, positiveAmountField } from '../validation/fields';
import type { Handover } from './handover';

export function listHandoverSubject({ handoverId }: { handoverId: string }): [RecordKey] {
  return [{ type: 'handover', id: handoverId }];
}

export function createHandover(
  { actor, records, at }: CommandContext,
  fields: Pick<Handover, 'id' | 'fromUserId' | 'declaredAmount'>,
): Handover {
  return {
    ...fields,
    revision: 0,
    branchId: actor.branchId,
    status: 'declared',
    fromUserName: records.find('user', fields.fromUserId)?.name ?? '',
    declaredAt: at,
    countedBy: null,
    countedByName: null,
    countedAmount: null,
    closedAt: null,
  };
}

/** Announces a handover. The cash stays the actor's until an agent has counted it. */
export const declareHandover = defineCommand({
  version: 1,
  operation: 'create',
  isEvidence: true,
  schema: z.object({ handoverId: idField, declaredAmount: positiveAmountField }),
  listSubjects: listHandoverSubject,
  listReads: ({ actor }) => [queryById('user', actor.id)],
  run(context, { handoverId: id, declaredAmount }) {
    if (context.records.find('handover', id)) return refuse('id_in_use');
    return applyChanges({
      handover: [createHandover(context, { id, fromUserId: context.actor.id, declaredAmount })],
    });
  },
});
