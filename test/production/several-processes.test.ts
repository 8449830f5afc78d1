import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { deliverWithPhoto } from '../support/delivery-actions';
import { createArrivedReceipt, createReceipt } from '../support/parcel-actions';
import { createForegroundPorts, test } from './process-fixtures';
import { createTestBucket, HAS_S3_SERVER } from './test-bucket';

const WITHIN_2_SECONDS = { timeout: 2000, interval: 20 };

const PHOTO_STORES = [
  { name: 'a directory', isAvailable: true, createSettings: () => ({}) },
  { name: 'an S3 bucket', isAvailable: HAS_S3_SERVER, createSettings: createTestBucket },
];

async function downloadPhotoMetadata(phone, photoId) {
  const { remoteUrl: path } = await phone.findRecord('photo', photoId);
  const { body } = await phone.account.api.request({ method: 'GET', path, responseType: 'bytes' });
  return sharp(body).metadata();
}

test('a phone on one process sees a change sent to another within 2 seconds', async ({
  server,
  startProcess,
  openPhone,
}) => {
  const [first, second] = await Promise.all([startProcess(), startProcess()]);
  const reader = await openPhone(server.jkt.courier, createForegroundPorts(second));
  const writer = await openPhone(server.jkt.agent, { apiUrl: first.url });

  const { id } = await createReceipt(writer);
  await expect.poll(() => reader.findRecord('receipt', id), WITHIN_2_SECONDS).toMatchObject({ id });
});

describe.for(PHOTO_STORES)('with photos in $name', ({ isAvailable, createSettings }) => {
  test.runIf(isAvailable)(
    'a phone on one process sees a photo sent to another within 2 seconds',
    async ({ server, startProcess, openPhone }) => {
      const settings = await createSettings();
      const [first, second] = await Promise.all([startProcess(settings), startProcess(settings)]);
      const reader = await openPhone(server.jkt.agent, createForegroundPorts(second));
      const courier = await openPhone(server.bdo.courier, { apiUrl: first.url });
      const receipt = await createArrivedReceipt(reader, await openPhone(server.bdo.agent));

      const photoId = await deliverWithPhoto(courier, receipt);
      await expect
        .poll(() => downloadPhotoMetadata(reader, photoId), WITHIN_2_SECONDS)
        .toMatchObject({ format: 'jpeg', width: 64, height: 48 });
    },
  );
});
