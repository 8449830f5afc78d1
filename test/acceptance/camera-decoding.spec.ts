// expo-camera's own view decodes a video that Chromium plays as its camera.
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import bwipjs from 'bwip-js';
import sharp from 'sharp';
import { createReceipt } from '../support/parcel-actions';
import { expect, test } from './fixtures';

const VIDEO_PATH = join(tmpdir(), `courier-camera-${process.pid}.y4m`);
const FAKE_CAMERA_ARGUMENTS = [
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
];
const WIDTH = 640;
const HEIGHT = 480;
const SYMBOLOGIES = [
  { bcid: 'code128', scale: 3 },
  { bcid: 'qrcode', scale: 5 },
  { bcid: 'code39', scale: 2 },
];

test.afterEach(() => rm(VIDEO_PATH, { force: true }));

/** Returns one YUV 4:2:0 frame with a barcode of `text` on white. */
async function drawVideoFrame(symbology, text) {
  const luma = await sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' },
  })
    .composite([{ input: await bwipjs.toBuffer({ ...symbology, text }) }])
    .extractChannel('red')
    .raw()
    .toBuffer();
  const neutralChroma = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  return Buffer.concat([Buffer.from('FRAME\n'), luma, neutralChroma]);
}

test('the real camera view decodes Code128, QR and Code39', async ({
  server,
  openPhone,
  openHeadlessPhone,
}) => {
  const courier = await openHeadlessPhone(server.jkt.courier);
  const frames = [];
  for (const symbology of SYMBOLOGIES) {
    const { number } = await createReceipt(courier);
    frames.push(await drawVideoFrame(symbology, number));
  }
  await writeFile(VIDEO_PATH, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F1:1 Ip A1:1 C420jpeg\n`,
    ...frames,
  ]);

  const phone = await openPhone(server.jkt.agent, { chromiumArguments: FAKE_CAMERA_ARGUMENTS });
  await phone.page.evaluate(() => window.phone.camera.setBrowserCameraUsed(true));
  await phone.navigate('/scan/receive');

  await expect(phone.page.locator('video')).toBeVisible();
  await expect(phone.getHeading('3 scanned')).toBeVisible({ timeout: 30_000 });
});
