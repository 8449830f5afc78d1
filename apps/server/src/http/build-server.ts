import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { LIMITS } from '@courier/domain/validation/limits';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { ServerContext } from '../server-context';
import type { Api } from './api';
import { addCompression } from './compression';
import { handleError } from './error-handler';
import { createLoggingOptions, type LoggerOptions } from './logging';
import { parseInput } from './parse-input';
import { addRateLimits, DEFAULT_RATE_LIMITS, type RateLimits } from './rate-limits';
import { addResponseHeaders } from './response-headers';
import { addRoutes } from './routes';
import { createSerializer } from './serializers';

export interface ServerOptions {
  /** Without it, nothing is logged. */
  logger?: LoggerOptions;
  /** The address ranges whose `X-Forwarded-For` header gives the client address. */
  trustedProxies?: string[];
  rateLimits?: Partial<RateLimits>;
}

/** Builds the HTTP server without listening. The caller owns `context.database`. */
export async function buildServer(
  context: ServerContext,
  options: ServerOptions = {},
): Promise<Api> {
  const api = Fastify({
    ...createLoggingOptions(options.logger),
    trustProxy: options.trustedProxies,
    bodyLimit: LIMITS.jsonBodyBytes,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler<ZodType>(({ schema }) => (input) => ({
    value: parseInput(schema, input),
  }));
  api.setSerializerCompiler<ZodType>(({ schema }) => createSerializer(schema));
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(() => {
    throw new RefusalError(refuse('not_found'));
  });

  addResponseHeaders(api, context);
  await addRateLimits(api, { ...DEFAULT_RATE_LIMITS, ...options.rateLimits });
  await addCompression(api);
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
