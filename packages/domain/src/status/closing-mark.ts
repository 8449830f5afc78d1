import type { Remark } from '../receipts/remark';
import { refuse, type Refused } from '../refusals/refusal';
import { getCurrentEvent, type Timeline } from './status-rule';

/**
 * Returns the `lost` or `handed_back` remark that keeps the parcel off the work lists. A mark holds
 * until a `reinstated` remark follows it or the parcel moves on from the event that the mark names.
 */
export function findClosingMark(timeline: Timeline): Remark | undefined {
  if (timeline.remarks.length === 0) return undefined;
  const eventId = getCurrentEvent(timeline).id;
  const latestRemark = timeline.remarks
    .filter(({ afterEventId }) => afterEventId === eventId)
    .filter(({ kind }) => kind === 'lost' || kind === 'handed_back' || kind === 'reinstated')
    .at(-1);
  return latestRemark?.kind === 'reinstated' ? undefined : latestRemark;
}

/** A lost parcel is not refused, because scanning it proves that it was found. */
export function checkNotHandedBack(timeline: Timeline): Refused | undefined {
  return findClosingMark(timeline)?.kind === 'handed_back'
    ? refuse('parcel_handed_back')
    : undefined;
}
