import {
  createHeldReceipt,
  createJpeg,
  recordOutcome,
  uploadPhotos,
} from '../support/delivery-actions';
import { injectFault, replyWithStatus } from '../support/network-faults';
import { addPhoto, getPhotoWidth, saveAsSelf, test } from './delivery-fixtures';
import { expect } from './fixtures';

test('an outcome takes at most three photos', async ({ server, phones, openPhone }) => {
  await createHeldReceipt(phones);
  const phone = await openPhone(server.bdo.courier);
  await phone.getButton('Deliver to Siti Rahayu').click();

  for (let index = 0; index < 3; index++) await addPhoto(phone);
  await expect(phone.getButton('Photo 3')).toBeVisible();
  await expect(phone.getButton('Add photo')).toBeHidden();

  await phone.getButton('Photo 2').click();
  await phone.getButton('Remove photo').click();
  await expect(phone.getButton(/^Photo \d$/)).toHaveCount(2);
  await expect(phone.getButton('Add photo')).toBeVisible();
});

test('a photo that parcels share opens from each of them at the origin', async ({
  server,
  phones,
  openPhone,
}) => {
  const receipts = [await createHeldReceipt(phones), await createHeldReceipt(phones)];
  await recordOutcome(phones.courier, receipts, { jpegs: [await createJpeg()] });
  await uploadPhotos(phones.courier);
  const phone = await openPhone(server.jkt.agent);

  for (const { id } of receipts) {
    await phone.navigate(`/receipts/${id}`);
    await phone.getButton('Photo 1').click();
    await expect(phone.page.getByRole('dialog').locator('img')).toHaveJSProperty(
      'naturalWidth',
      64,
    );
    await phone.getButton('Close').click();
    await phone.getButton('Back').click();
  }
});

test('another phone shows a photo within 2 seconds of its upload', async ({
  server,
  phones,
  openPhone,
}) => {
  const receipt = await createHeldReceipt(phones);
  const removeFault = injectFault(phones.courier, '/photos', replyWithStatus(503, 'server_error'));
  await recordOutcome(phones.courier, [receipt], { jpegs: [await createJpeg()] });
  const phone = await openPhone(server.bdo.agent, { path: `/receipts/${receipt.id}` });
  await expect(phone.getText('Not uploaded yet')).toBeVisible();

  removeFault();
  await phones.courier.account.syncNow();
  await uploadPhotos(phones.courier);
  await expect.poll(() => getPhotoWidth(phone), { timeout: 2000 }).toBe(64);
});

test('a delivery is saved without the camera permission', async ({ server, phones, openPhone }) => {
  await createHeldReceipt(phones);
  const phone = await openPhone(server.bdo.courier);
  await phone.setCameraPermitted(false);
  await phone.getButton('Deliver to Siti Rahayu').click();

  await phone.getButton('Add photo').click();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await phone.getButton('Close').click();
  await saveAsSelf(phone);
  await expect(phone.getText('Delivery saved')).toBeVisible();
});

test('a refused photo is recovered from the sync log', async ({ server, phones, openPhone }) => {
  const { number } = await createHeldReceipt(phones);
  const phone = await openPhone(server.bdo.courier);
  await phone.page.route(/\/photos\?/, (route) => route.continue({ postData: 'damaged' }), {
    times: 1,
  });
  await phone.getButton('Deliver to Siti Rahayu').click();
  await addPhoto(phone);
  await saveAsSelf(phone);

  await phone.getRow('1 failed').click();
  await expect(phone.getCard('Photos (1)')).toContainText(number);
  await expect(phone.getText('The photo arrived damaged.')).toBeVisible();
  await phone.getButton('Retry').click();
  await expect(phone.getHeading('Nothing to send')).toBeVisible();
});
