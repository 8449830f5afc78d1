import { checkPhotoStore, createPhotoStore } from '@courier/server/startup/configure-photo-store';
import { describe, expect, test } from 'vitest';
import { createTestBucket, HAS_S3_SERVER } from './test-bucket';

const IMAGE_HASH = 'ab'.repeat(32);

const checkSettings = async (settings) =>
  checkPhotoStore(await createPhotoStore(settings), settings);

test('incomplete S3 settings are refused instead of falling back to the directory', async () => {
  await expect(
    createPhotoStore({ S3_BUCKET: 'photos', PHOTO_DIRECTORY: 'photos' }),
  ).rejects.toThrow('needs all of S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY');
});

describe.runIf(HAS_S3_SERVER)('on an S3 server', () => {
  test('an image is read back byte for byte', async () => {
    const store = await createPhotoStore(await createTestBucket());
    await store.write(IMAGE_HASH, Uint8Array.of(255, 216, 0, 13, 10));
    expect([...(await store.read(IMAGE_HASH))]).toEqual([255, 216, 0, 13, 10]);
  });

  test('a missing image reads as undefined', async () => {
    const store = await createPhotoStore(await createTestBucket());
    expect(await store.read(IMAGE_HASH)).toBeUndefined();
  });

  test('a missing bucket fails the start-up check', async () => {
    const settings = await createTestBucket();
    await expect(
      checkSettings({ ...settings, S3_BUCKET: `${settings.S3_BUCKET}-x` }),
    ).rejects.toThrow('Cannot read S3_BUCKET (NoSuchBucket).');
  });
});
