import type { Receipt } from '@courier/domain/receipts/receipt';
import type { ReceiptStatus } from '@courier/domain/status/status-event';

const BRANCH_WORK_STATUSES: ReceiptStatus[] = [
  'created',
  'picked_up',
  'at_origin',
  'at_destination',
  'out_for_delivery',
  'failed_attempt',
];

/** True for a parcel that waits for a step at a branch. It is stored in the column of this name. */
export function isBranchWork({ status, closedAt }: Receipt): boolean {
  return closedAt === null && BRANCH_WORK_STATUSES.includes(status);
}

export const IS_IN_DELIVERY =
  "isBranchWork and status in ('at_destination', 'out_for_delivery', 'failed_attempt')";

export const DELIVERY_INDEX = `create index receiptsInBranchWork
  on receipts (status, destinationBranchId, holderId, originBranchId) where isBranchWork`;
