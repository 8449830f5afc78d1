import * as z from 'zod';
import { applyChanges, defineCommand } from '../commands/command';
import { checkPermission } from '../permissions/permissions';
import type { Receipt } from '../receipts/receipt';
import { findVisibleReceipt } from '../receipts/receipt-lookup';
import { deriveId } from '../records/derived-id';
import { queryByIds } from '../records/record-query';
import { refuse } from '../refusals/refusal';
import { withCode } from '../validation/field-errors';
import { idField, optionalTextField } from '../validation/fields';
import { sumAmounts } from './ledger-entry';
import { PAYOUT_METHODS, type Payout } from './payout';
import { postEntries, queryBalance } from './post-entries';
import { getSettlement } from './settlement';

export const MAX_RECEIPTS_PER_PAYOUT = 2000;

export const payoutRequestSchema = z.object({
  payoutId: idField,
  receiptIds: z.array(idField).min(1).max(MAX_RECEIPTS_PER_PAYOUT),
  method: z.enum(PAYOUT_METHODS, withCode('required')),
  note: optionalTextField,
  /** The total that the user saw. Any other total is refused. */
  amount: z.int().optional(),
});

/**
 * Pays one sender the COD of all the listed receipts, or of none. The app sends it straight to the
 * server, because only the server knows whether another phone has paid a receipt out.
 */
export const payOut = defineCommand({
  version: 1,
  operation: 'create',
  schema: payoutRequestSchema,
  listSubjects: ({ payoutId }) => [{ type: 'payout', id: payoutId }],
  listReads: ({ actor }, { receiptIds }) => [
    ...queryByIds('receipt', receiptIds),
    queryBalance(actor, actor.id),
  ],
  run(context, { payoutId, receiptIds, method, note, amount }) {
    const { actor } = context;
    if (context.records.find('payout', payoutId)) return refuse('id_in_use');
    const receipts: Receipt[] = [];
    for (const receiptId of new Set(receiptIds)) {
      const found = findVisibleReceipt(context, receiptId);
      if (!found.ok) return found;
      const refused = checkPermission(actor, 'payOut', found.receipt);
      if (refused) return refused;
      if (!getSettlement(found.receipt).awaitsPayout)
        return refuse('payout_not_due', { number: found.receipt.number });
      receipts.push({ ...found.receipt, payoutId });
    }
    const [firstReceipt] = receipts;
    if (
      !firstReceipt ||
      receipts.some(({ senderPhone }) => senderPhone !== firstReceipt.senderPhone)
    ) {
      return refuse('payout_senders_differ');
    }

    const lines = receipts.map(({ id, revision, number, recipientName, codAmount }) => ({
      receiptId: id,
      receiptRevision: revision,
      number,
      recipientName,
      amount: codAmount,
    }));
    if (amount !== undefined && amount !== sumAmounts(lines))
      return refuse('payout_amount_changed');
    const payout: Payout = {
      id: payoutId,
      revision: 0,
      branchId: actor.branchId,
      senderName: firstReceipt.senderName,
      senderPhone: firstReceipt.senderPhone,
      method,
      amount: sumAmounts(lines),
      lines,
      note,
      paidBy: actor.id,
      paidAt: context.at,
    };
    const ledgerChanges = postEntries(context, [
      {
        id: deriveId(payoutId, 'payout'),
        userId: actor.id,
        kind: 'payout',
        method,
        amount: -payout.amount,
        payoutId,
        reason: note,
      },
    ]);
    return applyChanges({ payout: [payout], receipt: receipts, ...ledgerChanges });
  },
});
