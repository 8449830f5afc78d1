import { checkOutcome } from '../delivery/outcome';
import { isLoadable } from '../manifests/loading-rules';
import { listAvailableActions } from '../permissions/available-actions';
import { isPermitted } from '../permissions/permissions';
import { findClosingMark } from '../status/closing-mark';
import { getCurrentEvent, MAX_ATTEMPTS } from '../status/status-rule';
import { checkTransition } from '../status/transitions';
import type { Actor } from '../users/user';
import { checkOriginStep } from './origin-step';
import type { Receipt } from './receipt';

export type ReceiptAction =
  | 'edit'
  | 'cancel'
  | 'pickUp'
  | 'receive'
  | 'addToManifest'
  | 'recordArrival'
  | 'addToDeliveryRun'
  | 'takeOut'
  | 'takeOver'
  | 'collectAtCounter'
  | 'deliver'
  | 'fail'
  | 'return';

/** After the last failed attempt, returning the parcel is the only action. */
export function isAwaitingReturn({ status, attempts, closedAt }: Receipt): boolean {
  return status === 'failed_attempt' && attempts >= MAX_ATTEMPTS && closedAt === null;
}

/** Lists what `actor` may do with `receipt` now, by the checks that the commands run. */
export function listReceiptActions(
  actor: Actor,
  receipt: Receipt,
  { isInManifest }: { isInManifest: boolean },
): ReceiptAction[] {
  if (findClosingMark(receipt)) return [];
  const current = getCurrentEvent(receipt);
  const canChange = !checkOriginStep(actor, receipt, current, 'cancelled');
  const canGoOut =
    isPermitted(actor, 'takeParcelOut', receipt) &&
    !checkTransition(receipt, current, 'out_for_delivery');
  const canNameHolder = isPermitted(actor, 'nameHolder', receipt);
  const isHeld = receipt.status === 'out_for_delivery' && receipt.holderId !== null;

  return listAvailableActions<ReceiptAction>({
    edit: canChange && receipt.returnOfReceiptId === null,
    cancel: canChange,
    pickUp: !checkOriginStep(actor, receipt, current, 'picked_up'),
    receive: !checkOriginStep(actor, receipt, current, 'at_origin'),
    addToManifest:
      !isInManifest &&
      receipt.destinationBranchId !== null &&
      isPermitted(actor, 'buildManifest', receipt) &&
      isLoadable('outbound', receipt),
    recordArrival: receipt.status === 'in_transit' && isPermitted(actor, 'recordArrival', receipt),
    addToDeliveryRun: !isInManifest && canGoOut && canNameHolder && !isHeld,
    takeOut: canGoOut && !isHeld,
    takeOver: canGoOut && isHeld && (canNameHolder || receipt.holderId !== actor.id),
    collectAtCounter: canGoOut && canNameHolder && !isHeld,
    deliver: isHeld && !checkOutcome(actor, receipt, current, 'delivered'),
    fail: isHeld && !checkOutcome(actor, receipt, current, 'failed_attempt'),
    return: !checkOutcome(actor, receipt, current, 'returned'),
  });
}
