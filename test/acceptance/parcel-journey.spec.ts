import { expect, test } from './fixtures';
import { fillReceiptForm, getStatusLine } from './receipt-form-actions';
import { getScanBanner, holdCodes, holdLabel } from './scanner-actions';

async function createClosedManifest(phone, number, { type, field, choice }) {
  await phone.openTab('Manifests');
  await phone.getButton('Create').click();
  await phone.getOption(type).click();
  await phone.getRow(field).click();
  await phone.getOption(choice).click();
  await phone.getButton('Create manifest').click();
  await scanLabel(phone, number, 'Added');
  await phone.getButton('Done').click();
  await phone.getButton('Close manifest').click();
}

async function scanLabel(phone, number, expectedResult) {
  await holdLabel(phone, number);
  await expect(getScanBanner(phone)).toContainText(expectedResult);
  await holdCodes(phone);
}

async function departManifest(phone) {
  await phone.getButton('Depart').click();
  await phone.getDialogButton('Depart').click();
  await expect(phone.getText('Departed')).toBeVisible();
  await phone.getButton('Back').click();
}

test('a parcel goes from counter to doorstep across three users and two branches', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const number = 'WBJKT000000015';
  const origin = await openPhone(server.jkt.agent);
  const destination = await openPhone(server.bdo.agent);
  const courier = await openPhone(server.bdo.courier);

  await test.step('the Jakarta agent creates and receives the parcel', async () => {
    await origin.openTab('Receipts');
    await origin.getButton('Create').click();
    await fillReceiptForm(origin);
    await origin.getButton('Save').click();
    await origin.getButton('Mark received at agent').click();
    await expect(getStatusLine(origin)).toContainText('At origin');
    await origin.getButton('Back').click();
  });

  await test.step('the Jakarta agent sends it to Bandung', async () => {
    await createClosedManifest(origin, number, {
      type: 'Outbound',
      field: 'Destination branch',
      choice: 'Bandung (BDO)',
    });
    await departManifest(origin);
  });

  await test.step('the Bandung agent scans it in and puts it on a delivery run', async () => {
    await destination.openTab('Manifests');
    await destination.getRow('From Jakarta').click();
    await destination.getButton('Scan arrivals').click();
    await scanLabel(destination, number, 'Arrived');
    await destination.getButton('Mark arrived').click();
    await expect(destination.getText('Arrived at')).toBeVisible();
    await destination.getButton('Back').click();
    await createClosedManifest(destination, number, {
      type: 'Delivery run',
      field: 'Courier',
      choice: 'Kurnia Bandung',
    });
  });

  await test.step('the courier departs and delivers it', async () => {
    await courier.openTab('Manifests');
    await courier.getRow('Delivery run · Kurnia Bandung').click();
    await departManifest(courier);
    await courier.openTab('Today');
    await courier.getButton('Deliver to Siti Rahayu').click();
    await courier.getOption('Self').click();
    await courier.getButton('Save').click();
  });

  await origin.openTab('Receipts');
  await origin.getRow(number).click();
  await expect(origin.getCard('Timeline').getByRole('listitem')).toHaveText([
    /^Delivered/,
    /^Out for delivery/,
    /^At destination/,
    /^In transit/,
    /^In manifest/,
    /^At origin/,
    /^Created/,
  ]);
});
