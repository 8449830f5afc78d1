import type { RecordMap, RecordType } from '@courier/domain/records/record-types';

interface RecordTable<Type extends RecordType> {
  name: string;
  /** The fields that are copied into columns beside the record's JSON. */
  columns: (keyof RecordMap[Type] & string)[];
  /** An SQL condition that keeps a row past the history limit, because open work names it. */
  keepWhile?: string;
}

export const RECORD_TABLES: { [Type in RecordType]: RecordTable<Type> } = {
  branch: { name: 'branches', columns: [] },
  user: { name: 'users', columns: ['branchId'] },
  coverage: { name: 'coverage', columns: ['branchId'] },
  tariff: {
    name: 'tariffs',
    columns: ['originBranchId', 'destinationCity'],
    keepWhile: "id in (select data ->> 'tariffId' from receipts where status = 'created')",
  },
  pickup: {
    name: 'pickups',
    columns: ['assignedCourierId', 'date'],
    keepWhile: `exists (select 1 from json_each(pickups.data, '$.receiptIds') attached
      join receipts on receipts.id = attached.value where receipts.closedAt is null)`,
  },
  manifest: {
    name: 'manifests',
    columns: ['code', 'createdAt'],
    keepWhile: `exists (select 1 from manifestItems join receipts on receipts.id = receiptId
      where manifestId = manifests.id and receipts.closedAt is null)`,
  },
  receipt: {
    name: 'receipts',
    columns: ['number', 'status', 'createdAt', 'originBranchId', 'destinationBranchId', 'holderId'],
    keepWhile: `data ->> 'pickupId' in (select id from pickups where closedAt is null)
      or exists (select 1 from manifestItems join manifests on manifests.id = manifestId
        where receiptId = receipts.id and manifests.closedAt is null)`,
  },
  manifestItem: {
    name: 'manifestItems',
    columns: ['manifestId', 'receiptId', 'exit', 'addedAt'],
    keepWhile: 'manifestId in (select id from manifests)',
  },
  photo: {
    name: 'photos',
    columns: ['receiptId'],
    keepWhile: 'receiptId in (select id from receipts)',
  },
};
