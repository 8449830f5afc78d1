import type { Receipt } from '@courier/domain/receipts/receipt';
import { parseRecord } from '@courier/domain/records/record-codec';
import { groupQueryValues, type RecordQuery } from '@courier/domain/records/record-query';
import {
  appendToBatch,
  RECORD_TYPES,
  REFERENCE_TYPES,
  type RecordBatch,
  type RecordMap,
  type RecordType,
} from '@courier/domain/records/record-types';
import { sql, type RawBuilder } from 'kysely';
import { normalizeTimestamp, type Database } from '../database/database';
import { prepareStatement } from '../database/prepared-statements';
import { formatColumnList, RECORD_TABLES } from '../database/tables';

type Condition = RawBuilder<unknown>;

interface Lookup {
  condition: Condition;
  isPrepared: boolean;
}

function formatTimelineColumn(table: 'statusEvents' | 'remarks'): string {
  return `(
    select coalesce(json_agg(entry order by entry.at, entry.id), '[]')
    from "${table}" entry where entry."receiptId" = receipts.id
  )`;
}

/** One statement reads a receipt with its timeline, so both come from the same snapshot. */
const TIMELINE_COLUMNS = `${formatTimelineColumn('statusEvents')} as events, ${formatTimelineColumn('remarks')} as remarks`;

function normalizeTimeline({ events, remarks }: Receipt): void {
  for (const entry of [...events, ...remarks]) entry.at = normalizeTimestamp(entry.at);
  for (const event of events) event.receivedAt &&= normalizeTimestamp(event.receivedAt);
}

export async function selectRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  condition: Condition = sql`true`,
  { isPrepared } = { isPrepared: false },
): Promise<RecordMap[Type][]> {
  const columns = [formatColumnList(type), ...(type === 'receipt' ? [TIMELINE_COLUMNS] : [])];
  const statement = sql<RecordMap[Type]>`
    select ${sql.raw(columns.join())} from ${sql.table(RECORD_TABLES[type])} where ${condition}`;
  const { rows } = await (isPrepared ? prepareStatement(statement) : statement).execute(database);
  if (type === 'receipt') (rows as Receipt[]).forEach(normalizeTimeline);
  return rows;
}

/** Reads receipts from their snapshots, which costs one row each however long the timeline is. */
export async function selectReceiptSnapshots(
  database: Database,
  condition: Condition,
  { isPrepared } = { isPrepared: false },
): Promise<Receipt[]> {
  const statement = sql<{ data: string }>`
    select data from receipts
    join "recordSnapshots" on "recordId" = id::text and type = 'receipt' where ${condition}`;
  const { rows } = await (isPrepared ? prepareStatement(statement) : statement).execute(database);
  return rows.map(({ data }) => parseRecord('receipt', data));
}

/** PostgreSQL reuses the plan of an equality, and plans a list again for each execution. */
export function matchAnyValue(field: string, values: string[]): Condition {
  return values.length === 1
    ? sql`${sql.ref(field)} = ${values[0]}`
    : sql`${sql.ref(field)} = any(${values})`;
}

/** Matches any of the values. A list is not prepared, because its best plan depends on its length. */
function createLookup(valuesByField: [field: string, values: string[]][]): Lookup {
  const conditions = valuesByField.map(([field, values]) => matchAnyValue(field, values));
  return {
    condition: sql.join(conditions, sql` or `),
    isPrepared: valuesByField.every(([, values]) => values.length === 1),
  };
}

function selectUnlockedRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  { condition, isPrepared }: Lookup,
): Promise<RecordMap[Type][]> {
  return selectRecords(database, type, condition, { isPrepared });
}

export async function findRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  field: keyof RecordMap[Type] & string,
  value: string,
): Promise<RecordMap[Type] | undefined> {
  const [record] = await selectUnlockedRecords(database, type, createLookup([[field, [value]]]));
  return record;
}

/**
 * Reference data is not locked, because every command reads it; its rare writes rely on the revision
 * check.
 */
export async function selectLockedRecords<Type extends RecordType>(
  transaction: Database,
  type: Type,
  lookup: Lookup,
): Promise<RecordMap[Type][]> {
  if (REFERENCE_TYPES.includes(type)) return selectUnlockedRecords(transaction, type, lookup);
  const condition = sql`${lookup.condition} order by id for no key update`;
  if (type !== 'receipt') return selectRecords(transaction, type, condition, lookup);
  // A statement that waited for a lock rereads only the rows that it locks, so it would get the
  // latest snapshot but an outdated timeline from `statusEvents`.
  return (await selectReceiptSnapshots(transaction, condition, lookup)) as RecordMap[Type][];
}

/** Answers `queries` with one call of `select` per record type, in the order of `RECORD_TYPES`. */
export async function readRecords(
  database: Database,
  queries: readonly RecordQuery[],
  select = selectUnlockedRecords,
): Promise<RecordBatch> {
  const batch: RecordBatch = {};
  for (const type of RECORD_TYPES) {
    const valuesByField = [...groupQueryValues(queries, type)];
    if (valuesByField.length === 0) continue;
    appendToBatch(batch, type, await select(database, type, createLookup(valuesByField)));
  }
  return batch;
}
