// What a phone shows is the server's records with the unsent commands replayed on top. A refused
// or discarded command is simply not replayed, so no command needs undo code.
import type { CommandResult } from '@courier/domain/commands/command';
import {
  filterBatch,
  formatRecordKey,
  listRecordKeys,
  type RecordBatch,
  type RecordKey,
} from '@courier/domain/records/record-types';
import { WorkingSet } from '@courier/domain/records/working-set';
import {
  decodeBatch,
  decodePackedBatch,
  type RecordColumns,
} from '@courier/domain/sync/record-columns';
import type { Actor } from '@courier/domain/users/user';
import type { Transaction } from '../database/database';
import { readRecords } from '../records/read-records';
import { listPendingKeys, readServerCopies } from '../records/server-copies';
import {
  deleteRecords,
  filterNewerRecords,
  writePackedRecords,
  writeRecords,
} from '../records/write-records';
import { applyLocally } from './apply-locally';
import { getItemCommand, selectOutboxItems } from './outbox-item';

export interface ServerChanges {
  records?: RecordBatch;
  removals?: RecordKey[];
}

/** Returns a predicate that is true for a record that is not among `keys`. */
function excludeKeys(keys: RecordKey[]): (key: RecordKey) => boolean {
  const formattedKeys = new Set(keys.map(formatRecordKey));
  return (key) => !formattedKeys.has(formatRecordKey(key));
}

/** Stores `changes`, replays the outbox on top and returns each replayed command's result by id. */
export async function rebaseOutbox(
  transaction: Transaction,
  actor: Actor,
  { records = {}, removals = [] }: ServerChanges = {},
): Promise<Map<string, CommandResult | undefined>> {
  const formerPendingKeys = await listPendingKeys(transaction);
  const serverRecords = new WorkingSet();
  serverRecords.applyChanges(
    filterBatch(await readServerCopies(transaction), excludeKeys(removals)),
  );
  serverRecords.applyChanges(await filterNewerRecords(transaction, records));
  const serverBatch = serverRecords.toBatch();
  await transaction.execute('delete from serverCopies');
  await deleteRecords(transaction, removals);

  const unsentItems = await selectOutboxItems(transaction, "state in ('pending', 'exhausted')");
  // Work for a former branch changes no record of this one.
  const items = unsentItems.filter(
    ({ payload }) => (payload.assignment ?? actor).branchId === actor.branchId,
  );
  const { results, changes } = await applyLocally(
    transaction,
    actor,
    items.map(getItemCommand),
    (queries) => readRecords(transaction, queries, { includePending: false }),
    serverRecords,
  );

  const isSettled = excludeKeys(listRecordKeys(changes));
  await writeRecords(transaction, filterBatch(serverBatch, isSettled), {
    isPending: false,
  });
  await deleteRecords(
    transaction,
    formerPendingKeys.filter((key) => isSettled(key) && !serverRecords.find(key.type, key.id)),
  );
  return new Map(items.map(({ id }, index) => [id, results[index]]));
}

/** Stores a pulled page, and replays the outbox only if the page touches a pending record. */
export async function storePulledRecords(
  transaction: Transaction,
  actor: Actor,
  columns: RecordColumns,
  removals: RecordKey[] = [],
): Promise<void> {
  const records = decodePackedBatch(columns);
  const pendingIds = new Set((await listPendingKeys(transaction)).map(({ id }) => id));
  const changes = [...Object.values(records).flat(), ...removals];
  if (changes.some(({ id }) => pendingIds.has(id))) {
    await rebaseOutbox(transaction, actor, { records: decodeBatch(columns), removals });
    return;
  }
  await deleteRecords(transaction, removals);
  await writePackedRecords(transaction, await filterNewerRecords(transaction, records));
}
