import * as z from 'zod';
import { revisionField, storedTimestamp } from '../records/record-fields';

export const PAYOUT_METHODS = ['cash', 'transfer'] as const;

/** The payment of collected COD to one sender. It holds all that its statement shows. */
export const payoutSchema = z.object({
  id: z.string(),
  revision: revisionField,
  branchId: z.string(),
  senderName: z.string(),
  senderPhone: z.string(),
  method: z.enum(PAYOUT_METHODS),
  amount: z.int(),
  lines: z.array(
    z.object({
      receiptId: z.string(),
      /** The revision that was paid out, after which the payout is replayed on a restored server. */
      receiptRevision: z.int(),
      number: z.string(),
      recipientName: z.string(),
      amount: z.int(),
    }),
  ),
  note: z.string(),
  paidBy: z.string(),
  paidAt: storedTimestamp,
});

export type Payout = z.infer<typeof payoutSchema>;
