// Resent commands wait on the server, so a phone needs to come back only once.
import type { CommandEnvelope } from '@courier/domain/commands/execution';
import type { BaseRevision } from '@courier/domain/commands/recovery';
import { formatRecordKey } from '@courier/domain/records/record-types';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { RecordChange } from '../records/write-records';

export interface WaitingCommand {
  userId: string;
  envelope: CommandEnvelope;
  /** The first of its base revisions that has not come back. */
  awaitedRevision: BaseRevision | undefined;
  /** True when it runs only after that revision comes back or its phone resends it. */
  isSuspended: boolean;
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

/**
 * Suspends and returns the earliest runnable command, so that neither another process nor an error
 * runs it twice. Commands that had no verdict come last.
 */
export function takeRunnableCommand(
  database: Database,
  { requiresBaseRevisions }: { requiresBaseRevisions: boolean },
): Promise<Pick<WaitingCommand, 'userId' | 'envelope'> | undefined> {
  const earliestSequence = database
    .selectFrom('waitingCommands')
    .select('sequence')
    .where('isSuspended', '=', false)
    .$if(requiresBaseRevisions, (query) => query.where('awaitedKey', 'is', null))
    .orderBy('appliedAt')
    .orderBy('sequence')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('waitingCommands')
    .set({ isSuspended: true })
    .where('sequence', '=', earliestSequence)
    .returning(['userId', 'envelope'])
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
