import * as z from 'zod';
import { revisionField, storedTimestamp } from '../records/record-fields';

/** A cancellation with the total that it cancelled, or an override with its difference from the tariff. */
const receiptLineSchema = z.object({ receiptId: z.string(), number: z.string(), amount: z.int() });

/**
 * What one person's or the whole branch's day consisted of when it was closed. Ledger entries never
 * change, so listing them fixes every figure; an entry of that day that is not listed is late.
 */
export const closingSchema = z.object({
  /** Built by `getClosingId`. */
  id: z.string(),
  revision: revisionField,
  branchId: z.string(),
  /** Null on the closing of the whole branch. */
  userId: z.string().nullable(),
  date: z.iso.date(),
  openingBalance: z.int(),
  entryIds: z.array(z.string()),
  cancellations: z.array(receiptLineSchema),
  overrides: z.array(receiptLineSchema),
  closedBy: z.string(),
  closedAt: storedTimestamp,
});

export type ReceiptLine = z.infer<typeof receiptLineSchema>;
export type Closing = z.infer<typeof closingSchema>;

export function getClosingId({
  branchId,
  userId,
  date,
}: Pick<Closing, 'branchId' | 'userId' | 'date'>): string {
  return `${branchId}:${userId ?? 'branch'}:${date}`;
}
