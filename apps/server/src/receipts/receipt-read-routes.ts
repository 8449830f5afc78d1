import { receiptSchema } from '@courier/domain/receipts/receipt';
import {
  createReceiptSummary,
  receiptSummarySchema,
} from '@courier/domain/receipts/receipt-summary';
import { isVisibleTo } from '@courier/domain/records/visibility';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { cursorQuerySchema } from '@courier/domain/sync/protocol';
import { idField } from '@courier/domain/validation/fields';
import * as z from 'zod';
import { describeResponses, type Api } from '../http/api';
import type { ServerContext } from '../server-context';
import { listReceipts, receiptPageSchema } from './list-receipts';
import {
  createBatchedReceiptFinder,
  readReceiptByNumber,
  readTimelineBranches,
} from './read-receipt';

export function addReceiptReadRoutes(api: Api, { database }: ServerContext): void {
  const findReceipt = createBatchedReceiptFinder(database);

  api.get(
    '/receipts',
    {
      schema: {
        summary: "List the receipts from or to the user's branch, newest first",
        querystring: cursorQuerySchema.extend({
          branch: idField.optional(),
          limit: z.coerce.number().int().min(1).max(500).default(100),
        }),
        response: describeResponses(receiptPageSchema),
      },
    },
    ({ caller: { actor }, query }) => {
      if (query.branch && query.branch !== actor.branchId)
        throw new RefusalError(refuse('other_branch'));
      return listReceipts(database, actor.branchId, query);
    },
  );

  api.get(
    '/receipts/by-number/:number',
    {
      schema: {
        summary: "Get a receipt, or the summary of another branch's receipt",
        params: z.object({ number: z.string() }),
        response: describeResponses(z.union([receiptSchema, receiptSummarySchema])),
      },
    },
    async ({ caller, params }) => {
      const receipt = await readReceiptByNumber(database, params.number, findReceipt);
      if (isVisibleTo(caller.actor, 'receipt', receipt)) return receipt;
      return createReceiptSummary(receipt, await readTimelineBranches(database, receipt));
    },
  );
}
