// A receipt's rowid (`sortKey`) follows its creation time, so that lists and searches come out
// newest first in rowid order without sorting.
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { Transaction } from '../database/database';
import { JSON_LIST } from '../database/statements';

const KEYS_PER_MILLISECOND = 1000;
/** Keeps the key of a receipt dated centuries ahead within the safe integer range. */
const MAX_TIME_MS = Date.UTC(2200, 0);

interface IndexEntry {
  sortKey: number;
  searchText: string;
}

/** Returns the lowest sort key of a receipt created at `timestamp`. */
export function getFirstSortKey(timestamp: string): number {
  return Math.min(Math.max(Date.parse(timestamp), 0), MAX_TIME_MS) * KEYS_PER_MILLISECOND;
}

/** Every value ends with a line feed, so that a search can match the end of one. */
function getSearchText(receipt: Receipt): string {
  const { number, senderName, senderPhone, recipientName, recipientPhone } = receipt;
  const values = [number, senderName, senderPhone, recipientName, recipientPhone];
  return `${values.join('\n')}\n`.toLowerCase();
}

/** Moves each entry whose key is taken to the next millisecond, until all keys are free. */
async function resolveKeyCollisions(
  transaction: Transaction,
  entries: IndexEntry[],
): Promise<void> {
  const takenKeys = new Set<number>();
  let unresolved = entries;
  while (unresolved.length > 0) {
    const rows = await transaction.select<IndexEntry>(
      `select sortKey from receipts where sortKey in ${JSON_LIST}`,
      [JSON.stringify(unresolved.map(({ sortKey }) => sortKey))],
    );
    for (const { sortKey } of rows) takenKeys.add(sortKey);

    const colliding: IndexEntry[] = [];
    for (const entry of unresolved) {
      if (takenKeys.has(entry.sortKey)) colliding.push(entry);
      else takenKeys.add(entry.sortKey);
    }
    for (const entry of colliding) entry.sortKey += KEYS_PER_MILLISECOND;
    unresolved = colliding;
  }
}

/** FTS5 flushes a segment after each statement, and whenever a rowid is lower than the previous one. */
function insertSearchEntries(transaction: Transaction, entries: IndexEntry[]): Promise<void> {
  return transaction.execute(
    `insert into receiptSearch (rowid, searchText)
      select value ->> 'sortKey', value ->> 'searchText' from json_each(?) order by 1`,
    [JSON.stringify(entries)],
  );
}

/** Updates the search index for `receipts` and returns each one's index columns, in order. */
export async function indexReceipts(
  transaction: Transaction,
  receipts: Receipt[],
): Promise<IndexEntry[]> {
  const storedRows = await transaction.select<IndexEntry & { id: string }>(
    `select id, sortKey, searchText from receipts where id in ${JSON_LIST}`,
    [JSON.stringify(receipts.map(({ id }) => id))],
  );
  const storedEntries = new Map(storedRows.map((row) => [row.id, row]));
  const newEntries: IndexEntry[] = [];
  const editedEntries: IndexEntry[] = [];
  const entries = receipts.map((receipt) => {
    const stored = storedEntries.get(receipt.id);
    // The last three digits of the sequence order the receipts of one millisecond.
    const sortKey =
      stored?.sortKey ?? getFirstSortKey(receipt.createdAt) + Number(receipt.number.slice(-4, -1));
    const entry = { sortKey, searchText: getSearchText(receipt) };
    if (!stored) newEntries.push(entry);
    else if (stored.searchText !== entry.searchText) editedEntries.push(entry);
    return entry;
  });

  await resolveKeyCollisions(transaction, newEntries);
  if (newEntries.length > 0) await insertSearchEntries(transaction, newEntries);
  for (const { sortKey, searchText } of editedEntries) {
    // op-sqlite binds a 64-bit integer as a float, for which FTS5 scans the whole table.
    await transaction.execute(
      'update receiptSearch set searchText = ? where rowid = cast(? as integer)',
      [searchText, sortKey],
    );
  }
  return entries;
}

export function unindexReceipts(transaction: Transaction, ids: string[]): Promise<void> {
  return transaction.execute(
    `delete from receiptSearch where rowid in (select sortKey from receipts where id in ${JSON_LIST})`,
    [JSON.stringify(ids)],
  );
}
