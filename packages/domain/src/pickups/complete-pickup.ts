import { applyChanges, defineCommand, type CommandContext } from '../commands/command';
import { queryByIds } from '../records/record-query';
import { refuse } from '../refusals/refusal';
import { moveParcels, type ParcelResult } from '../status/parcel-list';
import { appendStep, stepListSchema, type ResolvedStep } from '../status/step';
import { checkTransition } from '../status/transitions';
import { replaceCourier, type Pickup } from './pickup';
import { fieldWorkSchema, findFieldWorkPickup, listPickupSubjects } from './pickup-lookup';

function collectParcel(context: CommandContext, pickup: Pickup, step: ResolvedStep): ParcelResult {
  const { receipt } = step;
  if (receipt.pickupId !== pickup.id) return refuse('not_in_pickup');
  if (receipt.events.some(({ status }) => status === 'picked_up')) return { ok: true };
  const refused = checkTransition(receipt, step.preceding, 'picked_up');
  return refused ?? { ok: true, receipt: appendStep(context, step, { status: 'picked_up' }) };
}

/** A former courier who completed the pickup becomes its courier again. */
function closePickup({ actor, commandId, at }: CommandContext, pickup: Pickup): Pickup {
  return {
    ...(actor.role === 'courier' ? replaceCourier(pickup, actor.id) : pickup),
    status: 'picked_up',
    cancelReason: null,
    lastChangeId: commandId,
    closedAt: at,
  };
}

/** Overrides a concurrent cancellation or reassignment, because the parcels were collected. */
export const completePickup = defineCommand({
  version: 1,
  operation: 'update',
  skipsParcels: true,
  schema: fieldWorkSchema.extend({ parcels: stepListSchema }),
  listSubjects: listPickupSubjects,
  listReads: ({ records }, { pickupId }) =>
    queryByIds('receipt', records.find('pickup', pickupId)?.receiptIds ?? []),
  run(context, input) {
    const found = findFieldWorkPickup(context, input);
    if (!found.ok) return found;
    const { pickup } = found;
    const { receipts, skipped } = moveParcels(context, input.parcels, (step) =>
      collectParcel(context, pickup, step),
    );
    const areAllCancelled = pickup.receiptIds.every(
      (id) => context.records.find('receipt', id)?.status === 'cancelled',
    );
    if (receipts.length === 0 && areAllCancelled) return refuse('pickup_empty');

    const pickups = pickup.status === 'picked_up' ? [] : [closePickup(context, pickup)];
    return applyChanges({ pickup: pickups, receipt: receipts }, skipped);
  },
});
