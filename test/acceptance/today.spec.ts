import { createHeldReceipt, failAttempts } from '../support/delivery-actions';
import {
  createArrivedReceipt,
  createDepartedManifest,
  createManifest,
  createReceipt,
  submitStep,
} from '../support/parcel-actions';
import { createAssignedPickup } from '../support/pickup-actions';
import { AGUS, DEWI, test } from './delivery-fixtures';
import { expect } from './fixtures';

test("Today's three counts each open their list", async ({ server, phones, openPhone }) => {
  await createAssignedPickup(phones.agent, server.bdo.courier);
  await createAssignedPickup(phones.agent, server.bdo.secondCourier, { senderName: 'CV Sinar' });
  await createHeldReceipt(phones);
  await createHeldReceipt(phones, AGUS);
  await createArrivedReceipt(phones.origin, phones.agent);
  for (let index = 0; index < 3; index++) await createReceipt(phones.agent);
  const phone = await openPhone(server.bdo.courier);

  await phone.getButton('2 Parcels to deliver').click();
  await expect(phone.getRow(/^WB/)).toHaveCount(2);
  await phone.getButton('Back').click();

  await phone.getButton('3 Receipts today').click();
  await expect(phone.getRow(/^WB/)).toHaveCount(3);
  await phone.openTab('Today');

  await phone.getButton('1 Pickups assigned').click();
  await expect(phone.getRow('Toko Maju Jaya')).toBeVisible();
});

test('a stop shows its amount and attempt', async ({ server, phones, openPhone }) => {
  const receipt = await createHeldReceipt(phones, { codAmount: 185_000 });
  await failAttempts(phones.courier, receipt, 1);
  await submitStep(phones.courier, 'delivery.start', receipt);
  const phone = await openPhone(server.bdo.courier);

  await expect(phone.getCard('Siti Rahayu')).toContainText('Collect Rp 185,000');
  await expect(phone.getCard('Siti Rahayu')).toContainText('Attempt 2');
});

test("a failed attempt from a stop covers all the stop's parcels", async ({
  server,
  phones,
  openPhone,
}) => {
  await createHeldReceipt(phones);
  await createHeldReceipt(phones);
  const phone = await openPhone(server.bdo.courier);

  await phone.getButton('Failed attempt for Siti Rahayu').click();
  await phone.getOption('Recipient absent').click();
  await phone.getButton('Save').click();

  await expect(phone.getRow(/^WB.*Failed attempt/)).toHaveCount(2);
});

test('a stop opens Call, WhatsApp and Map', async ({ server, phones, openPhone }) => {
  const { number } = await createHeldReceipt(phones);
  const phone = await openPhone(server.bdo.courier);

  await phone.getButton('Call Siti Rahayu').click();
  await phone.getButton('Chat with Siti Rahayu on WhatsApp').click();
  await phone.getButton('Map to Siti Rahayu').click();

  const urls = await phone.listOpenedLinks();
  expect(urls.map(decodeURIComponent)).toEqual([
    'tel:+6281300000002',
    `https://wa.me/6281300000002?text=Hello Siti Rahayu, this is Kurnia Bandung, your courier. I am on my way with ${number}.`,
    'https://www.google.com/maps/search/?api=1&query=Jl. Dago No. 112, Coblong, Kota Bandung',
  ]);
});

test('a courier reorders the stops', async ({ server, phones, openPhone }) => {
  for (const fields of [{}, AGUS, DEWI]) await createHeldReceipt(phones, fields);
  const phone = await openPhone(server.bdo.courier);

  await phone.getButton('Reorder').click();
  await phone.getButton('Move Dewi Lestari to the top').click();
  await expect(phone.getCard('Dewi Lestari')).toHaveText(/^1/);
  await phone.getButton('Move Siti Rahayu down').click();
  await expect(phone.getCard('Siti Rahayu')).toHaveText(/^3/);
  await phone.getButton('Done').click();

  await expect(phone.getCard('Dewi Lestari')).toHaveText(/^1/);
  await expect(phone.getCard('Agus Pratama')).toHaveText(/^2/);
});

test('a courier opens the run that waits to depart', async ({ server, phones, openPhone }) => {
  const receipt = await createArrivedReceipt(phones.origin, phones.agent);
  const run = await createManifest(phones.agent, { courierId: server.bdo.courier.id }, [receipt]);
  await phones.agent.submit(() => ({ name: 'manifest.close', input: { manifestId: run.id } }));
  const phone = await openPhone(server.bdo.courier);

  await phone.getRow('Your run is ready to depart').click();
  await expect(phone.page).toHaveURL(`/manifests/${run.id}`);
});

test('a courier without stops is led to the scanner', async ({ server, openPhone }) => {
  const phone = await openPhone(server.bdo.courier);
  await phone.getButton('Take parcels out').click();
  await expect(phone.page).toHaveURL('/scan/take-out');
});

test("an agent's Today leads to the counter's work", async ({ server, phones, openPhone }) => {
  const receipt = await createReceipt(phones.origin);
  const target = { destinationBranchId: server.bdo.id };
  const manifest = await createDepartedManifest(phones.origin, target, [receipt]);
  const phone = await openPhone(server.bdo.agent);

  for (const [label, path] of [
    ['New receipt', '/receipts/new'],
    ['Receive', '/scan/receive'],
    ['Status check', '/status-check'],
    ['From Jakarta', `/manifests/${manifest.id}`],
    ['Scan', '/scan'],
  ]) {
    await phone.getRow(label).click();
    await expect(phone.page).toHaveURL(path);
    await phone.getButton('Back').click();
  }
});

test("the floating Scan button covers no stop's outcome buttons", async ({
  server,
  phones,
  openPhone,
}) => {
  await createHeldReceipt(phones);
  const phone = await openPhone(server.bdo.courier, { width: 320 });
  const scanBox = await phone.getButton('Scan').boundingBox();

  for (const name of ['Deliver to Siti Rahayu', 'Failed attempt for Siti Rahayu']) {
    const { x, width } = await phone.getButton(name).boundingBox();
    expect(x + width, name).toBeLessThan(scanBox.x);
  }
});
