import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { toTimestamp } from '@courier/domain/time/branch-time';
import type { Actor, User } from '@courier/domain/users/user';
import type { ServerContext } from '../server-context';
import { hashSecret } from './hash-secret';

/** The signed-in user of a request, as the database describes them now. */
export interface Caller {
  user: User;
  actor: Actor;
  sessionKeyHash: string;
  lastSyncedAt: string | null;
  epoch: string;
}

export async function authenticate(
  { database, getTime }: ServerContext,
  authorization: string | undefined,
): Promise<Caller> {
  const accessToken = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
  if (!accessToken) throw new RefusalError(refuse('unauthenticated'));
  const row = await database
    .selectFrom('tokenPairs')
    .innerJoin('sessions', 'sessions.keyHash', 'tokenPairs.sessionKeyHash')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('accounts', 'accounts.userId', 'users.id')
    .selectAll('users')
    .select(['accessExpiresAt', 'isRevoked', 'sessionKeyHash', 'lastSyncedAt'])
    .select((query) =>
      query.selectFrom('syncEpoch').select('epoch').$asScalar().$notNull().as('epoch'),
    )
    .where('accessHash', '=', hashSecret(accessToken))
    .executeTakeFirst();
  if (!row) throw new RefusalError(refuse('unauthenticated'));

  const { accessExpiresAt, isRevoked, sessionKeyHash, lastSyncedAt, epoch, ...user } = row;
  if (!user.active) throw new RefusalError(refuse('account_deactivated'));
  if (isRevoked || accessExpiresAt <= toTimestamp(getTime()))
    throw new RefusalError(refuse('unauthenticated'));
  if (!user.branchId) throw new RefusalError(refuse('no_branch'));
  return {
    user,
    actor: { id: user.id, role: user.role, branchId: user.branchId },
    sessionKeyHash,
    lastSyncedAt,
    epoch,
  };
}
