import { buildAttachRequests } from '@courier/client/pickups/attach-new-receipt';
import { queryActivePickups, queryPickupHistory } from '@courier/client/pickups/pickup-queries';
import { createFieldWork } from '@courier/domain/pickups/pickup-lookup';
import { expect } from 'vitest';
import { buildCreateRequest } from '../support/parcel-actions';
import {
  createAssignedPickup,
  requestPickup,
  submitPickupCommand,
} from '../support/pickup-actions';
import { test as serverTest } from '../support/server-fixtures';

const test = serverTest
  .extend('agent', ({ server, openPhone }) => openPhone(server.jkt.agent))
  .extend('courier', ({ server, openPhone }) => openPhone(server.jkt.courier));

const cancelPickup = (phone, pickup) =>
  submitPickupCommand(phone, 'pickup.cancel', pickup, { cancelReason: 'Shop closed' });

async function createPickupReceipt(phone, pickup) {
  const changes = await phone.submit(async (scope) => {
    const creation = await buildCreateRequest(scope);
    const { receiptId } = creation.input;
    return [
      creation,
      ...(await buildAttachRequests(scope.transaction, phone.account.actor, pickup.id, receiptId)),
    ];
  });
  return changes.receipt[0];
}

async function completePickupOffline(phone, { id }) {
  await phone.sync();
  phone.goOffline();
  const pickup = await phone.findRecord('pickup', id);
  await submitPickupCommand(phone, 'pickup.start', pickup);
  const receipt = await createPickupReceipt(phone, pickup);
  await phone.submit(({ createStep }) => ({
    name: 'pickup.complete',
    input: { ...createFieldWork(pickup), parcels: [createStep(receipt)] },
  }));
}

test('a pickup completed offline overrides a cancellation', async ({ server, agent, courier }) => {
  const pickup = await createAssignedPickup(agent, server.jkt.courier);
  await completePickupOffline(courier, pickup);
  await cancelPickup(agent, pickup);
  await courier.goOnline();
  expect(await server.findRecord('pickup', pickup.id)).toMatchObject({ status: 'picked_up' });
});

test('offline work on a reassigned pickup leaves no failed item', async ({
  server,
  agent,
  courier,
}) => {
  const pickup = await createAssignedPickup(agent, server.jkt.courier);
  await completePickupOffline(courier, pickup);
  await submitPickupCommand(agent, 'pickup.assign', pickup, {
    courierId: server.jkt.secondCourier.id,
  });
  await courier.goOnline();
  expect(await courier.listOutboxItems()).toEqual([]);
});

test('a receipt for a cancelled pickup is saved unattached', async ({ server, courier }) => {
  const pickup = await requestPickup(courier);
  await cancelPickup(courier, pickup);
  const { id } = await createPickupReceipt(courier, pickup);
  expect(await server.findRecord('receipt', id)).toMatchObject({
    status: 'created',
    pickupId: null,
  });
});

test('active pickups page by date and window', async ({ server, openPhone }) => {
  const phone = await openPhone(server.bdo.agent);
  await requestPickup(phone, { senderName: 'Third', date: '2030-01-02', window: '08-12' });
  await requestPickup(phone, { senderName: 'Second', date: '2030-01-01', window: '16-20' });
  const lastPickup = await requestPickup(phone, { date: '2030-01-01', window: '12-16' });
  const page = await phone.account.database.read(
    queryActivePickups({ courierId: null, lastPickup, limit: 5 }),
  );
  expect(page.map(({ senderName }) => senderName)).toEqual(['Second', 'Third']);
});

test('history starts at the given closing time', async ({ server, openPhone }) => {
  const phone = await openPhone(server.sub.agent);
  const olderRequest = await requestPickup(phone, { senderName: 'Closed last' });
  await cancelPickup(phone, await requestPickup(phone));
  const {
    pickup: [{ closedAt }],
  } = await cancelPickup(phone, olderRequest);
  const page = await phone.account.database.read(
    queryPickupHistory({ courierId: null, limit: 5 }, closedAt),
  );
  expect(page.map(({ senderName }) => senderName)).toEqual(['Closed last']);
});
