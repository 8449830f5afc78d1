// Applied commands are kept for a while, so that they can be resent to a server restored from a backup.
import type { CommandEnvelope } from '@courier/domain/commands/execution';
import { RECOVERY_PERIOD_MS } from '@courier/domain/commands/recovery';
import { toTimestamp } from '@courier/domain/time/branch-time';
import { listPayoutCommands } from '../cash/payout-commands';
import type { Transaction } from '../database/database';
import { insertRows, JSON_LIST, selectCount } from '../database/statements';
import { createOutboxRow, getItemCommand, type OutboxPayload } from './outbox-item';

export const ACKNOWLEDGED_COMMAND_TABLES = [
  `create table acknowledgedCommands (
    sequence integer primary key, acknowledgedAt integer not null, payload text not null)`,
  'create index commandsByAcknowledgement on acknowledgedCommands (acknowledgedAt)',
];

/** Stores `envelopes`, each with the server's `recovery`, and deletes those that are past the recovery period. */
export async function keepAcknowledgedCommands(
  transaction: Transaction,
  envelopes: CommandEnvelope[],
  serverTimeMs: number,
): Promise<void> {
  await transaction.execute('delete from acknowledgedCommands where acknowledgedAt < ?', [
    serverTimeMs - RECOVERY_PERIOD_MS,
  ]);
  const rows = envelopes.map((payload) => ({ acknowledgedAt: serverTimeMs, payload }));
  await insertRows(transaction, 'acknowledgedCommands', rows);
}

/** Moves the acknowledged commands to the front of the outbox. */
export async function requeueAcknowledgedCommands(
  transaction: Transaction,
  userId: string,
  serverTimeMs: number,
): Promise<void> {
  const rows = await transaction.select<{ payload: string }>(
    'select payload from acknowledgedCommands order by sequence',
  );
  const payloads = [
    ...rows.map(({ payload }) => JSON.parse(payload) as OutboxPayload),
    ...(await listPayoutCommands(
      transaction,
      userId,
      toTimestamp(serverTimeMs - RECOVERY_PERIOD_MS),
    )),
  ];
  await transaction.execute(`delete from outbox where state = 'partial' and id in ${JSON_LIST}`, [
    JSON.stringify(payloads.map(({ id }) => id)),
  ]);
  const firstSequence =
    (await selectCount(transaction, 'select min(sequence) as count from outbox')) - payloads.length;
  await insertRows(
    transaction,
    'outbox',
    payloads.map((payload, index) =>
      createOutboxRow(getItemCommand({ payload }), firstSequence + index),
    ),
  );
  await transaction.execute('delete from acknowledgedCommands');
}
