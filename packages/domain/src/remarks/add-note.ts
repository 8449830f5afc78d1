import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import type { Receipt } from '../receipts/receipt';
import { listReceiptSubject } from '../receipts/receipt-lookup';
import type { Remark } from '../receipts/remark';
import { refuseStepFrom } from '../status/transitions';
import { withCode } from '../validation/field-errors';
import { addressField, optionalTextField, phoneField, withFallback } from '../validation/fields';
import { appendRemark, findPermittedReceipt, remarkTargetSchema } from './append-remark';

const noteShape = {
  text: optionalTextField,
  correctedAddress: withFallback(addressField, null),
  correctedPhone: withFallback(phoneField, null),
};

const requireContent = z.refine<Pick<Remark, keyof typeof noteShape>>(
  ({ text, correctedAddress, correctedPhone }) =>
    text !== '' || correctedAddress !== null || correctedPhone !== null,
  { path: ['text'], ...withCode('required') },
);

export const noteSchema = z.object(noteShape).check(requireContent);

/** An editable receipt is corrected by an edit, which a note's correction would otherwise hide. */
export function acceptsCorrections({ status, returnOfReceiptId }: Receipt): boolean {
  return status !== 'created' || returnOfReceiptId !== null;
}

export const addNote = defineCommand({
  version: 1,
  operation: 'update',
  schema: remarkTargetSchema.extend(noteShape).check(requireContent),
  listSubjects: listReceiptSubject,
  run(context, input) {
    const found = findPermittedReceipt(context, input.receiptId, 'addNote');
    if (!found.ok) return found;
    const { text, correctedAddress, correctedPhone } = input;
    const hasCorrection = correctedAddress !== null || correctedPhone !== null;
    if (hasCorrection && !acceptsCorrections(found.receipt)) return refuseStepFrom('created');
    const note = { kind: 'note', text, correctedAddress, correctedPhone } as const;
    return applyChanges({ receipt: [appendRemark(context, found.receipt, input, note)] });
  },
});
