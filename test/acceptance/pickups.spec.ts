import { createReceipt } from '../support/parcel-actions';
import {
  createAssignedPickup,
  PICKUP_FIELDS,
  requestPickup,
  submitPickupCommand,
} from '../support/pickup-actions';
import { expect, test as baseTest } from './fixtures';
import { fillReceiptForm } from './receipt-form-actions';
import { getScanBanner, holdLabel } from './scanner-actions';

const test = baseTest.extend({
  agent: async ({ server, openHeadlessPhone }, provide) =>
    provide(await openHeadlessPhone(server.jkt.agent)),
  pickup: async ({ server, agent }, provide) =>
    provide(await createAssignedPickup(agent, server.jkt.courier)),
});

test('acceptance check 8: a pickup completes only with a receipt, and then appears in History', async ({
  server,
  openPhone,
  pickup,
}) => {
  const phone = await openPhone(server.jkt.courier);
  await phone.goOffline();
  await phone.openTab('Pickups');
  await phone.getRow(pickup.senderName).click();
  await phone.getButton('Picked up').click();
  await expect(phone.getText('Create or scan at least one receipt first.')).toBeVisible();

  await phone.getButton('Create receipt').click();
  await fillReceiptForm(phone);
  await phone.getButton('Save').click();
  await phone.getButton('Back to the pickup').click();
  await expect(phone.getHeading('Receipts (1)')).toBeVisible();
  await phone.getButton('Picked up').click();
  await expect(phone.getRow('Siti Rahayu')).toContainText('Picked up');

  await phone.getButton('Back').click();
  await expect(phone.getHeading('No active pickups')).toBeVisible();
  await phone.getOption('History').click();
  await expect(phone.getRow(pickup.senderName)).toContainText('Picked up');
});

test("an agent's request reaches the assigned courier", async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, { path: '/pickups' });
  await phone.getButton('Request pickup').click();
  await phone.getField('Sender phone').fill('+62 812-9876-5432');
  await phone.getField('Sender name').fill('CV Sinar Abadi');
  await phone.getField('Sender address').fill('Jl. Cikini Raya No. 9');
  await phone.getField('Weight (kg)').fill('4,5');
  await phone.getOption('16–20').click();
  await phone.getButton('Save').click();
  await phone.getButton('Assign courier').click();
  await phone.getOption('Kurnia Jakarta').click();

  const courierPhone = await openPhone(server.jkt.courier, { path: '/pickups' });
  await expect(courierPhone.getRow('CV Sinar Abadi')).toContainText('16–20 · 1 piece · 4.5 kg');
});

test("a pickup's next receipt keeps the corrected sender and the pickup", async ({
  server,
  openPhone,
  pickup,
}) => {
  const phone = await openPhone(server.jkt.courier, { path: `/pickups/${pickup.id}` });
  await phone.getButton('Create receipt').click();
  await expect(phone.getField('Sender name')).toHaveValue('Toko Maju Jaya');
  await fillReceiptForm(phone, { 'Sender name': 'Toko Maju Jaya Abadi' });
  await phone.getButton('Save').click();
  await phone.getButton('Back to the pickup').waitFor();
  await phone.getButton('Another from this sender').click();
  await expect(phone.getField('Sender name')).toHaveValue('Toko Maju Jaya Abadi');
  await expect(phone.page).toHaveURL((url) => url.searchParams.get('pickupId') === pickup.id);
});

test('scanning attaches receipts without a tap between them', async ({
  server,
  openPhone,
  agent,
  pickup,
}) => {
  const receipts = [await createReceipt(agent), await createReceipt(agent)];
  const phone = await openPhone(server.jkt.courier, { path: `/pickups/${pickup.id}` });
  await phone.getButton('Scan receipts').click();
  for (const { number } of receipts) {
    await holdLabel(phone, number);
    await expect(getScanBanner(phone)).toContainText(number);
  }
  await phone.getButton('Done').click();
  await expect(phone.getHeading('Receipts (2)')).toBeVisible();
});

test('a wrongly attached receipt can be removed', async ({ server, openPhone, agent, pickup }) => {
  const { id: receiptId, number } = await createReceipt(agent);
  await submitPickupCommand(agent, 'pickup.attachReceipt', pickup, { receiptId });
  const phone = await openPhone(server.jkt.courier, { path: `/pickups/${pickup.id}` });
  await phone.getButton(`Remove ${number}`).click();
  await expect(phone.getHeading('Receipts (0)')).toBeVisible();
});

test('an edit shows on the pickup', async ({ server, openPhone, pickup }) => {
  const phone = await openPhone(server.jkt.agent, { path: `/pickups/${pickup.id}` });
  await phone.selectMenuItem('Edit pickup');
  await phone.getField('Notes (optional)').fill('Use the back door');
  await phone.getButton('Save').click();
  await expect(phone.getHeading('Pickup')).toBeVisible();
  await expect(phone.getText('Use the back door')).toBeVisible();
});

test("an open edit can start again from another phone's edit", async ({
  server,
  openPhone,
  agent,
  pickup,
}) => {
  const phone = await openPhone(server.jkt.supervisor, { path: `/pickups/${pickup.id}/edit` });
  await phone.getField('Pieces').fill('7');
  await submitPickupCommand(agent, 'pickup.edit', pickup, {
    baseFields: PICKUP_FIELDS,
    fields: { ...PICKUP_FIELDS, estPieces: 3 },
  });

  await phone.getButton('Start from their version').click();

  await expect(phone.getField('Pieces')).toHaveValue('3');
});

test('a cancelled pickup keeps its reason in History', async ({ server, openPhone, agent }) => {
  const { senderName } = await requestPickup(agent);
  const phone = await openPhone(server.jkt.agent, { path: '/pickups' });
  await phone.getRow(senderName).click();
  await phone.selectMenuItem('Cancel pickup');
  await phone.getField('Reason').fill('The shop is closed');
  await phone.getDialogButton('Cancel pickup').click();
  await phone.getButton('Back').click();
  await phone.getOption('History').click();
  await phone.getRow(senderName).click();
  await expect(phone.getText('The shop is closed')).toBeVisible();
});
