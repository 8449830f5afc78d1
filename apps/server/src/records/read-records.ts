import type { Receipt } from '@courier/domain/receipts/receipt';
import { groupQueryValues, type RecordQuery } from '@courier/domain/records/record-query';
import {
  appendToBatch,
  filterBatch,
  RECORD_TYPES,
  REFERENCE_TYPES,
  type RecordBatch,
  type RecordMap,
  type RecordType,
} from '@courier/domain/records/record-types';
import { isVisibleTo } from '@courier/domain/records/visibility';
import type { Actor } from '@courier/domain/users/user';
import { sql, type RawBuilder } from 'kysely';
import { normalizeTimestamp, type Database } from '../database/database';
import { prepareStatement } from '../database/prepared-statements';
import { listColumns, RECORD_TABLES } from '../database/tables';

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
  const columns = [...listColumns(type), ...(type === 'receipt' ? [TIMELINE_COLUMNS] : [])];
  const statement = sql<RecordMap[Type]>`
    select ${sql.raw(columns.join())} from ${sql.table(RECORD_TABLES[type])} where ${condition}`;
  const { rows } = await (isPrepared ? prepareStatement(statement) : statement).execute(database);
  if (type === 'receipt') (rows as Receipt[]).forEach(normalizeTimeline);
  return rows;
}

/** Matches any of the values. A list is not prepared, because its best plan depends on its length. */
function createLookup(valuesByField: [field: string, values: string[]][]): Lookup {
  const conditions = valuesByField.map(([field, values]) =>
    values.length === 1
      ? sql`${sql.ref(field)} = ${values[0]}`
      : sql`${sql.ref(field)} = any(${values})`,
  );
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
  const { isPrepared } = lookup;
  const condition = sql`${lookup.condition} order by id for no key update`;
  if (type !== 'receipt') return selectRecords(transaction, type, condition, { isPrepared });

  // A statement that waited for a lock would read the timeline from before the wait.
  const lock = sql<{ id: string }>`select id from receipts where ${condition}`;
  const { rows } = await (isPrepared ? prepareStatement(lock) : lock).execute(transaction);
  if (rows.length === 0) return [];
  return selectUnlockedRecords(transaction, type, createLookup([['id', rows.map(({ id }) => id)]]));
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

export function filterVisibleRecords(actor: Actor, batch: RecordBatch): RecordBatch {
  return filterBatch(batch, ({ type }, record) => isVisibleTo(actor, type, record));
}
