import * as z from 'zod';
import type { CommandContext } from '../commands/command';
import type { Receipt } from '../receipts/receipt';
import { findVisibleReceipt } from '../receipts/receipt-lookup';
import { refuse, type Refused } from '../refusals/refusal';
import { toTimestamp } from '../time/branch-time';
import { idField, timestampField } from '../validation/fields';
import { LIMITS } from '../validation/limits';
import { appendEvent } from './receipt-state';
import type { StatusEvent } from './status-event';
import { compareByProgress, getCurrentEvent } from './status-rule';

/** Each voided failure lets an event's attempt count exceed `MAX_ATTEMPTS` by one. */
const MAX_BASE_ATTEMPTS = 1000;

/** Identifies a new event of one receipt. */
export const stepSchema = z.object({
  receiptId: idField,
  eventId: idField,
  /** The event that was current when the user acted. Defaults to the current event. */
  afterEventId: idField.optional(),
  /** The attempt count of that event. It is used only when the server does not have the event. */
  baseAttempts: z.int().min(0).max(MAX_BASE_ATTEMPTS).optional(),
  /** Defaults to the command's time, moved past the receipt's latest event. */
  at: timestampField.optional(),
});

export type Step = z.output<typeof stepSchema>;

/** The parcels of a command over many. Each receipt may be listed once. */
export const stepListSchema = z
  .array(stepSchema)
  .max(LIMITS.receiptsPerManifest)
  .refine((steps) => new Set(steps.map(({ receiptId }) => receiptId)).size === steps.length);

/** A step with its receipt and the event from which it is checked. */
export interface ResolvedStep {
  ok: true;
  receipt: Receipt;
  preceding: StatusEvent;
  /** True when the receipt lacks the step's `afterEventId`, so that `preceding` is its current event. */
  followsAbsentEvent: boolean;
  /** The attempt count that the user acted on. */
  attempts: number;
  eventId: string;
  at: string;
}

export type EventFields = Pick<StatusEvent, 'status'> & Partial<StatusEvent>;

export function getTimeAfter(entries: readonly { at: string }[], now: string): string {
  return toTimestamp(Math.max(Date.parse(now), ...entries.map(({ at }) => Date.parse(at) + 1)));
}

/** Describes a step from the state of `receipt` that the user sees. */
export function createStep(receipt: Receipt, eventId: string, now: string): Step {
  const current = getCurrentEvent(receipt);
  return {
    receiptId: receipt.id,
    eventId,
    afterEventId: current.id,
    baseAttempts: current.attempts,
    at: getTimeAfter(receipt.events, now),
  };
}

/** The caller has checked that the actor may act on `receipt`. */
export function resolveReceiptStep(
  context: CommandContext,
  receipt: Receipt,
  step: Step,
): ResolvedStep | Refused {
  const { eventId, afterEventId, baseAttempts } = step;
  if (receipt.events.some(({ id }) => id === eventId)) return refuse('id_in_use');
  // The named event is absent when the server refused it or took it for a repeat. The step is
  // then checked against the current status.
  const preceding =
    receipt.events.find(({ id }) => id === afterEventId) ?? getCurrentEvent(receipt);
  const followsAbsentEvent = afterEventId !== undefined && afterEventId !== preceding.id;
  const attempts = (followsAbsentEvent ? baseAttempts : undefined) ?? preceding.attempts;
  const at = step.at ?? getTimeAfter(receipt.events, context.at);
  return { ok: true, receipt, preceding, followsAbsentEvent, attempts, eventId, at };
}

export function resolveStep(context: CommandContext, step: Step): ResolvedStep | Refused {
  const found = findVisibleReceipt(context, step.receiptId);
  return found.ok ? resolveReceiptStep(context, found.receipt, step) : found;
}

export function createEvent(
  { actor, receivedAt }: CommandContext,
  fields: EventFields & Pick<StatusEvent, 'id' | 'receiptId' | 'at'>,
): StatusEvent {
  return {
    note: '',
    byUserId: actor.id,
    branchId: actor.branchId,
    receivedAt,
    afterEventId: null,
    holderId: null,
    attempts: 0,
    cause: null,
    recipientReceivedBy: null,
    relation: null,
    collectorId: null,
    failReason: null,
    photoIds: [],
    signature: null,
    position: null,
    ...fields,
  };
}

/** Returns the receipt with the step's event appended. The caller has checked the step. */
export function appendStep(
  context: CommandContext,
  step: ResolvedStep,
  fields: EventFields,
): Receipt {
  const { receipt, preceding } = step;
  const event = createEvent(context, {
    id: step.eventId,
    receiptId: receipt.id,
    at: step.at,
    afterEventId: preceding.id,
    attempts: step.attempts,
    ...fields,
  });
  // Within a stage the timestamp decides, and a step must outrank the event that it follows.
  const isBehind = event.attempts >= preceding.attempts && compareByProgress(event, preceding) <= 0;
  const at = isBehind ? getTimeAfter([preceding], event.at) : event.at;
  return appendEvent(receipt, { ...event, at });
}
