import type { CommandContext } from '../commands/command';
import { refuse, type Refused } from '../refusals/refusal';
import type { User } from './user';

export function isActiveMember(user: User | null | undefined, branchId: string): boolean {
  return user?.branchId === branchId && user.active;
}

/** Refuses a `userId` that is not an active member of the actor's branch. The user must be loaded. */
export function checkBranchMember(
  { actor, records }: CommandContext,
  userId: string,
): Refused | undefined {
  // The actor's own record names another branch when the command was made before a move.
  if (userId === actor.id) return undefined;
  const user = records.find('user', userId);
  return isActiveMember(user, actor.branchId) ? undefined : refuse('user_not_in_branch');
}
