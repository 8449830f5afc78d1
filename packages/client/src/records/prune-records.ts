import { RECORD_TYPES } from '@courier/domain/records/record-types';
import { HISTORY_DAYS } from '@courier/domain/records/retention';
import { DAY_MS, toTimestamp } from '@courier/domain/time/branch-time';
import type { Transaction } from '../database/database';
import { defineSetting } from '../database/settings';
import { RECORD_TABLES } from './record-tables';
import { deleteRecords } from './write-records';

const LAST_PRUNE_TIME = defineSetting<number>('lastPruneTime');

/** Deletes closed work past the history limit, at most once a day. */
export async function pruneRecords(transaction: Transaction, serverTimeMs: number): Promise<void> {
  const lastPruneTime = await LAST_PRUNE_TIME.run(transaction);
  if (lastPruneTime !== undefined && Math.abs(serverTimeMs - lastPruneTime) < DAY_MS) return;
  await LAST_PRUNE_TIME.write(transaction, serverTimeMs);
  // The first sync downloads nothing past the limit.
  if (lastPruneTime === undefined) return;

  const cutoff = toTimestamp(serverTimeMs - HISTORY_DAYS * DAY_MS);
  for (const type of RECORD_TYPES) {
    const { name, keepWhile = 'false' } = RECORD_TABLES[type];
    const rows = await transaction.select<{ id: string }>(
      `select id from ${name} where closedAt < ? and not isPending
        and id not in (select entityId from outbox) and (${keepWhile}) is not true`,
      [cutoff],
    );
    await deleteRecords(
      transaction,
      rows.map(({ id }) => ({ type, id })),
    );
  }
  await transaction.execute('delete from ledgerTotals where cash = 0 and shipping = 0');
  await transaction.execute('delete from attemptTotals where attemptCount = 0');
}
