import { documentNumberField } from '@courier/domain/numbers/new-number';
import { receiptSchema } from '@courier/domain/receipts/receipt';
import { quoteSchema, receiptFieldsSchema } from '@courier/domain/receipts/receipt-fields';
import { deriveId } from '@courier/domain/records/derived-id';
import { idField, optionalTextField } from '@courier/domain/validation/fields';
import * as z from 'zod';
import { submitWithMoney } from '../cash/submit-with-money';
import type { Submission } from '../commands/submit-commands';
import { describeResponses, type Api } from '../http/api';
import type { ServerContext } from '../server-context';
import { readVisibleReceipt } from './read-receipt';

const upsertSchema = z.object({
  id: idField,
  number: documentNumberField,
  baseVersion: z.int().optional().describe('The version being edited. Omit it to create.'),
  ...receiptFieldsSchema.shape,
  ...quoteSchema.omit({ override: true, etaDays: true }).shape,
  costOverridden: z
    .boolean()
    .default(false)
    .describe("A supervisor's shippingCost replaces the computed one."),
  overrideReason: optionalTextField,
});

function toSubmission(body: z.output<typeof upsertSchema>, trackingKey: string): Submission {
  const { id: receiptId, number, baseVersion, shippingCost, overrideReason } = body;
  const override = body.costOverridden ? { shippingCost, reason: overrideReason } : undefined;
  return {
    // A repeat of the whole body is the same command, and any edit is another.
    id: deriveId('upsert', JSON.stringify(body)),
    name: baseVersion === undefined ? 'receipt.create' : 'receipt.edit',
    input: {
      receiptId,
      number,
      baseVersion,
      trackingKey,
      fields: body,
      quote: { ...body, override },
    },
  };
}

export function addUpsertRoute(api: Api, context: ServerContext): void {
  api.post(
    '/receipts/upsert',
    {
      schema: {
        summary: 'Create or edit a receipt',
        body: upsertSchema,
        response: describeResponses(receiptSchema),
      },
    },
    async ({ caller: { actor }, body }) => {
      await submitWithMoney(context, actor, toSubmission(body, context.createId()));
      return readVisibleReceipt(context.database, actor, body.id);
    },
  );
}
