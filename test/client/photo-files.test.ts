import { requeueUploadedPhotos } from '@courier/client/photos/upload-queue';
import { DAY_MS } from '@courier/domain/time/branch-time';
import { expect, vi } from 'vitest';
import {
  createHeldReceipt,
  createJpeg,
  recordPhotoOutcome,
  uploadPhotos,
} from '../support/delivery-actions';
import { test } from '../support/delivery-fixtures';
import { injectFault, replyWithServerError } from '../support/network-faults';

async function createPhotoDelivery(phones) {
  return recordPhotoOutcome(phones.courier, [await createHeldReceipt(phones)]);
}

async function countFiles(phone) {
  await phone.account.photoFiles.waitUntilIdle();
  return (await phone.ports.files.list(`photos/${phone.account.actor.id}`)).length;
}

test('a draft that no outcome uses is deleted at the next start', async ({
  phones: { courier },
}) => {
  await courier.account.photoFiles.saveDraft(await createJpeg());
  await courier.restart();
  expect(await countFiles(courier)).toBe(0);
});

test('a sync keeps the draft of an open form', async ({ server, phones: { courier } }) => {
  await courier.account.photoFiles.saveDraft(await createJpeg());
  server.advanceTime(8 * DAY_MS);
  await courier.sync();
  expect(await countFiles(courier)).toBe(1);
});

test('an uploaded image is kept for seven days', async ({ server, phones }) => {
  await createPhotoDelivery(phones);
  server.advanceTime(7 * DAY_MS - 60_000);
  await phones.courier.sync();
  expect(await countFiles(phones.courier)).toBe(1);

  server.advanceTime(120_000);
  await phones.courier.sync();
  expect(await countFiles(phones.courier)).toBe(0);
});

test('an unsent image is kept past seven days', async ({ server, phones }) => {
  injectFault(phones.courier, '/photos', replyWithServerError);
  await createPhotoDelivery(phones);
  server.advanceTime(30 * DAY_MS);
  await phones.courier.restart();
  await phones.courier.sync();
  expect(await countFiles(phones.courier)).toBe(1);
});

test('a kept image can be sent again', async ({ phones }) => {
  await createPhotoDelivery(phones);
  const sendUpload = vi.fn((sendRequest) => sendRequest());
  injectFault(phones.courier, '/photos', sendUpload);
  await phones.courier.account.database.write(requeueUploadedPhotos);
  await uploadPhotos(phones.courier);
  expect(sendUpload).toHaveResolvedWith(expect.objectContaining({ status: 200 }));
});

test('a downloaded image stays available offline', async ({ phones }) => {
  const photoId = await createPhotoDelivery(phones);
  await phones.agent.sync();
  const uri = await phones.agent.account.photoFiles.loadUri(photoId);
  phones.agent.goOffline();
  await phones.agent.restart();
  expect(uri).toMatch(/\.jpg$/);
  expect(await phones.agent.account.photoFiles.loadUri(photoId)).toBe(uri);
});

test('an image downloads although the phone has no record of it', async ({ phones }) => {
  const photoId = await createPhotoDelivery(phones);
  expect(await phones.agent.findRecord('photo', photoId)).toBeNull();

  expect(await phones.agent.account.photoFiles.loadUri(photoId)).toMatch(/\.jpg$/);
});

test('an image without a record is downloaded once', async ({ phones }) => {
  const photoId = await createPhotoDelivery(phones);
  await phones.agent.account.photoFiles.loadUri(photoId);

  phones.agent.goOffline();

  expect(await phones.agent.account.photoFiles.loadUri(photoId)).toMatch(/\.jpg$/);
});
