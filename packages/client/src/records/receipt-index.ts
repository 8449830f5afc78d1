// A receipt's rowid (`sortKey`) follows its creation time, so that lists and searches come out
// newest first in rowid order without sorting.
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { SqlReader, Transaction } from '../database/database';
import { joinJsonList, JSON_LIST } from '../database/statements';

const KEYS_PER_MILLISECOND = 1000;
/** Keeps the key of a receipt dated centuries ahead within the safe integer range. */
const MAX_TIME_MS = Date.UTC(2200, 0);

export interface ReceiptKey {
  id: string;
  sortKey: number;
}

// There is no trigger for deletion, because it would keep a reset from clearing the index at once.
export const SEARCH_TABLES = [
  `create virtual table receiptSearch using fts5(
    searchText, content = receipts, content_rowid = sortKey, columnsize = 0,
    tokenize = 'trigram remove_diacritics 1')`,
  `create trigger indexNewReceipt after insert on receipts begin
    insert into receiptSearch (rowid, searchText) values (new.sortKey, new.searchText);
  end`,
  `create trigger indexEditedReceipt after update on receipts when new.searchText <> old.searchText begin
    insert into receiptSearch (receiptSearch, rowid, searchText) values ('delete', old.sortKey, old.searchText);
    insert into receiptSearch (rowid, searchText) values (new.sortKey, new.searchText);
  end`,
];

/** Returns the lowest sort key of a receipt created at `timestamp`. */
export function getFirstSortKey(timestamp: string): number {
  return Math.min(Math.max(Date.parse(timestamp), 0), MAX_TIME_MS) * KEYS_PER_MILLISECOND;
}

/** The last three digits of the sequence order the receipts of one millisecond. */
export function getSortKey({ createdAt, number }: Receipt): number {
  return getFirstSortKey(createdAt) + Number(number.slice(-4, -1));
}

/** Every value ends with a line feed, so that a search can match the end of one. */
export function getSearchText(receipt: Receipt): string {
  const { number, senderName, senderPhone, recipientName, recipientPhone } = receipt;
  const values = [number, senderName, senderPhone, recipientName, recipientPhone];
  return `${values.join('\n')}\n`.toLowerCase();
}

/** Moves each of `keys` that another receipt has to the next millisecond, until none collides. */
export async function resolveKeyCollisions(reader: SqlReader, keys: ReceiptKey[]): Promise<void> {
  const idsBySortKey = new Map<number, string>();
  let unresolvedKeys = keys;
  while (unresolvedKeys.length > 0) {
    const storedKeys = await reader.select<ReceiptKey>(
      `select receipts.id, sortKey from ${joinJsonList('receipts', 'sortKey')}`,
      [JSON.stringify(unresolvedKeys.map(({ sortKey }) => sortKey))],
    );
    for (const { id, sortKey } of [...storedKeys, ...unresolvedKeys]) {
      if (!idsBySortKey.has(sortKey)) idsBySortKey.set(sortKey, id);
    }
    unresolvedKeys = unresolvedKeys.filter(({ id, sortKey }) => idsBySortKey.get(sortKey) !== id);
    for (const key of unresolvedKeys) key.sortKey += KEYS_PER_MILLISECOND;
  }
}

/** FTS5 reads the text to remove from `receipts`, so this must precede the deletion of those rows. */
export function unindexReceipts(transaction: Transaction, ids: string[]): Promise<void> {
  return transaction.execute(
    `delete from receiptSearch where rowid in (select sortKey from receipts where id in ${JSON_LIST})`,
    [JSON.stringify(ids)],
  );
}
