import { defineCommand } from '../commands/command';
import { queryByIds } from '../records/record-query';
import { appendToBatch } from '../records/record-types';
import type { RecordReader } from '../records/working-set';
import { stepSchema } from '../status/step';
import { requiredTextField } from '../validation/fields';
import { runOriginStep } from './origin-step';
import type { Receipt } from './receipt';
import { listReceiptSubject } from './receipt-lookup';

/** Returns the original of a return receipt without its link, so that it can get another return. */
function unlinkOriginal(records: RecordReader, receiptId: string): Receipt[] {
  const originalId = records.find('receipt', receiptId)?.returnOfReceiptId;
  const original = originalId && records.find('receipt', originalId);
  return original && original.returnReceiptId === receiptId
    ? [{ ...original, returnReceiptId: null }]
    : [];
}

export const cancelReceipt = defineCommand({
  version: 1,
  operation: 'update',
  schema: stepSchema.extend({ note: requiredTextField }),
  listSubjects: listReceiptSubject,
  listReads: ({ records }, { receiptId }) =>
    queryByIds('receipt', [records.find('receipt', receiptId)?.returnOfReceiptId]),
  run(context, input) {
    // A cancellation is checked from the current status, so it never undoes physical handling.
    const result = runOriginStep(context, { ...input, afterEventId: undefined }, 'cancelled');
    if (result.ok)
      appendToBatch(result.changes, 'receipt', unlinkOriginal(context.records, input.receiptId));
    return result;
  },
});
