import { refuse, type Refused } from '../refusals/refusal';
import type { ReceiptStatus, StatusEvent } from './status-event';
import { countAttempts, MAX_ATTEMPTS, type Timeline } from './status-rule';

const PRECEDING_STATUSES: Record<ReceiptStatus, readonly ReceiptStatus[]> = {
  created: [],
  cancelled: ['created'],
  picked_up: ['created'],
  at_origin: ['created', 'picked_up'],
  in_manifest: ['at_origin'],
  in_transit: ['in_manifest'],
  at_destination: ['in_transit'],
  // From `out_for_delivery`, the step hands the parcel to another holder.
  out_for_delivery: ['at_destination', 'failed_attempt', 'out_for_delivery'],
  failed_attempt: ['out_for_delivery'],
  delivered: ['out_for_delivery'],
  returned: ['failed_attempt'],
};

export function canFollow(precedingStatus: ReceiptStatus, status: ReceiptStatus): boolean {
  return PRECEDING_STATUSES[status].includes(precedingStatus);
}

export function refuseStepFrom(status: ReceiptStatus): Refused {
  return status === 'cancelled' ? refuse('receipt_cancelled') : refuse('illegal_step', { status });
}

export function checkTransition(
  timeline: Timeline,
  preceding: StatusEvent,
  status: ReceiptStatus,
): Refused | undefined {
  if (!canFollow(preceding.status, status)) return refuseStepFrom(preceding.status);
  const hasAttemptsLeft = countAttempts(timeline, preceding) < MAX_ATTEMPTS;
  if (status === 'out_for_delivery' && !hasAttemptsLeft) return refuse('attempts_exhausted');
  if (status === 'returned' && hasAttemptsLeft) return refuse('attempts_remaining');
  return undefined;
}
