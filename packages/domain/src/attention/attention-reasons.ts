import { findLiveItem, findOutboundItem, type ManifestItem } from '../manifests/manifest-item';
import { getPieceCount } from '../manifests/piece-count';
import { isPermitted } from '../permissions/permissions';
import { getExpectedDate } from '../receipts/expected-date';
import type { Receipt } from '../receipts/receipt';
import { isAwaitingReturn } from '../receipts/receipt-actions';
import { findClosingMark } from '../status/closing-mark';
import { hasReachedDestination } from '../status/status-rule';
import {
  DAY_MS,
  getEarliestDayEndMs,
  getLocalDate,
  toTimestamp,
  type TimeZone,
} from '../time/branch-time';
import type { Actor } from '../users/user';

/** In descending order of priority. */
const ATTENTION_REASONS = [
  'missing',
  'short',
  'moved_after_cancel',
  'third_failure',
  'return_not_sent',
  'no_branch',
  'overdue',
  'unmoved',
] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

/** The reasons that a `follow_up` remark clears. */
export const FOLLOW_UP_REASONS: readonly AttentionReason[] = [
  'short',
  'moved_after_cancel',
  'overdue',
  'unmoved',
];

/** A parcel is unmoved after this long, and a follow-up suppresses a delay for as long. */
const IDLE_TIMEOUT_MS = 2 * DAY_MS;

/** The branch whose list is computed, and the time at which it is. */
export interface AttentionScope {
  branchId: string;
  timeZone: TimeZone;
  now: string;
}

export function canReviewParcels(actor: Actor): boolean {
  return isPermitted(actor, 'reviewParcel', { originBranchId: actor.branchId });
}

function hasFollowUpAfter({ remarks }: Receipt, timestamp: string): boolean {
  return remarks.some(({ kind, at }) => kind === 'follow_up' && at > timestamp);
}

function isMovedAfterCancel(receipt: Receipt): boolean {
  const cancellation = receipt.events.find(({ status }) => status === 'cancelled');
  if (!cancellation || receipt.status === 'cancelled') return false;
  return !hasFollowUpAfter(receipt, cancellation.at);
}

function isReturnUnsent({ status, returnReceiptId }: Receipt): boolean {
  return status === 'returned' && returnReceiptId === null;
}

/** A parcel that was left behind stops being missing when it joins another manifest. */
function isMissing(receipt: Receipt, items: ManifestItem[]): boolean {
  if (hasReachedDestination(receipt.status) || findLiveItem(items)) return false;
  return items.some(({ exit }) => exit === 'manifest_arrived');
}

/** A parcel that arrived on no manifest has no count, and is taken as complete. */
export function countArrivedPieces(receipt: Receipt, items: ManifestItem[]): number {
  const item = findOutboundItem(items);
  return item ? getPieceCount(item, 'arrival').countedCount : receipt.pieces;
}

function isShort(receipt: Receipt, items: ManifestItem[]): boolean {
  const arrival = receipt.events.find(({ status }) => status === 'at_destination');
  if (!arrival || countArrivedPieces(receipt, items) === receipt.pieces) return false;
  return !hasFollowUpAfter(receipt, arrival.at);
}

/** Lists why `receipt` needs attention at a branch. `items` are all its manifest items. */
export function listAttentionReasons(
  receipt: Receipt,
  items: ManifestItem[],
  { branchId, timeZone, now }: AttentionScope,
): AttentionReason[] {
  if (findClosingMark(receipt)) return [];
  const isOpen = receipt.closedAt === null;
  const isDestination = receipt.destinationBranchId === branchId;
  const idleCutoff = toTimestamp(Date.parse(now) - IDLE_TIMEOUT_MS);
  const isDelayReported = isOpen && !hasFollowUpAfter(receipt, idleCutoff);
  const expectedDate = getExpectedDate(receipt, timeZone);

  const conditions: Record<AttentionReason, boolean> = {
    missing: isOpen && isMissing(receipt, items),
    short: isOpen && isShort(receipt, items),
    moved_after_cancel: isMovedAfterCancel(receipt),
    third_failure: isDestination && isAwaitingReturn(receipt),
    return_not_sent: isDestination && isReturnUnsent(receipt),
    no_branch: isOpen && receipt.destinationBranchId === null,
    overdue: isDelayReported && expectedDate !== null && expectedDate < getLocalDate(now, timeZone),
    unmoved: isDelayReported && receipt.updatedAt <= idleCutoff,
  };
  return ATTENTION_REASONS.filter((reason) => conditions[reason]);
}

/**
 * Returns a time before which `receipt` has no reason other than `missing` and `short`, or null when
 * it will have none. A phone indexes this value, so that it evaluates only the candidates.
 */
export function getEarliestAttentionTime(receipt: Receipt): string | null {
  const { createdAt, updatedAt, etaDays } = receipt;
  if (findClosingMark(receipt)) return null;
  if (isMovedAfterCancel(receipt) || isReturnUnsent(receipt)) return toTimestamp(0);
  if (receipt.closedAt !== null) return null;
  if (isAwaitingReturn(receipt) || receipt.destinationBranchId === null) return toTimestamp(0);
  const unmovedTimeMs = Date.parse(updatedAt) + IDLE_TIMEOUT_MS;
  const overdueTimeMs = etaDays
    ? getEarliestDayEndMs(Date.parse(createdAt)) + etaDays * DAY_MS
    : Infinity;
  return toTimestamp(Math.min(unmovedTimeMs, overdueTimeMs));
}
