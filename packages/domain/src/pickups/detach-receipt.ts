import { applyChanges, defineCommand } from '../commands/command';
import { refuse } from '../refusals/refusal';
import { idField } from '../validation/fields';
import { removeReceiptId } from './pickup';
import { fieldWorkSchema, findFieldWorkPickup, listPickupSubjects } from './pickup-lookup';

export const detachReceipt = defineCommand({
  version: 1,
  operation: 'update',
  schema: fieldWorkSchema.extend({ receiptId: idField }),
  listSubjects: listPickupSubjects,
  run(context, input) {
    const found = findFieldWorkPickup(context, input);
    if (!found.ok) return found;
    const { pickup } = found;
    if (pickup.status === 'picked_up') return refuse('pickup_completed');
    const receipt = context.records.find('receipt', input.receiptId);
    if (receipt?.pickupId !== pickup.id) return applyChanges({});
    return applyChanges({
      pickup: [removeReceiptId(pickup, receipt.id)],
      receipt: [{ ...receipt, pickupId: null }],
    });
  },
});
