import type { Actor } from '../users/user';
import type { RecordMap, RecordType } from './record-types';

export interface Audience {
  branchIds: string[] | 'all';
  /** When set, the only courier who may see the record. Agents and supervisors always may. */
  userId: string | null;
}

/** What a record has in common with its packed form. */
type RecordFields<Type extends RecordType> = (Omit<RecordMap, 'receipt'> & {
  receipt: Pick<RecordMap['receipt'], 'originBranchId' | 'destinationBranchId'>;
})[Type];

/** A `userId` that no user has. */
const NO_COURIER = '00000000-0000-0000-0000-000000000000';

const EVERYONE: Audience = { branchIds: 'all', userId: null };

function createAudience(branchIds: (string | null)[], userId: string | null = null): Audience {
  return { branchIds: [...new Set(branchIds)].filter((id) => id !== null), userId };
}

function getRouteAudience(record: {
  originBranchId: string;
  destinationBranchId: string | null;
}): Audience {
  return createAudience([record.originBranchId, record.destinationBranchId]);
}

const AUDIENCE_RULES: { [Type in RecordType]: (record: RecordFields<Type>) => Audience } = {
  branch: () => EVERYONE,
  user: (user) => createAudience([user.branchId]),
  coverage: () => EVERYONE,
  tariff: (tariff) => createAudience([tariff.originBranchId]),
  pickup: (pickup) => createAudience([pickup.branchId]),
  manifest: getRouteAudience,
  receipt: getRouteAudience,
  manifestItem: getRouteAudience,
  photo: getRouteAudience,
  handover: ({ branchId, fromUserId }) => createAudience([branchId], fromUserId),
  payout: ({ branchId }) => createAudience([branchId], NO_COURIER),
  cashBalance: ({ branchId, userId }) => createAudience([branchId], userId),
  ledgerEntry: ({ branchId, userId }) => createAudience([branchId], userId),
  closing: ({ branchId, userId }) => createAudience([branchId], userId ?? NO_COURIER),
};

export function getAudience<Type extends RecordType>(
  type: Type,
  record: RecordFields<Type>,
): Audience {
  return AUDIENCE_RULES[type](record);
}

export function includesBranch({ branchIds }: Audience, branchId: string): boolean {
  return branchIds === 'all' || branchIds.includes(branchId);
}

export function isVisibleTo<Type extends RecordType>(
  actor: Actor,
  type: Type,
  record: RecordFields<Type>,
): boolean {
  const audience = getAudience(type, record);
  return (
    includesBranch(audience, actor.branchId) &&
    (audience.userId === null || audience.userId === actor.id || actor.role !== 'courier')
  );
}
