import { refuse, type Refused } from '../refusals/refusal';
import type { Actor } from '../users/user';

/** The fields of a record that decide who may act on it. */
export interface PermissionSubject {
  branchId?: string | null;
  originBranchId?: string;
  destinationBranchId?: string | null;
  createdBy?: string;
  userId?: string | null;
  holderId?: string | null;
  courierId?: string | null;
  assignedCourierId?: string | null;
}

type BranchField = 'branchId' | 'originBranchId' | 'destinationBranchId';
type UserField = 'userId' | 'createdBy' | 'holderId' | 'courierId' | 'assignedCourierId';

interface PermissionRule {
  /** The actor must belong to the branch in one of these fields of the subject. */
  at: BranchField[];
  roles: readonly Actor['role'][];
  /** The user in this field of the subject is permitted whatever their role. */
  orUser?: UserField;
}

const EVERYONE = ['courier', 'agent', 'supervisor'] as const;
const AGENTS = ['agent', 'supervisor'] as const;
const SUPERVISORS = ['supervisor'] as const;

const PERMISSIONS = {
  changeReceipt: { at: ['originBranchId'], roles: AGENTS, orUser: 'createdBy' },
  overridePrice: { at: ['originBranchId'], roles: SUPERVISORS },
  pickUpParcel: { at: ['originBranchId'], roles: ['courier'] },
  receiveParcel: { at: ['originBranchId'], roles: AGENTS },

  buildManifest: { at: ['originBranchId'], roles: AGENTS },
  departManifest: { at: ['originBranchId'], roles: AGENTS, orUser: 'courierId' },
  recordArrival: { at: ['destinationBranchId'], roles: AGENTS },
  finishDeliveryRun: { at: ['originBranchId'], roles: AGENTS },

  takeParcelOut: { at: ['destinationBranchId'], roles: EVERYONE },
  nameHolder: { at: ['destinationBranchId'], roles: AGENTS },
  recordOutcome: { at: ['destinationBranchId'], roles: AGENTS, orUser: 'holderId' },
  voidOutcome: { at: ['destinationBranchId'], roles: SUPERVISORS },
  createReturn: { at: ['destinationBranchId'], roles: AGENTS },
  chargeReturn: { at: ['destinationBranchId'], roles: SUPERVISORS },

  addNote: { at: ['originBranchId', 'destinationBranchId'], roles: EVERYONE },
  reviewParcel: { at: ['originBranchId', 'destinationBranchId'], roles: AGENTS },
  markParcel: { at: ['originBranchId', 'destinationBranchId'], roles: SUPERVISORS },

  assignPickup: { at: ['branchId'], roles: AGENTS },
  workPickup: { at: ['branchId'], roles: AGENTS, orUser: 'assignedCourierId' },

  handleCash: { at: ['branchId'], roles: AGENTS, orUser: 'userId' },
  countCash: { at: ['branchId'], roles: AGENTS },
  payOut: { at: ['originBranchId'], roles: AGENTS },

  manageBranch: { at: ['branchId'], roles: SUPERVISORS },
} satisfies Record<string, PermissionRule>;

export type Permission = keyof typeof PERMISSIONS;

export function isPermitted(
  actor: Actor,
  permission: Permission,
  subject: PermissionSubject,
): boolean {
  const { at, roles, orUser }: PermissionRule = PERMISSIONS[permission];
  return (
    at.some((field) => subject[field] === actor.branchId) &&
    (roles.includes(actor.role) || (orUser !== undefined && subject[orUser] === actor.id))
  );
}

export function checkPermission(
  actor: Actor,
  permission: Permission,
  subject: PermissionSubject,
): Refused | undefined {
  return isPermitted(actor, permission, subject) ? undefined : refuse('not_permitted');
}
