import { parseRecord } from '@courier/domain/records/record-codec';
import { groupQueryValues, type RecordQuery } from '@courier/domain/records/record-query';
import {
  appendToBatch,
  RECORD_TYPES,
  type RecordBatch,
  type RecordMap,
  type RecordType,
} from '@courier/domain/records/record-types';
import type { SqlReader } from '../database/database';
import { JSON_LIST } from '../database/statements';
import type { SqlValue } from '../ports';
import { RECORD_TABLES } from './record-tables';

/** `failed` marks a record with an outbox item that needs the user, other than an edit conflict. */
export type SyncState = 'synced' | 'pending' | 'conflict' | 'failed';

export type WithSyncState<Record> = Record & { syncState: SyncState };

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

export async function readRecords(
  reader: SqlReader,
  queries: RecordQuery[],
  { includePending = true } = {},
): Promise<RecordBatch> {
  const batch: RecordBatch = {};
  for (const type of RECORD_TYPES) {
    for (const [field, values] of groupQueryValues(queries, type)) {
      const clauses = `where ${field} in ${JSON_LIST} ${includePending ? '' : 'and not isPending'}`;
      appendToBatch(
        batch,
        type,
        await selectRecords(reader, type, clauses, [JSON.stringify(values)]),
      );
    }
  }
  return batch;
}
