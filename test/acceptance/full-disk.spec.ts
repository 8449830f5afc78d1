import { RecordFactory } from '../support/record-factory';
import { addPhoto } from './delivery-fixtures';
import { expect, test } from './fixtures';
import { fillReceiptForm, getStatusLine, listServerReceipts } from './receipt-form-actions';

function setDiskFull(phone, isFull) {
  return phone.page.evaluate((value) => window.phone.storage.setFull(value), isFull);
}

async function saveOnFullDisk(phone) {
  await setDiskFull(phone, true);
  await phone.getButton('Save').click();
  await expect(phone.getText(/^Not saved: this phone's storage is full/)).toBeVisible();
  await setDiskFull(phone, false);
}

function takeErrorMessages(phone) {
  return [...new Set(phone.takeErrors().map(({ message }) => message))];
}

test('a full disk keeps the receipt form, which saves once there is space', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, { path: '/receipts/new' });
  await fillReceiptForm(phone);

  await saveOnFullDisk(phone);
  await expect(phone.getField('Recipient name')).toHaveValue('Siti Rahayu');
  await phone.getButton('Save').click();

  await expect(getStatusLine(phone)).toContainText('Created');
  expect(await listServerReceipts(server, phone)).toMatchObject([
    { number: 'WBJKT000000015', recipientName: 'Siti Rahayu', paidAtOrigin: 27_000 },
  ]);
  expect(takeErrorMessages(phone)).toEqual(['database or disk is full']);
});

test('a full disk keeps the proof of delivery, which saves once there is space', async ({
  server,
  openPhone,
}) => {
  const { id } = await new RecordFactory(server).createReceipt('out_for_delivery');
  const phone = await openPhone(server.bdo.courier, { path: `/receipts/${id}` });
  await phone.getButton('Delivered').click();
  await phone.getOption('Family').click();
  await phone.getField('Received by').fill('Pak Rahmat');
  await phone.getOption('Cash').click();
  await addPhoto(phone);

  await saveOnFullDisk(phone);
  await phone.getButton('Save').click();

  await expect(getStatusLine(phone)).toContainText('Delivered');
  await expect(phone.getButton('Photo 1')).toBeVisible();
  await phone.sync();
  const { events, paidAtDoor } = await server.findRecord('receipt', id);
  expect(events.at(-1)).toMatchObject({ recipientReceivedBy: 'Pak Rahmat', relation: 'family' });
  expect(paidAtDoor).toBe(185_000);
  expect(takeErrorMessages(phone)).toEqual(['database or disk is full']);
});
