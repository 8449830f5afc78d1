import type { CommandContext } from '../commands/command';
import type { Receipt } from '../receipts/receipt';
import { deriveId } from '../records/derived-id';
import type { RecordQuery } from '../records/record-query';
import type { RecordBatch } from '../records/record-types';
import type { RecordReader } from '../records/working-set';
import type { StatusEvent } from '../status/status-event';
import { isVoided } from '../status/status-rule';
import type { LedgerEntry } from './ledger-entry';
import { queryBalance, type EntryFields } from './post-entries';
import { listDoorEntries, postReceiptEntries, queryReceiptEntries } from './receipt-entries';

/** The id follows from the reversed entry's, so an entry is reversed at most once. */
export function createReversal(
  { id, userId, method, purpose, amount }: EntryFields,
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

export function isReversed(records: RecordReader, entry: LedgerEntry): boolean {
  return records.find('ledgerEntry', createReversal(entry, '').id) !== undefined;
}

/** Lists the deliveries at which `userId` collected, including the voided ones. */
export function listCollectedDeliveries({ events }: Receipt, userId: string): StatusEvent[] {
  return events.filter(
    ({ status, collectorId, holderId }) =>
      status === 'delivered' && (collectorId ?? holderId) === userId,
  );
}

/** True when `userId` collected at a delivery, and every delivery at which they did is voided. */
export function isCollectionVoided(receipt: Receipt, userId: string): boolean {
  const deliveries = listCollectedDeliveries(receipt, userId);
  return deliveries.length > 0 && deliveries.every((event) => isVoided(receipt, event));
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

/**
 * Returns the changes that store `receipt` and reverse its money at the door. While another delivery
 * stands, only the money of the voided deliveries' collectors is reversed.
 */
export function reverseDoorEntries(
  context: CommandContext,
  receipt: Receipt,
  reason: string,
): RecordBatch {
  const entries = listDoorEntries(context, receipt.id).filter(
    ({ userId }) => receipt.status !== 'delivered' || isCollectionVoided(receipt, userId),
  );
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
