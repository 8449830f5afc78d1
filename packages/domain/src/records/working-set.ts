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

/** The records of one type that have the same value in a lookup field. */
interface LookupEntry {
  records: Set<IndexedRecord>;
  isLoaded: boolean;
}

class RecordTable {
  readonly recordsById = new Map<string, IndexedRecord>();
  private readonly loadedIds = new Set<string>();
  private readonly entriesByField: Record<string, Map<unknown, LookupEntry>> = {};

  constructor(private readonly lookupFields: readonly string[]) {}

  getEntry(field: string, value: unknown): LookupEntry {
    const entriesByValue = (this.entriesByField[field] ??= new Map<unknown, LookupEntry>());
    let entry = entriesByValue.get(value);
    if (!entry) {
      entry = { records: new Set(), isLoaded: false };
      entriesByValue.set(value, entry);
    }
    return entry;
  }

  /** Returns false when the result of the query was already known. */
  markLoaded({ field, value }: RecordQuery): boolean {
    if (field === 'id') {
      if (this.recordsById.has(value) || this.loadedIds.has(value)) return false;
      this.loadedIds.add(value);
      return true;
    }
    const entry = this.getEntry(field, value);
    if (entry.isLoaded) return false;
    entry.isLoaded = true;
    return true;
  }

  putRecord(record: IndexedRecord): void {
    const previous = this.recordsById.get(record.id);
    this.recordsById.set(record.id, record);
    for (const field of this.lookupFields) {
      if (previous) this.getEntry(field, previous[field]).records.delete(previous);
      this.getEntry(field, record[field]).records.add(record);
    }
  }
}

/**
 * The records loaded for a sequence of commands, with the changes of the earlier commands applied.
 * It lives for one transaction.
 */
export class WorkingSet implements RecordReader {
  private readonly tables = new Map<RecordType, RecordTable>();

  find<Type extends RecordType>(type: Type, id: string): RecordMap[Type] | undefined {
    return this.tables.get(type)?.recordsById.get(id) as RecordMap[Type] | undefined;
  }

  list<Type extends RecordType>(
    type: Type,
    field: LookupField<Type>,
    value: string,
  ): RecordMap[Type][] {
    return [...this.getTable(type).getEntry(field, value).records] as RecordMap[Type][];
  }

  listMatches({ type, field, value }: RecordQuery): RecordMap[RecordType][] {
    if (field !== 'id') return this.list(type, field, value);
    const record = this.find(type, value);
    return record ? [record] : [];
  }

  /** Returns the distinct `queries` that no earlier call returned. The caller must load them. */
  takeUnloadedQueries(queries: RecordQuery[]): RecordQuery[] {
    return queries.filter((query) => this.getTable(query.type).markLoaded(query));
  }

  /** Adds stored records. A record already in the set may have changed, so it is kept. */
  addLoadedRecords(batch: RecordBatch): void {
    for (const type of RECORD_TYPES) {
      for (const record of batch[type] ?? []) {
        if (!this.find(type, record.id)) this.getTable(type).putRecord(record);
      }
    }
  }

  applyChanges(changes: RecordBatch): void {
    for (const type of RECORD_TYPES) {
      for (const record of changes[type] ?? []) this.getTable(type).putRecord(record);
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
    for (const [type, { recordsById }] of this.tables)
      appendToBatch(batch, type, [...recordsById.values()]);
    return batch;
  }

  private getTable(type: RecordType): RecordTable {
    let table = this.tables.get(type);
    if (!table) {
      table = new RecordTable(LOOKUP_FIELDS[type]);
      this.tables.set(type, table);
    }
    return table;
  }
}
