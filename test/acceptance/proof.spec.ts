import { createHeldReceipt, createJpeg, recordOutcome } from '../support/delivery-actions';
import { injectFault, replyWithStatus } from '../support/network-faults';
import { addPhoto, getLatestEvent, saveAsSelf, test as deliveryTest } from './delivery-fixtures';
import { expect } from './fixtures';
import { takeSharedFile } from './share-actions';

const test = deliveryTest.extend({
  receipt: async ({ phones }, provide) => provide(await createHeldReceipt(phones)),
  /** The holder's phone on the detail of `receipt`. */
  phone: async ({ server, receipt, openPhone }, provide) =>
    provide(await openPhone(server.bdo.courier, { path: `/receipts/${receipt.id}` })),
});

/** Draws one line across the middle half of the pad. */
async function addSignature(phone) {
  const { page } = phone;
  await phone.getButton('Signature').click();
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.move(x + width * 0.25, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.75, y + height / 2);
  await page.mouse.up();
  await phone.getButton('Done').click();
}

function waitForPosition(phone) {
  return phone.getText('Saved with the time and location (±12 m)').waitFor();
}

test('a finger signature appears on the timeline as it was drawn', async ({ phone }) => {
  await phone.getButton('Delivered').click();
  await addSignature(phone);
  await saveAsSelf(phone);

  const signature = getLatestEvent(phone).getByRole('img', { name: 'Signature' });
  await expect(signature.locator('path')).toHaveAttribute('d', /^M150 15\dl0 0 300 0$/);
});

test('an outcome keeps the position and its accuracy', async ({ phone }) => {
  await phone.getButton('Failed attempt').click();
  await phone.getOption('Recipient absent').click();
  await waitForPosition(phone);
  await phone.getButton('Save').click();

  await phone.getButton('Location (±12 m)').click();
  expect(await phone.listOpenedLinks()).toEqual([
    'https://www.google.com/maps/search/?api=1&query=-6.88512%2C107.61364',
  ]);
});

test('the position is watched only while the form is open', async ({ phone }) => {
  const countWatches = () => phone.page.evaluate(() => window.phone.location.countWatches());
  await phone.getButton('Delivered').click();
  await expect.poll(countWatches).toBe(1);
  await phone.getButton('Back').click();
  await expect.poll(countWatches).toBe(0);
});

for (const [condition, disableLocation] of Object.entries({
  'while no position arrives': () => window.phone.location.setSignal(false),
  'without the location permission': () => window.phone.location.setPermitted(false),
})) {
  test(`a delivery is saved ${condition}`, async ({ phone }) => {
    await phone.page.evaluate(disableLocation);
    await phone.getButton('Delivered').click();
    await saveAsSelf(phone);
    await expect(getLatestEvent(phone)).toHaveText(/^Delivered.*Siti Rahayu \(Self\)$/);
  });
}

test('the proof-of-delivery PDF is shared offline with all of the proof', async ({
  phone,
  receipt,
}) => {
  await phone.goOffline();
  await phone.getButton('Delivered').click();
  await phone.getOption('Security').click();
  await phone.getField('Received by').fill('Pak <b>Joko</b>');
  await addPhoto(phone);
  await addSignature(phone);
  await waitForPosition(phone);
  await phone.getButton('Save').click();

  await phone.getButton('Share proof of delivery').click();
  const document = phone.page.frameLocator('iframe[title="Document"]');
  await expect(document.locator('p')).toContainText([
    'Received by Pak <b>Joko</b>',
    'Relation Security',
    /^Time \d+ \w+ \d{4}, \d\d:\d\d WIB$/,
    'Place Jl. Dago No. 112, Coblong, Kota Bandung',
    'Phone location -6.88512, 107.61364 (±12 m)',
    'Handed over by Kurnia Bandung, Bandung',
  ]);
  const countDecodedImages = () =>
    document
      .locator('img')
      .evaluateAll((images) => images.filter((image) => image.naturalWidth).length);
  await expect.poll(countDecodedImages).toBe(2);
  expect((await takeSharedFile(phone)).name).toBe(`Proof-of-delivery-${receipt.number}.pdf`);
});

test('a PDF that lacks a photo says so', async ({ server, phones, receipt, openPhone }) => {
  injectFault(phones.courier, '/photos', replyWithStatus(503, 'server_error'));
  await recordOutcome(phones.courier, [receipt], { jpegs: [await createJpeg()] });
  const phone = await openPhone(server.jkt.agent, { path: `/receipts/${receipt.id}` });

  await phone.getButton('Share proof of delivery').click();
  await phone.getDialogButton('Share anyway').click();
  expect((await takeSharedFile(phone)).bytes.toString()).toContain('Photos not included');
});
