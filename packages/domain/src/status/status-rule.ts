// The current status is a function of the set of events, so phones that act apart converge on it
// whatever the order in which their events arrive.
import type { Receipt } from '../receipts/receipt';
import type { ReceiptStatus, StatusEvent } from './status-event';

export const MAX_ATTEMPTS = 3;

export type Timeline = Pick<Receipt, 'events' | 'remarks'>;

const STAGES: Record<ReceiptStatus, number> = {
  created: 0,
  cancelled: 1,
  picked_up: 2,
  at_origin: 3,
  in_manifest: 4,
  in_transit: 5,
  at_destination: 6,
  out_for_delivery: 7,
  failed_attempt: 7,
  returned: 8,
  delivered: 9,
};

function getStage(event: StatusEvent): number {
  return event.cause === 'removal' ? STAGES.in_manifest : STAGES[event.status];
}

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function compareByTime(
  left: { at: string; id: string },
  right: { at: string; id: string },
): number {
  return compareText(left.at, right.at) || compareText(left.id, right.id);
}

/** Orders events by stage, then attempt count, then timestamp, then id. */
export function compareByProgress(left: StatusEvent, right: StatusEvent): number {
  return (
    getStage(left) - getStage(right) || left.attempts - right.attempts || compareByTime(left, right)
  );
}

export function isVoided({ remarks }: Timeline, event: StatusEvent): boolean {
  return remarks.some((remark) => remark.voidedEventId === event.id);
}

export function listEffectiveEvents(timeline: Timeline): StatusEvent[] {
  return timeline.events.filter((event) => !isVoided(timeline, event));
}

/** A receipt always has its `created` event, so the list is never empty. */
export function getCurrentEvent(timeline: Timeline): StatusEvent {
  return listEffectiveEvents(timeline).reduce((current, event) =>
    compareByProgress(event, current) > 0 ? event : current,
  );
}

/** Counts the failed attempts up to `event`. Two reports of the same attempt count once. */
export function countAttempts(timeline: Timeline, event: StatusEvent): number {
  const attemptNumbers = listEffectiveEvents(timeline)
    .filter(({ status, attempts }) => status === 'failed_attempt' && attempts <= event.attempts)
    .map(({ attempts }) => attempts);
  return Math.min(MAX_ATTEMPTS, new Set(attemptNumbers).size);
}

/** Returns the ids of the events that the current event does not follow, directly or indirectly. */
export function listOvertakenEventIds(timeline: Timeline): string[] {
  const remainingEvents = new Map(listEffectiveEvents(timeline).map((event) => [event.id, event]));
  let event: StatusEvent | undefined = getCurrentEvent(timeline);
  while (event) {
    remainingEvents.delete(event.id);
    const { afterEventId }: StatusEvent = event;
    event = timeline.events.find(({ id }) => id === afterEventId);
  }
  return [...remainingEvents.keys()];
}

export function hasReachedDestination(status: ReceiptStatus): boolean {
  return STAGES[status] >= STAGES.at_destination;
}
