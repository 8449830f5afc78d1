import type * as z from 'zod';
import type { CommandContext } from '../commands/command';
import { checkPermission, type Permission } from '../permissions/permissions';
import type { Receipt } from '../receipts/receipt';
import { findVisibleReceipt } from '../receipts/receipt-lookup';
import type { Remark } from '../receipts/remark';
import type { Refused } from '../refusals/refusal';
import { deriveReceiptState } from '../status/receipt-state';
import { compareByTime, getCurrentEvent } from '../status/status-rule';
import { getTimeAfter, stepSchema } from '../status/step';

/** Positions a new remark in a receipt's timeline. The remark takes the command's id. */
export const remarkTargetSchema = stepSchema.omit({ eventId: true, baseAttempts: true });

export type RemarkTarget = z.output<typeof remarkTargetSchema>;

/** Describes a remark on the state of `receipt` that the user sees. */
export function createRemarkTarget(receipt: Receipt, now: string): Required<RemarkTarget> {
  return {
    receiptId: receipt.id,
    afterEventId: getCurrentEvent(receipt).id,
    at: getTimeAfter([...receipt.events, ...receipt.remarks], now),
  };
}

export function findPermittedReceipt(
  context: CommandContext,
  receiptId: string,
  permission: Permission,
): { ok: true; receipt: Receipt } | Refused {
  const found = findVisibleReceipt(context, receiptId);
  if (!found.ok) return found;
  return checkPermission(context.actor, permission, found.receipt) ?? found;
}

export function appendRemark(
  context: CommandContext,
  receipt: Receipt,
  target: RemarkTarget,
  fields: Pick<Remark, 'kind' | 'text'> & Partial<Remark>,
): Receipt {
  const defaultTarget = createRemarkTarget(receipt, context.at);
  const remark: Remark = {
    id: context.commandId,
    receiptId: receipt.id,
    afterEventId: target.afterEventId ?? defaultTarget.afterEventId,
    correctedAddress: null,
    correctedPhone: null,
    voidedEventId: null,
    byUserId: context.actor.id,
    branchId: context.actor.branchId,
    at: target.at ?? defaultTarget.at,
    ...fields,
  };
  const remarks = [...receipt.remarks, remark].sort(compareByTime);
  return deriveReceiptState({ ...receipt, remarks });
}
