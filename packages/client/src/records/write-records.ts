import { packRecord, unpackRecord, type PackedRecord } from '@courier/domain/records/record-codec';
import {
  RECORD_TYPES,
  type RecordBatch,
  type RecordKey,
  type RecordMap,
  type RecordType,
} from '@courier/domain/records/record-types';
import { getClosedAt } from '@courier/domain/records/retention';
import type { PackedBatch } from '@courier/domain/sync/record-columns';
import type { SqlReader, Transaction } from '../database/database';
import { insertRows, joinJsonList, JSON_LIST, type Row } from '../database/statements';
import { resolveKeyCollisions, unindexReceipts, type ReceiptKey } from './receipt-index';
import { RECORD_TABLES } from './record-tables';

interface RecordVersion {
  id: string;
  revision: number;
}

function toRow<Type extends RecordType>(
  type: Type,
  record: RecordMap[Type],
  data: PackedRecord,
  isPending: boolean,
): Row {
  const row = RECORD_TABLES[type].getColumns(record);
  row.id = record.id;
  row.revision = record.revision;
  row.closedAt = getClosedAt(type, record);
  row.isPending = Number(isPending);
  row.data = data;
  return row;
}

async function upsertRows(transaction: Transaction, type: RecordType, rows: Row[]): Promise<void> {
  if (type === 'receipt') {
    const receiptRows = rows as (Row & ReceiptKey)[];
    await resolveKeyCollisions(transaction, receiptRows);
    // FTS5 writes a segment whenever a rowid is lower than the previous one.
    receiptRows.sort((left, right) => left.sortKey - right.sortKey);
  }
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

/** Inserts or replaces the records of `batch`. `isPending` marks them as changed by unsent commands. */
export async function writeRecords(
  transaction: Transaction,
  batch: RecordBatch,
  { isPending }: { isPending: boolean },
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const rows = batch[type]?.map((record) =>
      toRow(type, record, packRecord(type, record), isPending),
    );
    if (rows?.length) await upsertRows(transaction, type, rows);
  }
}

/** Like `writeRecords` for the server's records, which it stores without packing them again. */
export async function writePackedRecords(
  transaction: Transaction,
  batch: PackedBatch,
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const rows = batch[type]?.map((record) =>
      toRow(type, unpackRecord(type, record), record, false),
    );
    if (rows?.length) await upsertRows(transaction, type, rows);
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
export async function filterNewerRecords<Batch extends RecordBatch | PackedBatch>(
  reader: SqlReader,
  batch: Batch,
): Promise<Batch> {
  const newer: Partial<Record<RecordType, RecordVersion[]>> = {};
  for (const type of RECORD_TYPES) {
    const records: RecordVersion[] = batch[type] ?? [];
    if (records.length === 0) continue;
    const table = RECORD_TABLES[type].name;
    const rows = await reader.select<RecordVersion>(
      `select ${table}.id, revision from ${joinJsonList(table, 'id')}`,
      [JSON.stringify(records.map(({ id }) => id))],
    );
    const revisionsById = new Map(rows.map(({ id, revision }) => [id, revision]));
    newer[type] = records.filter(({ id, revision }) => revision > (revisionsById.get(id) ?? 0));
  }
  return newer as Batch;
}
