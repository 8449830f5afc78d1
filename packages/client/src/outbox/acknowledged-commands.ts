// Applied commands are kept for a while, so that they can be resent to a server restored from a backup.
import { RECOVERY_PERIOD_MS } from '@courier/domain/commands/recovery';
import type { Transaction } from '../database/database';
import { JSON_LIST, selectCount } from '../database/statements';

const COMMAND_COLUMNS = 'id, entity, entityId, operation';

export const ACKNOWLEDGED_COMMAND_TABLES = [
  `create table acknowledgedCommands (
    sequence integer primary key, acknowledgedAt integer not null, id text not null,
    entity text not null, entityId text not null, operation text not null, payload text not null)`,
  'create index commandsByAcknowledgement on acknowledgedCommands (acknowledgedAt)',
];

/** Copies the outbox items `commandIds`, and deletes the copies that are past the recovery period. */
export async function keepAcknowledgedCommands(
  transaction: Transaction,
  commandIds: string[],
  serverTimeMs: number,
): Promise<void> {
  await transaction.execute('delete from acknowledgedCommands where acknowledgedAt < ?', [
    serverTimeMs - RECOVERY_PERIOD_MS,
  ]);
  await transaction.execute(
    `insert into acknowledgedCommands (acknowledgedAt, ${COMMAND_COLUMNS}, payload)
      select ?, ${COMMAND_COLUMNS}, payload from outbox where id in ${JSON_LIST} order by sequence`,
    [serverTimeMs, JSON.stringify(commandIds)],
  );
}

/** Marks the items that have no `recovery` yet as made on records from before the restore. */
export function markUnsentCommands(transaction: Transaction): Promise<void> {
  return transaction.execute(
    "update outbox set payload = json_insert(payload, '$.recovery', 'unsent')",
  );
}

/** Moves the acknowledged commands to the front of the outbox, and marks every item as from before the restore. */
export async function requeueAcknowledgedCommands(transaction: Transaction): Promise<void> {
  await transaction.execute(
    "delete from outbox where state = 'partial' and id in (select id from acknowledgedCommands)",
  );
  await markUnsentCommands(transaction);
  const sequenceOffset = await selectCount(
    transaction,
    'select coalesce((select min(sequence) from outbox), 0) - max(sequence) - 1 as count from acknowledgedCommands',
  );
  await transaction.execute(
    `insert into outbox (sequence, submissionId, ${COMMAND_COLUMNS}, payload, state, attempts, nextAttemptAt)
      select sequence + ?, id, ${COMMAND_COLUMNS}, json_set(payload, '$.recovery', 'acknowledged'), 'pending', 0, 0
      from acknowledgedCommands`,
    [sequenceOffset],
  );
  await transaction.execute('delete from acknowledgedCommands');
}
