import * as z from 'zod';
import type { CommandContext } from '../commands/command';
import { checkPermission, type Permission } from '../permissions/permissions';
import type { RecordKey } from '../records/record-types';
import { isVisibleTo } from '../records/visibility';
import { refuse, type Refused } from '../refusals/refusal';
import { listParcelKeys, type ParcelReferences } from '../status/parcel-list';
import { idField } from '../validation/fields';
import type { Pickup } from './pickup';

export const pickupReferenceSchema = z.object({ pickupId: idField });

/** Names a pickup in a command that records work at the sender's address. */
export const fieldWorkSchema = pickupReferenceSchema.extend({
  /** The `lastChangeId` that the user saw. Defaults to the current one. */
  baseChangeId: idField.optional(),
});

export type FieldWork = z.output<typeof fieldWorkSchema>;

interface FoundPickup {
  ok: true;
  pickup: Pickup;
}

export function createFieldWork(pickup: Pickup): FieldWork {
  return { pickupId: pickup.id, baseChangeId: pickup.lastChangeId };
}

/** Lists the pickup, then each receipt that the input names. */
export function listPickupSubjects(
  input: { pickupId: string } & ParcelReferences,
): [RecordKey, ...RecordKey[]] {
  return [{ type: 'pickup', id: input.pickupId }, ...listParcelKeys(input)];
}

export function checkActive({ status }: Pickup): Refused | undefined {
  if (status === 'cancelled') return refuse('pickup_cancelled');
  return status === 'picked_up' ? refuse('pickup_completed') : undefined;
}

function findVisiblePickup(
  { actor, records }: CommandContext,
  pickupId: string,
): FoundPickup | Refused {
  const pickup = records.find('pickup', pickupId);
  if (!pickup) return refuse('pickup_not_found');
  return isVisibleTo(actor, 'pickup', pickup) ? { ok: true, pickup } : refuse('other_branch');
}

export function findActivePickup(
  context: CommandContext,
  pickupId: string,
  permission: Permission,
): FoundPickup | Refused {
  const found = findVisiblePickup(context, pickupId);
  if (!found.ok) return found;
  return (
    checkPermission(context.actor, permission, found.pickup) ?? checkActive(found.pickup) ?? found
  );
}

/**
 * Finds the pickup of a field work command. A concurrent command, whose `baseChangeId` is stale,
 * is also accepted from a former courier and on a closed pickup.
 */
export function findFieldWorkPickup(
  context: CommandContext,
  { pickupId, baseChangeId }: FieldWork,
): FoundPickup | Refused {
  const found = findVisiblePickup(context, pickupId);
  if (!found.ok) return found;
  const { actor } = context;
  const { pickup } = found;
  const isConcurrent = baseChangeId !== undefined && baseChangeId !== pickup.lastChangeId;
  if (!isConcurrent) return findActivePickup(context, pickupId, 'workPickup');
  if (pickup.formerCourierIds.includes(actor.id)) return found;
  return checkPermission(actor, 'workPickup', pickup) ?? found;
}
