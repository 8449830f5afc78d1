import type { CommandName, ParsedInput } from '../commands/registry';
import type { Receipt } from '../receipts/receipt';
import type { PaymentMethod } from './ledger-entry';
import { getDueAtOrigin } from './settlement';

export const COMMANDS_WITH_ORIGIN_PAYMENT: CommandName[] = [
  'receipt.create',
  'receipt.edit',
  'receipt.cancel',
];

type ChangedReceipt = Pick<Receipt, 'id' | 'number' | 'status' | 'shippingPayment' | 'totalCost'>;
type PaidReceipt = Pick<Receipt, 'shippingPayment' | 'paidAtOrigin'>;

export interface PaymentRequest {
  name: 'cash.recordPayment';
  input: ParsedInput<'cash.recordPayment'>;
}

function getMethod({ shippingPayment }: Pick<Receipt, 'shippingPayment'>): PaymentMethod {
  return shippingPayment === 'recipient' ? 'cash' : shippingPayment;
}

/**
 * Lists the payments and refunds at the origin when a receipt is created, edited or cancelled:
 * the difference or, after a change of method, a refund by the old one and a payment by the new.
 */
export function listOriginPayments(
  previous: PaidReceipt | undefined,
  next: ChangedReceipt,
  createId: () => string,
): PaymentRequest[] {
  const paidAmount = previous?.paidAtOrigin ?? 0;
  const dueAmount = getDueAtOrigin(next);
  const payments =
    previous && getMethod(previous) !== getMethod(next)
      ? [
          { method: getMethod(previous), amount: -paidAmount },
          { method: getMethod(next), amount: dueAmount },
        ]
      : [{ method: getMethod(next), amount: dueAmount - paidAmount }];
  return payments
    .filter(({ amount }) => amount !== 0)
    .map((payment) => ({
      name: 'cash.recordPayment',
      input: { entryId: createId(), receiptId: next.id, receiptNumber: next.number, ...payment },
    }));
}
