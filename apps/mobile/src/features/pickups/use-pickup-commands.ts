import type { PickupDetail } from '@courier/client/pickups/pickup-queries';
import type { Applied } from '@courier/domain/commands/command';
import { createFieldWork } from '@courier/domain/pickups/pickup-lookup';
import { useSubmit } from '../../client/use-submit';

/** Null after a refusal or a storage failure, which the user has then been shown. */
type Submission = Promise<Applied | null>;

interface PickupCommands {
  assignCourier: (courierId: string) => Submission;
  startPickup: () => Submission;
  detachReceipt: (receiptId: string) => Submission;
  completePickup: () => Submission;
  cancelPickup: (cancelReason: string) => Submission;
}

export function usePickupCommands({ pickup, receipts }: PickupDetail): PickupCommands {
  const submit = useSubmit();
  const pickupId = pickup.id;
  const fieldWork = createFieldWork(pickup);
  const createdReceipts = receipts.filter(
    ({ status, closedAt }) => status === 'created' && !closedAt,
  );
  return {
    assignCourier: (courierId) =>
      submit(() => ({ name: 'pickup.assign', input: { pickupId, courierId } })),
    startPickup: () => submit(() => ({ name: 'pickup.start', input: fieldWork })),
    detachReceipt: (receiptId) =>
      submit(() => ({ name: 'pickup.detachReceipt', input: { ...fieldWork, receiptId } })),
    completePickup: () =>
      submit(({ createStep }) => ({
        name: 'pickup.complete',
        input: { ...fieldWork, parcels: createdReceipts.map(createStep) },
      })),
    cancelPickup: (cancelReason) =>
      submit(() => ({ name: 'pickup.cancel', input: { pickupId, cancelReason } })),
  };
}
