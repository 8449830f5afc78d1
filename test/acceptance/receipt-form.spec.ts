import { updateUser } from '@courier/server/users/update-user';
import { createReceipt, editReceipt } from '../support/parcel-actions';
import { expect, test } from './fixtures';
import {
  fillReceiptForm,
  getStatusLine,
  listServerReceipts,
  selectDestination,
} from './receipt-form-actions';

const NEW_RECEIPT = { path: '/receipts/new' };

/** Returns the stored draft of the counter's receipt, or null before the first autosave. */
async function readDraft(phone) {
  const [row] = await phone.page.evaluate(() =>
    window.phone.session.readQuery({
      run: (reader) =>
        reader.select("select value from settings where key = 'receiptDraft:counter'"),
    }),
  );
  return row ? JSON.parse(row.value) : null;
}

async function saveReceipt(phone) {
  await phone.getButton('Save').click();
  await expect(getStatusLine(phone)).toContainText('Created');
}

test('acceptance check 1: the first receipt of 2.3 kg is charged as 3 kg and costs 27,000', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent);
  await phone.openTab('Receipts');
  await expect(phone.getHeading('No receipts yet')).toBeVisible();

  await phone.getButton('Create').click();
  await fillReceiptForm(phone);

  await expect(phone.getOption('Regular')).toBeChecked();
  await expect(phone.getCard('Cost')).toContainText(/Chargeable weight\s*3\skg/);
  await expect(phone.getCard('Cost')).toContainText(/Total\s*Rp\s27,000/);
  await saveReceipt(phone);
  await expect(phone.getHeading('WBJKT000000015')).toBeVisible();
  expect(await listServerReceipts(server, phone)).toMatchObject([
    {
      chargeableKg: 3,
      totalCost: 27_000,
      recipientPhone: '081300000002',
      trackingKey: expect.any(String),
    },
  ]);
});

test('acceptance check 2: weight 0 and phone 123 block saving and each shows its error', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, NEW_RECEIPT);
  await fillReceiptForm(phone, { 'Weight (kg)': '0', 'Recipient phone': '123' });

  await phone.getButton('Save').click();

  await expect(phone.getField('Recipient phone')).toBeFocused();
  await expect(phone.getCard('Recipient').getByRole('alert')).toHaveText(
    'Use a mobile number of 10 to 14 digits that starts with 08 or +628',
  );
  await expect(phone.getCard('Package').getByRole('alert')).toHaveText('Use 0.1 to 150 kg');
  expect(await listServerReceipts(server, phone)).toEqual([]);
});

test('acceptance check 3: a receipt created offline syncs and shows on a second phone', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, NEW_RECEIPT);
  const secondPhone = await openPhone(server.jkt.courier, { path: '/receipts' });
  await phone.goOffline();

  await fillReceiptForm(phone);
  await saveReceipt(phone);
  await expect(phone.getHeading('WBJKT000000015')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getButton(/\b1 pending/)).toBeVisible();
  await expect(secondPhone.getHeading('No receipts yet')).toBeVisible();
  await phone.goOnline();

  await expect(phone.getButton(/\b0 pending/)).toBeVisible();
  await expect(secondPhone.getRow('WBJKT000000015')).toBeVisible();
});

test('a city without a tariff blocks saving', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, NEW_RECEIPT);
  await fillReceiptForm(phone, { city: 'Kota Ambon' });

  await phone.getButton('Save').click();

  await expect(phone.getText(/^Not saved/)).toBeVisible();
  await expect(phone.getText('No tariff for this destination')).toBeInViewport();
  expect(await listServerReceipts(server, phone)).toEqual([]);
});

test('a city with a tariff and no branch saves with a warning', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, NEW_RECEIPT);
  await fillReceiptForm(phone, { city: 'Kota Medan' });
  await expect(phone.getText(/^No branch delivers to Kota Medan yet/)).toBeVisible();

  await saveReceipt(phone);

  expect(await listServerReceipts(server, phone)).toMatchObject([{ destinationBranchId: null }]);
});

test('a phone without numbers asks to sync, and saves the same form afterwards', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(null);
  await phone.page.route('**/number-blocks/reserve', (route) => route.abort());
  await phone.signIn(server.jkt.agent);
  await phone.goOffline();
  await phone.navigate('/receipts/new');
  const warnings = phone.getText('Connect to sync before creating more receipts');
  await expect(warnings).toHaveCount(1);
  await fillReceiptForm(phone);

  await phone.getButton('Save').click();

  await expect(warnings.last()).toBeInViewport();
  await phone.page.unrouteAll();
  await phone.goOnline();
  await phone.sync();
  await saveReceipt(phone);
});

test("a supervisor's override needs a reason and keeps the computed cost", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.supervisor, NEW_RECEIPT);
  await fillReceiptForm(phone, { 'Declared value (Rp)': '1.500.000' });
  await phone.getSwitch('Insurance').click();
  await phone.getSwitch('Override the shipping cost').click();
  await phone.getField('Shipping cost (Rp)').fill('20.000');
  await phone.getButton('Save').click();
  await expect(phone.getCard('Cost').getByRole('alert')).toHaveText('Required');

  await phone.getField('Reason for the override').fill('Langganan');
  await saveReceipt(phone);

  await expect(phone.getCard('Cost')).toContainText(/Shipping by tariff\s*Rp\s27,000/);
  expect(await listServerReceipts(server, phone)).toMatchObject([
    { shippingCost: 20_000, insuranceCost: 5000, totalCost: 25_000, overrideReason: 'Langganan' },
  ]);
});

test('an agent is offered no override', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, NEW_RECEIPT);

  await expect(phone.getCard('Cost')).toBeVisible();
  await expect(phone.getCard('Cost').getByRole('switch')).toHaveCount(0);
});

test('a tap beside a switch toggles it', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, NEW_RECEIPT);
  const insuranceSwitch = phone.getSwitch('Insurance');
  await insuranceSwitch.hover();
  const { x, y } = await insuranceSwitch.boundingBox();

  await phone.page.mouse.click(x + 20, y - 12);

  await expect(insuranceSwitch).toBeChecked();
});

test("a demoted supervisor's draft saves without its unfinished override", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.supervisor, NEW_RECEIPT);
  await fillReceiptForm(phone);
  await phone.getSwitch('Override the shipping cost').click();
  await expect.poll(() => readDraft(phone)).toMatchObject({ override: { isEnabled: true } });
  await updateUser(server.context, server.jkt.agent, { role: 'supervisor' });
  await updateUser(server.context, server.jkt.supervisor, { role: 'agent' });

  await phone.getRow('New receipt').click();
  await saveReceipt(phone);

  expect(await listServerReceipts(server, phone)).toMatchObject([{ costOverridden: false }]);
});

test('a half-written receipt survives a killed app', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, { ...NEW_RECEIPT, isPersistent: true });
  await selectDestination(phone, 'Kota Bandung');
  await phone.getField('Recipient name').fill('Siti Rah');
  await expect.poll(() => readDraft(phone)).toMatchObject({ recipientName: 'Siti Rah' });

  await phone.restart();
  await phone.openTab('Receipts');
  await phone.getButton('Create').click();

  await expect(phone.getField('Recipient name')).toHaveValue('Siti Rah');
  await expect(phone.getRow('Destination city')).toContainText('Kota Bandung');
});

test('a draft left with Back can be discarded', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, NEW_RECEIPT);
  await phone.getField('Sender name').fill('Budi');
  await phone.getButton('Back').click();
  await phone.openTab('Receipts');
  await phone.getButton('Create').click();
  await expect(phone.getField('Sender name')).toHaveValue('Budi');

  await phone.getButton('Discard and start over').click();

  await expect(phone.getField('Sender name')).toHaveValue('');
});

test("an open edit does not overwrite another phone's edit", async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const otherPhone = await openHeadlessPhone(server.jkt.supervisor);
  const receipt = await createReceipt(otherPhone);
  const phone = await openPhone(server.jkt.agent, { path: `/receipts/${receipt.id}/edit` });
  await phone.getField('Contents').fill('Sepatu');
  await editReceipt(otherPhone, receipt, { description: 'Buku' });
  await expect(phone.getText('Someone else has just changed this receipt.')).toBeVisible();

  await phone.getButton('Save').click();

  await expect(phone.getText('Someone else changed this first.')).toBeVisible();
  await phone.getButton('Start from their version').click();
  await expect(phone.getField('Contents')).toHaveValue('Buku');
});
