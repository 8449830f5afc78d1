import { startNewEpoch } from '@courier/server/restore/epoch';
import { describe, expect } from 'vitest';
import { recordCollection, voidDelivery } from '../support/cash-actions';
import { openHeadlessPhone } from '../support/headless-phone';
import {
  arriveManifest,
  createDepartedManifest,
  createReceipt,
  DELIVERY_PROOF,
  submitStep,
} from '../support/parcel-actions';
import {
  createAssignedPickup,
  PICKUP_FIELDS,
  requestPickup,
  submitPickupCommand,
} from '../support/pickup-actions';
import { FAILURE, RecordFactory } from '../support/record-factory';
import { test as serverTest } from '../support/server-fixtures';
import { takeBackup } from '../support/table-backup';
import { readWork, recoverPhones } from './restore-fixtures';

const RETURN_ORDERS = [
  ['agent', 'courier', 'supervisor'],
  ['agent', 'supervisor', 'courier'],
  ['courier', 'agent', 'supervisor'],
  ['courier', 'supervisor', 'agent'],
  ['supervisor', 'agent', 'courier'],
  ['supervisor', 'courier', 'agent'],
];
const LOST_MARK = { kind: 'lost', text: 'Tidak ada di rak' };

async function attachNewReceipt(courier, pickup) {
  const receipt = await createReceipt(courier);
  const input = { receiptId: receipt.id, afterEventId: receipt.events[0].id };
  await submitPickupCommand(courier, 'pickup.attachReceipt', pickup, input);
  return receipt;
}

async function completePickup(courier, pickup) {
  await submitPickupCommand(courier, 'pickup.start', pickup);
  const receipt = await attachNewReceipt(courier, pickup);
  const step = {
    receiptId: receipt.id,
    eventId: crypto.randomUUID(),
    afterEventId: receipt.events[0].id,
  };
  await submitPickupCommand(courier, 'pickup.complete', pickup, { parcels: [step] });
  return receipt;
}

/** Each gets one branch's phones and two arrived receipts from the backup, and returns the records to compare. */
const SCENARIOS = {
  'a pickup that each person edits, assigns or completes': async ({
    agent,
    courier,
    supervisor,
  }) => {
    const pickup = await createAssignedPickup(agent, courier.account.actor);
    const edit = { baseFields: PICKUP_FIELDS, fields: { ...PICKUP_FIELDS, estPieces: 7 } };
    await submitPickupCommand(supervisor, 'pickup.edit', pickup, edit);
    const receipt = await completePickup(courier, pickup);
    await submitStep(agent, 'receipt.receive', receipt);
    return [pickup, receipt];
  },
  'a pickup that is cancelled after its assignment': async ({ agent, courier, supervisor }) => {
    const pickup = await requestPickup(agent);
    await submitPickupCommand(supervisor, 'pickup.assign', pickup, {
      courierId: courier.account.actor.id,
    });
    await submitPickupCommand(courier, 'pickup.start', pickup);
    await submitPickupCommand(agent, 'pickup.cancel', pickup, { cancelReason: 'Toko tutup' });
    return [pickup];
  },
  'a receipt that another person detaches from its pickup': async ({ agent, courier }) => {
    const pickup = await createAssignedPickup(agent, courier.account.actor);
    const receipt = await createReceipt(agent);
    await submitPickupCommand(courier, 'pickup.attachReceipt', pickup, { receiptId: receipt.id });
    await submitPickupCommand(agent, 'pickup.detachReceipt', pickup, { receiptId: receipt.id });
    return [pickup, receipt];
  },
  'a delivery run and a second one for its failed parcel': async (
    { agent, courier, supervisor },
    [first, second],
  ) => {
    const target = { courierId: courier.account.actor.id };
    const run = await createDepartedManifest(agent, target, [first, second]);
    await submitStep(courier, 'delivery.deliver', first, DELIVERY_PROOF);
    await submitStep(courier, 'delivery.fail', second, FAILURE);
    await arriveManifest(agent, run.id);
    const secondRun = await createDepartedManifest(supervisor, target, [second]);
    return [run, secondRun, first, second];
  },
  'a parcel that a run brings back untried and the next run takes': async (
    { agent, courier, supervisor },
    [receipt],
  ) => {
    const target = { courierId: courier.account.actor.id };
    const run = await createDepartedManifest(agent, target, [receipt]);
    await supervisor.sync();
    await arriveManifest(supervisor, run.id);
    return [run, await createDepartedManifest(agent, target, [receipt]), receipt];
  },
  'a lost parcel that another person reinstates': async (
    { agent, courier, supervisor },
    [receipt],
  ) => {
    await submitStep(supervisor, 'remark.markParcel', receipt, LOST_MARK);
    await submitStep(courier, 'remark.addNote', receipt, { text: 'Ada di mobil' });
    await submitStep(agent, 'remark.reinstateParcel', receipt, { text: 'Ditemukan' });
    return [receipt];
  },
  'a lost parcel that is reinstated and delivered': async (
    { agent, courier, supervisor },
    [receipt],
  ) => {
    await submitStep(supervisor, 'remark.markParcel', receipt, LOST_MARK);
    await submitStep(agent, 'remark.reinstateParcel', receipt, { text: 'Ditemukan' });
    await submitStep(courier, 'delivery.start', receipt);
    await submitStep(courier, 'delivery.deliver', receipt, DELIVERY_PROOF);
    return [receipt];
  },
  'a voided delivery and its repetition with another amount': async (
    { courier, supervisor },
    [receipt],
  ) => {
    await submitStep(courier, 'delivery.start', receipt);
    await submitStep(courier, 'delivery.deliver', receipt, DELIVERY_PROOF);
    await recordCollection(courier, receipt, { amount: 90_000 });
    await voidDelivery(supervisor, receipt);
    await submitStep(courier, 'delivery.deliver', receipt, DELIVERY_PROOF);
    await recordCollection(courier, receipt);
    return [receipt];
  },
  'a voided failed attempt and the delivery after it': async (
    { courier, supervisor },
    [receipt],
  ) => {
    await submitStep(courier, 'delivery.start', receipt);
    await submitStep(courier, 'delivery.fail', receipt, FAILURE);
    await voidDelivery(supervisor, receipt);
    await submitStep(courier, 'delivery.deliver', receipt, DELIVERY_PROOF);
    return [receipt];
  },
};

/** Runs every scenario after one backup, then restores that backup once per return order. */
const test = serverTest.extend('restores', { scope: 'file' }, async ({ server }, { onCleanup }) => {
  const factory = new RecordFactory(server);
  const receipts = [];
  for (let index = 0; index < 2 * Object.keys(SCENARIOS).length; index++) {
    receipts.push(await factory.createReceipt('at_destination'));
  }
  const loadBackup = await takeBackup(server);
  const phones = {};
  onCleanup(() => Promise.all(Object.values(phones).map((phone) => phone.close())));
  for (const role of RETURN_ORDERS[0])
    phones[role] = await openHeadlessPhone(server, server.bdo[role]);
  const recordsByScenario = {};
  for (const [title, runScenario] of Object.entries(SCENARIOS)) {
    recordsByScenario[title] = await runScenario(phones, receipts.splice(0, 2));
  }
  const expectedWork = await readWork(server);

  const resultsByOrder = {};
  for (const order of RETURN_ORDERS) {
    await loadBackup();
    await startNewEpoch(server.context);
    await recoverPhones(order.map((role) => phones[role]));
    const outboxes = await Promise.all(order.map((role) => phones[role].listOutboxItems()));
    resultsByOrder[order] = { work: await readWork(server), outboxItems: outboxes.flat() };
  }
  return { recordsByScenario, expectedWork, resultsByOrder };
});

function selectWork(work, records) {
  return Object.values(work)
    .flat()
    .filter(({ id }) => records.some((record) => record.id === id));
}

describe.for(RETURN_ORDERS)(
  'when the phones return in the order %s, %s, %s',
  { timeout: 180_000 },
  (order) => {
    test.for(Object.keys(SCENARIOS))('%s comes back', (title, { restores }) => {
      const records = restores.recordsByScenario[title];

      expect(selectWork(restores.resultsByOrder[order].work, records)).toEqual(
        selectWork(restores.expectedWork, records),
      );
    });

    test('every outbox empties', ({ restores }) => {
      expect(restores.resultsByOrder[order].outboxItems.map(({ payload }) => payload.name)).toEqual(
        [],
      );
    });
  },
);
