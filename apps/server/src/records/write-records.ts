import {
  RECORD_TYPES,
  type RecordMap,
  type RecordType,
} from '@courier/domain/records/record-types';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Database } from '../database/database';
import { pipelineStatement } from '../database/prepared-statements';
import { formatColumnList, RECORD_TABLES, TIMELINE_TABLES } from '../database/tables';
import { matchAnyValue } from './read-records';

export interface RecordChange<Type extends RecordType = RecordType> {
  type: Type;
  /** The stored record. Absent for a new one. */
  previous: RecordMap[Type] | undefined;
  next: RecordMap[Type];
}

/** SQLSTATE not_null_violation. */
const NOT_NULL_VIOLATION = '23502';

/** True when `updateRows` failed because another transaction changed a record after this one read it. */
export function isRevisionConflict({ code, column }: pg.DatabaseError): boolean {
  return code === NOT_NULL_VIOLATION && column === 'id';
}

async function insertRows(transaction: Database, table: string, rows: object[]): Promise<void> {
  if (rows.length === 0) return;
  await pipelineStatement(sql`
    insert into ${sql.table(table)}
    select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})
    order by id`).execute(transaction);
}

/** Returns the fields of `next` that differ from `previous`, and the revision that they apply to. */
function createPatch(previous: Record<string, unknown>, next: Record<string, unknown>): object {
  const patch: Record<string, unknown> = { loadedRevision: previous.revision };
  for (const field in previous) {
    if (next[field] !== previous[field] && !(field in TIMELINE_TABLES))
      patch[field] = next[field] ?? null;
  }
  return patch;
}

/** A row that no longer has its `loadedRevision` is assigned nulls, which fails the statement. */
async function updateRows(
  transaction: Database,
  type: RecordType,
  patchesById: Record<string, object>,
): Promise<void> {
  const ids = Object.keys(patchesById);
  if (ids.length === 0) return;
  const columns = sql.raw(formatColumnList(type));
  await pipelineStatement(sql`
    update ${sql.table(RECORD_TABLES[type])} stored set (${columns}) = (
      select ${columns}
      from jsonb_extract_path(${JSON.stringify(patchesById)}, stored.id::text) patch, jsonb_populate_record(stored, patch)
      where stored.revision = (patch -> 'loadedRevision')::integer
    ) where ${matchAnyValue('id', ids)}`).execute(transaction);
}

async function writeRows(
  transaction: Database,
  type: RecordType,
  changes: RecordChange[],
): Promise<void> {
  const patchesById = Object.create(null) as Record<string, object>;
  const newRows: object[] = [];
  for (const { previous, next } of changes) {
    if (previous) patchesById[next.id] = createPatch(previous, next);
    else
      newRows.push(type === 'receipt' ? { ...next, events: undefined, remarks: undefined } : next);
  }
  // Updates come first, because they free the routes and receipts that new rows take.
  await updateRows(transaction, type, patchesById);
  await insertRows(transaction, RECORD_TABLES[type], newRows);
}

async function appendTimelineEntries(
  transaction: Database,
  changes: RecordChange<'receipt'>[],
): Promise<void> {
  for (const field of ['events', 'remarks'] as const) {
    const entries = changes.flatMap(({ previous, next }) => {
      const storedIds = new Set(previous?.[field].map(({ id }) => id));
      return next[field].filter(({ id }) => !storedIds.has(id));
    });
    await insertRows(transaction, TIMELINE_TABLES[field], entries);
  }
}

/** Sends `changes` in at most two statements per table. The commit reports their errors. */
export async function writeRecords(transaction: Database, changes: RecordChange[]): Promise<void> {
  for (const type of RECORD_TYPES) {
    const typeChanges = changes.filter((change) => change.type === type);
    if (typeChanges.length === 0) continue;
    await writeRows(transaction, type, typeChanges);
    if (type === 'receipt')
      await appendTimelineEntries(transaction, typeChanges as RecordChange<'receipt'>[]);
  }
}
