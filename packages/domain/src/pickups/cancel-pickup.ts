import { applyChanges, defineCommand } from '../commands/command';
import { requiredTextField } from '../validation/fields';
import type { Pickup } from './pickup';
import { findActivePickup, listPickupSubjects, pickupReferenceSchema } from './pickup-lookup';

/** The attached receipts stay attached and keep their status. */
export const cancelPickup = defineCommand({
  version: 1,
  operation: 'update',
  schema: pickupReferenceSchema.extend({ cancelReason: requiredTextField }),
  listSubjects: listPickupSubjects,
  run(context, { pickupId, cancelReason }) {
    const found = findActivePickup(context, pickupId, 'workPickup');
    if (!found.ok) return found.refusal.code === 'pickup_cancelled' ? applyChanges({}) : found;
    const cancelled: Pickup = {
      ...found.pickup,
      status: 'cancelled',
      cancelReason,
      lastChangeId: context.commandId,
      closedAt: context.at,
    };
    return applyChanges({ pickup: [cancelled] });
  },
});
