import type { LedgerEntry } from '@courier/domain/cash/ledger-entry';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { LiveQuery } from '../database/database';
import { queryRecords } from '../records/record-queries';

/** The receipts whose due and paid differ at this branch, or whose collection is disputed, newest first. */
export function queryDifferingReceipts(branchId: string, limit: number): LiveQuery<Receipt[]> {
  return queryRecords(
    'receipt',
    `where sortKey in (
      select sortKey from receipts where differsAtOrigin and originBranchId = ?
      union select sortKey from receipts where differsAtDoor and destinationBranchId = ?
      order by sortKey desc limit ?
    ) order by sortKey desc`,
    [branchId, branchId, limit],
  );
}

/** Money that is still held for a receipt which the server does not have. */
export const UNMATCHED_ENTRIES: LiveQuery<LedgerEntry[]> = queryRecords(
  'ledgerEntry',
  `where receiptId in (
    select receiptId from ledgerEntries indexed by unmatchedEntries
    where originBranchId is null and receiptId is not null and receiptId not in (select id from receipts)
    group by receiptId having sum(amount) <> 0
  ) order by at desc`,
);
