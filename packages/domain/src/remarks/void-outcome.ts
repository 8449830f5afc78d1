import * as z from 'zod';
import { listReversalReads, reverseDoorEntries } from '../cash/reversal';
import { applyChanges, defineCommand } from '../commands/command';
import type { Receipt } from '../receipts/receipt';
import { listReceiptSubject } from '../receipts/receipt-lookup';
import { refuse } from '../refusals/refusal';
import type { StatusEvent } from '../status/status-event';
import { listEffectiveEvents } from '../status/status-rule';
import { idField, requiredTextField } from '../validation/fields';
import { appendRemark, findPermittedReceipt, remarkTargetSchema } from './append-remark';

export const voidSchema = z.object({ voidedEventId: idField, text: requiredTextField });

/** A return depends on its three failed attempts, so those can be voided only after it. */
export function listVoidableOutcomes(receipt: Receipt): StatusEvent[] {
  const events = listEffectiveEvents(receipt);
  const isReturned = events.some(({ status }) => status === 'returned');
  return events.filter(({ status }) => {
    if (status === 'failed_attempt') return !isReturned;
    if (status === 'returned') return receipt.returnReceiptId === null;
    return status === 'delivered';
  });
}

export const voidOutcome = defineCommand({
  version: 1,
  operation: 'update',
  schema: remarkTargetSchema.extend(voidSchema.shape),
  listSubjects: listReceiptSubject,
  listReads: (context, { receiptId }) => listReversalReads(context, receiptId),
  run(context, input) {
    const { voidedEventId, text } = input;
    const found = findPermittedReceipt(context, input.receiptId, 'voidOutcome');
    if (!found.ok) return found;
    const { receipt } = found;
    const isRepeat = receipt.remarks.some((remark) => remark.voidedEventId === voidedEventId);
    if (isRepeat) return applyChanges({});
    const isVoidable = listVoidableOutcomes(receipt).some(({ id }) => id === voidedEventId);
    if (!isVoidable) return refuse('not_voidable');

    const remark = { kind: 'void', text, voidedEventId } as const;
    const voidedReceipt = appendRemark(context, receipt, input, remark);
    return applyChanges(reverseDoorEntries(context, voidedReceipt, text));
  },
});
