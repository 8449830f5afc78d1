import type { CommandRequest } from '@courier/domain/commands/registry';
import { listPickupActions } from '@courier/domain/pickups/pickup-actions';
import { createFieldWork } from '@courier/domain/pickups/pickup-lookup';
import type { Actor } from '@courier/domain/users/user';
import { isPickupFull } from '@courier/domain/pickups/pickup';
import type { SqlReader } from '../database/database';
import { queryRecord } from '../records/record-queries';

/**
 * Builds the command to submit after the `receipt.create` of `receiptId`. A submission is
 * all-or-nothing, so the list is empty when the pickup would refuse the receipt.
 */
export async function buildAttachRequests(
  reader: SqlReader,
  actor: Actor,
  pickupId: string | undefined,
  receiptId: string,
): Promise<CommandRequest[]> {
  const pickup = pickupId ? await queryRecord('pickup', pickupId).run(reader) : null;
  if (!pickup || isPickupFull(pickup)) return [];
  if (!listPickupActions(actor, pickup).includes('attach')) return [];
  // A receipt's `created` event has the receipt's id.
  const input = { ...createFieldWork(pickup), receiptId, afterEventId: receiptId };
  return [{ name: 'pickup.attachReceipt', input }];
}
