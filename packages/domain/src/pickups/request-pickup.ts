import { applyChanges, defineCommand } from '../commands/command';
import { refuse } from '../refusals/refusal';
import type { Pickup } from './pickup';
import { pickupFieldsSchema } from './pickup-fields';
import { listPickupSubjects, pickupReferenceSchema } from './pickup-lookup';

/** A courier's own request is assigned to that courier. */
export const requestPickup = defineCommand({
  version: 1,
  operation: 'create',
  schema: pickupReferenceSchema.extend({ fields: pickupFieldsSchema }),
  listSubjects: listPickupSubjects,
  run({ actor, records, commandId, at }, { pickupId, fields }) {
    if (records.find('pickup', pickupId)) return refuse('id_in_use');
    const isCourier = actor.role === 'courier';
    const pickup: Pickup = {
      id: pickupId,
      revision: 0,
      branchId: actor.branchId,
      ...fields,
      assignedCourierId: isCourier ? actor.id : null,
      formerCourierIds: [],
      lastChangeId: commandId,
      status: isCourier ? 'assigned' : 'requested',
      cancelReason: null,
      receiptIds: [],
      createdBy: actor.id,
      createdAt: at,
      closedAt: null,
    };
    return applyChanges({ pickup: [pickup] });
  },
});
