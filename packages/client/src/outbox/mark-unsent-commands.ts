import {
  executeCommand,
  listCommandQueries,
  type RecordLoader,
} from '@courier/domain/commands/execution';
import { listBaseRevisions } from '@courier/domain/commands/recovery';
import { WorkingSet } from '@courier/domain/records/working-set';
import type { Actor } from '@courier/domain/users/user';
import type { Transaction } from '../database/database';
import { readRecords } from '../records/read-records';
import { readServerCopies } from '../records/server-copies';
import { createPhoneEnvironment } from './apply-locally';
import { getItemCommand, selectOutboxItems } from './outbox-item';

/**
 * Gives a `recovery` to the items that have none, while the phone still holds the records from before
 * a restore. It names the revisions that each would have run on, so it waits for the work that its user saw.
 */
export async function markUnsentCommands(transaction: Transaction, actor: Actor): Promise<void> {
  const items = await selectOutboxItems(
    transaction,
    "state <> 'partial' and payload ->> '$.recovery.appliedAt' is null",
  );
  if (items.every(({ payload }) => payload.recovery)) return;
  const records = new WorkingSet();
  records.applyChanges(await readServerCopies(transaction));
  const loadRecords: RecordLoader = (queries) =>
    readRecords(transaction, queries, { includePending: false });

  for (const item of items) {
    const command = getItemCommand(item);
    const environment = createPhoneEnvironment(actor, command);
    const result = await executeCommand(command, environment, records, loadRecords);
    const changes = result.ok && item.state !== 'refused' ? result.changes : {};
    const queries = listCommandQueries(command, actor, records);
    const recovery = { baseRevisions: listBaseRevisions(queries, records, changes) };
    await transaction.execute('update outbox set payload = ? where sequence = ?', [
      JSON.stringify({ recovery, ...item.payload }),
      item.sequence,
    ]);
    records.reviseRecords(changes);
  }
}
