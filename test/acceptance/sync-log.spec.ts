import { createManifest, createReceipt, editReceipt } from '../support/parcel-actions';
import { expect, test as baseTest } from './fixtures';
import { fillReceiptForm } from './receipt-form-actions';
import { getScanBanner, typeNumber } from './scanner-actions';

const test = baseTest.extend({
  colleague: async ({ server, openHeadlessPhone }, provide) =>
    provide(await openHeadlessPhone(server.jkt.supervisor)),

  /** The phone shows a receipt whose offline edit to "Sepatu" lost to a colleague's edit to "Buku". */
  conflict: async ({ server, openPhone, colleague }, provide) => {
    const receipt = await createReceipt(colleague);
    const phone = await openPhone(server.jkt.agent, { path: `/receipts/${receipt.id}` });
    await phone.goOffline();
    await phone.selectMenuItem('Edit receipt');
    await phone.getField('Contents').fill('Sepatu');
    await phone.getButton('Save').click();
    await phone.getHeading('Timeline').waitFor();
    await editReceipt(colleague, receipt, { description: 'Buku' });
    await phone.goOnline();
    const readDescription = async () =>
      (await server.findRecord('receipt', receipt.id)).description;
    await provide({ phone, readDescription });
  },
});

test('Apply mine resolves an edit conflict from the receipt', async ({ conflict }) => {
  const { phone, readDescription } = conflict;
  await phone.getButton('Review').click();
  await expect(phone.getCard('Contents')).toContainText(/Saved now\s*Buku\s*Mine\s*Sepatu/);
  await phone.getButton('Apply mine').click();
  await expect.poll(readDescription).toBe('Sepatu');
});

test('Discard resolves an edit conflict from the sync log', async ({ conflict }) => {
  const { phone, readDescription } = conflict;
  await phone.getButton('Back').click();
  await phone.getRow('1 failed').click();
  await phone.getButton('Review').click();
  await phone.getHeading('Review conflict').waitFor();
  await phone.getButton('Discard').click();
  await phone.getDialogButton('Discard').click();
  await expect(phone.getHeading('Nothing to send')).toBeVisible();
  expect(await readDescription()).toBe('Buku');
});

test('a pending item is described in words', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, { path: '/receipts/new' });
  await phone.goOffline();
  await fillReceiptForm(phone);
  await phone.getButton('Save').click();
  await phone.getHeading('Timeline').waitFor();
  await phone.navigate('/sync-log');
  await expect(phone.getText('New receipt for Siti Rahayu')).toBeVisible();
});

test('Retry recovers a refused item after its cause is removed', async ({
  server,
  openPhone,
  colleague,
}) => {
  const receipt = await createReceipt(colleague);
  const { id: manifestId } = await createManifest(
    colleague,
    { destinationBranchId: server.bdo.id },
    [await createReceipt(colleague)],
  );
  const phone = await openPhone(server.jkt.agent, { path: `/manifests/${manifestId}/load` });
  await phone.goOffline();
  await typeNumber(phone, receipt.number);
  await expect(getScanBanner(phone)).toContainText(receipt.number);
  await colleague.submit(() => ({ name: 'manifest.close', input: { manifestId } }));
  await phone.goOnline();
  await phone.navigate('/sync-log');
  await expect(phone.getText('This manifest is no longer open.')).toBeVisible();

  await colleague.submit(() => ({ name: 'manifest.reopen', input: { manifestId } }));
  await phone.getButton('Retry').click();
  await expect(phone.getHeading('Nothing to send')).toBeVisible();
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ status: 'in_manifest' });
});

test('a refused receipt is corrected from the sync log and keeps its number', async ({
  server,
  openPhone,
  colleague,
}) => {
  const phone = await openPhone(server.jkt.agent, { path: '/receipts/new' });
  const sendWrongTotal = (route) =>
    route.continue({
      postData: route.request().postData().replace('"totalCost":27000', '"totalCost":1'),
    });
  await phone.page.route('**/sync/push', sendWrongTotal, { times: 1 });
  await phone.goOffline();
  await fillReceiptForm(phone);
  await phone.getButton('Save').click();
  const number = await phone.page.getByRole('heading', { name: /^WBJKT/ }).textContent();
  await phone.navigate('/sync-log');
  await phone.goOnline();

  await phone.getButton('Correct').click();
  await phone.getButton('Save').click();
  await expect(phone.getHeading('Nothing to send')).toBeVisible();
  await colleague.sync();
  expect(await colleague.listRecords('receipt')).toMatchObject([{ number, totalCost: 27_000 }]);
});

test('Reserve more adds a block of receipt numbers', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.courier, { path: '/more' });
  await phone.getRow('Receipt numbers left: 500').click();
  await expect(phone.getText('Receipt numbers left: 1,000')).toBeVisible();
});
