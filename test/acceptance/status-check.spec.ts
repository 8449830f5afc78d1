import { createArrivedReceipt, createReceipt } from '../support/parcel-actions';
import { expect, test } from './fixtures';
import { getStatusLine } from './receipt-form-actions';
import { holdLabel } from './scanner-actions';

test("another branch's receipt shows statuses and cities, and no people or amounts", async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  await createArrivedReceipt(
    await openHeadlessPhone(server.jkt.agent),
    await openHeadlessPhone(server.bdo.agent),
  );
  const phone = await openPhone(server.sub.agent);
  await phone.openTab('More');
  await phone.getRow('Status check').click();

  await phone.getField('Receipt number').fill('wbjkt 0000-0001-5');

  await expect(getStatusLine(phone)).toContainText('At destination');
  await expect(phone.getText('Kota Bandung')).toBeVisible();
  await expect(phone.getCard('Timeline').getByRole('listitem')).toHaveText([
    /^At destination.*Bandung$/,
    /^In transit.*Jakarta$/,
    /^In manifest/,
    /^At origin/,
    /^Created/,
  ]);
  await expect(phone.getText(/Siti|Budi|Rp\s/)).toHaveCount(0);
});

test("a scanned label of the phone's own branch shows its status offline", async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const receipt = await createReceipt(await openHeadlessPhone(server.jkt.agent));
  const phone = await openPhone(server.jkt.agent, { path: '/status-check' });
  await phone.goOffline();

  await phone.getButton('Scan').click();
  await holdLabel(phone, receipt.number);

  await expect(getStatusLine(phone)).toContainText('Created');
  await expect(phone.getField('Receipt number')).toHaveValue('WBJKT000000015');
  await expect(phone.getButton('Mark received at agent')).toHaveCount(0);
});

test('a number that is not on an offline phone is looked up on reconnect', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const receipt = await createReceipt(await openHeadlessPhone(server.jkt.agent));
  const phone = await openPhone(server.sub.agent);
  await phone.goOffline();

  await phone.navigate(`/status-check?number=${receipt.number}`);

  await expect(phone.getText('Not on this device — check when online')).toBeVisible();
  await phone.goOnline();
  await expect(getStatusLine(phone)).toContainText('Created');
});

test('each kind of wrong number gets its own message', async ({ server, openPhone }) => {
  const phone = await openPhone(server.sub.agent, { path: '/status-check' });

  for (const [text, expectedMessage] of [
    ['WBJKT000001238', 'This number looks mistyped'],
    ['WBJKT000001237', 'This receipt was not found.'],
    ['MFJKT000001237', 'This is a manifest code. Enter a receipt number.'],
    ['1237', 'A receipt number is WB, 3 letters and 9 digits'],
  ]) {
    await phone.getField('Receipt number').fill(text);
    await phone.getField('Receipt number').press('Enter');
    await expect(phone.getText(expectedMessage)).toBeVisible();
  }
});
