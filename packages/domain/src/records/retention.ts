import { getEarliestAttentionTime } from '../attention/attention-reasons';
import { isSettled } from '../cash/settlement';
import type { Receipt } from '../receipts/receipt';
import { findClosingMark } from '../status/closing-mark';
import type { RecordMap, RecordType } from './record-types';

/** A phone keeps closed work for this long. The server keeps everything. */
export const HISTORY_DAYS = 90;

/** A lost parcel stays unresolved, so that a phone can resume it whenever it is found. */
function isResolved(receipt: Receipt): boolean {
  const isLost = findClosingMark(receipt)?.kind === 'lost';
  return isSettled(receipt) && !isLost && getEarliestAttentionTime(receipt) === null;
}

const CLOSING_RULES: { [Type in RecordType]: (record: RecordMap[Type]) => string | null } = {
  branch: () => null,
  user: () => null,
  coverage: () => null,
  tariff: (tariff) => tariff.retiredAt,
  pickup: (pickup) => pickup.closedAt,
  manifest: (manifest) => manifest.deletedAt ?? manifest.arrivedAt,
  receipt: (receipt) =>
    receipt.closedAt !== null && isResolved(receipt) ? receipt.closedAt : null,
  manifestItem: (item) => item.exitedAt,
  photo: (photo) => photo.uploadedAt,
  handover: (handover) => (handover.status === 'disputed' ? null : handover.closedAt),
  payout: (payout) => payout.paidAt,
  cashBalance: () => null,
  ledgerEntry: (entry) => entry.receivedAt,
  closing: (closing) => closing.closedAt,
};

/** Returns when `record` became history, or null while it is open work or reference data. */
export function getClosedAt<Type extends RecordType>(
  type: Type,
  record: RecordMap[Type],
): string | null {
  return CLOSING_RULES[type](record);
}
