import { applyChanges, defineCommand } from '../commands/command';
import type { Receipt } from '../receipts/receipt';
import { findVisibleReceipt } from '../receipts/receipt-lookup';
import { queryByIds } from '../records/record-query';
import { refuse, type Refused } from '../refusals/refusal';
import { getCurrentEvent } from '../status/status-rule';
import { refuseStepFrom } from '../status/transitions';
import { idField } from '../validation/fields';
import { isPickupFull, removeReceiptId, type Pickup } from './pickup';
import { fieldWorkSchema, findFieldWorkPickup, listPickupSubjects } from './pickup-lookup';

function checkAttaching(
  pickup: Pickup,
  receipt: Receipt,
  afterEventId: string | undefined,
): Refused | undefined {
  if (receipt.originBranchId !== pickup.branchId) return refuse('other_branch');
  const { status } =
    receipt.events.find(({ id }) => id === afterEventId) ?? getCurrentEvent(receipt);
  if (status !== 'created' && status !== 'picked_up') return refuseStepFrom(status);
  return isPickupFull(pickup) ? refuse('pickup_full') : undefined;
}

/** A receipt has one pickup. It can move to another only from a cancelled one. */
export const attachReceipt = defineCommand({
  version: 1,
  operation: 'update',
  schema: fieldWorkSchema.extend({
    receiptId: idField,
    /** The receipt's current event when the user acted. Defaults to the current event. */
    afterEventId: idField.optional(),
  }),
  listSubjects: listPickupSubjects,
  listReads: ({ records }, { receiptId }) =>
    queryByIds('pickup', [records.find('receipt', receiptId)?.pickupId]),
  run(context, input) {
    const foundPickup = findFieldWorkPickup(context, input);
    if (!foundPickup.ok) return foundPickup;
    const foundReceipt = findVisibleReceipt(context, input.receiptId);
    if (!foundReceipt.ok) return foundReceipt;
    const { pickup } = foundPickup;
    const { receipt } = foundReceipt;
    if (receipt.pickupId === pickup.id) return applyChanges({});
    const refused = checkAttaching(pickup, receipt, input.afterEventId);
    if (refused) return refused;
    const otherPickup = receipt.pickupId && context.records.find('pickup', receipt.pickupId);
    if (otherPickup && otherPickup.status !== 'cancelled') {
      return refuse('in_other_pickup', { senderName: otherPickup.senderName });
    }

    const attached = { ...pickup, receiptIds: [...pickup.receiptIds, receipt.id] };
    return applyChanges({
      pickup: otherPickup ? [attached, removeReceiptId(otherPickup, receipt.id)] : [attached],
      receipt: [{ ...receipt, pickupId: pickup.id }],
    });
  },
});
