import { setTimeout } from 'node:timers/promises';
import * as z from 'zod';
import type { ServerContext } from '../server-context';
import type { Api } from './api';

const HEALTH_TIMEOUT_MS = 3000;

const healthSchema = z.object({ status: z.enum(['ok', 'database_unavailable']) });

/** A query on a connection whose peer has vanished neither resolves nor rejects for minutes. */
async function rejectAfterHealthTimeout(): Promise<never> {
  await setTimeout(HEALTH_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`The database did not answer within ${HEALTH_TIMEOUT_MS} ms.`);
}

export function addServiceRoutes(api: Api, { database }: ServerContext): void {
  api.get(
    '/health',
    {
      schema: {
        summary: 'Check the database',
        security: [],
        response: { 200: healthSchema, 503: healthSchema },
      },
    },
    async (request, reply) => {
      try {
        await Promise.race([
          database.selectFrom('syncEpoch').select('epoch').execute(),
          rejectAfterHealthTimeout(),
        ]);
      } catch (error) {
        request.log.error({ err: error }, 'Health check failed');
        return reply.status(503).send({ status: 'database_unavailable' });
      }
      return reply.send({ status: 'ok' });
    },
  );

  api.get('/openapi.json', { schema: { summary: 'Get this document', security: [] } }, () =>
    api.swagger(),
  );
}
