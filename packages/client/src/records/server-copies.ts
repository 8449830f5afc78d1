import { packRecord } from '@courier/domain/records/record-codec';
import type { RecordBatch, RecordKey } from '@courier/domain/records/record-types';
import type { RecordReader } from '@courier/domain/records/working-set';
import type { SqlReader, Transaction } from '../database/database';
import { insertRows } from '../database/statements';
import { parseRows, type TypedRow } from './read-records';

export function listPendingKeys(reader: SqlReader): Promise<RecordKey[]> {
  return reader.select<RecordKey>('select type, id from serverCopies');
}

export async function readServerCopies(reader: SqlReader): Promise<RecordBatch> {
  return parseRows(
    await reader.select<TypedRow>('select type, data from serverCopies where data is not null'),
  );
}

/** Keeps the version in `serverRecords` of each of `keys` that has no server copy yet. */
export function keepServerCopies(
  transaction: Transaction,
  keys: RecordKey[],
  serverRecords: RecordReader,
): Promise<void> {
  const rows = keys.map(({ type, id }) => {
    const record = serverRecords.find(type, id);
    return { type, id, data: record ? packRecord(type, record) : null };
  });
  return insertRows(transaction, 'serverCopies', rows, 'on conflict do nothing');
}
