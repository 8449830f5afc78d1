import type { RecordMap, RecordType } from '@courier/domain/records/record-types';
import type { LiveQuery } from '../database/database';
import type { SqlValue } from '../ports';
import { selectRecordsWithSyncState, type WithSyncState } from './read-records';
import { RECORD_TABLES } from './record-tables';

export function queryRecords<Type extends RecordType>(
  type: Type,
  clauses = '',
  parameters: SqlValue[] = [],
): LiveQuery<WithSyncState<RecordMap[Type]>[]> {
  return {
    tables: [RECORD_TABLES[type].name, 'outbox'],
    run: (reader) => selectRecordsWithSyncState(reader, type, clauses, parameters),
  };
}

/** Yields null when the phone does not hold the record. */
export function queryRecord<Type extends RecordType>(
  type: Type,
  id: string,
): LiveQuery<WithSyncState<RecordMap[Type]> | null> {
  const query = queryRecords(type, 'where id = ?', [id]);
  return { tables: query.tables, run: async (reader) => (await query.run(reader))[0] ?? null };
}
