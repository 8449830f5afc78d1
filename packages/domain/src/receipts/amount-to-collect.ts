import type { Receipt } from './receipt';

/** Returns the rupiah due at the door: the goods, plus the total cost when the recipient pays it. */
export function getAmountToCollect({
  codAmount,
  totalCost,
  shippingPayment,
}: Pick<Receipt, 'codAmount' | 'totalCost' | 'shippingPayment'>): number {
  return codAmount + (shippingPayment === 'recipient' ? totalCost : 0);
}
