// A sync reply holds packed records by column. Each field name is sent once, and similar values are
// adjacent, which makes the compressed reply a fifth smaller.
import * as z from 'zod';
import { packRecord, unpackRecord, type PackedRecord } from '../records/record-codec';
import {
  appendToBatch,
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type RecordBatch,
  type RecordType,
} from '../records/record-types';

export const recordColumnsSchema = z
  .partialRecord(z.enum(RECORD_TYPES), z.record(z.string(), z.array(z.unknown())))
  .describe('For each record type and field, the values of all the records in order.');

export type RecordColumns = z.infer<typeof recordColumnsSchema>;

export type PackedBatch = Partial<Record<RecordType, PackedRecord[]>>;

export function encodePackedBatch(batch: PackedBatch): RecordColumns {
  const columnsByType: RecordColumns = {};
  for (const type of RECORD_TYPES) {
    const records: Record<string, unknown>[] = batch[type] ?? [];
    if (records.length === 0) continue;
    const fields = Object.keys(RECORD_SCHEMAS[type].shape);
    columnsByType[type] = Object.fromEntries(
      fields.map((field) => [field, records.map((record) => record[field])]),
    );
  }
  return columnsByType;
}

export function encodeBatch(batch: RecordBatch): RecordColumns {
  const packedBatch: PackedBatch = {};
  for (const type of RECORD_TYPES)
    packedBatch[type] = batch[type]?.map((record) => packRecord(type, record));
  return encodePackedBatch(packedBatch);
}

function readRow(columns: Record<string, unknown[]>, index: number): PackedRecord {
  // A copy allocates all the fields at once, which is several times faster than adding each.
  const row: Record<string, unknown> = { ...columns };
  for (const field in columns) row[field] = columns[field]?.[index];
  return row as PackedRecord;
}

export function decodeBatch(columnsByType: RecordColumns): RecordBatch {
  const batch: RecordBatch = {};
  for (const type of RECORD_TYPES) {
    const columns = columnsByType[type];
    const records = columns?.id?.map((_id, index) => unpackRecord(type, readRow(columns, index)));
    appendToBatch(batch, type, records ?? []);
  }
  return batch;
}
