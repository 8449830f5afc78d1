import * as z from 'zod';
import { applyChanges, type CommandContext, type CommandResult } from '../commands/command';
import { exitLiveItem, queryReceiptItems } from '../manifests/membership';
import { checkPermission } from '../permissions/permissions';
import type { Receipt } from '../receipts/receipt';
import { listReceiptSubject } from '../receipts/receipt-lookup';
import type { RecordQuery } from '../records/record-query';
import type { Refused } from '../refusals/refusal';
import { positionSchema, type StatusEvent } from '../status/status-event';
import { hasReachedDestination } from '../status/status-rule';
import { appendStep, resolveStep, stepSchema, type ResolvedStep } from '../status/step';
import { checkTransition } from '../status/transitions';
import type { Actor } from '../users/user';
import { withCode } from '../validation/field-errors';
import { idField, optionalTextField } from '../validation/fields';
import { LIMITS } from '../validation/limits';

export const OUTCOME_STATUSES = ['delivered', 'failed_attempt', 'returned'] as const;
export type OutcomeStatus = (typeof OUTCOME_STATUSES)[number];

export const outcomeSchema = stepSchema.extend({
  note: optionalTextField,
  photoIds: z.array(idField).max(LIMITS.photosPerOutcome, withCode('too_many_photos')).default([]),
  position: positionSchema.nullable().default(null),
});

type OutcomeInput = z.output<typeof outcomeSchema>;

/** The parts of a command definition that the three outcomes share. */
export const OUTCOME_DEFINITION = {
  operation: 'update',
  isEvidence: true,
  listSubjects: listReceiptSubject,
  listReads: (_context: unknown, { receiptId }: OutcomeInput): RecordQuery[] => [
    queryReceiptItems(receiptId),
  ],
} as const;

export function checkOutcome(
  actor: Actor,
  receipt: Receipt,
  preceding: StatusEvent,
  status: OutcomeStatus,
): Refused | undefined {
  const subject = {
    destinationBranchId: receipt.destinationBranchId,
    holderId: preceding.holderId,
  };
  return (
    checkPermission(actor, 'recordOutcome', subject) ?? checkTransition(receipt, preceding, status)
  );
}

/** True when the phone acted on an event that the server refused, after the parcel had arrived. */
function followsRefusedEvent({ receipt, preceding }: ResolvedStep, input: OutcomeInput): boolean {
  const { afterEventId = preceding.id } = input;
  return afterEventId !== preceding.id && hasReachedDestination(receipt.status);
}

export function runOutcome(
  context: CommandContext,
  input: OutcomeInput,
  fields: { status: OutcomeStatus } & Partial<StatusEvent>,
): CommandResult {
  const { actor } = context;
  const step = resolveStep(context, input);
  if (!step.ok) return step;
  // What happened at the door is kept even when the step before it lost a race.
  const isOrphaned = followsRefusedEvent(step, input);
  const refused = isOrphaned
    ? checkPermission(actor, 'takeParcelOut', step.receipt)
    : checkOutcome(actor, step.receipt, step.preceding, fields.status);
  if (refused) return refused;

  const receipt = appendStep(context, step, {
    note: input.note,
    photoIds: input.photoIds,
    position: input.position,
    holderId: isOrphaned ? actor.id : step.preceding.holderId,
    attempts: step.preceding.attempts + (fields.status === 'failed_attempt' ? 1 : 0),
    ...fields,
  });
  return applyChanges({
    receipt: [receipt],
    manifestItem: exitLiveItem(context, receipt.id, 'delivery_outcome'),
  });
}
