import {
  RECORD_TYPES,
  type RecordMap,
  type RecordType,
} from '@courier/domain/records/record-types';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database';
import { prepareStatement } from '../database/prepared-statements';
import { listColumns, RECORD_TABLES, TIMELINE_TABLES } from '../database/tables';

export interface RecordChange<Type extends RecordType = RecordType> {
  type: Type;
  /** The stored record. Absent for a new one. */
  previous: RecordMap[Type] | undefined;
  next: RecordMap[Type];
}

/** Another transaction wrote or created a record after this one read it. */
export class RevisionConflictError extends Error {}

function buildInsert(table: string, rows: object[]): RawBuilder<unknown> {
  return sql`
    insert into ${sql.table(table)} as stored
    select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;
}

async function upsertRows(
  transaction: Database,
  type: RecordType,
  changes: RecordChange[],
): Promise<void> {
  const assignments = listColumns(type)
    .filter((column) => column !== '"id"')
    .map((column) => `${column} = excluded.${column}`);
  const rows = changes.map(({ next }) => ({ ...next, events: undefined, remarks: undefined }));
  const loadedRevisions = JSON.stringify(
    Object.fromEntries(changes.map(({ previous, next }) => [next.id, previous?.revision])),
  );
  const { numAffectedRows } = await prepareStatement(sql`
    ${buildInsert(RECORD_TABLES[type], rows)} order by id
    on conflict (id) do update set ${sql.raw(assignments.join())}
    where stored.revision = (${loadedRevisions}::jsonb -> excluded.id::text)::integer`).execute(
    transaction,
  );
  if (Number(numAffectedRows) !== rows.length) {
    throw new RevisionConflictError(`Wrote ${numAffectedRows} of ${rows.length} ${type} rows.`);
  }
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
    if (entries.length === 0) continue;
    await prepareStatement(buildInsert(TIMELINE_TABLES[field], entries)).execute(transaction);
  }
}

/** Writes `changes` with one statement per table. */
export async function writeRecords(transaction: Database, changes: RecordChange[]): Promise<void> {
  for (const type of RECORD_TYPES) {
    const typeChanges = changes.filter((change) => change.type === type);
    if (typeChanges.length === 0) continue;
    await upsertRows(transaction, type, typeChanges);
    if (type === 'receipt')
      await appendTimelineEntries(transaction, typeChanges as RecordChange<'receipt'>[]);
  }
}
