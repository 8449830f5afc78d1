// A sync reply holds packed records by column. Each field name is sent once, and similar values are
// adjacent, which makes the compressed reply a fifth smaller.
import * as z from 'zod';
import { LISTED_FIELDS, type PackedReceipt } from '../records/receipt-codec';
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

type Columns = Record<string, unknown[]>;

const RECEIPT_FIELDS = Object.keys(RECORD_SCHEMAS.receipt.shape);
const NAMED_RECEIPT_FIELDS = RECEIPT_FIELDS.filter(
  (field) => !LISTED_FIELDS.some((listedField) => listedField === field),
);

function encodeFields(records: PackedRecord[], fields: string[]): Columns {
  return Object.fromEntries(
    fields.map((field) => [field, records.map((record) => record[field as keyof PackedRecord])]),
  );
}

function encodeReceipts(receipts: PackedReceipt[]): Columns {
  const columns = encodeFields(receipts, NAMED_RECEIPT_FIELDS);
  for (const [index, field] of LISTED_FIELDS.entries())
    columns[field] = receipts.map(({ values }) => values[index]);
  return columns;
}

export function encodePackedBatch(batch: PackedBatch): RecordColumns {
  const columnsByType: RecordColumns = {};
  for (const type of RECORD_TYPES) {
    const records = batch[type] ?? [];
    if (records.length === 0) continue;
    columnsByType[type] =
      type === 'receipt'
        ? encodeReceipts(records as PackedReceipt[])
        : encodeFields(records, Object.keys(RECORD_SCHEMAS[type].shape));
  }
  return columnsByType;
}

export function encodeBatch(batch: RecordBatch): RecordColumns {
  const packedBatch: PackedBatch = {};
  for (const type of RECORD_TYPES)
    packedBatch[type] = batch[type]?.map((record) => packRecord(type, record));
  return encodePackedBatch(packedBatch);
}

function decodeRecords(columns: Columns): PackedRecord[] {
  const fields = Object.entries(columns).map(([name, values]) => ({ name, values }));
  return (columns.id ?? []).map((_id, index) => {
    const record: Record<string, unknown> = {};
    for (const { name, values } of fields) record[name] = values[index];
    return record as PackedRecord;
  });
}

function decodeReceipts(columns: Columns): PackedReceipt[] {
  const { id: ids = [], revision, number, originBranchId, destinationBranchId, events } = columns;
  const listedColumns = LISTED_FIELDS.map((field) => columns[field] ?? []);
  return ids.map((id, index) => ({
    id,
    revision: revision?.[index],
    number: number?.[index],
    originBranchId: originBranchId?.[index],
    destinationBranchId: destinationBranchId?.[index],
    values: listedColumns.map((column) => column[index]),
    events: events?.[index],
  })) as PackedReceipt[];
}

export function decodePackedBatch(columnsByType: RecordColumns): PackedBatch {
  const batch: PackedBatch = {};
  for (const type of RECORD_TYPES) {
    const columns = columnsByType[type];
    if (columns)
      batch[type] = type === 'receipt' ? decodeReceipts(columns) : decodeRecords(columns);
  }
  return batch;
}

export function decodeBatch(columnsByType: RecordColumns): RecordBatch {
  const packedBatch = decodePackedBatch(columnsByType);
  const batch: RecordBatch = {};
  for (const type of RECORD_TYPES) {
    const records = packedBatch[type]?.map((record) => unpackRecord(type, record));
    appendToBatch(batch, type, records ?? []);
  }
  return batch;
}
