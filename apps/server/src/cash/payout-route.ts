import { payoutRequestSchema } from '@courier/domain/cash/pay-out';
import { payoutSchema } from '@courier/domain/cash/payout';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { submitCommands } from '../commands/submit-commands';
import { describeResponses, type Api } from '../http/api';
import { findRecord } from '../records/read-records';
import type { ServerContext } from '../server-context';

export function addPayoutRoute(api: Api, context: ServerContext): void {
  api.post(
    '/payouts',
    {
      schema: {
        summary: 'Pay one sender the COD of delivered receipts',
        body: payoutRequestSchema,
        response: describeResponses(payoutSchema),
      },
    },
    async ({ caller: { actor }, body }) => {
      await submitCommands(context, actor, [
        { id: body.payoutId, name: 'cash.payOut', input: body },
      ]);
      const payout = await findRecord(context.database, 'payout', 'id', body.payoutId);
      if (payout?.paidBy !== actor.id) throw new RefusalError(refuse('id_in_use'));
      return payout;
    },
  );
}
