import { createHash } from 'node:crypto';
import { createPhotoCompressor } from '@courier/mobile/src/platform/photo-compressor';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage } from '../support/delivery-actions';

/** Runs the adapter on the interface of expo-image-manipulator, with sharp as the JPEG encoder. */
async function compressImage(image) {
  const { data, info } = await image.jpeg({ quality: 95 }).toBuffer({ resolveWithObject: true });
  const cache = new Map([['camera.jpg', data]]);
  let unreleasedCount = 0;

  function createSharedObject(methods) {
    unreleasedCount += 1;
    return { ...methods, release: () => (unreleasedCount -= 1) };
  }

  function manipulate(sourceUri) {
    const pipeline = sharp(cache.get(sourceUri));
    async function saveAsync({ format, compress }) {
      const uri = `manipulated-${compress}.jpg`;
      cache.set(uri, await pipeline.toFormat(format, { quality: compress * 100 }).toBuffer());
      return { uri };
    }
    return createSharedObject({
      resize(size) {
        pipeline.resize(size);
        return this;
      },
      renderAsync: async () => createSharedObject({ saveAsync }),
    });
  }

  const compressPhoto = createPhotoCompressor(
    { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } },
    { read: async (uri) => cache.get(uri), delete: (uri) => cache.delete(uri) },
  );
  const jpeg = await compressPhoto({ uri: 'camera.jpg', width: info.width, height: info.height });
  const { width, height } = await sharp(jpeg).metadata();
  return {
    kilobytes: jpeg.length / 1024,
    width,
    height,
    cacheFileCount: cache.size,
    unreleasedCount,
  };
}

/** Deterministic noise, which compresses worse than any real scene. */
function createNoiseImage(width, height) {
  const pixels = createHash('shake128', { outputLength: width * height * 3 }).digest();
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

test('a portrait picture shrinks to 1280 pixels on its longer edge', async () => {
  const result = await compressImage(createImage({ width: 3000, height: 4000 }));
  expect(result).toMatchObject({ width: 960, height: 1280 });
});

test('a small picture is not enlarged', async () => {
  const result = await compressImage(createImage({ width: 640, height: 480 }));
  expect(result).toMatchObject({ width: 640, height: 480 });
});

test('a picture full of detail still ends at about 200 KB', async () => {
  const { kilobytes } = await compressImage(createNoiseImage(1600, 1200));
  expect(kilobytes).toBeGreaterThan(100);
  expect(kilobytes).toBeLessThanOrEqual(220);
});

test('no cache file or native image is left behind', async () => {
  const result = await compressImage(createNoiseImage(1600, 1200));
  expect(result).toMatchObject({ cacheFileCount: 0, unreleasedCount: 0 });
});
