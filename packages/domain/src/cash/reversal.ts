import type { CommandContext } from '../commands/command';
import type { Receipt } from '../receipts/receipt';
import { deriveId } from '../records/derived-id';
import type { RecordQuery } from '../records/record-query';
import type { RecordBatch } from '../records/record-types';
import type { LedgerEntry } from './ledger-entry';
import { queryBalance, type EntryFields } from './post-entries';
import { listDoorEntries, postReceiptEntries, queryReceiptEntries } from './receipt-entries';

/** The id follows from the reversed entry's, so an entry is reversed at most once. */
export function createReversal(
  { id, userId, method, purpose, amount }: LedgerEntry,
  reason: string,
): EntryFields {
  return {
    id: deriveId(id, 'reversal'),
    kind: 'reversal',
    userId,
    method,
    purpose,
    amount: -amount,
    reason,
  };
}

export function listReversalReads(
  context: Pick<CommandContext, 'actor' | 'records'>,
  receiptId: string,
): RecordQuery[] {
  const balanceQueries = listDoorEntries(context, receiptId).map(({ userId }) =>
    queryBalance(context.actor, userId),
  );
  return [queryReceiptEntries(receiptId), ...balanceQueries];
}

/** Returns the changes that store `receipt` and, when it is no longer delivered, reverse its money at the door. */
export function reverseDoorEntries(
  context: CommandContext,
  receipt: Receipt,
  reason: string,
): RecordBatch {
  const entries = receipt.status === 'delivered' ? [] : listDoorEntries(context, receipt.id);
  const reversals = entries
    .filter(({ kind }) => kind !== 'reversal')
    .map((entry) => createReversal(entry, reason));
  const changes = postReceiptEntries(
    context,
    { receiptId: receipt.id, receiptNumber: receipt.number },
    reversals,
    receipt,
  );
  return { ...changes, receipt: [changes.receipt[0] ?? receipt] };
}
