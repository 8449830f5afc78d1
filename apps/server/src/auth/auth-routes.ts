import {
  loginReplySchema,
  loginRequestSchema,
  refreshRequestSchema,
} from '@courier/domain/auth/sign-in';
import { RefusalError } from '@courier/domain/refusals/refusal';
import * as z from 'zod';
import { describeResponses, type Api } from '../http/api';
import type { ServerContext } from '../server-context';
import { refreshSession, revokeSession } from './sessions';
import { signIn } from './sign-in';

export function addAuthRoutes(api: Api, context: ServerContext): void {
  const response = describeResponses(loginReplySchema);

  api.post(
    '/auth/login',
    {
      config: { rateLimit: { max: api.rateLimits.signIns } },
      schema: { summary: 'Sign in', security: [], body: loginRequestSchema, response },
    },
    ({ body, ip }) => signIn(context, body, ip),
  );

  api.post(
    '/auth/refresh',
    {
      schema: { summary: 'Rotate the tokens', security: [], body: refreshRequestSchema, response },
    },
    async ({ body }) => {
      const result = await refreshSession(context, body.refreshToken);
      if ('refusal' in result) throw new RefusalError(result);
      return result;
    },
  );

  api.post(
    '/auth/logout',
    {
      schema: {
        summary: 'End the session',
        security: [],
        body: refreshRequestSchema,
        response: describeResponses(z.object({})),
      },
    },
    async ({ body }) => {
      await revokeSession(context.database, body.refreshToken);
      return {};
    },
  );
}
