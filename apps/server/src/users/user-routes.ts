import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { userSchema, type Actor } from '@courier/domain/users/user';
import { newUserSchema } from '@courier/domain/users/user-fields';
import {
  passwordChangeSchema,
  passwordResetSchema,
  userAccountSchema,
  userChangesSchema,
  type UserAccount,
} from '@courier/domain/users/user-requests';
import { idField } from '@courier/domain/validation/fields';
import * as z from 'zod';
import { requireSupervisor } from '../auth/require-supervisor';
import { describeResponses, type Api } from '../http/api';
import type { ServerContext } from '../server-context';
import { createUser } from './create-user';
import { changePassword, resetPassword } from './passwords';
import { updateUser } from './update-user';

const userParamsSchema = z.object({ id: idField });

async function readBranchUser(
  { database }: ServerContext,
  actor: Actor,
  userId: string,
): Promise<UserAccount> {
  const user = await database
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.userId', 'users.id')
    .selectAll('users')
    .select('lastSyncedAt')
    .where('id', '=', userId)
    .where('branchId', '=', actor.branchId)
    .executeTakeFirst();
  if (!user) throw new RefusalError(refuse('not_found'));
  return user;
}

export function addUserRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/users',
    {
      onRequest: requireSupervisor,
      schema: {
        summary: "Add a user to the supervisor's branch",
        body: newUserSchema,
        response: describeResponses(userSchema),
      },
    },
    ({ caller, body }) => createUser(context, caller.actor.branchId, body),
  );

  api.get(
    '/users/:id',
    {
      onRequest: requireSupervisor,
      schema: {
        summary: 'Read a user with the time of their last sync',
        params: userParamsSchema,
        response: describeResponses(userAccountSchema),
      },
    },
    ({ caller, params }) => readBranchUser(context, caller.actor, params.id),
  );

  api.patch(
    '/users/:id',
    {
      onRequest: requireSupervisor,
      schema: {
        summary: 'Edit, deactivate or reactivate a user',
        params: userParamsSchema,
        body: userChangesSchema,
        response: describeResponses(userSchema),
      },
    },
    async ({ caller, params, body }) =>
      updateUser(context, await readBranchUser(context, caller.actor, params.id), body),
  );

  api.post(
    '/users/:id/password',
    {
      onRequest: requireSupervisor,
      schema: {
        summary: "Reset another user's password",
        params: userParamsSchema,
        body: passwordResetSchema,
        response: describeResponses(z.object({})),
      },
    },
    async ({ caller, params, body }) => {
      // One's own password needs the current one, so an unattended phone cannot take the account.
      if (params.id === caller.actor.id) throw new RefusalError(refuse('not_permitted'));
      const user = await readBranchUser(context, caller.actor, params.id);
      await resetPassword(context, user.id, body.password);
      return {};
    },
  );

  api.post(
    '/auth/password',
    {
      schema: {
        summary: "Change the signed-in user's password",
        body: passwordChangeSchema,
        response: describeResponses(z.object({})),
      },
    },
    async ({ caller, body, ip }) => {
      await changePassword(context, caller, body, ip);
      return {};
    },
  );
}
