import * as z from 'zod';
import type { ServerContext } from '../server-context';
import type { Api } from './api';

const healthSchema = z.object({ status: z.enum(['ok', 'database_unavailable']) });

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
        await database.selectFrom('syncEpoch').select('epoch').execute();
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
