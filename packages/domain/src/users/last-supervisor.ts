import type { User } from './user';

export function isActiveSupervisorOf(user: User, branchId: string | null): boolean {
  return user.active && user.role === 'supervisor' && user.branchId === branchId;
}

/** A branch's last active supervisor may not be deactivated, demoted or moved. */
export function isLastSupervisor(user: User, branchUsers: readonly User[]): boolean {
  const supervisors = branchUsers.filter((member) => isActiveSupervisorOf(member, user.branchId));
  return supervisors.length === 1 && supervisors[0]?.id === user.id;
}
