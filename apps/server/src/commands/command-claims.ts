import type { SkippedParcel } from '@courier/domain/commands/command';
import type { BaseRevision, Recovery } from '@courier/domain/commands/recovery';
import type { Verdict } from '@courier/domain/sync/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { pipelineStatement, prepareStatement } from '../database/prepared-statements';

export interface CommandOutcome {
  verdict: Verdict;
  /** Present when the command changed a record. */
  recovery?: Recovery;
}

/** `baseRevisions` is null for a command that changed nothing. */
export function createAppliedOutcome(
  appliedAt: string,
  skipped: SkippedParcel[] | null,
  baseRevisions: BaseRevision[] | null,
): CommandOutcome {
  return {
    verdict: skipped?.length ? { outcome: 'applied', skipped } : { outcome: 'applied' },
    recovery: baseRevisions ? { appliedAt, baseRevisions } : undefined,
  };
}

/** Returns the outcome of each of `commandIds` that was applied. */
export async function readCommandOutcomes(
  database: Database,
  userId: string,
  commandIds: string[],
): Promise<Map<string, CommandOutcome>> {
  if (commandIds.length === 0) return new Map();
  const rows = await database
    .selectFrom('appliedCommands')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', 'in', commandIds)
    .execute();
  return new Map(
    rows.map(({ id, receivedAt, skipped, baseRevisions }) => [
      id,
      createAppliedOutcome(receivedAt, skipped, baseRevisions),
    ]),
  );
}

/**
 * Claims `commandIds` by unique insert and returns the outcomes of those applied earlier. A
 * concurrent transaction with the same id blocks here until the first one ends.
 */
export async function claimCommands(
  transaction: Database,
  userId: string,
  commandIds: string[],
  receivedAt: string,
): Promise<Map<string, CommandOutcome>> {
  const { rows: claimedRows } = await prepareStatement(sql<{ id: string }>`
    insert into "appliedCommands" (id, "userId", "receivedAt")
    select id, ${userId}, ${receivedAt} from unnest(${commandIds}::uuid[]) id order by id
    on conflict do nothing returning id`).execute(transaction);
  const claimedIds = new Set(claimedRows.map(({ id }) => id));
  const appliedIds = commandIds.filter((id) => !claimedIds.has(id));
  return readCommandOutcomes(transaction, userId, appliedIds);
}

/** Stores the outcomes of applied commands, and releases the claims of refused ones, which are evaluated again when resent. */
export async function settleClaims(
  transaction: Database,
  userId: string,
  outcomesById: Map<string, CommandOutcome>,
  receivedAt: string,
): Promise<void> {
  const appliedRows: object[] = [];
  const refusedIds: string[] = [];
  for (const [id, { verdict, recovery }] of outcomesById) {
    if (verdict.outcome !== 'applied') refusedIds.push(id);
    else appliedRows.push({ id, skipped: verdict.skipped, baseRevisions: recovery?.baseRevisions });
  }
  if (refusedIds.length > 0) {
    await transaction
      .deleteFrom('appliedCommands')
      .where('userId', '=', userId)
      .where('id', 'in', refusedIds)
      .execute();
  }
  // Every row conflicts with its claim. Unlike a join, an upsert uses the index in any cached plan.
  await pipelineStatement(sql`
    insert into "appliedCommands" (id, "userId", "receivedAt", skipped, "baseRevisions")
    select id, ${userId}, ${receivedAt}, skipped, "baseRevisions"
    from json_populate_recordset(null::"appliedCommands", ${JSON.stringify(appliedRows)})
    on conflict (id, "userId") do update
    set skipped = excluded.skipped, "baseRevisions" = excluded."baseRevisions"`).execute(
    transaction,
  );
}
