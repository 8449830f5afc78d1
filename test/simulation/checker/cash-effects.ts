import assert from 'node:assert/strict';

function expectEntry(model, { entryId }, { user }) {
  model.updateRow('ledgerEntries', entryId, { recordedBy: user.id });
}

/** checkWallets compares the amounts. */
export const CASH_EFFECTS = {
  'cash.recordPayment': expectEntry,
  'cash.recordDeposit': expectEntry,
  'cash.recordRepayment': expectEntry,
  // Entries at the door have derived ids.
  'cash.recordCollection': () => undefined,
  'cash.correct'(model, input, command) {
    if (input.receipt?.paidAt !== 'door') expectEntry(model, input, command);
  },
  'cash.declareHandover': (model, { handoverId, declaredAmount }, { user }) =>
    model.updateRow('handovers', handoverId, {
      declaredAmount,
      fromUserId: user.id,
      status: 'declared',
    }),
  'cash.withdrawHandover': (model, { handoverId }) =>
    model.updateRow('handovers', handoverId, { status: 'withdrawn' }),
  'cash.countHandover'(model, { handoverId, fromUserId, countedAmount }, { user }) {
    const counts = model.handoverCounts.filter((count) => count.handoverId === handoverId);
    if (counts.some(({ userId }) => userId === user.id)) return;
    model.handoverCounts.push({ handoverId, fromUserId, countedAmount, userId: user.id });
    const firstCount = { status: 'counted', countedBy: user.id, countedAmount };
    model.updateRow(
      'handovers',
      handoverId,
      counts.length > 0 ? { status: 'disputed' } : firstCount,
    );
  },
  // Everyone but the receiver returns what they counted.
  'cash.settleHandover'(model, { handoverId, receiverId }) {
    model.updateRow('handovers', handoverId, { status: 'counted', countedBy: receiverId });
    for (const count of model.handoverCounts) {
      if (count.handoverId !== handoverId || count.userId === receiverId || count.isReturned)
        continue;
      count.isReturned = true;
      model.confirmedMovements.push(
        { userId: count.userId, method: 'cash', amount: -count.countedAmount },
        { userId: count.fromUserId, method: 'cash', amount: count.countedAmount },
      );
    }
  },
  // A sender returns one payout once.
  'cash.recoverPayout'(model, { receiptId, payoutId, method }, { user }) {
    const receipt = model.findRow('receipts', receiptId);
    if (method === 'waived' || receipt.payoutId !== payoutId) return;
    model.updateRow('receipts', receiptId, { payoutId: null });
    model.confirmedMovements.push({ userId: user.id, method, amount: receipt.codAmount });
  },
  'cash.closeDay': (model, input) =>
    model.updateRow(
      'closings',
      `${input.branchId}:${input.userId ?? 'branch'}:${input.date}`,
      input,
    ),
  'cash.payOut'(model, { payoutId, receiptIds, method, amount }, { user }) {
    model.updateRow('payouts', payoutId, { method, amount, paidBy: user.id });
    model.confirmedMovements.push({ userId: user.id, method, amount: -amount });
    for (const receiptId of receiptIds) {
      assert(
        !model.findRow('receipts', receiptId).payoutId,
        `Receipt ${receiptId} was paid out twice.`,
      );
      model.updateRow('receipts', receiptId, { payoutId });
    }
  },
};
