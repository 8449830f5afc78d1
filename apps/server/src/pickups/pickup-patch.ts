import { PICKUP_STATUSES, type Pickup } from '@courier/domain/pickups/pickup';
import { getChangedFields, pickupFieldsSchema } from '@courier/domain/pickups/pickup-fields';
import { RefusalError, refuseFields } from '@courier/domain/refusals/refusal';
import type { Step } from '@courier/domain/status/step';
import { idField, requiredTextField } from '@courier/domain/validation/fields';
import { LIMITS } from '@courier/domain/validation/limits';
import * as z from 'zod';
import type { Submission } from '../commands/submit-commands';

export const pickupPatchSchema = pickupFieldsSchema
  .extend({
    // The form's field would turn an absent value into an empty one, which erases the notes.
    notes: z.string(),
    assignedCourierId: idField.nullable(),
    receiptIds: z.array(idField).max(LIMITS.receiptsPerManifest).describe('The whole new list.'),
    status: z.enum(PICKUP_STATUSES),
    cancelReason: requiredTextField.nullable(),
  })
  .partial();

export type PickupPatch = z.output<typeof pickupPatchSchema>;

/** A command on the patched pickup. Its input lacks `pickupId`. */
type PickupChange = Pick<Submission, 'name'> & { input: object };

function listFieldChanges(pickup: Pickup, patch: PickupPatch): PickupChange[] {
  const fields = { ...pickup, ...patch };
  if (Object.keys(getChangedFields(pickup, fields)).length === 0) return [];
  return [{ name: 'pickup.edit', input: { baseFields: pickup, fields } }];
}

function listCourierChanges(pickup: Pickup, patch: PickupPatch): PickupChange[] {
  const { assignedCourierId: courierId = pickup.assignedCourierId } = patch;
  if (courierId === pickup.assignedCourierId) return [];
  if (courierId === null) throw new RefusalError(refuseFields({ assignedCourierId: 'required' }));
  return [{ name: 'pickup.assign', input: { courierId } }];
}

function listReceiptChanges(pickup: Pickup, patch: PickupPatch): PickupChange[] {
  const { receiptIds = pickup.receiptIds } = patch;
  const detachedIds = pickup.receiptIds.filter((id) => !receiptIds.includes(id));
  const attachedIds = receiptIds.filter((id) => !pickup.receiptIds.includes(id));
  return [
    ...detachedIds.map((receiptId): PickupChange => ({
      name: 'pickup.detachReceipt',
      input: { receiptId },
    })),
    ...attachedIds.map((receiptId): PickupChange => ({
      name: 'pickup.attachReceipt',
      input: { receiptId },
    })),
  ];
}

function listStatusChanges(pickup: Pickup, patch: PickupPatch, parcels: Step[]): PickupChange[] {
  const { status, cancelReason } = patch;
  const isReassigned = listCourierChanges(pickup, patch).length > 0;
  if (status === undefined || status === (isReassigned ? 'assigned' : pickup.status)) return [];
  switch (status) {
    case 'on_the_way':
      return [{ name: 'pickup.start', input: {} }];
    case 'picked_up':
      return [{ name: 'pickup.complete', input: { parcels } }];
    case 'cancelled':
      return [{ name: 'pickup.cancel', input: { cancelReason } }];
    case 'requested':
    case 'assigned':
      throw new RefusalError(refuseFields({ status: 'invalid' }));
  }
}

/** Translates `patch` into commands. `parcels` are the steps that completing the pickup takes. */
export function listPickupChanges(
  pickup: Pickup,
  patch: PickupPatch,
  parcels: Step[],
): PickupChange[] {
  return [
    ...listFieldChanges(pickup, patch),
    ...listCourierChanges(pickup, patch),
    ...listReceiptChanges(pickup, patch),
    ...listStatusChanges(pickup, patch, parcels),
  ];
}
