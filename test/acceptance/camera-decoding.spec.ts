// expo-camera's own view decodes a video that Chromium plays as its camera.
import bwipjs from 'bwip-js';
import { createReceipt } from '../support/parcel-actions';
import { deleteCameraVideo, writeCameraVideo } from './fake-camera';
import { expect, test } from './fixtures';

const SYMBOLOGIES = [
  { bcid: 'code128', scale: 3 },
  { bcid: 'qrcode', scale: 5 },
  { bcid: 'code39', scale: 2 },
];

test.afterEach(deleteCameraVideo);

test('the real camera view decodes Code128, QR and Code39', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const courier = await openHeadlessPhone(server.jkt.courier);
  const images = [];
  for (const symbology of SYMBOLOGIES) {
    const { number } = await createReceipt(courier);
    images.push(await bwipjs.toBuffer({ ...symbology, text: number }));
  }
  await writeCameraVideo(images);

  const phone = await openPhone(server.jkt.agent);
  await phone.page.evaluate(() => window.phone.camera.setBrowserCameraUsed(true));
  await phone.navigate('/scan/receive');

  await expect(phone.page.locator('video')).toBeVisible();
  await expect(phone.getHeading('3 scanned')).toBeVisible({ timeout: 30_000 });
});
