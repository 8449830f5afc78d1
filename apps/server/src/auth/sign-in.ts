import type { LoginReply, LoginRequest } from '@courier/domain/auth/sign-in';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { hash, verify } from '@node-rs/argon2';
import type { ServerContext } from '../server-context';
import { createSession } from './sessions';
import { clearSignInAttempts, countSignInAttempt } from './sign-in-throttle';

export async function signIn(
  context: ServerContext,
  { email, password }: LoginRequest,
  ipAddress: string,
): Promise<LoginReply> {
  const account = await context.database
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.userId', 'users.id')
    .selectAll('users')
    .select('passwordHash')
    .where('authSubject', '=', email)
    .executeTakeFirst();
  const source = { email, passwordHash: account?.passwordHash ?? '', ipAddress };
  await countSignInAttempt(context, source);
  if (!account) {
    // Hashing takes as long as verifying, so the response time does not reveal an unknown email.
    await hash(password);
    throw new RefusalError(refuse('invalid_credentials'));
  }

  const { passwordHash, ...user } = account;
  if (!(await verify(passwordHash, password)))
    throw new RefusalError(refuse('invalid_credentials'));
  await clearSignInAttempts(context, source);
  if (!user.active) throw new RefusalError(refuse('account_deactivated'));

  return context.database.transaction().execute(async (database) => {
    // The lock makes a concurrent password reset either fail this check or revoke this session.
    const unchangedAccount = await database
      .selectFrom('accounts')
      .select('userId')
      .where('userId', '=', user.id)
      .where('passwordHash', '=', passwordHash)
      .forShare()
      .executeTakeFirst();
    if (!unchangedAccount) throw new RefusalError(refuse('invalid_credentials'));
    return createSession({ ...context, database }, user);
  });
}
