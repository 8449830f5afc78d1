/** Matches an outbound item that ended without all its pieces scanned on arrival. */
export const INCOMPLETE_ARRIVAL_CONDITION = `exit in ('arrival_scan', 'manifest_arrived')
  and manifestItems.data ->> 'destinationBranchId' is not null
  and json_array_length(manifestItems.data, '$.arrivedPieces') < manifestItems.data ->> 'pieceCount'`;

export const ATTENTION_INDEXES = [
  'create index receiptsByAttention on receipts (attentionAt) where attentionAt is not null',
  `create index incompleteArrivals on manifestItems (receiptId) where ${INCOMPLETE_ARRIVAL_CONDITION}`,
];
