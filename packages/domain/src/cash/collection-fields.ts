import * as z from 'zod';
import { getAmountToCollect } from '../receipts/amount-to-collect';
import type { Receipt } from '../receipts/receipt';
import type { CommandRequest } from '../commands/registry';
import { withCode } from '../validation/field-errors';
import { amountField, idField, withFallback } from '../validation/fields';
import { PAYMENT_METHODS } from './ledger-entry';

/** What the user confirms at the door. A null `amount` is the amount due. */
export const collectionFieldsSchema = z.object({
  collectorId: idField,
  method: z.enum(PAYMENT_METHODS, withCode('required')),
  amount: withFallback(amountField, null),
});

export type CollectionFields = z.output<typeof collectionFieldsSchema>;

export function sumAmountsToCollect(receipts: readonly Receipt[]): number {
  return receipts.reduce((sum, receipt) => sum + getAmountToCollect(receipt), 0);
}

/** Spreads one payment over `receipts` in order. The last one that is due takes any excess. */
export function listCollections(
  receipts: readonly Receipt[],
  { collectorId, method, amount: paidAmount }: CollectionFields,
  createId: () => string,
): CommandRequest[] {
  const dueReceipts = receipts.filter((receipt) => getAmountToCollect(receipt) > 0);
  let remainingAmount = paidAmount ?? sumAmountsToCollect(receipts);
  return dueReceipts.map((receipt) => {
    const isLast = receipt === dueReceipts.at(-1);
    const amount = isLast
      ? remainingAmount
      : Math.min(remainingAmount, getAmountToCollect(receipt));
    remainingAmount -= amount;
    const reference = { entryId: createId(), receiptId: receipt.id, receiptNumber: receipt.number };
    const followsVoid = receipt.remarks.some(({ kind }) => kind === 'void');
    return {
      name: 'cash.recordCollection',
      input: { ...reference, collectorId, amount, method, followsVoid },
    };
  });
}
