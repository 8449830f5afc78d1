import { applyChanges, defineCommand } from '../commands/command';
import { queryById } from '../records/record-query';
import { refuse } from '../refusals/refusal';
import { checkBranchMember } from '../users/branch-member';
import { idField } from '../validation/fields';
import { replaceCourier, type Pickup } from './pickup';
import { findActivePickup, listPickupSubjects, pickupReferenceSchema } from './pickup-lookup';

/** Assigns or reassigns a pickup. The new courier starts it again. */
export const assignPickup = defineCommand({
  version: 1,
  operation: 'update',
  schema: pickupReferenceSchema.extend({ courierId: idField }),
  listSubjects: listPickupSubjects,
  listReads: (_context, { courierId }) => [queryById('user', courierId)],
  run(context, { pickupId, courierId }) {
    const found = findActivePickup(context, pickupId, 'assignPickup');
    if (!found.ok) return found;
    if (found.pickup.assignedCourierId === courierId) return applyChanges({});
    const refused = checkBranchMember(context, courierId);
    if (refused) return refused;
    if (context.records.find('user', courierId)?.role !== 'courier') return refuse('not_a_courier');

    const assigned: Pickup = {
      ...replaceCourier(found.pickup, courierId),
      status: 'assigned',
      lastChangeId: context.commandId,
    };
    return applyChanges({ pickup: [assigned] });
  },
});
