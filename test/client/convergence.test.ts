import { expect } from 'vitest';
import { injectFault, loseReply } from '../support/network-faults';
import {
  createArrivedReceipt,
  createManifest,
  createReceipt,
  DELIVERY_PROOF,
  editReceipt,
  submitStep,
} from '../support/parcel-actions';
import { test } from '../support/server-fixtures';

test('two phones converge after a lost reply', async ({ server, openPhone }) => {
  const writer = await openPhone(server.jkt.agent);
  const reader = await openPhone(server.jkt.supervisor);
  const removeFault = injectFault(writer, '/sync/push', loseReply);
  const { id } = await createReceipt(writer);
  await submitStep(writer, 'receipt.receive', { id });
  expect(writer.syncStatus.pendingCount).toBe(2);

  removeFault();
  await writer.account.syncNow();
  await reader.sync();

  const serverReceipt = await server.findRecord('receipt', id);
  expect(serverReceipt.events.map(({ status }) => status)).toEqual(['created', 'at_origin']);
  expect(await writer.findRecord('receipt', id)).toEqual({ ...serverReceipt, syncState: 'synced' });
  expect(await reader.findRecord('receipt', id)).toEqual({ ...serverReceipt, syncState: 'synced' });
});

test('a phone in the foreground receives a change within 2 seconds', async ({
  server,
  openPhone,
}) => {
  const reader = await openPhone(server.bdo.agent);
  reader.ports.isForeground.set(true);
  const { id } = await createReceipt(await openPhone(server.jkt.agent));
  await expect
    .poll(() => reader.findRecord('receipt', id), { timeout: 2000 })
    .toMatchObject({ id });
});

test('unsent work survives a restart', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  phone.goOffline();
  const { id, number } = await createReceipt(phone);
  await phone.restart();
  await phone.goOnline();
  expect(await server.findRecord('receipt', id)).toMatchObject({ number });
});

test('the later of two offline edits is kept as a conflict and the server copy shows', async ({
  server,
  openPhone,
}) => {
  const first = await openPhone(server.jkt.agent);
  const receipt = await createReceipt(first);
  const second = await openPhone(server.jkt.supervisor);
  second.goOffline();
  await editReceipt(second, receipt, { recipientName: 'Second' });
  await editReceipt(first, receipt, { recipientName: 'First' });
  await second.goOnline();

  expect(await second.findRecord('receipt', receipt.id)).toMatchObject({
    recipientName: 'First',
    syncState: 'conflict',
  });
  expect(await second.listOutboxItems()).toMatchObject([
    { payload: { input: { fields: { recipientName: 'Second' } } } },
  ]);
});

test('a refused scan is undone on the phone that made it', async ({ server, openPhone }) => {
  const target = { destinationBranchId: server.bdo.id };
  const first = await openPhone(server.jkt.agent);
  const receipt = await createReceipt(first);
  const second = await openPhone(server.jkt.supervisor);
  second.goOffline();
  const losingManifest = await createManifest(second, target, [receipt]);
  await createManifest(first, target, [receipt]);
  await second.goOnline();

  expect(await second.findRecord('manifest', losingManifest.id)).toMatchObject({ receiptCount: 0 });
  expect(await second.findRecord('manifestItem', `${losingManifest.id}:${receipt.id}`)).toBeNull();
  expect(await second.findRecord('receipt', receipt.id)).toMatchObject(
    await server.findRecord('receipt', receipt.id),
  );
});

test('a receipt leaves a phone when its destination moves to another branch', async ({
  server,
  openPhone,
}) => {
  const origin = await openPhone(server.jkt.agent);
  const receipt = await createReceipt(origin);
  const destination = await openPhone(server.bdo.agent);
  expect(await destination.findRecord('receipt', receipt.id)).not.toBeNull();
  await editReceipt(origin, receipt, { destinationCity: 'Kota Surabaya' });
  await destination.sync();
  expect(await destination.findRecord('receipt', receipt.id)).toBeNull();
});

test('a receipt for an uncovered city gets its branch when coverage appears', async ({
  server,
  openPhone,
}) => {
  const { id } = await createReceipt(await openPhone(server.jkt.agent), {
    destinationCity: 'Kota Medan',
  });
  const supervisor = await openPhone(server.sub.supervisor);
  await supervisor.submit(() => ({ name: 'coverage.add', input: { city: 'Kota Medan' } }));
  expect(await supervisor.findRecord('receipt', id)).toMatchObject({
    destinationBranchId: server.sub.id,
  });
});

test('an offline delivery outranks a later failed attempt', async ({ server, openPhone }) => {
  const agent = await openPhone(server.bdo.agent);
  const courier = await openPhone(server.bdo.courier);
  const receipt = await createArrivedReceipt(await openPhone(server.jkt.agent), agent);
  await submitStep(courier, 'delivery.start', receipt);
  courier.goOffline();
  await submitStep(courier, 'delivery.deliver', receipt, DELIVERY_PROOF);
  await submitStep(agent, 'delivery.fail', receipt, { failReason: 'refused' });
  await courier.goOnline();
  await agent.sync();
  expect(await agent.findRecord('receipt', receipt.id)).toMatchObject({ status: 'delivered' });
});
