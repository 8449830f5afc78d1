import {
  createArrivedReceipt,
  createManifest,
  createReceipt,
  submitStep,
} from '../support/parcel-actions';
import { expect, test } from './fixtures';
import { getScanBanner, holdLabel } from './scanner-actions';

test('a keyboard-style scanner receives parcels with no tap before or between them', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const courier = await openHeadlessPhone(server.jkt.courier);
  const receipts = [await createReceipt(courier), await createReceipt(courier)];
  const phone = await openPhone(server.jkt.agent, { path: '/scan/receive' });
  await expect(phone.getField('Receipt number')).toBeFocused();

  await phone.page.keyboard.type(`${receipts[0].number}\n${receipts[1].number}P01\n`);

  await expect(phone.getHeading('2 scanned')).toBeVisible();
  await expect
    .poll(() => server.findRecord('receipt', receipts[1].id))
    .toMatchObject({ status: 'at_origin' });
});

test('a parcel that is already received says "Already scanned"', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agent = await openHeadlessPhone(server.jkt.agent);
  const receipt = await createReceipt(agent);
  await submitStep(agent, 'receipt.receive', receipt);
  const phone = await openPhone(server.jkt.agent, { path: '/scan/receive' });

  await holdLabel(phone, receipt.number);

  await expect(getScanBanner(phone)).toContainText('Already scanned');
  await expect(phone.getHeading('0 scanned')).toBeVisible();
});

test("a courier takes over another courier's parcel by scanning it", async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const agent = await openHeadlessPhone(server.bdo.agent);
  const receipt = await createArrivedReceipt(await openHeadlessPhone(server.jkt.agent), agent);
  await submitStep(agent, 'delivery.start', receipt, { holderId: server.bdo.secondCourier.id });
  const phone = await openPhone(server.bdo.courier, { path: '/scan' });
  await phone.getRow('Take parcels out').click();

  await holdLabel(phone, receipt.number);

  await expect(getScanBanner(phone)).toContainText('Taken over · Siti Rahayu');
  await expect
    .poll(() => server.findRecord('receipt', receipt.id))
    .toMatchObject({ holderId: server.bdo.courier.id });
});

test('a waiting scan is applied with the scanner closed', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const courier = await openHeadlessPhone(server.jkt.courier);
  courier.goOffline();
  const receipt = await createReceipt(courier);
  const phone = await openPhone(server.jkt.agent, { path: '/scan/receive' });
  await holdLabel(phone, receipt.number);
  await expect(getScanBanner(phone)).toContainText('Not on this device — check when online');

  await phone.getButton('Done').click();
  await expect(phone.getRow('1 scan waiting')).toBeVisible();
  await courier.goOnline();

  await expect(phone.getRow('1 scan waiting')).toBeHidden();
  await expect
    .poll(() => server.findRecord('receipt', receipt.id))
    .toMatchObject({ status: 'at_origin' });
});

test('a waiting scan that is refused shows its reason until it is removed', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const otherAgent = await openHeadlessPhone(server.jkt.supervisor);
  const manifest = await createManifest(otherAgent, { destinationBranchId: server.sub.id });
  otherAgent.goOffline();
  const { number } = await createReceipt(otherAgent);
  const phone = await openPhone(server.jkt.agent, { path: `/manifests/${manifest.id}/load` });
  await holdLabel(phone, number);
  await phone.getRow('1 scan waiting').click();

  await otherAgent.goOnline();
  await expect(phone.getText('Wrong destination: this parcel goes to Kota Bandung.')).toBeVisible();

  await phone.getButton(`Remove the scan of ${number}`).click();
  await expect(phone.getHeading('No scans are waiting')).toBeVisible();
});
