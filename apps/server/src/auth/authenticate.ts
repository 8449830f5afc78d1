import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import type { Actor, User } from '@courier/domain/users/user';
import { sql } from 'kysely';
import { createBatchedQuery } from '../database/batched-query';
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

/** Resolves an `Authorization` header to its caller, or throws a refusal. */
export type Authenticator = (authorization: string | undefined) => Promise<Caller>;

interface TokenState extends Omit<Caller, 'actor'> {
  accessExpiresAt: string;
  isRevoked: boolean;
}

const TOKEN_STATE = sql<TokenState | null>`(
  select to_json(state) from (
    select users as "user", "accessExpiresAt", "isRevoked", "sessionKeyHash", "lastSyncedAt",
      (select epoch from "syncEpoch") as epoch
    from "tokenPairs"
    join sessions on sessions."keyHash" = "sessionKeyHash"
    join users on users.id = sessions."userId"
    join accounts on accounts."userId" = users.id
    where "accessHash" = key ->> 'accessHash'
  ) state
)`;

export function createAuthenticator({ database, getTime }: ServerContext): Authenticator {
  const readTokenState = createBatchedQuery(database, TOKEN_STATE);
  return async (authorization) => {
    const accessToken = /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
    const state = accessToken && (await readTokenState({ accessHash: hashSecret(accessToken) }));
    if (!state) throw new RefusalError(refuse('unauthenticated'));

    const { user, accessExpiresAt, isRevoked, sessionKeyHash, lastSyncedAt, epoch } = state;
    if (!user.active) throw new RefusalError(refuse('account_deactivated'));
    if (isRevoked || Date.parse(accessExpiresAt) <= getTime())
      throw new RefusalError(refuse('unauthenticated'));
    if (!user.branchId) throw new RefusalError(refuse('no_branch'));
    return {
      user,
      actor: { id: user.id, role: user.role, branchId: user.branchId },
      sessionKeyHash,
      lastSyncedAt,
      epoch,
    };
  };
}
