import { applyChanges, defineCommand } from '../commands/command';
import { listReceiptSubject } from '../receipts/receipt-lookup';
import { requiredTextField } from '../validation/fields';
import { appendRemark, findPermittedReceipt, remarkTargetSchema } from './append-remark';

/** Records what was done about a parcel that needs attention. */
export const recordFollowUp = defineCommand({
  version: 1,
  operation: 'update',
  schema: remarkTargetSchema.extend({ text: requiredTextField }),
  listSubjects: listReceiptSubject,
  run(context, input) {
    const found = findPermittedReceipt(context, input.receiptId, 'reviewParcel');
    if (!found.ok) return found;
    const remark = { kind: 'follow_up', text: input.text } as const;
    return applyChanges({ receipt: [appendRemark(context, found.receipt, input, remark)] });
  },
});
