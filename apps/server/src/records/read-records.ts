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
import { RECORD_TABLES } from '../database/tables';

type Condition = RawBuilder<unknown>;

function selectTimelineEntries(table: 'statusEvents' | 'remarks'): RawBuilder<unknown> {
  return sql`(
    select coalesce(json_agg(entry order by entry.at, entry.id), '[]')
    from ${sql.table(table)} entry where entry."receiptId" = receipts.id
  )`;
}

/** One statement reads a receipt with its timeline, so both come from the same snapshot. */
async function selectReceipts(database: Database, condition: Condition): Promise<Receipt[]> {
  const { rows } = await sql<Receipt>`
    select *, ${selectTimelineEntries('statusEvents')} as events, ${selectTimelineEntries('remarks')} as remarks
    from receipts where ${condition}`.execute(database);
  for (const { events, remarks } of rows) {
    for (const entry of [...events, ...remarks]) entry.at = normalizeTimestamp(entry.at);
    for (const event of events) event.receivedAt &&= normalizeTimestamp(event.receivedAt);
  }
  return rows;
}

export async function selectRecords<Type extends RecordType>(
  database: Database,
  type: Type,
  condition: Condition = sql`true`,
): Promise<RecordMap[Type][]> {
  if (type === 'receipt') return (await selectReceipts(database, condition)) as RecordMap[Type][];
  const table = sql.table(RECORD_TABLES[type]);
  return (await sql<RecordMap[Type]>`select * from ${table} where ${condition}`.execute(database))
    .rows;
}

export async function findRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  field: keyof RecordMap[Type] & string,
  value: string,
): Promise<RecordMap[Type] | undefined> {
  const [record] = await selectRecords(database, type, sql`${sql.ref(field)} = ${value}`);
  return record;
}

/**
 * Locks in one statement and reads in the next: a statement that waited for a lock would read the
 * timeline from before the wait. Reference data is not locked, because every command reads it; its
 * rare writes rely on the revision check.
 */
export async function selectLockedRecords<Type extends RecordType>(
  transaction: Database,
  type: Type,
  condition: Condition,
): Promise<RecordMap[Type][]> {
  if (REFERENCE_TYPES.includes(type)) return selectRecords(transaction, type, condition);
  const { rows } = await sql<{ id: string }>`
    select id from ${sql.table(RECORD_TABLES[type])} where ${condition}
    order by id for no key update`.execute(transaction);
  const ids = rows.map(({ id }) => id);
  return ids.length === 0 ? [] : selectRecords(transaction, type, sql`id = any(${ids})`);
}

/** Answers `queries` with one call of `select` per record type, in the order of `RECORD_TYPES`. */
export async function readRecords(
  database: Database,
  queries: readonly RecordQuery[],
  select: typeof selectLockedRecords = selectRecords,
): Promise<RecordBatch> {
  const batch: RecordBatch = {};
  for (const type of RECORD_TYPES) {
    const conditions = [...groupQueryValues(queries, type)].map(
      ([field, values]) => sql`${sql.ref(field)} = any(${values})`,
    );
    if (conditions.length === 0) continue;
    appendToBatch(batch, type, await select(database, type, sql.join(conditions, sql` or `)));
  }
  return batch;
}

export function filterVisibleRecords(actor: Actor, batch: RecordBatch): RecordBatch {
  return filterBatch(batch, ({ type }, record) => isVisibleTo(actor, type, record));
}
