import { parseRecord } from '@courier/domain/records/record-codec';
import { groupQueryValues, type RecordQuery } from '@courier/domain/records/record-query';
import {
  appendToBatch,
  type RecordBatch,
  type RecordMap,
  type RecordType,
} from '@courier/domain/records/record-types';
import type { SqlReader } from '../database/database';
import { joinJsonList } from '../database/statements';
import type { SqlValue } from '../ports';
import { RECORD_TABLES } from './record-tables';

/** `failed` marks a record with an outbox item that needs the user, other than an edit conflict. */
export type SyncState = 'synced' | 'pending' | 'conflict' | 'failed';

export type WithSyncState<Record> = Record & { syncState: SyncState };

export interface TypedRow {
  type: RecordType;
  data: string;
}

export function parseRows(rows: TypedRow[]): RecordBatch {
  const batch: RecordBatch = {};
  for (const { type, data } of rows) appendToBatch(batch, type, [parseRecord(type, data)]);
  return batch;
}

/** `clauses` is the SQL after the table name, such as `where status = ? limit 50`. */
export async function selectRecords<Type extends RecordType>(
  reader: SqlReader,
  type: Type,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<RecordMap[Type][]> {
  const table = RECORD_TABLES[type].name;
  const rows = await reader.select<{ data: string }>(
    `select ${table}.data from ${table} ${clauses}`,
    parameters,
  );
  return rows.map(({ data }) => parseRecord(type, data));
}

export async function selectRecordsWithSyncState<Type extends RecordType>(
  reader: SqlReader,
  type: Type,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<WithSyncState<RecordMap[Type]>[]> {
  const table = RECORD_TABLES[type].name;
  const rows = await reader.select<{ data: string; syncState: SyncState }>(
    `select ${table}.data, coalesce(
      (select iif(lastError ->> '$.refusal.code' = 'edit_conflict', 'conflict', 'failed')
        from outbox where state <> 'pending' and entityId = ${table}.id order by 1 limit 1),
      iif(${table}.isPending, 'pending', 'synced')
    ) as syncState from ${table} ${clauses}`,
    parameters,
  );
  return rows.map(({ data, syncState }) => ({
    ...parseRecord(type, data),
    syncState,
  }));
}

/** Runs all of `queries`, which must not be empty, in one statement. */
export async function readRecords(
  reader: SqlReader,
  queries: RecordQuery[],
  { includePending = true } = {},
): Promise<RecordBatch> {
  const selects: string[] = [];
  const parameters: string[] = [];
  for (const type of new Set(queries.map((query) => query.type))) {
    for (const [field, values] of groupQueryValues(queries, type)) {
      selects.push(
        `select '${type}' as type, data from ${joinJsonList(RECORD_TABLES[type].name, field)}
          ${includePending ? '' : 'where not isPending'}`,
      );
      parameters.push(JSON.stringify(values));
    }
  }
  return parseRows(await reader.select<TypedRow>(selects.join(' union all '), parameters));
}
