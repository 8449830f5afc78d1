import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission, type Permission } from '../permissions/permissions';
import { findVisibleReceipt, listReceiptSubject } from '../receipts/receipt-lookup';
import type { Remark } from '../receipts/remark';
import { findClosingMark } from '../status/closing-mark';
import { requiredTextField } from '../validation/fields';
import { appendRemark, remarkTargetSchema } from './append-remark';

/** Any agent may report a lost parcel as found. Only a supervisor undoes a hand-back. */
export function getReinstatePermission(mark: Remark | undefined): Permission {
  return mark?.kind === 'handed_back' ? 'markParcel' : 'reviewParcel';
}

/** Clears a `lost` or `handed_back` mark, so that the parcel continues from its status. */
export const reinstateParcel = defineCommand({
  version: 1,
  operation: 'update',
  schema: remarkTargetSchema.extend({ text: requiredTextField }),
  listSubjects: listReceiptSubject,
  run(context, input) {
    const found = findVisibleReceipt(context, input.receiptId);
    if (!found.ok) return found;
    const { receipt } = found;
    const mark = findClosingMark(receipt);
    const refused = checkPermission(context.actor, getReinstatePermission(mark), receipt);
    if (refused) return refused;
    if (!mark) return applyChanges({});
    const remark = { kind: 'reinstated', text: input.text } as const;
    return applyChanges({ receipt: [appendRemark(context, receipt, input, remark)] });
  },
});
