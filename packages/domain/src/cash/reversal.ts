import type { CommandContext } from '../commands/command';
import type { Receipt } from '../receipts/receipt';
import { deriveId } from '../records/derived-id';
import { queryById, type RecordQuery } from '../records/record-query';
import type { RecordBatch } from '../records/record-types';
import type { RecordReader } from '../records/working-set';
import type { StatusEvent } from '../status/status-event';
import { isVoided } from '../status/status-rule';
import { getCashBalanceId } from './cash-balance';
import { isDoorEntry, type LedgerEntry } from './ledger-entry';
import { postEntries, type EntryFields } from './post-entries';
import { postReceiptEntries, queryReceiptEntries } from './receipt-entries';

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
function listCollectedDeliveries({ events }: Receipt, userId: string): StatusEvent[] {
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

/** A former destination may have collected too, from a phone that had not seen the receipt's edit. */
function listEntriesOfDestinations(records: RecordReader, receipt: Receipt): LedgerEntry[] {
  const branchIds = [
    receipt.destinationBranchId,
    receipt.originBranchId,
    ...receipt.formerDestinationBranchIds,
  ];
  return records
    .list('ledgerEntry', 'receiptId', receipt.id)
    .filter((entry) => isDoorEntry(entry) && branchIds.includes(entry.branchId));
}

export function listReversalReads(
  { records }: Pick<CommandContext, 'records'>,
  receiptId: string,
): RecordQuery[] {
  const receipt = records.find('receipt', receiptId);
  const balanceQueries = (receipt ? listEntriesOfDestinations(records, receipt) : []).map(
    ({ branchId, userId }) => queryById('cashBalance', getCashBalanceId(branchId, userId)),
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
  const reference = { receiptId: receipt.id, receiptNumber: receipt.number };
  const reversals = listEntriesOfDestinations(context.records, receipt)
    .filter(({ kind }) => kind !== 'reversal')
    .filter(({ userId }) => receipt.status !== 'delivered' || isCollectionVoided(receipt, userId))
    .map((entry) => ({ ...createReversal(entry, reason), ...reference, branchId: entry.branchId }));
  const ownReversals = reversals.filter(({ branchId }) => branchId === context.actor.branchId);
  const own = postReceiptEntries(context, reference, ownReversals, receipt);
  // Another branch's collection is not part of the receipt's paid total.
  const other = postEntries(
    context,
    reversals.filter((reversal) => !ownReversals.includes(reversal)),
  );
  return {
    ledgerEntry: [...own.ledgerEntry, ...other.ledgerEntry],
    cashBalance: [...own.cashBalance, ...other.cashBalance],
    receipt: [own.receipt[0] ?? receipt],
  };
}
