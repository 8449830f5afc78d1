import type { CommandContext } from '../commands/command';
import { refuse, type Refused } from '../refusals/refusal';

/** Refuses a `userId` that is not an active member of the actor's branch. The user must be loaded. */
export function checkBranchMember(
  { actor, records }: CommandContext,
  userId: string,
): Refused | undefined {
  // The actor's own record names another branch when the command was made before a move.
  if (userId === actor.id) return undefined;
  const user = records.find('user', userId);
  return user?.active && user.branchId === actor.branchId
    ? undefined
    : refuse('user_not_in_branch');
}
