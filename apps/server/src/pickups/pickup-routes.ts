import { pickupSchema, type Pickup } from '@courier/domain/pickups/pickup';
import { queryByIds } from '@courier/domain/records/record-query';
import { isVisibleTo } from '@courier/domain/records/visibility';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import type { Step } from '@courier/domain/status/step';
import type { Actor } from '@courier/domain/users/user';
import { idField } from '@courier/domain/validation/fields';
import * as z from 'zod';
import { submitCommands } from '../commands/submit-commands';
import { describeResponses, type Api } from '../http/api';
import { findRecord, readRecords } from '../records/read-records';
import type { ServerContext } from '../server-context';
import { listPickupChanges, pickupPatchSchema } from './pickup-patch';

async function readVisiblePickup(
  { database }: ServerContext,
  actor: Actor,
  pickupId: string,
): Promise<Pickup> {
  const pickup = await findRecord(database, 'pickup', 'id', pickupId);
  if (!pickup) throw new RefusalError(refuse('pickup_not_found'));
  if (!isVisibleTo(actor, 'pickup', pickup)) throw new RefusalError(refuse('other_branch'));
  return pickup;
}

/** Returns a step for each of `receiptIds` whose status is `created`. */
async function createParcelSteps(
  { database, createId }: ServerContext,
  receiptIds: string[],
): Promise<Step[]> {
  const { receipt: receipts = [] } = await readRecords(database, queryByIds('receipt', receiptIds));
  return receipts
    .filter(({ status }) => status === 'created')
    .map(({ id }) => ({ receiptId: id, eventId: createId() }));
}

export function addPickupRoutes(api: Api, context: ServerContext): void {
  api.patch(
    '/pickups/:id',
    {
      schema: {
        summary: "Change a pickup's fields, courier, receipts or status",
        params: z.object({ id: idField }),
        body: pickupPatchSchema,
        response: describeResponses(pickupSchema),
      },
    },
    async ({ caller: { actor }, params: { id: pickupId }, body: patch }) => {
      const pickup = await readVisiblePickup(context, actor, pickupId);
      const parcels = await createParcelSteps(context, patch.receiptIds ?? pickup.receiptIds);
      const submissions = listPickupChanges(pickup, patch, parcels).map(({ name, input }) => ({
        id: context.createId(),
        name,
        input: { pickupId, ...input },
      }));
      if (submissions.length > 0) await submitCommands(context, actor, submissions);
      return readVisiblePickup(context, actor, pickupId);
    },
  );
}
