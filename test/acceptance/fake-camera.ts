// Chromium plays a video file as its camera. It opens the file when a page starts the camera.
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';

const VIDEO_PATH = join(tmpdir(), `courier-camera-${process.pid}.y4m`);
const WIDTH = 640;
const HEIGHT = 480;

export const FAKE_CAMERA_ARGUMENTS = [
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
];

/** Returns one YUV 4:2:0 frame with `image` centered on white. */
async function drawVideoFrame(image) {
  const luma = await sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' },
  })
    .composite([{ input: image }])
    .extractChannel('red')
    .raw()
    .toBuffer();
  const neutralChroma = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  return Buffer.concat([Buffer.from('FRAME\n'), luma, neutralChroma]);
}

/** Writes a video that shows each of `images` for one second. */
export async function writeCameraVideo(images) {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F1:1 Ip A1:1 C420jpeg\n`;
  await writeFile(VIDEO_PATH, [header, ...(await Promise.all(images.map(drawVideoFrame)))]);
}

export function deleteCameraVideo() {
  return rm(VIDEO_PATH, { force: true });
}
