import type { SkippedParcel } from '@courier/domain/commands/command';
import type { Verdict } from '@courier/domain/sync/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { prepareStatement } from '../database/prepared-statements';

export function createAppliedVerdict(skipped: SkippedParcel[] | null): Verdict {
  return skipped?.length ? { outcome: 'applied', skipped } : { outcome: 'applied' };
}

/**
 * Claims `commandIds` by unique insert and returns the verdicts of those applied earlier. A
 * concurrent transaction with the same id blocks here until the first one ends.
 */
export async function claimCommands(
  transaction: Database,
  userId: string,
  commandIds: string[],
  receivedAt: string,
): Promise<Map<string, Verdict>> {
  const { rows: claimedRows } = await prepareStatement(sql<{ id: string }>`
    insert into "appliedCommands" (id, "userId", "receivedAt")
    select id, ${userId}, ${receivedAt} from unnest(${commandIds}::uuid[]) id order by id
    on conflict do nothing returning id`).execute(transaction);
  const claimedIds = new Set(claimedRows.map(({ id }) => id));
  const appliedIds = commandIds.filter((id) => !claimedIds.has(id));
  if (appliedIds.length === 0) return new Map();

  const appliedRows = await transaction
    .selectFrom('appliedCommands')
    .select(['id', 'skipped'])
    .where('userId', '=', userId)
    .where('id', 'in', appliedIds)
    .execute();
  return new Map(appliedRows.map(({ id, skipped }) => [id, createAppliedVerdict(skipped)]));
}

/** Releases the claims of refused commands, which are evaluated again when resent, and stores skipped parcels. */
export async function settleClaims(
  transaction: Database,
  userId: string,
  verdicts: Map<string, Verdict>,
): Promise<void> {
  const refusedIds: string[] = [];
  for (const [id, verdict] of verdicts) {
    if (verdict.outcome !== 'applied') refusedIds.push(id);
    else if (verdict.skipped) {
      await transaction
        .updateTable('appliedCommands')
        .set({ skipped: JSON.stringify(verdict.skipped) })
        .where('userId', '=', userId)
        .where('id', '=', id)
        .execute();
    }
  }
  if (refusedIds.length === 0) return;
  await transaction
    .deleteFrom('appliedCommands')
    .where('userId', '=', userId)
    .where('id', 'in', refusedIds)
    .execute();
}
