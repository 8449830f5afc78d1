import { dismissMissingUpload, PHOTO_UPLOADS } from '@courier/client/photos/upload-queue';
import { describe, expect, vi } from 'vitest';
import {
  createHeldReceipt,
  createJpeg,
  recordOutcome,
  recordPhotoOutcome,
  uploadPhotos,
} from '../support/delivery-actions';
import { test as deliveryTest } from '../support/delivery-fixtures';
import {
  injectFault,
  loseReply,
  replyWithServerError,
  replyWithStatus,
  RETRY_DELAYS_MS,
} from '../support/network-faults';

const test = deliveryTest
  .extend('courier', ({ phones }) => phones.courier)
  .extend('receipt', ({ phones }) => createHeldReceipt(phones));

function listUploads(courier) {
  return courier.account.database.read(PHOTO_UPLOADS);
}

async function advanceTime(courier, durationMs) {
  courier.ports.clock.advance(durationMs);
  await uploadPhotos(courier);
}

test('a photo reaches the origin branch', async ({ phones, courier, receipt }) => {
  const photoId = await recordPhotoOutcome(courier, [receipt]);
  await phones.origin.sync();
  expect(await phones.origin.findRecord('photo', photoId)).toMatchObject({ receiptId: receipt.id });
});

test('an image that two parcels share is sent once', async ({ phones, courier, receipt }) => {
  const sendUpload = vi.fn((sendRequest) => sendRequest());
  injectFault(courier, '/photos', sendUpload);
  await recordPhotoOutcome(courier, [receipt, await createHeldReceipt(phones)]);
  expect(sendUpload).toHaveBeenCalledTimes(1);
  expect(await listUploads(courier)).toEqual([]);
});

test('a stalled upload delays no later status', async ({ server, phones, courier, receipt }) => {
  let resumeUpload;
  const resumed = new Promise((resolve) => (resumeUpload = resolve));
  injectFault(courier, '/photos', (sendRequest) => resumed.then(sendRequest));
  await recordOutcome(courier, [receipt], { jpegs: [await createJpeg()] });

  const nextReceipt = await createHeldReceipt(phones);
  await recordOutcome(courier, [nextReceipt]);
  const { status } = await server.findRecord('receipt', nextReceipt.id);
  resumeUpload();
  expect(status).toBe('delivered');
});

test('a photo waits while its outcome is in the outbox', async ({ courier, receipt }) => {
  injectFault(courier, '/sync/push', replyWithServerError);
  await recordPhotoOutcome(courier, [receipt]);
  expect(await listUploads(courier)).toMatchObject([
    { state: 'pending', isHeld: true, attempts: 0 },
  ]);
});

test('an outcome that the phone refuses queues no photo', async ({ courier, receipt }) => {
  const options = { jpegs: [await createJpeg()], fields: { kind: 'returned' } };
  await expect(recordOutcome(courier, [receipt], options)).rejects.toThrow('illegal_step');
  expect(await listUploads(courier)).toEqual([]);
});

describe('a photo taken offline', () => {
  test('counts as unsent work beside its outcome', async ({ courier, receipt }) => {
    courier.goOffline();
    await recordPhotoOutcome(courier, [receipt]);
    expect(courier.syncStatus.pendingCount).toBe(2);
  });

  test('uploads after a restart', async ({ server, courier, receipt }) => {
    courier.goOffline();
    const photoId = await recordPhotoOutcome(courier, [receipt]);
    await courier.restart();
    await courier.goOnline();
    await expect.poll(() => server.findRecord('photo', photoId)).toBeDefined();
  });

  test('is waiting work after sign-out', async ({ courier, receipt }) => {
    courier.goOffline();
    await recordPhotoOutcome(courier, [receipt]);
    await courier.client.signOut();
    expect(courier.client.session.getState().waitingWork).toMatchObject([{ itemCount: 2 }]);
  });

  test("outlasts another user's session", async ({ server, courier, receipt }) => {
    courier.goOffline();
    const photoId = await recordPhotoOutcome(courier, [receipt]);
    await courier.client.signOut();
    courier.ports.isConnected.set(true);
    await courier.signIn(server.bdo.secondCourier);
    await courier.signIn(server.bdo.courier);
    await uploadPhotos(courier);
    expect(await server.findRecord('photo', photoId)).toBeDefined();
  });
});

describe('a failed upload', () => {
  test('waits 30 seconds, 2 minutes, 10 minutes and 10 minutes', async ({ courier, receipt }) => {
    const sendUpload = vi.fn(replyWithServerError);
    injectFault(courier, '/photos', sendUpload);
    await recordPhotoOutcome(courier, [receipt]);
    for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
      await advanceTime(courier, delayMs - 1);
      expect(sendUpload).toHaveBeenCalledTimes(index + 1);
      await advanceTime(courier, 1);
      expect(sendUpload).toHaveBeenCalledTimes(index + 2);
    }
  });

  test('is retried by its own timer after a lost reply', async ({ courier, receipt }) => {
    const removeFault = injectFault(courier, '/photos', loseReply);
    await recordPhotoOutcome(courier, [receipt]);
    removeFault();
    courier.ports.clock.advance(30_000);
    await expect.poll(() => listUploads(courier)).toEqual([]);
  });

  test('spends no attempts while offline', async ({ courier, receipt }) => {
    injectFault(courier, '/photos', replyWithServerError);
    await recordPhotoOutcome(courier, [receipt]);
    courier.goOffline();
    for (const delayMs of RETRY_DELAYS_MS) await advanceTime(courier, delayMs);
    expect(await listUploads(courier)).toMatchObject([{ state: 'pending', attempts: 1 }]);
  });

  test('counts as failed after five attempts, until Sync now', async ({ courier, receipt }) => {
    const removeFault = injectFault(courier, '/photos', replyWithServerError);
    await recordPhotoOutcome(courier, [receipt]);
    for (const delayMs of RETRY_DELAYS_MS) await advanceTime(courier, delayMs);
    expect(courier.syncStatus).toMatchObject({ pendingCount: 0, failedCount: 1 });

    removeFault();
    await courier.account.syncNow();
    await uploadPhotos(courier);
    expect(courier.syncStatus).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });

  test('is retried when the server does not have its outcome', async ({ courier, receipt }) => {
    injectFault(courier, '/photos', replyWithStatus(404, 'not_found'));
    await recordPhotoOutcome(courier, [receipt]);
    expect(await listUploads(courier)).toMatchObject([{ state: 'pending', attempts: 1 }]);
  });

  test('is sent by Retry after a refusal', async ({ server, courier, receipt }) => {
    const removeFault = injectFault(courier, '/photos', replyWithStatus(403, 'not_permitted'));
    const photoId = await recordPhotoOutcome(courier, [receipt]);
    removeFault();
    const [upload] = await listUploads(courier);
    await courier.account.photoUploader.retry(upload);
    await uploadPhotos(courier);
    expect(await server.findRecord('photo', photoId)).toBeDefined();
  });

  test('cannot be dismissed while its file exists', async ({ courier, receipt }) => {
    injectFault(courier, '/photos', replyWithStatus(403, 'not_permitted'));
    await recordPhotoOutcome(courier, [receipt]);
    const [upload] = await listUploads(courier);
    await courier.account.database.write((transaction) =>
      dismissMissingUpload(transaction, upload),
    );
    expect(await listUploads(courier)).toMatchObject([{ state: 'refused' }]);
  });

  test('reports a file that no longer exists', async ({ courier, receipt }) => {
    courier.goOffline();
    await recordPhotoOutcome(courier, [receipt]);
    const [{ path }] = await listUploads(courier);
    await courier.ports.files.delete(path);
    await courier.goOnline();
    await uploadPhotos(courier);
    expect(await listUploads(courier)).toMatchObject([{ lastError: { kind: 'file_missing' } }]);
  });
});
