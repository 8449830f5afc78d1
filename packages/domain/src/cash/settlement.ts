import { getAmountToCollect } from '../receipts/amount-to-collect';
import type { Receipt } from '../receipts/receipt';

export function getDueAtOrigin(
  receipt: Pick<Receipt, 'status' | 'shippingPayment' | 'totalCost'>,
): number {
  return receipt.status === 'cancelled' || receipt.shippingPayment === 'recipient'
    ? 0
    : receipt.totalCost;
}

function getDueAtDoor(receipt: Receipt): number {
  return receipt.status === 'delivered' ? getAmountToCollect(receipt) : 0;
}

/** True while the sender holds the COD of a delivery that was voided, unless it is written off. */
export function awaitsRecovery({ payoutId, status, remarks }: Receipt): boolean {
  return (
    payoutId !== null && status !== 'delivered' && !remarks.some(({ kind }) => kind === 'write_off')
  );
}

export interface Settlement {
  /** Due and paid differ at the origin, or its payout awaits recovery. */
  differsAtOrigin: boolean;
  /** Due and paid differ at the door, or two people claim the collection. */
  differsAtDoor: boolean;
  /** The origin owes the sender the COD. */
  awaitsPayout: boolean;
}

export function getSettlement(receipt: Receipt): Settlement {
  return {
    differsAtOrigin: receipt.paidAtOrigin !== getDueAtOrigin(receipt) || awaitsRecovery(receipt),
    differsAtDoor: receipt.isDisputed || receipt.paidAtDoor !== getDueAtDoor(receipt),
    awaitsPayout:
      receipt.status === 'delivered' && receipt.codAmount > 0 && receipt.payoutId === null,
  };
}

export function isSettled(receipt: Receipt): boolean {
  return !Object.values(getSettlement(receipt)).includes(true);
}

/** What is due and paid at one end of a receipt's route. */
export interface ReceiptAccount {
  paidAt: 'origin' | 'door';
  dueAmount: number;
  paidAmount: number;
  isDisputed: boolean;
}

/** Lists the ends of the route at which `branchId` takes the money. */
export function listReceiptAccounts(receipt: Receipt, branchId: string): ReceiptAccount[] {
  const { paidAtOrigin, paidAtDoor, isDisputed } = receipt;
  const accounts: ReceiptAccount[] = [];
  if (receipt.originBranchId === branchId) {
    accounts.push({
      paidAt: 'origin',
      dueAmount: getDueAtOrigin(receipt),
      paidAmount: paidAtOrigin,
      isDisputed: false,
    });
  }
  if (receipt.destinationBranchId === branchId) {
    accounts.push({
      paidAt: 'door',
      dueAmount: getDueAtDoor(receipt),
      paidAmount: paidAtDoor,
      isDisputed,
    });
  }
  return accounts;
}
