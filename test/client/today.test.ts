import { queryStops } from '@courier/client/delivery/delivery-queries';
import { queryReceiptPage } from '@courier/client/receipts/receipt-list';
import {
  queryCounterCounts,
  queryParcelsToDeliver,
  queryTodayCounts,
} from '@courier/client/today/today-queries';
import { getDayRange } from '@courier/domain/time/branch-time';
import { expect } from 'vitest';
import { createHeldReceipt, failAttempts, recordOutcome } from '../support/delivery-actions';
import { test } from '../support/delivery-fixtures';
import { createArrivedReceipt, createReceipt, submitStep } from '../support/parcel-actions';

const DAY = getDayRange('2099-01-07', 'WIB');

function readCounts({ account }) {
  return account.database.read(queryTodayCounts(account.actor, DAY));
}

test("an agent's parcels to deliver exclude delivered and exhausted ones", async ({ phones }) => {
  const { origin, agent, courier } = phones;
  const arrivedReceipt = await createArrivedReceipt(origin, agent);
  const failedReceipt = await createHeldReceipt(phones);
  await failAttempts(courier, failedReceipt, 2);
  await failAttempts(courier, await createHeldReceipt(phones), 3);
  await recordOutcome(courier, [await createHeldReceipt(phones)]);
  await agent.sync();

  const { database, actor } = agent.account;
  const readPage = (lastReceipt) => database.read(queryParcelsToDeliver(actor, lastReceipt, 1));
  expect((await readCounts(agent)).parcelToDeliverCount).toBe(2);
  expect(await readPage(undefined)).toMatchObject([{ id: arrivedReceipt.id }]);
  expect(await readPage(arrivedReceipt)).toMatchObject([{ id: failedReceipt.id }]);
  expect(await readPage(failedReceipt)).toEqual([]);
});

test("the day's receipts start at the branch's midnight", async ({ server, openPhone }) => {
  server.setTime('2099-01-06T16:59:00Z');
  const phone = await openPhone(server.sub.agent);
  await createReceipt(phone);
  server.advanceTime(120_000);
  await phone.sync();
  await createReceipt(phone);
  expect((await readCounts(phone)).createdReceiptCount).toBe(1);
});

test.for(['agent', 'courier'])(
  "no query of the %s's Today scans the receipts",
  async (role, { server, openPhone }) => {
    const { database, actor } = (await openPhone(server.bdo[role])).account;
    const planSteps = [];
    const explainQueries = (reader) => ({
      async select(sql, parameters) {
        const steps = await reader.select(`explain query plan ${sql}`, parameters);
        planSteps.push(...steps.map(({ detail }) => detail));
        return [];
      },
    });

    for (const query of [
      queryTodayCounts(actor, DAY),
      queryCounterCounts(actor.branchId),
      queryParcelsToDeliver(actor, undefined, 30),
      queryStops(actor),
    ])
      await database.read({ run: (reader) => query.run(explainQueries(reader)) });

    expect(planSteps.join('\n')).toContain('receiptsInBranchWork');
    expect(planSteps.join('\n')).not.toContain('SCAN receipts');
  },
);

test('a lost parcel is in neither the count of parcels to load nor its list', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.sub.supervisor);
  const [waitingReceipt, lostReceipt] = [await createReceipt(phone), await createReceipt(phone)];
  await submitStep(phone, 'receipt.receive', waitingReceipt);
  await submitStep(phone, 'receipt.receive', lostReceipt);
  await submitStep(phone, 'remark.markParcel', lostReceipt, { kind: 'lost', text: 'Not found' });

  const { database, branch } = phone.account;
  const filter = { status: 'at_origin', direction: 'outgoing' };
  expect(await database.read(queryCounterCounts(branch.id))).toMatchObject({ atOriginCount: 1 });
  expect(await database.read(queryReceiptPage(branch, filter, { limit: 5 }))).toMatchObject([
    { id: waitingReceipt.id },
  ]);
});

test("a receipt written at the counter counts as the counter's work", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.sub.agent);
  const readCounterCounts = () => phone.account.database.read(queryCounterCounts(server.sub.id));
  const { createdCount } = await readCounterCounts();
  await createReceipt(phone);
  expect(await readCounterCounts()).toMatchObject({ createdCount: createdCount + 1 });
});
