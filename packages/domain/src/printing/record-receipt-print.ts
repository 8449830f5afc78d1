import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { findVisibleReceipt, listReceiptSubject } from '../receipts/receipt-lookup';
import { idField, piecesField } from '../validation/fields';

export const recordLabelPrint = defineCommand({
  version: 1,
  operation: 'update',
  schema: z.object({ receiptId: idField, piece: piecesField }),
  listSubjects: listReceiptSubject,
  run(context, { receiptId, piece }) {
    const found = findVisibleReceipt(context, receiptId);
    if (!found.ok) return found;
    const { receipt } = found;
    if (receipt.printedPieces.includes(piece)) return applyChanges({});
    const printedPieces = [...receipt.printedPieces, piece].sort((left, right) => left - right);
    return applyChanges({ receipt: [{ ...receipt, printedPieces }] });
  },
});

export const recordReceiptPrint = defineCommand({
  version: 1,
  operation: 'update',
  schema: z.object({ receiptId: idField }),
  listSubjects: listReceiptSubject,
  run(context, { receiptId }) {
    const found = findVisibleReceipt(context, receiptId);
    if (!found.ok) return found;
    const { receipt } = found;
    return applyChanges(
      receipt.receiptPrinted ? {} : { receipt: [{ ...receipt, receiptPrinted: true }] },
    );
  },
});
