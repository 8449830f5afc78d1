import { createManifest, createReceipt } from '../support/parcel-actions';
import { expect, test } from './fixtures';
import { getScanBanner, holdCodes, holdLabel, typeNumber } from './scanner-actions';

test('acceptance check 10: without the camera permission, Scan explains why and a typed number opens the receipt', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const { number } = await createReceipt(await openHeadlessPhone(server.jkt.agent));
  const phone = await openPhone(server.jkt.agent);
  await phone.setCameraPermitted(false);
  await phone.getButton('Scan').click();

  await expect(phone.getText('Camera access is off')).toBeVisible();
  await expect(phone.getText(/The camera reads the barcodes on labels/)).toBeVisible();
  await typeNumber(phone, number);
  await expect(phone.getHeading(number)).toBeVisible();
});

test('the camera starts on the return from allowing it in the settings', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, { path: '/scan' });
  await phone.setCameraPermitted(false);
  await phone.getButton('Open settings').click();
  expect(await phone.listOpenedLinks()).toEqual(['app-settings:']);

  await phone.setCameraPermitted(true);
  await expect(phone.getButton('Turn torch on')).toBeVisible();
});

test('a label opens its receipt, and a manifest code its manifest', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agent = await openHeadlessPhone(server.jkt.agent);
  const { number } = await createReceipt(agent);
  const { code } = await createManifest(agent, { destinationBranchId: server.bdo.id });
  const phone = await openPhone(server.jkt.agent, { path: '/scan' });

  await holdLabel(phone, number);
  await expect(phone.getHeading(number)).toBeVisible();
  await phone.getButton('Back').click();
  await holdCodes(phone, code);
  await phone.getButton('Scan').click();
  await expect(phone.getHeading(code)).toBeVisible();
});

test('a wrong check digit is reported as mistyped and stays in the field for correction', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, { path: '/scan' });
  await phone.getButton('Type the number').click();
  await typeNumber(phone, 'wb-jkt 0000 0123 8');
  await expect(getScanBanner(phone)).toContainText('This number looks mistyped');
  await expect(phone.getField('Receipt number')).toHaveValue('wb-jkt 0000 0123 8');
});

test('an unknown number is not found online, and not on this device offline', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, { path: '/scan' });
  await typeNumber(phone, 'WBJKT000001237');
  await expect(getScanBanner(phone)).toContainText('This receipt was not found.');

  await phone.goOffline();
  await typeNumber(phone, 'WBJKT000001237');
  await expect(getScanBanner(phone)).toContainText('Not on this device — check when online');
});

test("another branch's label opens Status check", async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const { number } = await createReceipt(await openHeadlessPhone(server.jkt.agent));
  const phone = await openPhone(server.sub.agent, { path: '/scan' });
  await holdLabel(phone, number);
  await expect(phone.getHeading('Status check')).toBeVisible();
  await expect(phone.getText('Kota Bandung')).toBeVisible();
});
