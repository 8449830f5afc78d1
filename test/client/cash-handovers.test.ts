import { OPEN_HANDOVERS } from '@courier/client/cash/cash-overview';
import { describe, expect } from 'vitest';
import {
  countHandover,
  declareHandover,
  getBalance,
  recordCollection,
  submitEntry,
} from '../support/cash-actions';
import { test } from './cash-fixtures';

describe('a handover', () => {
  async function handOverShort({ supervisor, courier, receipt }) {
    await recordCollection(courier, receipt);
    return (await countHandover(supervisor, await declareHandover(courier, 185_000), 180_000))
      .handover[0];
  }

  test('keeps both amounts and both names', async ({ delivery }) => {
    expect(await handOverShort(delivery)).toMatchObject({
      declaredAmount: 185_000,
      countedAmount: 180_000,
      fromUserName: 'Kurnia Bandung',
      countedByName: 'Sari Bandung',
    });
  });

  test('books what is missing as a shortage', async ({ server, delivery }) => {
    await handOverShort(delivery);
    expect(await getBalance(delivery.supervisor, server.bdo.courier)).toMatchObject({
      cashInHand: 0,
      shortage: 5000,
    });
    expect(await getBalance(delivery.supervisor)).toMatchObject({
      cashInHand: 180_000,
      shortage: 0,
    });
  });

  test('has its shortage cleared by a repayment in cash', async ({ server, delivery }) => {
    await handOverShort(delivery);
    await submitEntry(delivery.supervisor, 'cash.recordRepayment', {
      userId: server.bdo.courier.id,
      amount: 5000,
      method: 'cash',
    });
    expect(await getBalance(delivery.supervisor, server.bdo.courier)).toMatchObject({
      cashInHand: 0,
      shortage: 0,
    });
    expect(await getBalance(delivery.supervisor)).toMatchObject({ cashInHand: 185_000 });
  });

  test('cannot be counted by the person who declared it', async ({ delivery: { supervisor } }) => {
    await expect(
      countHandover(supervisor, await declareHandover(supervisor, 1000), 1000),
    ).rejects.toThrow('own_handover');
  });
});

describe('a handover that two phones count', () => {
  const disputeTest = test.extend(
    'dispute',
    async ({ server, openPhone, delivery: { supervisor, courier, receipt } }) => {
      await recordCollection(courier, receipt);
      const handover = await declareHandover(courier, 185_000);
      const agent = await openPhone(server.bdo.agent);
      agent.goOffline();
      await countHandover(agent, handover, 185_000);
      await countHandover(supervisor, handover, 180_000);
      await agent.goOnline();
      await supervisor.sync();
      const input = { handoverId: handover.id, claimantIds: [], reason: 'Dihitung ulang' };
      return {
        handover,
        settleFor: ({ id }) =>
          supervisor.submit(() => ({
            name: 'cash.settleHandover',
            input: { ...input, receiverId: id },
          })),
      };
    },
  );

  disputeTest(
    'stays open until it is settled',
    async ({ server, delivery: { supervisor }, dispute }) => {
      const listOpenIds = async () =>
        (await supervisor.account.database.read(OPEN_HANDOVERS)).map(({ id }) => id);
      expect(await listOpenIds()).toContain(dispute.handover.id);
      await dispute.settleFor(server.bdo.agent);
      expect(await listOpenIds()).not.toContain(dispute.handover.id);
    },
  );

  disputeTest.for([
    ['agent', { agentCash: 185_000, supervisorCash: 0, shortage: 0 }],
    ['supervisor', { agentCash: 0, supervisorCash: 180_000, shortage: 5000 }],
  ])(
    "keeps only the %s's count when they have the cash",
    async ([role, expected], { server, delivery: { supervisor }, dispute }) => {
      await dispute.settleFor(server.bdo[role]);
      expect(await getBalance(supervisor, server.bdo.agent)).toMatchObject({
        cashInHand: expected.agentCash,
      });
      expect(await getBalance(supervisor)).toMatchObject({ cashInHand: expected.supervisorCash });
      expect(await getBalance(supervisor, server.bdo.courier)).toMatchObject({
        cashInHand: 0,
        shortage: expected.shortage,
        syncState: 'synced',
      });
    },
  );
});

test('a refund undoes a repayment beyond the shortage', async ({
  server,
  delivery: { supervisor },
}) => {
  const repayment = { userId: server.bdo.courier.id, amount: 5000, method: 'cash' };
  await submitEntry(supervisor, 'cash.recordRepayment', repayment);
  await submitEntry(supervisor, 'cash.recordRepayment', { ...repayment, isRefund: true });
  expect(await supervisor.listRecords('cashBalance')).toMatchObject([
    { cashInHand: 0, shortage: 0 },
    { cashInHand: 0, shortage: 0 },
  ]);
});
