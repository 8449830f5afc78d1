import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import { findVisibleReceipt, listReceiptSubject } from '../receipts/receipt-lookup';
import { deriveId } from '../records/derived-id';
import { queryById } from '../records/record-query';
import { appendRemark } from '../remarks/append-remark';
import { refuseStepFrom } from '../status/transitions';
import { withCode } from '../validation/field-errors';
import { idField, requiredTextField } from '../validation/fields';
import { ENTRY_METHODS } from './ledger-entry';
import { postEntries, queryBalance } from './post-entries';

export const recoveryFieldsSchema = z.object({
  method: z.enum(ENTRY_METHODS, withCode('required')),
  reason: requiredTextField,
});

const recoverySchema = recoveryFieldsSchema.extend({ receiptId: idField, payoutId: idField });

/** Two phones derive the same id, so one recovery counts once. */
function deriveEntryId({ payoutId, receiptId, method }: z.output<typeof recoverySchema>): string {
  return deriveId(payoutId, receiptId, method);
}

/**
 * Settles COD that was paid out for a delivery that was then voided. Money that the sender returns
 * is owed again on delivery. A write-off keeps `payoutId`, so the receipt is never paid out again.
 */
export const recoverPayout = defineCommand({
  version: 1,
  operation: 'update',
  isEvidence: true,
  schema: recoverySchema,
  listSubjects: listReceiptSubject,
  listReads: ({ actor }, input) => [
    queryBalance(actor, actor.id),
    queryById('ledgerEntry', deriveEntryId(input)),
  ],
  run(context, input) {
    const { actor, records } = context;
    const { receiptId, payoutId, method, reason } = input;
    const found = findVisibleReceipt(context, receiptId);
    if (!found.ok) return found;
    const { receipt } = found;
    const { originBranchId, number: receiptNumber, codAmount: amount } = receipt;
    const refused = checkPermission(actor, 'manageBranch', { branchId: originBranchId });
    if (refused) return refused;
    if (!receipt.remarks.some(({ kind }) => kind === 'void')) return refuseStepFrom(receipt.status);
    const id = deriveEntryId(input);
    if (receipt.payoutId !== payoutId || records.find('ledgerEntry', id)) return applyChanges({});

    const references = { receiptId, receiptNumber, originBranchId, payoutId };
    return applyChanges({
      receipt: [
        method === 'waived'
          ? appendRemark(context, receipt, { receiptId }, { kind: 'write_off', text: reason })
          : { ...receipt, payoutId: null },
      ],
      ...postEntries(context, [
        { id, userId: actor.id, kind: 'payout', method, amount, reason, ...references },
      ]),
    });
  },
});
