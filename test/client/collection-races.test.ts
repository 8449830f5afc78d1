import { expect } from 'vitest';
import { getBalance } from '../support/cash-actions';
import { createHeldReceipt, recordOutcome, voidOutcome } from '../support/delivery-actions';
import { test } from '../support/delivery-fixtures';
import {
  createReceipt,
  createUnreservedReceipt,
  editReceipt,
  submitStep,
} from '../support/parcel-actions';
import { correctItem } from '../support/sync-log-actions';
import { JAKARTA } from '../support/test-company';

async function deliverWithCash(phone, receipt, collector) {
  const collection = { collectorId: collector.id, method: 'cash' };
  const [event] = await recordOutcome(phone, [receipt], { fields: { collection } });
  return event;
}

/** Writes a same-city COD receipt offline with a number that the server will refuse, and delivers it. */
async function deliverUnreservedReceipt(phone) {
  const fields = { destinationCity: JAKARTA, codAmount: 185_000 };
  const receipt = await createUnreservedReceipt(phone, fields);
  await submitStep(phone, 'manifest.scanArrival', receipt, { acceptUnlisted: true });
  await submitStep(phone, 'delivery.start', receipt);
  return { receipt, delivery: await deliverWithCash(phone, receipt, phone.account.actor) };
}

async function correctRefusedCreation(phone) {
  await phone.goOnline();
  const [creation] = await phone.listOutboxItems();
  await correctItem(phone, creation);
}

test('a collection that precedes its corrected receipt counts as paid', async ({
  server,
  phones: { origin },
}) => {
  const { receipt } = await deliverUnreservedReceipt(origin);
  await correctRefusedCreation(origin);
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ paidAtDoor: 185_000 });
});

test('a collection after a void is kept when its receipt is refused and corrected', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.supervisor);
  const { cashInHand } = await getBalance(phone);
  const { receipt, delivery } = await deliverUnreservedReceipt(phone);
  await voidOutcome(phone, delivery);
  await deliverWithCash(phone, receipt, server.jkt.supervisor);
  await correctRefusedCreation(phone);
  expect((await getBalance(phone)).cashInHand - cashInHand).toBe(185_000);
});

test("a courier's collection is kept when an agent's report of it was voided first", async ({
  server,
  openPhone,
  phones,
}) => {
  const { agent, courier } = phones;
  const receipt = await createHeldReceipt(phones, { codAmount: 185_000 });
  courier.goOffline();
  await deliverWithCash(courier, receipt, server.bdo.courier);
  await agent.sync();
  const agentReport = await deliverWithCash(agent, receipt, server.bdo.courier);
  await voidOutcome(await openPhone(server.bdo.supervisor), agentReport);
  await courier.goOnline();
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({
    status: 'delivered',
    paidAtDoor: 185_000,
  });
});

test("voiding one of two deliveries reverses only its collector's money", async ({
  server,
  openPhone,
  phones,
}) => {
  const { agent, courier } = phones;
  const receipt = await createHeldReceipt(phones, { codAmount: 185_000 });
  courier.goOffline();
  await deliverWithCash(courier, receipt, server.bdo.courier);
  await agent.sync();
  const agentDelivery = await deliverWithCash(agent, receipt, server.bdo.agent);
  await courier.goOnline();
  await voidOutcome(await openPhone(server.bdo.supervisor), agentDelivery);
  await agent.sync();
  expect(await getBalance(agent)).toMatchObject({ cashInHand: 0 });
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({
    paidAtDoor: 185_000,
    isDisputed: false,
  });
});

test("a void reverses a former destination's collection", async ({
  server,
  openPhone,
  phones: { origin, agent },
}) => {
  const receipt = await createReceipt(origin, { codAmount: 50_000 });
  await agent.sync();
  const { cashInHand } = await getBalance(agent);
  agent.goOffline();
  await submitStep(agent, 'manifest.scanArrival', receipt, { acceptUnlisted: true });
  await submitStep(agent, 'delivery.start', receipt);
  const event = await deliverWithCash(agent, receipt, server.bdo.agent);
  await editReceipt(origin, receipt, { destinationCity: 'Kota Surabaya' });
  await agent.goOnline();
  await voidOutcome(await openPhone(server.sub.supervisor), event);
  await agent.sync();
  expect(await getBalance(agent)).toMatchObject({ cashInHand });
});
