import type { RecordMap, RecordType } from '@courier/domain/records/record-types';
import type { Row } from '../database/statements';
import { extractReceiptField, getReceiptColumns } from './receipt-columns';

// `data` comes last, so that reading another column does not load its overflow pages.
export const RECORD_COLUMNS =
  'revision integer not null, closedAt text, isPending integer not null, data text not null';

interface RecordTable<Type extends RecordType> {
  name: string;
  /** Returns the columns that queries need, besides `id` and `RECORD_COLUMNS`. */
  getColumns: (record: RecordMap[Type]) => Row;
  /** An SQL condition that keeps a row past the history limit, because open work names it. */
  keepWhile?: string;
}

export const RECORD_TABLES: { [Type in RecordType]: RecordTable<Type> } = {
  branch: { name: 'branches', getColumns: () => ({}) },
  user: { name: 'users', getColumns: ({ branchId }) => ({ branchId }) },
  coverage: { name: 'coverage', getColumns: ({ branchId }) => ({ branchId }) },
  tariff: {
    name: 'tariffs',
    getColumns: ({ originBranchId, destinationCity }) => ({ originBranchId, destinationCity }),
    keepWhile: `id in (select ${extractReceiptField('tariffId')} from receipts where status = 'created')`,
  },
  pickup: {
    name: 'pickups',
    getColumns: ({ assignedCourierId, date }) => ({ assignedCourierId, date }),
    keepWhile: `exists (select 1 from json_each(pickups.data, '$.receiptIds') attached
      join receipts on receipts.id = attached.value where receipts.closedAt is null)`,
  },
  manifest: {
    name: 'manifests',
    getColumns: ({ code, createdAt }) => ({ code, createdAt }),
    keepWhile: `exists (select 1 from manifestItems join receipts on receipts.id = receiptId
      where manifestId = manifests.id and receipts.closedAt is null)`,
  },
  receipt: {
    name: 'receipts',
    getColumns: getReceiptColumns,
    keepWhile: `${extractReceiptField('pickupId')} in (select id from pickups where closedAt is null)
      or exists (select 1 from manifestItems join manifests on manifests.id = manifestId
        where receiptId = receipts.id and manifests.closedAt is null)`,
  },
  manifestItem: {
    name: 'manifestItems',
    getColumns: ({ manifestId, receiptId, exit, addedAt }) => ({
      manifestId,
      receiptId,
      exit,
      addedAt,
    }),
    keepWhile: 'manifestId in (select id from manifests)',
  },
  photo: {
    name: 'photos',
    getColumns: ({ receiptId }) => ({ receiptId }),
    keepWhile: 'receiptId in (select id from receipts)',
  },
  handover: {
    name: 'handovers',
    getColumns: ({ fromUserId, declaredAt }) => ({ fromUserId, declaredAt }),
  },
  payout: { name: 'payouts', getColumns: () => ({}) },
  cashBalance: { name: 'cashBalances', getColumns: ({ userId }) => ({ userId }) },
  ledgerEntry: {
    name: 'ledgerEntries',
    getColumns: ({ userId, receiptId, originBranchId, method, purpose, amount, at }) => ({
      userId,
      receiptId,
      originBranchId,
      method,
      purpose,
      amount,
      at,
    }),
    keepWhile: `receiptId in (select id from receipts)
      or (originBranchId is null and receiptId is not null)`,
  },
  closing: { name: 'closings', getColumns: ({ userId, date }) => ({ userId, date }) },
};
