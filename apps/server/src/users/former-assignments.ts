// A phone can hold unsent work from before its user's role or branch changed.
import type { ParsedCommand } from '@courier/domain/commands/execution';
import { DAY_MS, toTimestamp } from '@courier/domain/time/branch-time';
import {
  getFormerActor,
  isSameAssignment,
  type Assignment,
} from '@courier/domain/users/assignment';
import type { Actor } from '@courier/domain/users/user';
import type { Database } from '../database/database';

const GRACE_PERIOD_MS = 14 * DAY_MS;

/** Yields undefined for a command that was made in a branch where the user can no longer act. */
export type ActorResolver = (command: ParsedCommand) => Actor | undefined;

export async function saveFormerAssignment(
  database: Database,
  { id: userId, role, branchId }: Actor,
  endedAt: string,
): Promise<void> {
  await database
    .insertInto('formerAssignments')
    .values({ userId, role, branchId, endedAt })
    .execute();
}

function readRecentAssignments(
  database: Database,
  userId: string,
  now: string,
): Promise<Assignment[]> {
  return database
    .selectFrom('formerAssignments')
    .select(['role', 'branchId'])
    .where('userId', '=', userId)
    .where('endedAt', '>', toTimestamp(Date.parse(now) - GRACE_PERIOD_MS))
    .execute();
}

/** A command's `assignment` counts only when `actor` had it within the grace period. */
export async function createActorResolver(
  database: Database,
  actor: Actor,
  commands: ParsedCommand[],
  now: string,
): Promise<ActorResolver> {
  const recentAssignments = commands.some(({ envelope }) => envelope.assignment)
    ? await readRecentAssignments(database, actor.id, now)
    : [];

  return ({ envelope: { assignment }, definition }) => {
    if (!assignment) return actor;
    if (recentAssignments.some((recent) => isSameAssignment(recent, assignment)))
      return getFormerActor(actor, assignment, definition.isEvidence);
    return assignment.branchId === actor.branchId ? actor : undefined;
  };
}
