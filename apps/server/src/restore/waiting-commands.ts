// Resent commands wait on the server, so a phone needs to come back only once.
import type { CommandEnvelope } from '@courier/domain/commands/execution';
import type { BaseRevision } from '@courier/domain/commands/recovery';
import { formatRecordKey } from '@courier/domain/records/record-types';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { RecordChange } from '../records/write-records';

const QUEUE_LOCK_KEY = 2;

export interface WaitingCommand {
  userId: string;
  envelope: CommandEnvelope;
  /** The first of its base revisions that has not come back. */
  awaitedRevision: BaseRevision | undefined;
  /** True when it runs only after that revision comes back or its phone resends it. */
  isSuspended: boolean;
}

export type RunnableCommand = Pick<WaitingCommand, 'userId' | 'envelope'>;

/**
 * Every change to the queue holds this lock. Without it, a command could start to wait for a revision
 * that a concurrent transaction brings back.
 */
export async function lockQueue(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(${QUEUE_LOCK_KEY})`.execute(transaction);
}

/** Like `lockQueue`, but returns false at once when another transaction holds the lock. */
export async function tryLockQueue(transaction: Database): Promise<boolean> {
  const { rows } = await sql<{ isLocked: boolean }>`
    select pg_try_advisory_xact_lock(${QUEUE_LOCK_KEY}) as "isLocked"`.execute(transaction);
  return rows[0]?.isLocked === true;
}

/** Inserts or updates `commands`. One that is already waiting keeps its position. */
export async function saveWaitingCommands(
  database: Database,
  commands: WaitingCommand[],
): Promise<void> {
  if (commands.length === 0) return;
  await database
    .insertInto('waitingCommands')
    .values(
      commands.map(({ userId, envelope, awaitedRevision, isSuspended }) => ({
        id: envelope.id,
        userId,
        envelope: JSON.stringify(envelope),
        appliedAt: envelope.recovery?.appliedAt ?? null,
        awaitedKey: awaitedRevision ? formatRecordKey(awaitedRevision) : null,
        awaitedRevision: awaitedRevision?.revision ?? null,
        isSuspended,
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['id', 'userId']).doUpdateSet((builder) => ({
        awaitedKey: builder.ref('excluded.awaitedKey'),
        awaitedRevision: builder.ref('excluded.awaitedRevision'),
        isSuspended: builder.ref('excluded.isSuspended'),
      })),
    )
    .execute();
}

/** Returns the earliest runnable command outside `excludedIds`. Commands that had no verdict come last. */
export function findRunnableCommand(
  database: Database,
  excludedIds: string[],
  { requiresBaseRevisions }: { requiresBaseRevisions: boolean },
): Promise<RunnableCommand | undefined> {
  return database
    .selectFrom('waitingCommands')
    .select(['userId', 'envelope'])
    .where('isSuspended', '=', false)
    .where(sql<boolean>`id <> all(${excludedIds}::uuid[])`)
    .$if(requiresBaseRevisions, (query) => query.where('awaitedKey', 'is', null))
    .orderBy('appliedAt')
    .orderBy('sequence')
    .limit(1)
    .executeTakeFirst();
}

/** Makes the commands that wait for one of `changes` runnable. */
export async function resumeCommands(database: Database, changes: RecordChange[]): Promise<void> {
  const keys = changes.map(({ type, next }) => formatRecordKey({ type, id: next.id }));
  const revisions = changes.map(({ next }) => next.revision);
  await sql`
    update "waitingCommands" set "awaitedKey" = null, "awaitedRevision" = null, "isSuspended" = false
    from unnest(${keys}::text[], ${revisions}::integer[]) as changed (key, revision)
    where "awaitedKey" = changed.key and "awaitedRevision" <= changed.revision`.execute(database);
}

export async function deleteWaitingCommand(
  database: Database,
  userId: string,
  commandId: string,
): Promise<void> {
  await database
    .deleteFrom('waitingCommands')
    .where('id', '=', commandId)
    .where('userId', '=', userId)
    .execute();
}

export async function filterWaitingIds(
  database: Database,
  userId: string,
  commandIds: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('waitingCommands')
    .select('id')
    .where('id', 'in', commandIds)
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ id }) => id);
}
