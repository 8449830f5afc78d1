import * as z from 'zod';
import { branchSchema } from '../branches/branch';
import { cashBalanceSchema } from '../cash/cash-balance';
import { closingSchema } from '../cash/closing';
import { handoverSchema } from '../cash/handover';
import { ledgerEntrySchema } from '../cash/ledger-entry';
import { payoutSchema } from '../cash/payout';
import { coverageSchema } from '../coverage/coverage';
import { manifestSchema } from '../manifests/manifest';
import { manifestItemSchema } from '../manifests/manifest-item';
import { photoSchema } from '../photos/photo';
import { pickupSchema } from '../pickups/pickup';
import { receiptSchema } from '../receipts/receipt';
import { tariffSchema } from '../tariffs/tariff';
import { userSchema } from '../users/user';

/** Every synchronized record type, each listed after the types that it refers to. */
export const RECORD_SCHEMAS = {
  branch: branchSchema,
  user: userSchema,
  coverage: coverageSchema,
  tariff: tariffSchema,
  pickup: pickupSchema,
  manifest: manifestSchema,
  receipt: receiptSchema,
  manifestItem: manifestItemSchema,
  photo: photoSchema,
  handover: handoverSchema,
  payout: payoutSchema,
  cashBalance: cashBalanceSchema,
  ledgerEntry: ledgerEntrySchema,
  closing: closingSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordMap = { [Type in RecordType]: z.infer<(typeof RECORD_SCHEMAS)[Type]> };

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

/** The types that a phone needs before it can write a receipt. */
export const REFERENCE_TYPES: readonly RecordType[] = ['branch', 'user', 'coverage', 'tariff'];

/** Records grouped by type: the form of a command's changes and of a decoded sync reply. */
export type RecordBatch = { [Type in RecordType]?: RecordMap[Type][] };

export const recordKeySchema = z.object({ type: z.enum(RECORD_TYPES), id: z.string() });
export type RecordKey = z.infer<typeof recordKeySchema>;

export function formatRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

export function appendToBatch<Type extends RecordType>(
  batch: RecordBatch,
  type: Type,
  records: readonly RecordMap[Type][],
): void {
  for (const record of records) ((batch[type] ??= []) as RecordMap[Type][]).push(record);
}

export function filterBatch(
  batch: RecordBatch,
  isKept: (key: RecordKey, record: RecordMap[RecordType]) => boolean,
): RecordBatch {
  const filtered: RecordBatch = {};
  for (const type of RECORD_TYPES) {
    const records: RecordMap[RecordType][] = batch[type] ?? [];
    appendToBatch(
      filtered,
      type,
      records.filter((record) => isKept({ type, id: record.id }, record)),
    );
  }
  return filtered;
}

export function listRecordKeys(batch: RecordBatch): RecordKey[] {
  return RECORD_TYPES.flatMap((type) => (batch[type] ?? []).map(({ id }) => ({ type, id })));
}
