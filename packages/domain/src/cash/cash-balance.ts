import * as z from 'zod';
import { revisionField } from '../records/record-fields';
import type { LedgerEntry } from './ledger-entry';

/** The sums of one person's ledger entries, stored because a phone holds only recent entries. */
export const cashBalanceSchema = z.object({
  /** `getCashBalanceId(branchId, userId)`. */
  id: z.string(),
  revision: revisionField,
  branchId: z.string(),
  userId: z.string(),
  cashInHand: z.int(),
  /** What the person still owes from short handovers. */
  shortage: z.int(),
});

export type CashBalance = z.infer<typeof cashBalanceSchema>;

export function getCashBalanceId(branchId: string, userId: string): string {
  return `${branchId}:${userId}`;
}

export function createEmptyBalance(branchId: string, userId: string): CashBalance {
  return {
    id: getCashBalanceId(branchId, userId),
    revision: 0,
    branchId,
    userId,
    cashInHand: 0,
    shortage: 0,
  };
}

export function addToBalance(
  balance: CashBalance,
  { kind, method, amount }: LedgerEntry,
): CashBalance {
  return {
    ...balance,
    cashInHand: balance.cashInHand + (method === 'cash' ? amount : 0),
    shortage: balance.shortage - (kind === 'shortage' || kind === 'repayment' ? amount : 0),
  };
}
