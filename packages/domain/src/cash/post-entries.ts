import type { CommandContext } from '../commands/command';
import { queryById, type RecordQuery } from '../records/record-query';
import type { RecordKey } from '../records/record-types';
import { refuse, type Refused } from '../refusals/refusal';
import type { Actor } from '../users/user';
import {
  addToBalance,
  createEmptyBalance,
  getCashBalanceId,
  type CashBalance,
} from './cash-balance';
import { isDoorEntry, type LedgerEntry } from './ledger-entry';

export type EntryFields = Pick<LedgerEntry, 'id' | 'userId' | 'kind' | 'method' | 'amount'> &
  Partial<LedgerEntry>;

export interface LedgerChanges {
  ledgerEntry: LedgerEntry[];
  cashBalance: CashBalance[];
}

export function listEntrySubject({ entryId }: { entryId: string }): [RecordKey] {
  return [{ type: 'ledgerEntry', id: entryId }];
}

export function queryBalance({ branchId }: Actor, userId: string): RecordQuery {
  return queryById('cashBalance', getCashBalanceId(branchId, userId));
}

export function queryCashHolder(actor: Actor, userId: string): RecordQuery[] {
  return [queryById('user', userId), queryBalance(actor, userId)];
}

/** A user who was deactivated or has left the branch may still hold its cash. */
export function checkCashHolder(
  { actor, records }: CommandContext,
  userId: string,
): Refused | undefined {
  const isKnown =
    records.find('user', userId)?.branchId === actor.branchId ||
    records.find('cashBalance', getCashBalanceId(actor.branchId, userId)) !== undefined;
  return isKnown ? undefined : refuse('user_not_in_branch');
}

/**
 * Appends entries and updates their users' balances, which must be loaded. A loaded entry is left
 * out, so that posting it again changes nothing. An amount of zero is kept only at the door, where it
 * is the report that nothing was collected.
 */
export function postEntries(
  { actor, records, at, receivedAt }: CommandContext,
  entryFields: EntryFields[],
): LedgerChanges {
  const entries = entryFields
    .filter(({ amount, purpose = null }) => amount !== 0 || isDoorEntry({ purpose }))
    .filter(({ id }) => !records.find('ledgerEntry', id))
    .map((fields): LedgerEntry => ({
      revision: 0,
      branchId: actor.branchId,
      purpose: null,
      receiptId: null,
      receiptNumber: null,
      originBranchId: null,
      handoverId: null,
      payoutId: null,
      reason: '',
      recordedBy: actor.id,
      // No closing would include an entry that a wrong phone clock dated years ahead.
      at: receivedAt !== null && receivedAt < at ? receivedAt : at,
      receivedAt,
      ...fields,
    }));

  const balancesById = new Map<string, CashBalance>();
  for (const entry of entries) {
    const id = getCashBalanceId(entry.branchId, entry.userId);
    const balance =
      balancesById.get(id) ??
      records.find('cashBalance', id) ??
      createEmptyBalance(entry.branchId, entry.userId);
    balancesById.set(id, addToBalance(balance, entry));
  }
  return { ledgerEntry: entries, cashBalance: [...balancesById.values()] };
}
