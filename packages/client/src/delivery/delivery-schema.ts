/**
 * Matches the parcels that wait for a step at a branch. A query must contain this text to use the
 * index. It reads the record's `closedAt`, because the column stays null while money is unsettled.
 */
export const IS_BRANCH_WORK = `status in (
  'picked_up', 'at_origin', 'at_destination', 'out_for_delivery', 'failed_attempt'
) and data ->> 'closedAt' is null`;

export const IS_IN_DELIVERY = `${IS_BRANCH_WORK}
  and status in ('at_destination', 'out_for_delivery', 'failed_attempt')`;

export const DELIVERY_INDEX = `create index receiptsInBranchWork
  on receipts (status, destinationBranchId, holderId, originBranchId) where ${IS_BRANCH_WORK}`;
