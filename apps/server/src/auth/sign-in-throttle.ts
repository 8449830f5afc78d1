import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { toTimestamp } from '@courier/domain/time/branch-time';
import { sql } from 'kysely';
import type { ServerContext } from '../server-context';
import { hashSecret } from './hash-secret';

const WINDOW_MS = 15 * 60_000;
const MAX_ATTEMPTS_PER_ADDRESS = 10;
/** Higher than the limit per address, so that one address cannot lock a user out everywhere. */
const MAX_ATTEMPTS_PER_EMAIL = 100;

export interface SignInSource {
  email: string;
  /** Attempts are counted per password, so a reset unlocks a user who forgot theirs. */
  passwordHash: string;
  ipAddress: string;
}

function listLimits({
  email,
  passwordHash,
  ipAddress,
}: SignInSource): { keyHash: string; maxAttempts: number }[] {
  const accountKey = `${email} ${passwordHash}`;
  return [
    { keyHash: hashSecret(`${accountKey} ${ipAddress}`), maxAttempts: MAX_ATTEMPTS_PER_ADDRESS },
    { keyHash: hashSecret(accountKey), maxAttempts: MAX_ATTEMPTS_PER_EMAIL },
  ];
}

/** Counts an attempt before its password is checked, so that parallel guesses are counted too. */
export async function countSignInAttempt(
  { database, getTime }: ServerContext,
  source: SignInSource,
): Promise<void> {
  await database
    .deleteFrom('signInAttempts')
    .where('expiresAt', '<=', toTimestamp(getTime()))
    .execute();
  for (const { keyHash, maxAttempts } of listLimits(source)) {
    const { attemptCount } = await database
      .insertInto('signInAttempts')
      .values({ keyHash, attemptCount: 1, expiresAt: toTimestamp(getTime() + WINDOW_MS) })
      .onConflict((conflict) =>
        conflict
          .column('keyHash')
          .doUpdateSet({ attemptCount: sql`"signInAttempts"."attemptCount" + 1` }),
      )
      .returning('attemptCount')
      .executeTakeFirstOrThrow();
    if (attemptCount > maxAttempts) throw new RefusalError(refuse('rate_limited'));
  }
}

export async function clearSignInAttempts(
  { database }: ServerContext,
  source: SignInSource,
): Promise<void> {
  for (const { keyHash } of listLimits(source)) {
    await database.deleteFrom('signInAttempts').where('keyHash', '=', keyHash).execute();
  }
}
