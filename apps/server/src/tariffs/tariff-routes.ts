import { XLSX_MIME_TYPE } from '@courier/domain/reports/xlsx-mime-type';
import { parsedTariffFileSchema } from '@courier/domain/tariffs/parsed-tariff-file';
import {
  exportQuerySchema,
  importReplySchema,
  importRequestSchema,
  previewQuerySchema,
} from '@courier/domain/tariffs/tariff-requests';
import { LIMITS } from '@courier/domain/validation/limits';
import { requireSupervisor } from '../auth/require-supervisor';
import { describeResponses, type Api } from '../http/api';
import type { ServerContext } from '../server-context';
import { listCurrentTariffs } from './current-tariffs';
import { exportTariffs } from './export-tariffs';
import { importTariffs, previewTariffFile } from './import-tariffs';

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: XLSX_MIME_TYPE,
};

/** The route has its own scope because it takes the body as bytes whatever its content type. */
function addPreviewRoute(scope: Api, context: ServerContext): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => {
    done(null, bytes);
  });
  scope.post(
    '/tariffs/import/preview',
    {
      onRequest: requireSupervisor,
      bodyLimit: LIMITS.importFileBytes,
      schema: {
        summary: 'Parse the CSV or XLSX file in the body without importing it',
        querystring: previewQuerySchema,
        response: describeResponses(parsedTariffFileSchema),
      },
    },
    ({ caller, body, query }) => {
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      return previewTariffFile(context, caller.actor.branchId, bytes, query);
    },
  );
}

export function addTariffRoutes(api: Api, context: ServerContext): void {
  api.register((scope: Api, _options, done) => {
    addPreviewRoute(scope, context);
    done();
  });

  api.post(
    '/tariffs/import',
    {
      onRequest: requireSupervisor,
      schema: {
        summary: "Set many of the branch's tariffs in one transaction",
        body: importRequestSchema,
        response: describeResponses(importReplySchema),
      },
    },
    async ({ caller, body }) => ({
      writtenCount: await importTariffs(context, caller.actor, body.tariffs),
    }),
  );

  api.get(
    '/tariffs/export',
    {
      onRequest: requireSupervisor,
      schema: { summary: "Download the branch's tariffs", querystring: exportQuerySchema },
    },
    async ({ caller, query }, reply) => {
      const tariffs = await listCurrentTariffs(context.database, caller.actor.branchId);
      const bytes = await exportTariffs(tariffs, query);
      return reply
        .type(CONTENT_TYPES[query.format])
        .header('content-disposition', `attachment; filename="tariffs.${query.format}"`)
        .send(bytes);
    },
  );
}
