import { LOOKUP_FIELDS, type LookupField, type RecordQuery } from './record-query';
import {
  appendToBatch,
  RECORD_TYPES,
  type RecordBatch,
  type RecordMap,
  type RecordType,
} from './record-types';

export interface RecordReader {
  find<Type extends RecordType>(type: Type, id: string): RecordMap[Type] | undefined;
  list<Type extends RecordType>(
    type: Type,
    field: LookupField<Type>,
    value: string,
  ): RecordMap[Type][];
}

type IndexedRecord = RecordMap[RecordType] & Record<string, unknown>;

function getIndexKey(type: RecordType, field: string, value: unknown): string {
  return `${type}.${field}=${String(value)}`;
}

/**
 * The records loaded for a sequence of commands, with the changes of the earlier commands applied.
 * It lives for one transaction.
 */
export class WorkingSet implements RecordReader {
  private readonly recordsByKey = new Map<string, { type: RecordType; record: IndexedRecord }>();
  private readonly lookupIndex = new Map<string, Set<IndexedRecord>>();
  private readonly loadedQueryKeys = new Set<string>();

  find<Type extends RecordType>(type: Type, id: string): RecordMap[Type] | undefined {
    return this.recordsByKey.get(getIndexKey(type, 'id', id))?.record as
      RecordMap[Type] | undefined;
  }

  list<Type extends RecordType>(
    type: Type,
    field: LookupField<Type>,
    value: string,
  ): RecordMap[Type][] {
    return [...(this.lookupIndex.get(getIndexKey(type, field, value)) ?? [])] as RecordMap[Type][];
  }

  listMatches({ type, field, value }: RecordQuery): RecordMap[RecordType][] {
    if (field !== 'id') return this.list(type, field, value);
    const record = this.find(type, value);
    return record ? [record] : [];
  }

  /** Returns the distinct `queries` that no earlier call returned. The caller must load them. */
  takeUnloadedQueries(queries: RecordQuery[]): RecordQuery[] {
    return queries.filter(({ type, field, value }) => {
      const key = getIndexKey(type, field, value);
      const isLoaded = this.loadedQueryKeys.has(key) || this.recordsByKey.has(key);
      this.loadedQueryKeys.add(key);
      return !isLoaded;
    });
  }

  /** Adds stored records. A record already in the set may have changed, so it is kept. */
  addLoadedRecords(batch: RecordBatch): void {
    for (const type of RECORD_TYPES) {
      for (const record of batch[type] ?? []) {
        if (!this.find(type, record.id)) this.putRecord(type, record);
      }
    }
  }

  applyChanges(changes: RecordBatch): void {
    for (const type of RECORD_TYPES) {
      for (const record of changes[type] ?? []) this.putRecord(type, record);
    }
  }

  /** Applies `changes` with each record's revision raised by one, and returns those records. */
  reviseRecords(changes: RecordBatch): RecordBatch {
    const revised: RecordBatch = {};
    for (const type of RECORD_TYPES) {
      for (const record of changes[type] ?? []) {
        const revision = (this.find(type, record.id)?.revision ?? 0) + 1;
        appendToBatch(revised, type, [{ ...record, revision }]);
      }
    }
    this.applyChanges(revised);
    return revised;
  }

  toBatch(): RecordBatch {
    const batch: RecordBatch = {};
    for (const { type, record } of this.recordsByKey.values()) appendToBatch(batch, type, [record]);
    return batch;
  }

  private putRecord(type: RecordType, record: IndexedRecord): void {
    const recordKey = getIndexKey(type, 'id', record.id);
    const previous = this.recordsByKey.get(recordKey)?.record;
    this.recordsByKey.set(recordKey, { type, record });
    for (const field of LOOKUP_FIELDS[type]) {
      if (previous)
        this.lookupIndex.get(getIndexKey(type, field, previous[field]))?.delete(previous);
      const indexKey = getIndexKey(type, field, record[field]);
      this.lookupIndex.set(
        indexKey,
        (this.lookupIndex.get(indexKey) ?? new Set<IndexedRecord>()).add(record),
      );
    }
  }
}
