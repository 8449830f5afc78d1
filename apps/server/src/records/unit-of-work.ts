import type { RecordQuery } from '@courier/domain/records/record-query';
import {
  formatRecordKey,
  RECORD_TYPES,
  type RecordBatch,
  type RecordMap,
  type RecordType,
} from '@courier/domain/records/record-types';
import { WorkingSet } from '@courier/domain/records/working-set';
import type { Database } from '../database/database';
import { readRecords, selectLockedRecords } from './read-records';
import type { RecordChange } from './write-records';

/** The records that one transaction has locked and the changes that it will write. */
export class UnitOfWork {
  readonly records = new WorkingSet();
  private readonly storedRecords = new WorkingSet();
  private readonly changesByKey = new Map<string, RecordChange>();

  constructor(readonly transaction: Database) {}

  /** Locks and loads the records that match `queries` into `records`. */
  readonly loadRecords = async (queries: RecordQuery[]): Promise<RecordBatch> => {
    const batch = await readRecords(this.transaction, queries, selectLockedRecords);
    this.storedRecords.addLoadedRecords(batch);
    this.records.addLoadedRecords(batch);
    return batch;
  };

  /**
   * Stages whole records for writing. A record that already exists must have been loaded. Each call
   * raises its revision, so revisions do not depend on how commands are batched.
   */
  stageChanges(changes: RecordBatch): void {
    const revisedRecords = this.records.reviseRecords(changes);
    for (const type of RECORD_TYPES) {
      for (const next of revisedRecords[type] ?? []) {
        const previous = this.storedRecords.find(type, next.id);
        this.changesByKey.set(formatRecordKey({ type, id: next.id }), { type, previous, next });
      }
    }
  }

  listChanges(): RecordChange[] {
    return [...this.changesByKey.values()];
  }

  listChangedRecords<Type extends RecordType>(type: Type): RecordMap[Type][] {
    const changes = this.listChanges().filter((change) => change.type === type);
    return changes.map(({ next }) => next as RecordMap[Type]);
  }
}
