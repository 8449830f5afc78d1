import { expect } from 'vitest';
import { findCorrection } from '@courier/client/outbox/corrections';
import { updateUser } from '@courier/server/users/update-user';
import { getBalance } from '../support/cash-actions';
import { createHeldReceipt, failAttempts, recordOutcome } from '../support/delivery-actions';
import { test } from '../support/delivery-fixtures';
import {
  createDepartedManifest,
  createReceipt,
  editReceipt,
  submitStep,
} from '../support/parcel-actions';
import { JAKARTA } from '../support/test-company';

const FAILURE = { kind: 'failed', failReason: 'recipient_absent' };

/** Records an unlisted arrival and a collection at the counter, without a connection. */
async function deliverOffline(phone, receipt) {
  await phone.sync();
  phone.goOffline();
  await submitStep(phone, 'manifest.scanArrival', receipt, { acceptUnlisted: true });
  await recordOutcome(phone, [receipt], { fields: { kind: 'counter' } });
}

async function deliverWithCash(phone, receipt, collector) {
  const collection = { collectorId: collector.id, method: 'cash' };
  const [event] = await recordOutcome(phone, [receipt], { fields: { collection } });
  return event;
}

async function voidOutcome(phone, { id: voidedEventId, receiptId }) {
  await phone.sync();
  await phone.submit(() => ({
    name: 'remark.voidOutcome',
    input: { receiptId, voidedEventId, text: 'Wrong parcel' },
  }));
}

test('a delivery is kept when the origin edited the destination first', async ({
  server,
  phones: { origin, agent },
}) => {
  const receipt = await createReceipt(origin);
  await deliverOffline(agent, receipt);
  await editReceipt(origin, receipt, { destinationCity: 'Kota Surabaya' });
  await agent.goOnline();
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ status: 'delivered' });
});

test('a delivery is kept when a role change refuses the arrival before it', async ({
  server,
  openPhone,
}) => {
  const receipt = await createReceipt(await openPhone(server.jkt.agent), {
    destinationCity: 'Kota Surabaya',
  });
  const agent = await openPhone(server.sub.agent);
  await deliverOffline(agent, receipt);
  await updateUser(server.context, server.sub.agent, { role: 'courier' });
  await agent.goOnline();
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ status: 'delivered' });
});

test('a return is kept when one of its failed attempts was voided first', async ({
  server,
  openPhone,
  phones,
}) => {
  const receipt = await createHeldReceipt(phones);
  await failAttempts(phones.courier, receipt, 3);
  phones.courier.goOffline();
  await recordOutcome(phones.courier, [receipt], { fields: { kind: 'returned' } });
  const { events } = await server.findRecord('receipt', receipt.id);
  await voidOutcome(await openPhone(server.bdo.supervisor), events.at(-1));
  await phones.courier.goOnline();
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ status: 'returned' });
});

test('one failed attempt counts once when both phones also scanned the arrival', async ({
  server,
  openPhone,
  phones: { origin, agent },
}) => {
  const receipt = await createReceipt(origin);
  await createDepartedManifest(origin, { destinationBranchId: server.bdo.id }, [receipt]);
  const reporters = [agent, await openPhone(server.bdo.supervisor)];
  for (const phone of reporters) {
    await phone.sync();
    phone.goOffline();
    await submitStep(phone, 'manifest.scanArrival', receipt);
    await submitStep(phone, 'delivery.start', receipt);
    await recordOutcome(phone, [receipt], { fields: FAILURE });
  }
  for (const phone of reporters) await phone.goOnline();
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({
    status: 'failed_attempt',
    attempts: 1,
  });
});

test('a refused receipt cannot be discarded while its delivery is unsent', async ({
  phones: { origin },
}) => {
  origin.goOffline();
  const unreservedNumber = { number: 'WBJKT900000008' };
  await deliverOffline(
    origin,
    await createReceipt(origin, { destinationCity: JAKARTA }, unreservedNumber),
  );
  await origin.goOnline();
  const [creation] = await origin.listOutboxItems();
  expect(await origin.account.resolveItem(creation.id, { action: 'discard' })).toMatchObject({
    refusal: { code: 'needed_by_proof' },
  });
});

/** Writes a same-city COD receipt offline with a number that the server will refuse, and delivers it. */
async function deliverUnreservedReceipt(phone) {
  phone.goOffline();
  const fields = { destinationCity: JAKARTA, codAmount: 185_000 };
  const receipt = await createReceipt(phone, fields, { number: 'WBJKT900000008' });
  await submitStep(phone, 'manifest.scanArrival', receipt, { acceptUnlisted: true });
  await submitStep(phone, 'delivery.start', receipt);
  return { receipt, delivery: await deliverWithCash(phone, receipt, phone.account.actor) };
}

async function correctRefusedCreation(phone) {
  await phone.goOnline();
  const [creation] = await phone.listOutboxItems();
  const { build } = findCorrection(creation);
  await phone.account.resolveItem(creation.id, { action: 'correct', build });
  await phone.sync();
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

test('a return receipt made offline is kept after its return is voided', async ({
  server,
  openPhone,
  phones,
}) => {
  const { agent, courier } = phones;
  const original = await createHeldReceipt(phones);
  await failAttempts(courier, original, 3);
  const [event] = await recordOutcome(courier, [original], { fields: { kind: 'returned' } });
  await agent.sync();
  agent.goOffline();
  const receiptId = crypto.randomUUID();
  await agent.submit(async ({ takeNumber }) => ({
    name: 'receipt.createReturn',
    input: { receiptId, originalReceiptId: original.id, number: await takeNumber('receipt') },
  }));
  await voidOutcome(await openPhone(server.bdo.supervisor), event);
  await agent.goOnline();
  expect(await server.findRecord('receipt', receiptId)).toMatchObject({ status: 'created' });
});

test('a return receipt is kept when the origin edited the destination first', async ({
  server,
  phones: { origin, agent },
}) => {
  const original = await createReceipt(origin);
  await agent.sync();
  agent.goOffline();
  await submitStep(agent, 'manifest.scanArrival', original, { acceptUnlisted: true });
  for (let attempt = 1; attempt <= 3; attempt++) {
    await submitStep(agent, 'delivery.start', original);
    await recordOutcome(agent, [original], { fields: FAILURE });
  }
  await recordOutcome(agent, [original], { fields: { kind: 'returned' } });
  const receiptId = crypto.randomUUID();
  await agent.submit(async ({ takeNumber }) => ({
    name: 'receipt.createReturn',
    input: { receiptId, originalReceiptId: original.id, number: await takeNumber('receipt') },
  }));
  await editReceipt(origin, original, { destinationCity: 'Kota Surabaya' });
  await agent.goOnline();
  expect(await server.findRecord('receipt', receiptId)).toMatchObject({
    originBranchId: server.bdo.id,
  });
});
