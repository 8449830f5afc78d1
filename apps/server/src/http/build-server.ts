import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { SERVER_TIME_HEADER } from '@courier/domain/sync/protocol';
import { LIMITS } from '@courier/domain/validation/limits';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyServerOptions } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { ServerContext } from '../server-context';
import type { Api } from './api';
import { handleError } from './error-handler';
import { parseInput } from './parse-input';
import { addRoutes } from './routes';

/** Builds the HTTP server without listening. The caller owns `context.database`. */
export async function buildServer(
  context: ServerContext,
  options: Pick<FastifyServerOptions, 'logger'> = {},
): Promise<Api> {
  const api = Fastify({
    ...options,
    bodyLimit: LIMITS.jsonBodyBytes,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler<ZodType>(({ schema }) => (input) => ({
    value: parseInput(schema, input),
  }));
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(() => {
    throw new RefusalError(refuse('not_found'));
  });
  api.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, context.getTime());
    done();
  });

  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Courier Delivery Operations', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ accessToken: [] }],
    },
    transform: jsonSchemaTransform,
  });
  await addRoutes(api, context);
  return api;
}
