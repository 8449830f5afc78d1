// A receipt's events are most of its size, so each is packed as its differences from the previous one.
import type { Receipt } from '../receipts/receipt';
import type { ReceiptStatus, StatusEvent } from '../status/status-event';
import { toTimestamp } from '../time/branch-time';

export type PackedEvent = [
  id: string,
  status: ReceiptStatus,
  /** From the previous event or, for the first, from the receipt's creation. */
  elapsedMs: number,
  /** From `at` to `receivedAt`. */
  receiveDelayMs: number | null,
  /** The fields that differ from the result of `predictEvent`. */
  differences?: Partial<StatusEvent>,
];

type ReceiptOrigin = Pick<Receipt, 'id' | 'createdAt' | 'createdBy' | 'originBranchId'>;

/** Stored records depend on these values: a new field may be added, and a released one never changes. */
function predictEvent(
  receipt: ReceiptOrigin,
  previous: StatusEvent | undefined,
  { id, status, at, receivedAt }: Pick<StatusEvent, 'id' | 'status' | 'at' | 'receivedAt'>,
): StatusEvent {
  return {
    id,
    status,
    at,
    receivedAt,
    receiptId: receipt.id,
    byUserId: previous?.byUserId ?? receipt.createdBy,
    branchId: previous?.branchId ?? receipt.originBranchId,
    afterEventId: previous?.id ?? null,
    holderId: previous?.holderId ?? null,
    attempts: previous?.attempts ?? 0,
    note: '',
    cause: null,
    collectorId: null,
    recipientReceivedBy: null,
    relation: null,
    failReason: null,
    photoIds: [],
    signature: null,
    position: null,
  };
}

function findDifferences(
  event: StatusEvent,
  prediction: StatusEvent,
): Partial<StatusEvent> | undefined {
  let differences: Record<string, unknown> | undefined;
  let field: keyof StatusEvent;
  for (field in prediction) {
    const isPredicted =
      field === 'photoIds' ? event.photoIds.length === 0 : event[field] === prediction[field];
    if (!isPredicted) (differences ??= {})[field] = event[field];
  }
  return differences;
}

export function packEvents(receipt: Receipt): PackedEvent[] {
  let timeMs = Date.parse(receipt.createdAt);
  return receipt.events.map((event, index) => {
    const elapsedMs = Date.parse(event.at) - timeMs;
    timeMs += elapsedMs;
    const receiveDelayMs = event.receivedAt === null ? null : Date.parse(event.receivedAt) - timeMs;
    const packedEvent: PackedEvent = [event.id, event.status, elapsedMs, receiveDelayMs];
    const differences = findDifferences(
      event,
      predictEvent(receipt, receipt.events[index - 1], event),
    );
    if (differences) packedEvent.push(differences);
    return packedEvent;
  });
}

export function unpackEvents(receipt: ReceiptOrigin, packedEvents: PackedEvent[]): StatusEvent[] {
  const events: StatusEvent[] = [];
  let timeMs = Date.parse(receipt.createdAt);
  for (const [id, status, elapsedMs, receiveDelayMs, differences] of packedEvents) {
    timeMs += elapsedMs;
    const at = toTimestamp(timeMs);
    const receivedAt = receiveDelayMs === null ? null : toTimestamp(timeMs + receiveDelayMs);
    const prediction = predictEvent(receipt, events.at(-1), { id, status, at, receivedAt });
    events.push(Object.assign(prediction, differences));
  }
  return events;
}
