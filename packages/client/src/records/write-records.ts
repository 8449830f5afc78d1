import type { Receipt } from '@courier/domain/receipts/receipt';
import { serializeRecord } from '@courier/domain/records/record-codec';
import {
  appendToBatch,
  RECORD_TYPES,
  type RecordBatch,
  type RecordKey,
  type RecordMap,
  type RecordType,
} from '@courier/domain/records/record-types';
import { getClosedAt } from '@courier/domain/records/retention';
import type { SqlReader, Transaction } from '../database/database';
import { insertRows, JSON_LIST } from '../database/statements';
import type { SqlValue } from '../ports';
import { indexReceipts, unindexReceipts } from './receipt-index';
import { RECORD_TABLES } from './record-tables';

type Row = Record<string, SqlValue>;

function toRow<Type extends RecordType>(
  type: Type,
  record: RecordMap[Type],
  isPending: boolean,
): Row {
  const row: Row = {
    id: record.id,
    revision: record.revision,
    closedAt: getClosedAt(type, record),
    isPending: Number(isPending),
    data: serializeRecord(type, record),
  };
  for (const column of RECORD_TABLES[type].columns) row[column] = record[column] as SqlValue;
  const derivedColumns = RECORD_TABLES[type].deriveColumns?.(record) ?? {};
  for (const [column, value] of Object.entries(derivedColumns)) {
    row[column] = typeof value === 'boolean' ? Number(value) : value;
  }
  return row;
}

/** Inserts or replaces the records of `batch`. `isPending` marks them as changed by unsent commands. */
export async function writeRecords(
  transaction: Transaction,
  batch: RecordBatch,
  { isPending }: { isPending: boolean },
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const records: RecordMap[RecordType][] = batch[type] ?? [];
    if (records.length === 0) continue;
    const indexEntries =
      type === 'receipt' ? await indexReceipts(transaction, records as Receipt[]) : [];
    const rows = records.map((record, index) =>
      Object.assign(toRow(type, record, isPending), indexEntries[index]),
    );
    // In ascending rowid order, SQLite splits fewer pages.
    if (type === 'receipt')
      rows.sort((left, right) => Number(left.sortKey) - Number(right.sortKey));
    const assignments = Object.keys(rows[0] ?? {})
      .filter((column) => column !== 'id' && column !== 'sortKey')
      .map((column) => `${column} = excluded.${column}`);
    await insertRows(
      transaction,
      RECORD_TABLES[type].name,
      rows,
      `on conflict (id) do update set ${assignments.join()}`,
    );
  }
}

export async function deleteRecords(transaction: Transaction, keys: RecordKey[]): Promise<void> {
  for (const type of RECORD_TYPES) {
    const ids = keys.filter((key) => key.type === type).map(({ id }) => id);
    if (ids.length === 0) continue;
    if (type === 'receipt') await unindexReceipts(transaction, ids);
    await transaction.execute(`delete from ${RECORD_TABLES[type].name} where id in ${JSON_LIST}`, [
      JSON.stringify(ids),
    ]);
  }
}

export async function deleteAllRecords(transaction: Transaction): Promise<void> {
  await transaction.execute("insert into receiptSearch (receiptSearch) values ('delete-all')");
  await transaction.execute('delete from serverCopies');
  for (const type of RECORD_TYPES)
    await transaction.execute(`delete from ${RECORD_TABLES[type].name}`);
}

/** Returns the records of `batch` whose revision is higher than the stored one. */
export async function filterNewerRecords(
  reader: SqlReader,
  batch: RecordBatch,
): Promise<RecordBatch> {
  const newer: RecordBatch = {};
  for (const type of RECORD_TYPES) {
    const records: RecordMap[RecordType][] = batch[type] ?? [];
    if (records.length === 0) continue;
    const rows = await reader.select<{ id: string; revision: number }>(
      `select id, revision from ${RECORD_TABLES[type].name} where id in ${JSON_LIST}`,
      [JSON.stringify(records.map(({ id }) => id))],
    );
    const revisionsById = new Map(rows.map(({ id, revision }) => [id, revision]));
    appendToBatch(
      newer,
      type,
      records.filter(({ id, revision }) => revision > (revisionsById.get(id) ?? 0)),
    );
  }
  return newer;
}
