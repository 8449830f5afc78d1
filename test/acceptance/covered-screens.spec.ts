import { createManifest, createReceipt } from '../support/parcel-actions';
import { fillManifest } from '../support/scanner';
import { expect, test } from './fixtures';

const RECEIPT_NUMBER = /^WB[A-Z]{3}\d{9}$/;

test('a list shows a receipt that synced while it was covered', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const phone = await openPhone(server.jkt.courier, { path: '/receipts' });
  await phone.getHeading('No receipts yet').waitFor();
  await phone.openTab('More');
  const receipt = await createReceipt(await openHeadlessPhone(server.jkt.agent));
  await phone.sync();

  await phone.openTab('Receipts');

  await expect(phone.getRow(receipt.number)).toBeVisible();
});

test('a covered list loads no further pages', async ({ server, openPhone, openHeadlessPhone }) => {
  const agentPhone = await openHeadlessPhone(server.jkt.agent);
  const manifest = await createManifest(agentPhone, { destinationBranchId: server.bdo.id });
  await fillManifest(agentPhone, manifest.id, 70);
  const phone = await openPhone(server.jkt.courier, { path: '/receipts' });

  await phone.getText(RECEIPT_NUMBER).first().click();
  await phone.getText('Chargeable weight').waitFor();
  await phone.sync();

  const hiddenNumbers = phone.page.getByText(RECEIPT_NUMBER).filter({ visible: false });
  expect(await hiddenNumbers.count()).toBeLessThanOrEqual(30);
});
