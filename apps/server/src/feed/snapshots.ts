import type { PackedRecord } from '@courier/domain/records/record-codec';
import type { RecordType } from '@courier/domain/records/record-types';
import { isVisibleTo } from '@courier/domain/records/visibility';
import {
  encodePackedBatch,
  type PackedBatch,
  type RecordColumns,
} from '@courier/domain/sync/record-columns';
import type { Actor } from '@courier/domain/users/user';

/** A record in the form in which `recordSnapshots` stores it and replies carry it. */
export interface Snapshot {
  type: RecordType;
  record: PackedRecord;
}

export function encodeVisibleSnapshots(actor: Actor, snapshots: Iterable<Snapshot>): RecordColumns {
  const batch: PackedBatch = {};
  for (const { type, record } of snapshots) {
    if (isVisibleTo(actor, type, record)) (batch[type] ??= []).push(record);
  }
  return encodePackedBatch(batch);
}
