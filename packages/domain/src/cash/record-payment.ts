import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { PAYMENT_METHODS } from './ledger-entry';
import { queryBalance } from './post-entries';
import {
  postReceiptEntries,
  RECEIPT_ENTRY_DEFINITION,
  receiptEntrySchema,
} from './receipt-entries';

/** Above the highest total that the pricing rule can produce. */
export const MAX_PAYMENT_AMOUNT = 50_000_000_000_000;

/** Records shipping money that the actor took from a sender or, when negative, gave back. */
export const recordPayment = defineCommand({
  ...RECEIPT_ENTRY_DEFINITION,
  version: 1,
  schema: receiptEntrySchema.extend({
    amount: z.int().min(-MAX_PAYMENT_AMOUNT).max(MAX_PAYMENT_AMOUNT),
    method: z.enum(PAYMENT_METHODS),
  }),
  listReads: ({ actor }) => [queryBalance(actor, actor.id)],
  run(context, input) {
    const { entryId: id, amount, method } = input;
    const kind = amount < 0 ? 'refund' : 'payment';
    return applyChanges(
      postReceiptEntries(context, input, [
        { id, userId: context.actor.id, kind, method, amount, purpose: 'origin_shipping' },
      ]),
    );
  },
});
