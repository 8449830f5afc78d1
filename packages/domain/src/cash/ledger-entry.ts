import * as z from 'zod';
import { revisionField, storedTimestamp } from '../records/record-fields';

export const PAYMENT_METHODS = ['cash', 'transfer', 'qris'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** `waived` settles a debt without moving money. */
export const ENTRY_METHODS = [...PAYMENT_METHODS, 'waived'] as const;
export type EntryMethod = (typeof ENTRY_METHODS)[number];

const ENTRY_KINDS = [
  'payment',
  'refund',
  'correction',
  'reversal',
  'handover_out',
  'handover_in',
  'shortage',
  'repayment',
  'deposit',
  'payout',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** One movement of money to or from one person. It never changes once written. */
export const ledgerEntrySchema = z.object({
  id: z.string(),
  revision: revisionField,
  branchId: z.string(),
  /** The person who took or gave the money. */
  userId: z.string(),
  kind: z.enum(ENTRY_KINDS),
  method: z.enum(ENTRY_METHODS),
  /** Positive for money taken, negative for money given. */
  amount: z.int(),
  /** What the money on a receipt is for. Null on an entry without a receipt. */
  purpose: z.enum(['origin_shipping', 'door_shipping', 'cod']).nullable(),
  receiptId: z.string().nullable(),
  receiptNumber: z.string().nullable(),
  /** The receipt's origin. Null when the entry was written without a matching receipt. */
  originBranchId: z.string().nullable(),
  handoverId: z.string().nullable(),
  payoutId: z.string().nullable(),
  reason: z.string(),
  recordedBy: z.string(),
  at: storedTimestamp,
  receivedAt: storedTimestamp.nullable(),
});

export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export function sumAmounts(entries: readonly Pick<LedgerEntry, 'amount'>[]): number {
  return entries.reduce((sum, { amount }) => sum + amount, 0);
}

export function isDoorEntry({ purpose }: Pick<LedgerEntry, 'purpose'>): boolean {
  return purpose === 'cod' || purpose === 'door_shipping';
}
