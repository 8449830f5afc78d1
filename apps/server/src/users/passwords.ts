import { RefusalError, refuseFields } from '@courier/domain/refusals/refusal';
import { passwordResetSchema, type PasswordChange } from '@courier/domain/users/user-requests';
import { hash, verify } from '@node-rs/argon2';
import type { Caller } from '../auth/authenticate';
import { revokeUserSessions } from '../auth/sessions';
import { clearSignInAttempts, countSignInAttempt } from '../auth/sign-in-throttle';
import { parseInput } from '../http/parse-input';
import type { ServerContext } from '../server-context';

/** Sets a user's password without the current one, and ends all of their sessions. */
export async function resetPassword(
  { database }: ServerContext,
  userId: string,
  password: string,
): Promise<void> {
  const passwordHash = await hash(parseInput(passwordResetSchema, { password }).password);
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('accounts')
      .set({ passwordHash })
      .where('userId', '=', userId)
      .execute();
    await revokeUserSessions(transaction, userId);
  });
}

function createWrongPasswordError(): RefusalError {
  return new RefusalError(refuseFields({ currentPassword: 'password_wrong' }));
}

/** Changes the caller's own password and ends their other sessions. It is throttled like sign-in. */
export async function changePassword(
  context: ServerContext,
  { user, sessionKeyHash }: Caller,
  { currentPassword, newPassword }: PasswordChange,
  ipAddress: string,
): Promise<void> {
  const account = await context.database
    .selectFrom('accounts')
    .select('passwordHash')
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();
  const source = { email: user.authSubject, passwordHash: account.passwordHash, ipAddress };
  await countSignInAttempt(context, source);
  if (!(await verify(account.passwordHash, currentPassword))) throw createWrongPasswordError();
  await clearSignInAttempts(context, source);

  const passwordHash = await hash(newPassword);
  await context.database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('accounts')
      .set({ passwordHash })
      .where('userId', '=', user.id)
      // A supervisor's concurrent reset must not be overwritten with the old password's authority.
      .where('passwordHash', '=', account.passwordHash)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw createWrongPasswordError();
    await revokeUserSessions(transaction, user.id, sessionKeyHash);
  });
}
