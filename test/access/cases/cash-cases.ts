import {
  ALL_STAFF,
  DESTINATION_AGENTS_AND_COURIER,
  ORIGIN_AGENTS,
  ORIGIN_AGENTS_AND_COURIER,
} from '../user-groups';

async function createReceiptReference(factory, status) {
  const { id, number } = await factory.createReceipt(status);
  return { receiptId: id, receiptNumber: number };
}

function createCourierEntry(factory) {
  return { entryId: factory.createId(), userId: factory.origin.courier.id, amount: 5000 };
}

export const CASH_CASES = {
  // A payment is the actor's own money. Outside the origin it is kept apart from the receipt.
  'cash.recordPayment': {
    permitted: ALL_STAFF,
    prepareInput: async (factory) => ({
      entryId: factory.createId(),
      ...(await createReceiptReference(factory, 'created')),
      amount: 27_000,
      method: 'cash',
    }),
  },
  'cash.recordCollection': {
    permitted: DESTINATION_AGENTS_AND_COURIER,
    prepareInput: async (factory) => ({
      entryId: factory.createId(),
      ...(await createReceiptReference(factory, 'delivered')),
      collectorId: factory.destination.courier.id,
      amount: 185_000,
      method: 'cash',
    }),
  },
  'cash.correct': {
    permitted: ['origin.supervisor'],
    prepareInput: async (factory) => ({
      ...createCourierEntry(factory),
      direction: 'add',
      method: 'cash',
      reason: 'Salah hitung',
      receipt: { ...(await createReceiptReference(factory, 'created')), paidAt: 'origin' },
    }),
  },
  'cash.declareHandover': {
    permitted: ALL_STAFF,
    prepareInput: (factory) => ({ handoverId: factory.createId(), declaredAmount: 50_000 }),
  },
  'cash.withdrawHandover': {
    permitted: ORIGIN_AGENTS_AND_COURIER,
    prepareInput: async (factory) => ({ handoverId: await factory.createHandover() }),
  },
  'cash.countHandover': {
    permitted: ORIGIN_AGENTS,
    prepareInput: async (factory) => ({
      handoverId: await factory.createHandover(),
      fromUserId: factory.origin.courier.id,
      countedAmount: 45_000,
    }),
  },
  'cash.settleHandover': {
    permitted: ['origin.supervisor'],
    async prepareInput(factory) {
      const { agent, courier, supervisor } = factory.origin;
      const handoverId = await factory.createHandover();
      const count = { handoverId, fromUserId: courier.id, countedAmount: 50_000 };
      await factory.submit(agent, ['cash.countHandover', count]);
      await factory.submit(supervisor, ['cash.countHandover', count]);
      return {
        handoverId,
        receiverId: agent.id,
        claimantIds: [agent.id, supervisor.id],
        reason: 'Ada di laci',
      };
    },
  },
  'cash.recoverPayout': {
    permitted: ['origin.supervisor'],
    async prepareInput(factory) {
      const { receiptId, afterEventId: voidedEventId } =
        await factory.createReceiptStep('delivered');
      const payout = { payoutId: factory.createId(), receiptIds: [receiptId], method: 'cash' };
      const voidInput = { receiptId, voidedEventId, text: 'Salah paket' };
      await factory.submit(factory.origin.agent, ['cash.payOut', payout]);
      await factory.submit(factory.destination.supervisor, ['remark.voidOutcome', voidInput]);
      return { receiptId, payoutId: payout.payoutId, method: 'cash', reason: 'Dikembalikan' };
    },
  },
  'cash.recordDeposit': {
    permitted: ['origin.supervisor'],
    prepareInput: (factory) => ({ ...createCourierEntry(factory), note: 'Setor bank' }),
  },
  'cash.recordRepayment': {
    permitted: ['origin.supervisor'],
    prepareInput: (factory) => ({ ...createCourierEntry(factory), method: 'cash' }),
  },
  'cash.closeDay': {
    permitted: ORIGIN_AGENTS_AND_COURIER,
    prepareInput: (factory) => ({
      branchId: factory.origin.id,
      userId: factory.origin.courier.id,
      date: factory.takeClosingDate(),
      openingBalance: 0,
      entryIds: [factory.createId()],
      cancellations: [{ receiptId: factory.createId(), number: 'WBJKT000001237', amount: 27_000 }],
      overrides: [],
    }),
  },
  'cash.payOut': {
    permitted: ORIGIN_AGENTS,
    prepareInput: async (factory) => ({
      payoutId: factory.createId(),
      receiptIds: [(await factory.createReceipt('delivered')).id],
      method: 'transfer',
      note: 'Rekening toko',
    }),
  },
};
