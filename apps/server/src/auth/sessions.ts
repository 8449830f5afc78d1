// A refresh token is `<session key>.<secret>`. The key identifies the session of a token that has
// been rotated out, so its reuse is detected without keeping every old token.
import type { LoginReply } from '@courier/domain/auth/sign-in';
import { refuse, type Refused } from '@courier/domain/refusals/refusal';
import { DAY_MS, toTimestamp } from '@courier/domain/time/branch-time';
import type { User } from '@courier/domain/users/user';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { findRecord } from '../records/read-records';
import type { ServerContext } from '../server-context';
import { hashSecret } from './hash-secret';
import { readProfile } from './profile';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const SESSION_IDLE_TIMEOUT_MS = 60 * DAY_MS;

function getSessionKey(refreshToken: string): string {
  return refreshToken.split('.')[0] ?? '';
}

async function issueTokenPair(
  { database, getTime, createSecret }: ServerContext,
  user: User,
  sessionKey: string,
  parentRefreshHash: string | null,
): Promise<LoginReply> {
  const accessToken = createSecret();
  const refreshToken = `${sessionKey}.${createSecret()}`;
  await database
    .insertInto('tokenPairs')
    .values({
      accessHash: hashSecret(accessToken),
      accessExpiresAt: toTimestamp(getTime() + ACCESS_TOKEN_LIFETIME_MS),
      refreshHash: hashSecret(refreshToken),
      parentRefreshHash,
      sessionKeyHash: hashSecret(sessionKey),
    })
    .execute();
  return { accessToken, refreshToken, profile: await readProfile(database, user) };
}

export async function createSession(context: ServerContext, user: User): Promise<LoginReply> {
  const { database, getTime } = context;
  const sessionKey = context.createSecret();
  await database
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('expiresAt', '<', toTimestamp(getTime()))
    .execute();
  await database
    .insertInto('sessions')
    .values({
      keyHash: hashSecret(sessionKey),
      userId: user.id,
      expiresAt: toTimestamp(getTime() + SESSION_IDLE_TIMEOUT_MS),
      isRevoked: false,
    })
    .execute();
  return issueTokenPair(context, user, sessionKey, null);
}

export async function revokeSession(database: Database, refreshToken: string): Promise<void> {
  const keyHash = hashSecret(getSessionKey(refreshToken));
  await database
    .updateTable('sessions')
    .set({ isRevoked: true })
    .where('keyHash', '=', keyHash)
    .execute();
}

/** Revokes every session of `userId` except the one with `keptKeyHash`. */
export async function revokeUserSessions(
  database: Database,
  userId: string,
  keptKeyHash: string | null = null,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ isRevoked: true })
    .where('userId', '=', userId)
    .where('keyHash', 'is distinct from', keptKeyHash)
    .execute();
}

/** The last used token stays valid beside its successors, because its reply may have been lost. */
async function isCurrentRefreshToken(
  database: Database,
  session: Tables['sessions'],
  refreshHash: string,
): Promise<boolean> {
  if (refreshHash === session.usedRefreshHash) return true;
  const successor = await database
    .selectFrom('tokenPairs')
    .select('refreshHash')
    .where('sessionKeyHash', '=', session.keyHash)
    .where('refreshHash', '=', refreshHash)
    .where('parentRefreshHash', 'is not distinct from', session.usedRefreshHash)
    .executeTakeFirst();
  return successor !== undefined;
}

/** Rotates the tokens. It returns its refusal, because a revocation must commit. */
export function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<LoginReply | Refused> {
  const sessionKey = getSessionKey(refreshToken);
  const keyHash = hashSecret(sessionKey);
  const refreshHash = hashSecret(refreshToken);
  const now = toTimestamp(context.getTime());

  return context.database.transaction().execute(async (database) => {
    const session = await database
      .selectFrom('sessions')
      .selectAll()
      .where('keyHash', '=', keyHash)
      .forUpdate()
      .executeTakeFirst();
    const user = session && (await findRecord(database, 'user', 'id', session.userId));
    if (user?.active === false) return refuse('account_deactivated');
    if (!user || session.isRevoked || session.expiresAt <= now) return refuse('unauthenticated');
    if (!(await isCurrentRefreshToken(database, session, refreshHash))) {
      await revokeSession(database, refreshToken);
      return refuse('unauthenticated');
    }

    const expiresAt = toTimestamp(context.getTime() + SESSION_IDLE_TIMEOUT_MS);
    await database
      .updateTable('sessions')
      .set({ usedRefreshHash: refreshHash, expiresAt })
      .where('keyHash', '=', keyHash)
      .execute();
    await database
      .deleteFrom('tokenPairs')
      .where('sessionKeyHash', '=', keyHash)
      .where('accessExpiresAt', '<', now)
      .where('parentRefreshHash', 'is distinct from', refreshHash)
      .execute();
    return issueTokenPair({ ...context, database }, user, sessionKey, refreshHash);
  });
}
