import { RECOVERY_PERIOD_MS } from '@courier/domain/commands/recovery';
import { MAX_SEQUENCE, NUMBER_BLOCK_SIZE } from '@courier/domain/numbers/document-number';
import { HOUR_MS, toTimestamp } from '@courier/domain/time/branch-time';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { ServerContext } from '../server-context';

const MIN_GAP_BLOCK_COUNT = 1000;
const MINUTE_MS = 60_000;

/**
 * The gap grows with the backup's age, so restoring one backup twice skips the blocks reserved in
 * between. The growth slows after the recovery period, so an old backup does not exhaust the sequences.
 */
async function computeNumberGap(database: Database, nowMs: number): Promise<number> {
  const { lastReceivedAt } = await database
    .selectFrom('appliedCommands')
    .select(({ fn }) => fn.max<string | null>('receivedAt').as('lastReceivedAt'))
    .executeTakeFirstOrThrow();
  const backupAgeMs = lastReceivedAt ? Math.max(0, nowMs - Date.parse(lastReceivedAt)) : 0;
  const blockCount =
    MIN_GAP_BLOCK_COUNT +
    Math.floor(Math.min(backupAgeMs, RECOVERY_PERIOD_MS) / MINUTE_MS) +
    Math.floor(backupAgeMs / HOUR_MS);
  return blockCount * NUMBER_BLOCK_SIZE;
}

/**
 * Prepares a restored database for the phones, and returns how far each number sequence moved.
 * Numbers in that gap stay valid, because phones may hold blocks that the backup does not know.
 */
export function startNewEpoch({ database, getTime, createId }: ServerContext): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const numberGap = await computeNumberGap(transaction, getTime());
    await transaction
      .updateTable('syncEpoch')
      .set({ epoch: createId(), restoredAt: toTimestamp(getTime()) })
      .execute();
    await transaction.updateTable('sessions').set({ isRevoked: true }).execute();
    // The phones resend those that are still in their outboxes.
    await transaction.deleteFrom('waitingCommands').execute();
    await transaction
      .updateTable('numberSequences')
      .set({ lastReserved: sql`least("lastReserved" + ${numberGap}, ${MAX_SEQUENCE})` })
      .execute();
    return numberGap;
  });
}

/** Returns undefined when no restore happened within the recovery period. */
export async function readTimeSinceRestoreMs(
  database: Database,
  now: string,
): Promise<number | undefined> {
  const { restoredAt } = await database
    .selectFrom('syncEpoch')
    .select('restoredAt')
    .executeTakeFirstOrThrow();
  const elapsedMs = restoredAt ? Date.parse(now) - Date.parse(restoredAt) : Infinity;
  return elapsedMs < RECOVERY_PERIOD_MS ? elapsedMs : undefined;
}
