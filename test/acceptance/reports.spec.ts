import { readSheet } from 'read-excel-file/node';
import { payShipping } from '../support/cash-actions';
import { createArrivedReceipt, DELIVERY_PROOF, submitStep } from '../support/parcel-actions';
import { expect, test } from './fixtures';
import { takeSharedFile } from './share-actions';

/** One paid same-city parcel, delivered at the second attempt. */
test.beforeEach(async ({ server, openHeadlessPhone }) => {
  const agent = await openHeadlessPhone(server.jkt.agent);
  const courier = await openHeadlessPhone(server.jkt.courier);
  const receipt = await createArrivedReceipt(agent, agent);
  await payShipping(agent, receipt);
  await submitStep(courier, 'delivery.start', receipt);
  await submitStep(courier, 'delivery.fail', receipt, { failReason: 'recipient_absent' });
  await submitStep(courier, 'delivery.start', receipt);
  await submitStep(courier, 'delivery.deliver', receipt, DELIVERY_PROOF);
});

test('the report shows parcels, takings and delivery success offline', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.supervisor);
  await phone.sync();
  await phone.goOffline();
  await phone.openTab('More');
  await phone.getRow('Reports').click();
  await expect(phone.page.getByRole('img', { name: /: 1$/ })).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /: Rp\s27,000$/ })).toBeVisible();
  await expect(phone.getText('1 of 2 attempts delivered')).toBeVisible();
});

test('the ledger export opens the share sheet with a spreadsheet', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.supervisor, { path: '/reports/export' });
  await phone.getOption('Ledger entries').click();
  await phone.getButton('Export to Excel').click();
  const [, row] = await readSheet(Buffer.from((await takeSharedFile(phone)).bytes));
  expect(row).toContain(27_000);
});
