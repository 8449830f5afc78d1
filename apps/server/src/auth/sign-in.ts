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
  await countSignInAttempt(context, { email, ipAddress });
  const account = await context.database
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.userId', 'users.id')
    .selectAll('users')
    .select('passwordHash')
    .where('authSubject', '=', email)
    .executeTakeFirst();
  if (!account) {
    // Hashing takes as long as verifying, so the response time does not reveal an unknown email.
    await hash(password);
    throw new RefusalError(refuse('invalid_credentials'));
  }

  const { passwordHash, ...user } = account;
  if (!(await verify(passwordHash, password)))
    throw new RefusalError(refuse('invalid_credentials'));
  await clearSignInAttempts(context, { email, ipAddress });
  if (!user.active) throw new RefusalError(refuse('account_deactivated'));
  return createSession(context, user);
}
