/** Matches open parcels at their destination. A query must contain this text to use the index. */
export const IS_IN_DELIVERY =
  "closedAt is null and status in ('at_destination', 'out_for_delivery', 'failed_attempt')";

export const DELIVERY_INDEX = `create index receiptsInDelivery
  on receipts (destinationBranchId, status, holderId) where ${IS_IN_DELIVERY}`;
