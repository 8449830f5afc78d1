import { createDeliveredCodReceipt, getBalance, recordCollection } from '../support/cash-actions';
import {
  createIncompleteArrival,
  createReceiptAwaitingReturn,
  createReturnedReceipt,
} from '../support/exception-actions';
import { createArrivedReceipt, submitStep } from '../support/parcel-actions';
import { expect, test as baseTest } from './fixtures';
import { getStatusLine } from './receipt-form-actions';

const test = baseTest.extend({
  origin: async ({ server, openHeadlessPhone }, provide) =>
    provide(await openHeadlessPhone(server.jkt.agent)),
  destination: async ({ server, openHeadlessPhone }, provide) =>
    provide(await openHeadlessPhone(server.bdo.supervisor)),
  heldReceipt: async ({ server, origin, destination }, provide) => {
    const receipt = await createArrivedReceipt(origin, destination);
    await submitStep(destination, 'delivery.start', receipt, { holderId: server.bdo.courier.id });
    await provide(receipt);
  },
});

async function saveRemark(phone, text) {
  await phone.getField('What happened').fill(text);
  await phone.getDialogButton('Save').click();
}

test('a missing parcel leads from Today to the arrival that clears it', async ({
  server,
  openPhone,
  origin,
  destination,
}) => {
  await createIncompleteArrival(origin, destination, [], 1);
  const phone = await openPhone(server.bdo.agent);
  await phone.getRow(/Needs attention\s*1 parcel/).click();
  await phone.getRow('Missing').click();
  await phone.getButton('Record arrival').click();
  await expect(getStatusLine(phone)).toContainText('At destination');
  await phone.getButton('Back').click();
  await expect(phone.getHeading('Nothing needs attention')).toBeVisible();
});

test('a follow-up clears a short parcel', async ({ server, openPhone, origin, destination }) => {
  await createIncompleteArrival(origin, destination, [1, 2]);
  const phone = await openPhone(server.jkt.agent, { path: '/attention' });
  await phone.getRow('2 of 3 pieces arrived').click();
  await phone.getButton('Record follow-up').click();
  await saveRemark(phone, 'The sender kept the third box');
  await phone.getButton('Back').click();
  await expect(phone.getHeading('Nothing needs attention')).toBeVisible();
});

test("a corrected address reaches the courier's stop", async ({
  server,
  openPhone,
  heldReceipt,
}) => {
  const phone = await openPhone(server.jkt.agent, { path: `/receipts/${heldReceipt.id}` });
  await phone.selectMenuItem('Add note');
  await phone.getField('Corrected address').fill('Jl. Riau No. 5, Citarum');
  await phone.getDialogButton('Save').click();
  await expect(phone.getCard('Timeline')).toContainText('New address: Jl. Riau No. 5, Citarum');

  const courierPhone = await openPhone(server.bdo.courier);
  await expect(courierPhone.getRow('Jl. Riau No. 5, Citarum')).toContainText('Siti Rahayu');
});

test('a damage mark appears on the timeline and keeps the status', async ({
  server,
  openPhone,
  heldReceipt,
}) => {
  const phone = await openPhone(server.bdo.supervisor, { path: `/receipts/${heldReceipt.id}` });
  await phone.selectMenuItem('Mark damaged');
  await saveRemark(phone, 'One corner is wet');
  await expect(phone.getCard('Timeline')).toContainText(/Damaged.*One corner is wet/);
  await expect(getStatusLine(phone)).toContainText('Out for delivery');
});

for (const menuItem of ['Mark lost', 'Hand back to sender']) {
  test(`${menuItem} takes the parcel off Today`, async ({ server, openPhone, heldReceipt }) => {
    const phone = await openPhone(server.bdo.supervisor);
    await expect(phone.getRow('To deliver')).toContainText('1');
    await phone.navigate(`/receipts/${heldReceipt.id}`);
    await phone.selectMenuItem(menuItem);
    await saveRemark(phone, 'Agreed with the sender');
    await phone.getButton('Back').click();
    await expect(phone.getRow('To deliver')).toContainText('0');
  });
}

test('an agent resumes a lost parcel that turns up', async ({
  server,
  openPhone,
  destination,
  heldReceipt,
}) => {
  await submitStep(destination, 'remark.markParcel', heldReceipt, {
    kind: 'lost',
    text: 'Fell off',
  });
  const phone = await openPhone(server.bdo.agent, { path: `/receipts/${heldReceipt.id}` });
  await expect(getStatusLine(phone)).toContainText('Lost');
  await phone.getButton('Resume shipment').click();
  await saveRemark(phone, 'A neighbour brought it in');
  await expect(getStatusLine(phone)).toContainText('Out for delivery');
});

test('voiding a delivery keeps both on the timeline and reverses its cash', async ({
  server,
  openPhone,
  openHeadlessPhone,
  origin,
  destination,
}) => {
  const courier = await openHeadlessPhone(server.bdo.courier);
  const receipt = await createDeliveredCodReceipt(origin, destination, courier);
  await recordCollection(courier, receipt);
  const phone = await openPhone(server.bdo.supervisor, { path: `/receipts/${receipt.id}` });
  await phone.selectMenuItem('Void outcome');
  await phone.getField('Reason').fill('Recorded on the wrong parcel');
  await phone.getDialogButton('Void outcome').click();

  await expect(getStatusLine(phone)).toContainText('Out for delivery');
  await expect(phone.getCard('Timeline')).toContainText(
    /Outcome voided.*wrong parcel.*Delivered.*Voided/,
  );
  await phone.sync();
  await courier.sync();
  expect(await getBalance(courier)).toMatchObject({ userId: server.bdo.courier.id, cashInHand: 0 });
});

test('a parcel can be delivered after a supervisor voids its third failed attempt', async ({
  server,
  openPhone,
  origin,
  destination,
}) => {
  const { id } = await createReceiptAwaitingReturn(origin, destination);
  const phone = await openPhone(server.bdo.supervisor, { path: '/attention' });
  await phone.getButton('Void outcome').click();
  await phone.getField('Reason').fill('Recorded on the wrong parcel');
  await phone.getDialogButton('Void outcome').click();
  await expect(phone.getHeading('Nothing needs attention')).toBeVisible();

  await phone.navigate(`/receipts/${id}`);
  await expect(phone.getButton('Delivered')).toBeVisible();
});

test('a returned parcel goes home on a linked receipt made offline', async ({
  server,
  openPhone,
  origin,
  destination,
}) => {
  const { number } = await createReturnedReceipt(origin, destination);
  const phone = await openPhone(server.bdo.supervisor, { path: '/attention' });
  await phone.getRow('Not sent back').click();
  await phone.goOffline();
  await phone.getButton('Create return receipt').click();
  await phone.getField('Charge to collect').fill('15.000');
  await phone.getDialogButton('Create return receipt').click();

  await expect(phone.getRow('Original receipt')).toContainText(number);
  await expect(phone.getCard('Recipient')).toContainText('Budi Santoso');
  await expect(phone.getText('Rp 15,000').first()).toBeVisible();
});
