import { createQuote } from '@courier/domain/receipts/form-pricing';
import { submitCommands } from '@courier/server/commands/submit-commands';
import { startNewEpoch } from '@courier/server/restore/epoch';
import { createUser } from '@courier/server/users/create-user';
import { expect } from 'vitest';
import {
  countHandover,
  createDeliveredCodReceipt,
  declareHandover,
  payOut,
  recordCollection,
} from '../support/cash-actions';
import { openDeliveryPhones } from '../support/delivery-actions';
import {
  closeManifest,
  createArrivedReceipt,
  createManifest,
  createReceipt,
  DELIVERY_PROOF,
  getSequence,
  submitStep,
} from '../support/parcel-actions';
import { RECEIPT_FIELDS } from '../support/receipt-fields';
import { createUserFields } from '../support/test-company';
import { readWork, recoverPhones, test } from './restore-fixtures';

const TARIFF_FIELDS = { destinationCity: 'Kota Bandung', service: 'regular', etaDays: 2 };

test("the day's work comes back from phones that return in reverse order", async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const { origin, agent, courier } = await openDeliveryPhones(server, openPhone);
  await recordCollection(courier, await createDeliveredCodReceipt(origin, agent, courier));
  await countHandover(agent, await declareHandover(courier, 185_000), 180_000);
  const expectedWork = await readWork(server);

  await restoreBackup();
  expect(await readWork(server)).not.toEqual(expectedWork);
  await recoverPhones([courier, agent, origin]);

  expect(await readWork(server)).toEqual(expectedWork);
  for (const phone of [courier, agent, origin]) expect(await phone.listOutboxItems()).toEqual([]);
});

test('a payout comes back, so its sender is not owed again', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const { origin, agent, courier } = await openDeliveryPhones(server, openPhone);
  const receipt = await createDeliveredCodReceipt(origin, agent, courier);
  const payoutId = await payOut(origin, [receipt]);
  await origin.sync();

  await restoreBackup();
  await recoverPhones([origin, courier, agent]);

  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ payoutId });
});

test('an unsent delivery waits for its receipt to come back', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const origin = await openPhone(server.jkt.agent);
  const destination = await openPhone(server.bdo.agent);
  const receipt = await createArrivedReceipt(origin, destination);
  destination.goOffline();
  await submitStep(destination, 'delivery.start', receipt);
  await submitStep(destination, 'delivery.deliver', receipt, DELIVERY_PROOF);

  await restoreBackup();
  await destination.goOnline();
  await recoverPhones([destination, origin]);
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ status: 'delivered' });
});

test('an arrival before its manifest departed comes back as unlisted', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const origin = await openPhone(server.jkt.agent);
  const destination = await openPhone(server.bdo.agent);
  const parcels = [await createReceipt(origin), await createReceipt(origin)];
  const { id: manifestId } = await createManifest(
    origin,
    { destinationBranchId: server.bdo.id },
    parcels,
  );
  await closeManifest(origin, manifestId);
  await submitStep(destination, 'manifest.scanArrival', parcels[0], { acceptUnlisted: true });
  await origin.submit(() => ({ name: 'manifest.depart', input: { manifestId, parcels: [] } }));

  await restoreBackup();
  await recoverPhones([origin, destination]);

  const { events } = await server.findRecord('receipt', parcels[0].id);
  expect(events.at(-1)).toMatchObject({ status: 'at_destination', cause: 'unlisted' });
});

test('work that the backup holds is not applied twice', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  await submitStep(phone, 'receipt.receive', await createReceipt(phone));
  const expectedWork = await readWork(server);
  await startNewEpoch(server.context);
  await recoverPhones([phone]);
  expect(await readWork(server)).toEqual(expectedWork);
  expect(await phone.listOutboxItems()).toEqual([]);
});

test('a block that the backup does not know stays valid and is not issued again', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const oldPhone = await openPhone(server.jkt.agent);
  await createReceipt(oldPhone);
  await restoreBackup();
  const newReceipt = await createReceipt(await openPhone(server.jkt.supervisor));
  await recoverPhones([oldPhone]);
  const { id, number } = await createReceipt(oldPhone);

  expect(await server.findRecord('receipt', id)).toMatchObject({ number });
  expect(getSequence(newReceipt.number) - getSequence(number)).toBeGreaterThan(499_000);
});

test('a price from a lost tariff version stands', async ({ server, openPhone, restoreBackup }) => {
  const tariffId = crypto.randomUUID();
  const fields = { ...TARIFF_FIELDS, pricePerKg: 11_000 };
  await (
    await openPhone(server.sub.supervisor)
  ).submit(() => ({ name: 'tariff.set', input: { tariffId, fields } }));
  const agent = await openPhone(server.sub.agent);
  const { id } = await createReceipt(agent, {}, { quote: { tariffId, shippingCost: 33_000 } });

  await restoreBackup();
  await recoverPhones([agent]);
  expect(await server.findRecord('receipt', id)).toMatchObject({ totalCost: 33_000 });
});

test('an override of a lost tariff version keeps the cost that it replaced', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const { supervisor } = server.sub;
  const fields = { ...TARIFF_FIELDS, pricePerKg: 12_000 };
  const input = { tariffId: crypto.randomUUID(), fields };
  await submitCommands(server.context, supervisor, [
    { id: crypto.randomUUID(), name: 'tariff.set', input },
  ]);
  const phone = await openPhone(supervisor);
  const pricing = { actor: supervisor, tariffs: await phone.listRecords('tariff') };
  const quote = createQuote(pricing, RECEIPT_FIELDS, { shippingCost: 20_000, reason: 'Langganan' });
  const { id } = await createReceipt(phone, {}, { quote });

  await restoreBackup();
  await recoverPhones([phone]);

  expect(await server.findRecord('receipt', id)).toMatchObject({
    shippingCost: 20_000,
    computedShippingCost: 36_000,
  });
});

test('the work of a lost account comes back once the account is added again', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const account = createUserFields();
  const phone = await openPhone(await createUser(server.context, server.jkt.id, account));
  const { id } = await createReceipt(phone);

  await restoreBackup();
  await createUser(server.context, server.jkt.id, account);
  await recoverPhones([phone]);
  expect(await server.findRecord('receipt', id)).toMatchObject({ id });
});

test('a new tariff waits for the earlier retirement on its route', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const first = await openPhone(server.sub.supervisor);
  const second = await openPhone(server.sub.supervisor);
  const { id, destinationCity, service } = (await first.listRecords('tariff')).find(
    ({ retiredAt }) => !retiredAt,
  );
  const fields = { destinationCity, service, pricePerKg: 13_000, etaDays: 2 };
  await first.submit(() => ({ name: 'tariff.retire', input: { tariffId: id } }));
  await second.submit(({ createId }) => ({
    name: 'tariff.set',
    input: { tariffId: createId(), fields },
  }));
  const expectedTariff = await server.findRecord('tariff', id);

  await restoreBackup();
  await recoverPhones([second, first]);

  expect(await server.findRecord('tariff', id)).toEqual(expectedTariff);
});

test('a resent receipt keeps its branch when that branch has since given the city up', async ({
  server,
  openPhone,
  restoreBackup,
}) => {
  const supervisor = await openPhone(server.sub.supervisor);
  const input = { city: 'Kota Medan' };
  await supervisor.submit(() => ({ name: 'coverage.add', input }));
  const agent = await openPhone(server.jkt.agent);
  const { id } = await createReceipt(agent, { destinationCity: input.city });
  await supervisor.submit(() => ({ name: 'coverage.remove', input }));

  await restoreBackup();
  await recoverPhones([supervisor, agent]);

  expect(await server.findRecord('receipt', id)).toMatchObject({
    destinationBranchId: server.sub.id,
  });
});
