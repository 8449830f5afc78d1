import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { exportRequestSchema } from '@courier/domain/reports/export-request';
import { XLSX_MIME_TYPE } from '@courier/domain/reports/xlsx-mime-type';
import { requireSupervisor } from '../auth/require-supervisor';
import type { Api } from '../http/api';
import { findRecord } from '../records/read-records';
import type { ServerContext } from '../server-context';
import { LEDGER_SHEET } from './ledger-sheet';
import { RECEIPT_SHEET } from './receipt-sheet';
import { createExportStream } from './write-export';

export function addExportRoute(api: Api, { database }: ServerContext): void {
  api.get(
    '/reports/export',
    {
      onRequest: requireSupervisor,
      schema: {
        summary: "Download the branch's receipts or ledger as XLSX",
        querystring: exportRequestSchema,
      },
    },
    async ({ caller, query }, reply) => {
      const branch = await findRecord(database, 'branch', 'id', caller.actor.branchId);
      if (!branch) throw new RefusalError(refuse('branch_not_found'));
      const stream = await (query.name === 'receipts'
        ? createExportStream(database, branch, RECEIPT_SHEET, query)
        : createExportStream(database, branch, LEDGER_SHEET, query));
      return reply
        .type(XLSX_MIME_TYPE)
        .header(
          'content-disposition',
          `attachment; filename="${query.name}-${query.from}-${query.to}.xlsx"`,
        )
        .send(stream);
    },
  );
}
