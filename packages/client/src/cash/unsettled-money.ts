import type { LedgerEntry } from '@courier/domain/cash/ledger-entry';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { LiveQuery } from '../database/database';
import { selectCount } from '../database/statements';
import { queryRecords } from '../records/record-queries';

const DIFFERING_SORT_KEYS = `select sortKey from receipts where differsAtOrigin and originBranchId = ?
  union select sortKey from receipts where differsAtDoor and destinationBranchId = ?`;

/** The receipts whose due and paid differ at this branch, or whose collection is disputed, newest first. */
export function queryDifferingReceipts(branchId: string, limit: number): LiveQuery<Receipt[]> {
  return queryRecords(
    'receipt',
    `where sortKey in (${DIFFERING_SORT_KEYS} order by sortKey desc limit ?) order by sortKey desc`,
    [branchId, branchId, limit],
  );
}

const UNMATCHED_RECEIPT_IDS = `select receiptId from ledgerEntries indexed by unmatchedEntries
  where originBranchId is null and receiptId is not null and receiptId not in (select id from receipts)
  group by receiptId having sum(amount) <> 0`;

/** Money that is still held for a receipt which the server does not have. */
export const UNMATCHED_ENTRIES: LiveQuery<LedgerEntry[]> = queryRecords(
  'ledgerEntry',
  `where receiptId in (${UNMATCHED_RECEIPT_IDS}) order by at desc`,
);

export function queryUnsettledCounts(
  branchId: string,
): LiveQuery<{ differingCount: number; awaitingPayoutCount: number }> {
  return {
    tables: ['receipts', 'ledgerEntries'],
    run: async (reader) => ({
      differingCount: await selectCount(
        reader,
        `select count(*) as count from (${DIFFERING_SORT_KEYS} union all ${UNMATCHED_RECEIPT_IDS})`,
        [branchId, branchId],
      ),
      awaitingPayoutCount: await selectCount(
        reader,
        'select count(*) as count from receipts where awaitsPayout and originBranchId = ?',
        [branchId],
      ),
    }),
  };
}

export function queryEntriesOfReceipt(receiptId: string): LiveQuery<LedgerEntry[]> {
  return queryRecords('ledgerEntry', 'where receiptId = ? order by at', [receiptId]);
}
