import { getEarliestAttentionTime } from '@courier/domain/attention/attention-reasons';
import { getSettlement } from '@courier/domain/cash/settlement';
import type { RecordMap, RecordType } from '@courier/domain/records/record-types';
import type { SqlValue } from '../ports';

// `data` comes last, so that reading another column does not load its overflow pages.
export const RECORD_COLUMNS =
  'revision integer not null, closedAt text, isPending integer not null, data text not null';

interface RecordTable<Type extends RecordType> {
  name: string;
  /** The fields that are copied into columns beside the record's JSON. */
  columns: (keyof RecordMap[Type] & string)[];
  /** Computes further columns for partial indexes. A boolean is stored as 0 or 1. */
  deriveColumns?: (record: RecordMap[Type]) => Record<string, SqlValue | boolean>;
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
    deriveColumns: (receipt) => ({
      ...getSettlement(receipt),
      attentionAt: getEarliestAttentionTime(receipt),
    }),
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
  handover: { name: 'handovers', columns: ['fromUserId', 'declaredAt'] },
  payout: { name: 'payouts', columns: [] },
  cashBalance: { name: 'cashBalances', columns: ['userId'] },
  ledgerEntry: {
    name: 'ledgerEntries',
    columns: ['userId', 'receiptId', 'originBranchId', 'method', 'amount', 'at'],
    keepWhile: `receiptId in (select id from receipts)
      or (originBranchId is null and receiptId is not null)`,
  },
  closing: { name: 'closings', columns: ['userId', 'date'] },
};
