import { deriveId } from '@courier/domain/records/derived-id';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import type { User } from '@courier/domain/users/user';
import { newUserSchema } from '@courier/domain/users/user-fields';
import { hash } from '@node-rs/argon2';
import type * as z from 'zod';
import { parseInput } from '../http/parse-input';
import { changeRecords } from '../records/change-records';
import { findRecord } from '../records/read-records';
import type { ServerContext } from '../server-context';

/**
 * An account that a restore lost gets its former id when it is added again, so that the user's
 * database on their phone is still theirs.
 */
async function chooseUserId(
  { database, createId }: ServerContext,
  branchId: string | null,
  email: string,
): Promise<string> {
  const id = deriveId('user', branchId ?? '', email);
  return (await findRecord(database, 'user', 'id', id)) ? createId() : id;
}

export async function createUser(
  context: ServerContext,
  branchId: string | null,
  input: z.input<typeof newUserSchema>,
): Promise<User> {
  const { email, password, ...fields } = parseInput(newUserSchema, input);
  const passwordHash = await hash(password);
  const user: User = {
    id: await chooseUserId(context, branchId, email),
    revision: 1,
    authSubject: email,
    ...fields,
    branchId,
    active: true,
    language: null,
  };
  await changeRecords(context.database, async (unit) => {
    if (await findRecord(unit.transaction, 'user', 'authSubject', email)) {
      throw new RefusalError(refuse('email_taken'));
    }
    await unit.transaction
      .insertInto('accounts')
      .values({ userId: user.id, passwordHash })
      .execute();
    unit.stageChanges({ user: [user] });
  });
  return user;
}
