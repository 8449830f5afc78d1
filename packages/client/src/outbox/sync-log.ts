import type { RecordKey } from '@courier/domain/records/record-types';
import type { Refusal } from '@courier/domain/refusals/refusal';
import type { LiveQuery, SqlReader } from '../database/database';
import { selectCount } from '../database/statements';
import type { SqlValue } from '../ports';
import { RECORD_TABLES } from '../records/record-tables';
import { getItemCommand, selectOutboxItems, type OutboxItem } from './outbox-item';
import { listHeldItems } from './select-batch';

/** The JSON path of a record's display name, in the record and in the command that creates it. */
const NAME_PATHS = {
  receipt: { inRecord: '$.number', inPayload: '$.input.number' },
  manifest: { inRecord: '$.code', inPayload: '$.input.code' },
  pickup: { inRecord: '$.senderName', inPayload: '$.input.fields.senderName' },
};

type NamedKey = RecordKey & { type: keyof typeof NAME_PATHS };

export interface Subject extends NamedKey {
  name: string | null;
  /** False when the phone does not hold the record, as after a refused creation. */
  isStored: boolean;
}

export interface SyncLogEntry {
  item: OutboxItem;
  /** True while the item needs a record that a refused item was to create. */
  isHeld: boolean;
  subjects: Subject[];
  skippedParcels: (Subject & { refusal: Refusal })[];
}

function isNamedKey(key: RecordKey): key is NamedKey {
  return key.type in NAME_PATHS;
}

async function readSubject(reader: SqlReader, { type, id }: NamedKey): Promise<Subject> {
  const { inRecord, inPayload } = NAME_PATHS[type];
  const [row] = await reader.select<{ name: string | null; isStored: number }>(
    `select data ->> ? as name, 1 as isStored from ${RECORD_TABLES[type].name} where id = ?
      union all
      select payload ->> ?, 0 from outbox where entityId = ? and operation = 'create' limit 1`,
    [inRecord, id, inPayload, id],
  );
  return { type, id, name: row?.name ?? null, isStored: row?.isStored === 1 };
}

async function readHeldItemIds(reader: SqlReader): Promise<Set<string>> {
  const refusedCreationCount = await selectCount(
    reader,
    "select count(*) as count from outbox where state = 'refused' and operation = 'create'",
  );
  const items = refusedCreationCount > 0 ? await selectOutboxItems(reader) : [];
  return new Set(listHeldItems(items).map(({ id }) => id));
}

async function readEntry(
  reader: SqlReader,
  item: OutboxItem,
  isHeld: boolean,
): Promise<SyncLogEntry> {
  const { definition, envelope } = getItemCommand(item);
  const keys = definition.listSubjects(envelope.input);
  const entry: SyncLogEntry = { item, isHeld, subjects: [], skippedParcels: [] };
  for (const key of (definition.skipsParcels ? [keys[0]] : keys).filter(isNamedKey)) {
    entry.subjects.push(await readSubject(reader, key));
  }
  const skipped = item.lastError?.kind === 'skipped' ? item.lastError.skipped : [];
  for (const { receiptId, refusal } of skipped) {
    const subject = await readSubject(reader, { type: 'receipt', id: receiptId });
    entry.skippedParcels.push({ ...subject, refusal });
  }
  return entry;
}

function getGroupIndex(item: OutboxItem): number {
  return item.state === 'pending' ? 1 : 0;
}

/** Pages through the outbox: first the items that need the user, then the pending ones. */
export function querySyncLog(
  lastEntry: SyncLogEntry | undefined,
  limit: number,
): LiveQuery<SyncLogEntry[]> {
  const lastKey = lastEntry ? [getGroupIndex(lastEntry.item), lastEntry.item.sequence] : [-1, 0];
  return {
    tables: ['outbox'],
    async run(reader) {
      const items = await selectOutboxItems(
        reader,
        `sequence in (select sequence from outbox where (state = 'pending', sequence) > (?, ?)
          order by state = 'pending', sequence limit ?)`,
        [...lastKey, limit],
      );
      items.sort(
        (left, right) =>
          getGroupIndex(left) - getGroupIndex(right) || left.sequence - right.sequence,
      );
      const heldItemIds = await readHeldItemIds(reader);
      const entries: SyncLogEntry[] = [];
      for (const item of items)
        entries.push(await readEntry(reader, item, heldItemIds.has(item.id)));
      return entries;
    },
  };
}

function queryFirstFailedItem(
  condition: string,
  parameters: SqlValue[],
): LiveQuery<OutboxItem | null> {
  return {
    tables: ['outbox'],
    async run(reader) {
      const items = await selectOutboxItems(
        reader,
        `state <> 'pending' and ${condition}`,
        parameters,
      );
      return items[0] ?? null;
    },
  };
}

/** Yields null once the item has been retried, corrected or discarded. */
export function queryFailedItem(itemId: string): LiveQuery<OutboxItem | null> {
  return queryFirstFailedItem('id = ?', [itemId]);
}

/** Yields the oldest failed item whose main subject is `recordId`. */
export function queryFailedEntryOfRecord(recordId: string): LiveQuery<SyncLogEntry | null> {
  const itemQuery = queryFirstFailedItem('entityId = ?', [recordId]);
  return {
    tables: itemQuery.tables,
    async run(reader) {
      const item = await itemQuery.run(reader);
      return item && readEntry(reader, item, false);
    },
  };
}
