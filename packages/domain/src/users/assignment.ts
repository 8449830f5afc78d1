import * as z from 'zod';
import { idField } from '../validation/fields';
import { ROLES, type Actor, type Role } from './user';

/** A user's role and branch. */
export const assignmentSchema = z.object({ role: z.enum(ROLES), branchId: idField });

export type Assignment = z.output<typeof assignmentSchema>;

const ROLE_RANKS: Record<Role, number> = { courier: 0, agent: 1, supervisor: 2 };

export function isSameAssignment(left: Assignment, right: Assignment): boolean {
  return left.role === right.role && left.branchId === right.branchId;
}

function getLowerRole(left: Role, right: Role): Role {
  return ROLE_RANKS[left] < ROLE_RANKS[right] ? left : right;
}

/**
 * Returns the actor of a command that was made under `former`. It runs in that branch, but with no
 * role that the user has lost. The exception is an agent's proof and cash, which cannot be discarded.
 */
export function getFormerActor(actor: Actor, former: Assignment, isEvidence = false): Actor {
  const { branchId } = former;
  const role = branchId === actor.branchId ? actor.role : getLowerRole(actor.role, former.role);
  const keepsAgentRole = isEvidence && role === 'courier' && former.role !== 'courier';
  return { id: actor.id, branchId, role: keepsAgentRole ? 'agent' : role };
}
