import { getBranch } from '@courier/domain/branches/branch';
import type { Photo } from '@courier/domain/photos/photo';
import { getExpectedDate } from '@courier/domain/receipts/expected-date';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { queryByIds } from '@courier/domain/records/record-query';
import { findClosingMark } from '@courier/domain/status/closing-mark';
import type { ReceiptStatus, StatusEvent } from '@courier/domain/status/status-event';
import {
  getCurrentEvent,
  listEffectiveEvents,
  listOvertakenEventIds,
} from '@courier/domain/status/status-rule';
import type { TimeZone } from '@courier/domain/time/branch-time';
import { hashSecret } from '../auth/hash-secret';
import type { Database } from '../database/database';
import { readTimelineBranches } from '../receipts/read-receipt';
import { findRecord, readRecords } from '../records/read-records';

/** A closing mark ends the parcel's journey, so the page shows it like a status. */
export type TrackingStatus = ReceiptStatus | 'lost' | 'handed_back';

export interface TrackingEvent {
  status: TrackingStatus;
  at: string;
  city: string;
  timeZone: TimeZone;
}

export interface DeliveryProof {
  receiverName: string;
  photos: Photo[];
}

/** Everything that the public page can show. The page never receives the receipt itself. */
export interface Tracking {
  number: string;
  originCity: string;
  destinationCity: string;
  /** Null when the parcel is closed or its tariff has no estimate. */
  expectedDate: string | null;
  currentEvent: TrackingEvent;
  /** Newest first, without voided and overtaken events. */
  events: TrackingEvent[];
  isKeyValid: boolean;
  /** Null without a valid key, and until the parcel is delivered. */
  proof: DeliveryProof | null;
}

type TimelineEntry = Pick<StatusEvent, 'at' | 'branchId'> & { status: TrackingStatus };

const DOORSTEP_STATUSES: TrackingStatus[] = ['delivered', 'failed_attempt'];

function findMarkEntry(receipt: Receipt): TimelineEntry | undefined {
  const mark = findClosingMark(receipt);
  return mark && { ...mark, status: mark.kind === 'lost' ? 'lost' : 'handed_back' };
}

/** Compares hashes, so that the duration reveals nothing about the stored key. */
function matchesTrackingKey({ trackingKey }: Receipt, key: string): boolean {
  return trackingKey !== null && hashSecret(key.toLowerCase()) === hashSecret(trackingKey);
}

async function readDeliveryProof(
  database: Database,
  event: StatusEvent,
): Promise<DeliveryProof | null> {
  if (event.status !== 'delivered') return null;
  const { photo: photos = [] } = await readRecords(database, queryByIds('photo', event.photoIds));
  return {
    receiverName: event.recipientReceivedBy ?? '',
    // An outcome can list any id, including that of another receipt's photo.
    photos: photos.filter(({ receiptId }) => receiptId === event.receiptId),
  };
}

export async function readTracking(
  database: Database,
  number: string,
  key: string,
): Promise<Tracking | undefined> {
  const receipt = await findRecord(database, 'receipt', 'number', number);
  if (!receipt) return undefined;
  const { destinationCity } = receipt;
  const branches = await readTimelineBranches(database, receipt);

  function toTrackingEvent({ status, at, branchId }: TimelineEntry): TrackingEvent {
    const { city, timeZone } = getBranch(branches, branchId);
    return {
      status,
      at,
      timeZone,
      city: DOORSTEP_STATUSES.includes(status) ? destinationCity : city,
    };
  }

  const origin = getBranch(branches, receipt.originBranchId);
  const overtakenIds = listOvertakenEventIds(receipt);
  const events = listEffectiveEvents(receipt).filter(({ id }) => !overtakenIds.includes(id));
  const currentEvent = getCurrentEvent(receipt);
  const markEntry = findMarkEntry(receipt);
  const isKeyValid = matchesTrackingKey(receipt, key);
  return {
    number,
    originCity: origin.city,
    destinationCity,
    expectedDate: receipt.closedAt ? null : getExpectedDate(receipt, origin.timeZone),
    currentEvent: toTrackingEvent(markEntry ?? currentEvent),
    events: (markEntry ? [...events, markEntry] : events).map(toTrackingEvent).reverse(),
    isKeyValid,
    proof: isKeyValid ? await readDeliveryProof(database, currentEvent) : null,
  };
}
