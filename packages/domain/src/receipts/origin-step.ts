import { applyChanges, type CommandContext, type CommandResult } from '../commands/command';
import { checkPermission, type Permission } from '../permissions/permissions';
import type { Refused } from '../refusals/refusal';
import type { StatusEvent } from '../status/status-event';
import { appendStep, resolveStep, type Step } from '../status/step';
import { checkTransition } from '../status/transitions';
import type { Actor } from '../users/user';
import type { Receipt } from './receipt';

const STEP_PERMISSIONS = {
  cancelled: 'changeReceipt',
  picked_up: 'pickUpParcel',
  at_origin: 'receiveParcel',
} satisfies Record<string, Permission>;

type OriginStatus = keyof typeof STEP_PERMISSIONS;

export function checkOriginStep(
  actor: Actor,
  receipt: Receipt,
  preceding: StatusEvent,
  status: OriginStatus,
): Refused | undefined {
  return (
    checkPermission(actor, STEP_PERMISSIONS[status], receipt) ??
    checkTransition(receipt, preceding, status)
  );
}

/** Runs a step at the origin that involves no manifest. */
export function runOriginStep(
  context: CommandContext,
  input: Step & { note: string },
  status: OriginStatus,
): CommandResult {
  const step = resolveStep(context, input);
  if (!step.ok) return step;
  return (
    checkOriginStep(context.actor, step.receipt, step.preceding, status) ??
    applyChanges({ receipt: [appendStep(context, step, { status, note: input.note })] })
  );
}
