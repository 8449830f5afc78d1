import type { Receipt } from '../receipts/receipt';
import { findClosingMark } from './closing-mark';
import type { ReceiptStatus, StatusEvent } from './status-event';
import { compareByTime, countAttempts, getCurrentEvent } from './status-rule';

export const FINAL_STATUSES: readonly ReceiptStatus[] = ['delivered', 'returned', 'cancelled'];

/** True while a delivery run has brought the parcel back untried and nobody has taken it out again. */
export function isBroughtBack(receipt: Receipt): boolean {
  return receipt.status === 'out_for_delivery' && receipt.holderId === null;
}

function getClosingTime(receipt: Receipt, current: StatusEvent): string | null {
  // The server's time is preferred, so that a wrong phone clock cannot get a receipt pruned.
  if (FINAL_STATUSES.includes(current.status)) return current.receivedAt ?? current.at;
  return findClosingMark(receipt)?.at ?? null;
}

/** Recomputes the fields that follow from the timeline. */
export function deriveReceiptState(receipt: Receipt): Receipt {
  const current = getCurrentEvent(receipt);
  return {
    ...receipt,
    status: current.status,
    attempts: countAttempts(receipt, current),
    holderId: current.id === receipt.broughtBackEventId ? null : current.holderId,
    closedAt: getClosingTime(receipt, current),
  };
}

export function appendEvent(receipt: Receipt, event: StatusEvent): Receipt {
  return deriveReceiptState({
    ...receipt,
    events: [...receipt.events, event].sort(compareByTime),
    updatedAt: event.at > receipt.updatedAt ? event.at : receipt.updatedAt,
  });
}
