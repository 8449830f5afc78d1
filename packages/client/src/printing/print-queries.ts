import type { Receipt } from '@courier/domain/receipts/receipt';
import type { LiveQuery } from '../database/database';
import { JSON_LIST } from '../database/statements';
import { queryRecords } from '../records/record-queries';

/** Yields the receipts of `receiptIds` that are not cancelled, oldest first. */
export function queryPrintableReceipts(receiptIds: string[]): LiveQuery<Receipt[]> {
  return queryRecords(
    'receipt',
    `where id in ${JSON_LIST} and status <> 'cancelled' order by createdAt`,
    [JSON.stringify(receiptIds)],
  );
}

/** Yields every receipt on the manifest, sorted by number. */
export function queryHandoverParcels(
  manifestId: string,
): LiveQuery<{ receipt: Receipt; loadedPieceCount: number }[]> {
  return {
    tables: ['manifestItems', 'receipts'],
    async run(reader) {
      const rows = await reader.select<{ data: string; loadedPieceCount: number }>(
        `select receipts.data, json_array_length(manifestItems.data, '$.loadedPieces') as loadedPieceCount
        from manifestItems cross join receipts on receipts.id = receiptId
        where manifestId = ? and exit is not 'removed' order by number`,
        [manifestId],
      );
      return rows.map(({ data, loadedPieceCount }) => ({
        receipt: JSON.parse(data) as Receipt,
        loadedPieceCount,
      }));
    },
  };
}
