import * as z from 'zod';
import type { CommandContext } from '../commands/command';
import { documentNumberField } from '../numbers/new-number';
import type { Receipt } from '../receipts/receipt';
import { deriveId } from '../records/derived-id';
import { queryByField, type RecordQuery } from '../records/record-query';
import type { RecordKey } from '../records/record-types';
import { idField } from '../validation/fields';
import { isDoorEntry, sumAmounts, type LedgerEntry } from './ledger-entry';
import { postEntries, type EntryFields, type LedgerChanges } from './post-entries';

/** The entry carries the number, because it is kept even when the server refuses the receipt. */
export const receiptEntrySchema = z.object({
  entryId: idField,
  receiptId: idField,
  receiptNumber: documentNumberField,
});

type ReceiptReference = Omit<z.output<typeof receiptEntrySchema>, 'entryId'>;

/** The parts of a definition that commands for money on a receipt share. */
export const RECEIPT_ENTRY_DEFINITION = {
  operation: 'create',
  isEvidence: true,
  isKeptWithoutSubjects: true,
  listSubjects: ({
    entryId,
    receiptId,
  }: z.output<typeof receiptEntrySchema>): [RecordKey, RecordKey] => [
    { type: 'ledgerEntry', id: entryId },
    { type: 'receipt', id: receiptId },
  ],
} as const;

export function queryReceiptEntries(receiptId: string): RecordQuery {
  return queryByField('ledgerEntry', 'receiptId', receiptId);
}

/**
 * Splits money at the door into COD, which is the sender's and is covered first, and shipping.
 * `paidAmount` is the total that `entry` is added to.
 */
export function splitDoorEntry(
  receipt: Receipt | undefined,
  entry: EntryFields,
  paidAmount = 0,
): EntryFields[] {
  const maxCodAmount = receipt?.shippingPayment === 'recipient' ? receipt.codAmount : Infinity;
  const codAmount =
    Math.min(paidAmount + entry.amount, maxCodAmount) - Math.min(paidAmount, maxCodAmount);
  const parts: EntryFields[] = [
    { ...entry, id: deriveId(entry.id, 'cod'), purpose: 'cod', amount: codAmount },
    {
      ...entry,
      id: deriveId(entry.id, 'shipping'),
      purpose: 'door_shipping',
      amount: entry.amount - codAmount,
    },
  ];
  return entry.amount === 0 ? parts.slice(0, 1) : parts.filter(({ amount }) => amount !== 0);
}

/** What one person reported at the door, net of corrections, with the method of their last report. */
export type Claim = Pick<LedgerEntry, 'userId' | 'method' | 'amount'>;

export function listClaims(entries: readonly LedgerEntry[]): Claim[] {
  const paidEntries = entries.filter((entry) => isDoorEntry(entry) && entry.method !== 'waived');
  const payments = paidEntries.filter(({ kind }) => kind === 'payment');
  const methodsByUserId = new Map(payments.map(({ userId, method }) => [userId, method]));
  return [...methodsByUserId]
    .map(([userId, method]) => ({
      userId,
      method,
      amount: sumAmounts(paidEntries.filter((entry) => entry.userId === userId)),
    }))
    .filter(({ amount }) => amount > 0);
}

export function sumPaidAtOrigin(originBranchId: string, entries: LedgerEntry[]): number {
  return sumAmounts(
    entries.filter(
      ({ purpose, branchId }) => purpose === 'origin_shipping' && branchId === originBranchId,
    ),
  );
}

export function sumPaidAtDoor(destinationBranchId: string | null, entries: LedgerEntry[]): number {
  return sumAmounts(
    entries.filter((entry) => isDoorEntry(entry) && entry.branchId === destinationBranchId),
  );
}

/**
 * Posts entries on a receipt and adds them to its paid totals. The entries stand alone when the
 * receipt does not exist or the actor's branch is not the one that takes that money.
 */
export function postReceiptEntries(
  context: CommandContext,
  { receiptId, receiptNumber }: ReceiptReference,
  entryFields: EntryFields[],
  receipt = context.records.find('receipt', receiptId),
): LedgerChanges & { receipt: Receipt[] } {
  const isAtOrigin = entryFields.some(({ purpose }) => purpose === 'origin_shipping');
  const collectingBranchId = isAtOrigin ? receipt?.originBranchId : receipt?.destinationBranchId;
  if (!receipt || collectingBranchId !== context.actor.branchId) {
    return {
      ...postEntries(
        context,
        entryFields.map((fields) => ({ ...fields, receiptId, receiptNumber })),
      ),
      receipt: [],
    };
  }

  const receiptFields = {
    receiptId,
    receiptNumber: receipt.number,
    originBranchId: receipt.originBranchId,
  };
  const changes = postEntries(
    context,
    entryFields.map((fields) => ({ ...fields, ...receiptFields })),
  );
  if (changes.ledgerEntry.length === 0) return { ...changes, receipt: [] };
  const amount = sumAmounts(changes.ledgerEntry);
  if (isAtOrigin)
    return { ...changes, receipt: [{ ...receipt, paidAtOrigin: receipt.paidAtOrigin + amount }] };

  const isDisputed =
    listClaims([...listDoorEntries(context, receiptId), ...changes.ledgerEntry]).length > 1;
  return {
    ...changes,
    receipt: [{ ...receipt, paidAtDoor: receipt.paidAtDoor + amount, isDisputed }],
  };
}

/** Lists the loaded entries by which the actor's branch took money at the door for a receipt. */
export function listDoorEntries(
  { actor, records }: Pick<CommandContext, 'actor' | 'records'>,
  receiptId: string,
): LedgerEntry[] {
  return records
    .list('ledgerEntry', 'receiptId', receiptId)
    .filter((entry) => isDoorEntry(entry) && entry.branchId === actor.branchId);
}
