import type { Receipt } from '@courier/domain/receipts/receipt';
import type { LiveQuery } from '../database/database';
import { JSON_LIST } from '../database/statements';
import { queryRecords } from '../records/record-queries';

/** Yields the receipts of `receiptIds` that are not cancelled, oldest first. */
export function queryPrintableReceipts(receiptIds: string[]): LiveQuery<Receipt[]> {
  return queryRecords(
    'receipt',
    `where id in ${JSON_LIST} and status <> 'cancelled' order by sortKey`,
    [JSON.stringify(receiptIds)],
  );
}
