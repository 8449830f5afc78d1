import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { refusalSchema } from '@courier/domain/refusals/refusal';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { Authenticator, Caller } from '../auth/authenticate';

declare module 'fastify' {
  interface FastifyInstance {
    /** Set in the scope of the routes that require sign-in. */
    authenticate: Authenticator;
  }

  interface FastifyRequest {
    /** Set on every route that requires sign-in. */
    caller: Caller;
  }
}

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export function describeResponses<Schema extends ZodType>(
  schema: Schema,
): { 200: Schema; '4xx': typeof refusalSchema } {
  return { 200: schema, '4xx': refusalSchema };
}
