import { listAvailableActions } from '../permissions/available-actions';
import { isPermitted } from '../permissions/permissions';
import { checkReturnable } from '../receipts/create-return-receipt';
import type { Receipt } from '../receipts/receipt';
import { findClosingMark } from '../status/closing-mark';
import type { Actor } from '../users/user';
import { isMarkable } from './mark-parcel';
import { getReinstatePermission } from './reinstate-parcel';
import { listVoidableOutcomes } from './void-outcome';

export type ExceptionAction =
  | 'addNote'
  | 'markDamaged'
  | 'markLost'
  | 'handBack'
  | 'reinstate'
  | 'voidOutcome'
  | 'createReturn';

/** Lists what `actor` may do with `receipt` outside the ordinary sequence of statuses. */
export function listExceptionActions(actor: Actor, receipt: Receipt): ExceptionAction[] {
  const mark = findClosingMark(receipt);
  const canMark = !mark && isPermitted(actor, 'markParcel', receipt);
  // Once a return receipt exists, the parcel is tracked on that receipt.
  const canClose = canMark && receipt.returnReceiptId === null;

  return listAvailableActions<ExceptionAction>({
    addNote: isPermitted(actor, 'addNote', receipt),
    markDamaged: canMark && isMarkable(receipt, 'damaged'),
    markLost: canClose && isMarkable(receipt, 'lost'),
    handBack: canClose && isMarkable(receipt, 'handed_back'),
    reinstate: mark !== undefined && isPermitted(actor, getReinstatePermission(mark), receipt),
    voidOutcome:
      !mark &&
      isPermitted(actor, 'voidOutcome', receipt) &&
      listVoidableOutcomes(receipt).length > 0,
    createReturn: !checkReturnable(actor, receipt),
  });
}
