import { createReceipt } from '../support/parcel-actions';
import { expect, test } from './fixtures';
import { pairPrinter, readPrintedSheets } from './printer-actions';
import { fillReceiptForm, getStatusLine, selectDestination } from './receipt-form-actions';

const NEW_RECEIPT = { path: '/receipts/new' };
const TRACKING_KEY = '7d444840-9dc0-41d1-b245-5ffdce74fad2';

async function pasteRecipient(phone, message) {
  await phone.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.page.evaluate((text) => navigator.clipboard.writeText(text), message);
  await phone.getButton('Paste recipient').click();
}

async function tapAndType(phone, label, text) {
  await phone.getField(label).click();
  await phone.page.keyboard.type(text);
}

test('a saved and printed receipt between known customers takes at most 10 taps and 15 characters', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  await createReceipt(await openHeadlessPhone(server.jkt.supervisor));
  const phone = await openPhone(server.jkt.agent);
  await pairPrinter(phone);
  await phone.navigate('/');
  const counts = await phone.startCountingInput();

  await phone.openTab('Receipts');
  await phone.getButton('Create').click();
  await tapAndType(phone, 'Sender phone', '0001');
  await phone.getRow('Budi Santoso 081200000001').click();
  await tapAndType(phone, 'Recipient name', 'sit');
  await phone.getRow('Siti Rahayu 081300000002').click();
  await tapAndType(phone, 'Contents', 'Baju');
  await tapAndType(phone, 'Weight (kg)', '1,5');
  await phone.getOption('Small').click();
  await phone.getButton('Save and print').click();

  const [label, printedReceipt] = await readPrintedSheets(phone, 2);
  expect(label.join(' ')).toMatch(/Siti Rahayu.*Jl\. Dago No\. 112/);
  expect(printedReceipt.join(' ')).toMatch(/Budi Santoso.*Rp 18,000/);
  const { tapCount, characterCount } = await counts.jsonValue();
  expect(tapCount).toBeLessThanOrEqual(10);
  expect(characterCount).toBeLessThanOrEqual(15);
});

test('a size preset prices both services, each with its days', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, NEW_RECEIPT);
  await selectDestination(phone, 'Kota Bandung');
  await phone.getField('Weight (kg)').fill('1');

  await phone.getOption('Large').click();

  await expect(phone.getField('Length (cm)')).toHaveValue('40');
  await expect(phone.getOption('Regular')).toContainText('2 days · Rp 54,000');
  await expect(phone.getOption('Express')).toContainText('1 day · Rp 90,000');
});

test('Paste fills the recipient and offers the candidates for an ambiguous city', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, NEW_RECEIPT);

  await pasteRecipient(phone, 'Wulan Sari\n+62 812-9999-0001\nJl. Kenanga 4, Bandung 40111');

  await expect(phone.getField('Recipient name')).toHaveValue('Wulan Sari');
  await expect(phone.getField('Recipient phone')).toHaveValue('081299990001');
  await expect(phone.getField('Recipient address')).toHaveValue('Jl. Kenanga 4, Bandung');
  await expect(phone.getField('Postal code (optional)')).toHaveValue('40111');
  await expect(phone.getButton('Kabupaten Bandung')).toBeVisible();
  await phone.getButton('Kota Bandung').click();
  await expect(phone.getRow('Destination city')).toContainText('Kota Bandung');
});

test('Undo restores what Paste replaced', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent, NEW_RECEIPT);
  await phone.getField('Recipient name').fill('Siti');
  await pasteRecipient(phone, 'Nama: Wulan');

  await phone.getButton('Undo').click();

  await expect(phone.getField('Recipient name')).toHaveValue('Siti');
});

test('Paste says why it cannot use the copied text, and changes nothing', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, NEW_RECEIPT);
  await phone.getField('Recipient name').fill('Siti');

  for (const [message, expectedNotice] of [
    [' ', "Copy the customer's message first, then tap Paste."],
    ['Masih ada kak?', 'The copied text has no name, phone or address.'],
    ['x'.repeat(3001), 'The copied text is over 3,000 characters. Copy only the address.'],
  ]) {
    await pasteRecipient(phone, message);
    await expect(phone.getText(expectedNotice)).toBeVisible();
  }
  await expect(phone.getField('Recipient name')).toHaveValue('Siti');
});

test('Another from this sender keeps the sender and nothing else', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, NEW_RECEIPT);
  await fillReceiptForm(phone);
  await phone.getButton('Save').click();
  await expect(getStatusLine(phone)).toContainText('Created');

  await phone.getRow('Another from this sender').click();

  await expect(phone.getField('Sender name')).toHaveValue('Budi Santoso');
  await expect(phone.getField('Sender phone')).toHaveValue('081200000001');
  await expect(phone.getField('Recipient name')).toHaveValue('');
  await expect(phone.getField('Weight (kg)')).toHaveValue('');
});

for (const [party, expectedPhone] of [
  ['Sender', '6281200000001'],
  ['Recipient', '6281300000002'],
]) {
  test(`Send by WhatsApp opens a message with the tracking link for the ${party}`, async ({
    server,
    openPhone,
    openHeadlessPhone,
  }) => {
    const agentPhone = await openHeadlessPhone(server.jkt.agent);
    const receipt = await createReceipt(
      agentPhone,
      { senderName: 'Budi & Co #1' },
      { trackingKey: TRACKING_KEY },
    );
    const phone = await openPhone(server.jkt.agent, { path: `/receipts/${receipt.id}` });

    await phone.getRow('Send by WhatsApp').click();
    await phone.getOption(party).click();

    const [link] = await phone.listOpenedLinks();
    const url = new URL(link);
    expect(url.origin + url.pathname).toBe(`https://wa.me/${expectedPhone}`);
    expect(url.searchParams.get('text')).toContain('Budi & Co #1');
    expect(url.searchParams.get('text')).toContain(`/track/WBJKT000000015?key=${TRACKING_KEY}`);
  });
}
