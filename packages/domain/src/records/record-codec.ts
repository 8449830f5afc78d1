// The compact form in which records are stored as JSON and sent to phones. Only a receipt's differs
// from the record itself.
import type { Receipt } from '../receipts/receipt';
import { packReceipt, unpackReceipt, type PackedReceipt } from './receipt-codec';
import type { RecordMap, RecordType } from './record-types';

export type PackedRecord<Type extends RecordType = RecordType> = Type extends 'receipt'
  ? PackedReceipt
  : RecordMap[Type];

export function packRecord(type: RecordType, record: RecordMap[RecordType]): PackedRecord {
  return type === 'receipt' ? packReceipt(record as Receipt) : (record as PackedRecord);
}

export function unpackRecord<Type extends RecordType>(
  type: Type,
  record: PackedRecord,
): RecordMap[Type] {
  return (type === 'receipt' ? unpackReceipt(record as PackedReceipt) : record) as RecordMap[Type];
}

export function parseRecord<Type extends RecordType>(type: Type, json: string): RecordMap[Type] {
  return unpackRecord(type, JSON.parse(json) as PackedRecord);
}
