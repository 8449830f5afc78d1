import { PAYMENT_METHODS } from '@courier/domain/cash/ledger-entry';
import type { CommandName } from '@courier/domain/commands/registry';
import { receiptSchema } from '@courier/domain/receipts/receipt';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import {
  RECEIPT_STATUSES,
  statusEventSchema,
  type ReceiptStatus,
} from '@courier/domain/status/status-event';
import { stepSchema } from '@courier/domain/status/step';
import { amountField, idField } from '@courier/domain/validation/fields';
import * as z from 'zod';
import { submitWithMoney } from '../cash/submit-with-money';
import { describeResponses, type Api } from '../http/api';
import type { ServerContext } from '../server-context';
import { readVisibleReceipt } from './read-receipt';

/** The other statuses are written only by creating a receipt or by a manifest. */
const COMMANDS_BY_STATUS: Partial<Record<ReceiptStatus, CommandName>> = {
  cancelled: 'receipt.cancel',
  picked_up: 'receipt.pickUp',
  at_origin: 'receipt.receive',
  at_destination: 'manifest.scanArrival',
  out_for_delivery: 'delivery.start',
  delivered: 'delivery.deliver',
  failed_attempt: 'delivery.fail',
  returned: 'delivery.return',
};

const newEventSchema = z.object({
  id: idField,
  status: z.enum(RECEIPT_STATUSES),
  ...stepSchema.omit({ eventId: true, baseAttempts: true }).shape,
  ...statusEventSchema
    .pick({
      note: true,
      recipientReceivedBy: true,
      relation: true,
      failReason: true,
      photoIds: true,
      signature: true,
      position: true,
    })
    .partial().shape,
  holderId: idField.optional(),
  acceptUnlisted: z.boolean().optional(),
  collectedAmount: amountField.optional().describe('On delivered. Defaults to the amount due.'),
  collectionMethod: z.enum(PAYMENT_METHODS).optional().describe('On delivered. Defaults to cash.'),
});

export function addStatusEventRoute(api: Api, context: ServerContext): void {
  api.post(
    '/status-events',
    {
      schema: {
        summary: 'Move a receipt to a status',
        body: newEventSchema,
        response: describeResponses(receiptSchema),
      },
    },
    async ({ caller: { actor }, body }) => {
      const name = COMMANDS_BY_STATUS[body.status];
      if (!name) throw new RefusalError(refuse('illegal_step'));
      const input = { ...body, eventId: body.id };
      await submitWithMoney(context, actor, { id: body.id, name, input }, body);
      return readVisibleReceipt(context.database, actor, body.receiptId);
    },
  );
}
