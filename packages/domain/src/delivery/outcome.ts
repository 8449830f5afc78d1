import * as z from 'zod';
import { applyChanges, type CommandContext, type CommandResult } from '../commands/command';
import { exitLiveItem, queryReceiptItems } from '../manifests/membership';
import { checkPermission, isPermitted } from '../permissions/permissions';
import type { Receipt } from '../receipts/receipt';
import { listReceiptSubject } from '../receipts/receipt-lookup';
import type { RecordQuery } from '../records/record-query';
import type { Refused } from '../refusals/refusal';
import { positionSchema, type StatusEvent } from '../status/status-event';
import { hasReachedDestination, MAX_ATTEMPTS } from '../status/status-rule';
import {
  appendStep,
  resolveReceiptStep,
  resolveStep,
  stepSchema,
  type ResolvedStep,
} from '../status/step';
import { canFollow, checkTransition } from '../status/transitions';
import type { Actor } from '../users/user';
import { withCode } from '../validation/field-errors';
import { idField, optionalTextField } from '../validation/fields';
import { LIMITS } from '../validation/limits';

export type OutcomeStatus = 'delivered' | 'failed_attempt' | 'returned';

export const outcomeSchema = stepSchema.extend({
  note: optionalTextField,
  photoIds: z.array(idField).max(LIMITS.photosPerOutcome, withCode('too_many_photos')).default([]),
  position: positionSchema.nullable().default(null),
  /** True when `checkOutcome` passed on the phone's copy of the receipt as the user opened the form. */
  isCheckedOnPhone: z.boolean().optional(),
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

/**
 * Tells whether the actor's phone can have shown their branch as the destination. That includes an
 * agent at the origin, after a same-city manifest whose route the server did not accept.
 */
function canHaveHeldParcel(actor: Actor, step: ResolvedStep): boolean {
  const { receipt, preceding, followsAbsentEvent } = step;
  if (isPermitted(actor, 'takeParcelOut', receipt)) return true;
  const wasDestination =
    receipt.formerDestinationBranchIds.includes(actor.branchId) ||
    isPermitted(actor, 'buildManifest', receipt);
  return wasDestination && (followsAbsentEvent || preceding.branchId === actor.branchId);
}

/**
 * What happened at the door is kept when it lost a race: the events before it were refused or
 * voided, the destination was edited, or the user's role changed.
 */
function isKeptAfterRace(
  actor: Actor,
  step: ResolvedStep,
  { isCheckedOnPhone }: OutcomeInput,
  status: OutcomeStatus,
): boolean {
  const { receipt, preceding, followsAbsentEvent, attempts } = step;
  if (!isCheckedOnPhone) {
    return (
      followsAbsentEvent &&
      hasReachedDestination(receipt.status) &&
      isPermitted(actor, 'takeParcelOut', receipt)
    );
  }
  return (
    canHaveHeldParcel(actor, step) &&
    (followsAbsentEvent || canFollow(preceding.status, status)) &&
    (status !== 'returned' || attempts >= MAX_ATTEMPTS)
  );
}

/** A former destination no longer sees the receipt. */
function resolveOutcomeStep(context: CommandContext, input: OutcomeInput): ResolvedStep | Refused {
  const receipt = context.records.find('receipt', input.receiptId);
  return receipt?.formerDestinationBranchIds.includes(context.actor.branchId)
    ? resolveReceiptStep(context, receipt, input)
    : resolveStep(context, input);
}

export function runOutcome(
  context: CommandContext,
  input: OutcomeInput,
  fields: { status: OutcomeStatus } & Partial<StatusEvent>,
): CommandResult {
  const { actor } = context;
  const step = resolveOutcomeStep(context, input);
  if (!step.ok) return step;
  const refused = checkOutcome(actor, step.receipt, step.preceding, fields.status);
  if (refused && !isKeptAfterRace(actor, step, input, fields.status)) return refused;

  const receipt = appendStep(context, step, {
    note: input.note,
    photoIds: input.photoIds,
    position: input.position,
    holderId: step.followsAbsentEvent ? actor.id : step.preceding.holderId,
    attempts: step.attempts + (fields.status === 'failed_attempt' ? 1 : 0),
    ...fields,
  });
  return applyChanges({
    receipt: [receipt],
    manifestItem: exitLiveItem(context, receipt.id, 'delivery_outcome'),
  });
}
