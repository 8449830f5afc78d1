import { createClientLoader } from '@courier/mobile/src/client/client-loader';
import { registerBackgroundSync } from '@courier/mobile/src/platform/background-sync';
import { expect, vi } from 'vitest';
import { createHeldReceipt, createJpeg, recordOutcome } from '../support/delivery-actions';
import { test } from '../support/delivery-fixtures';
import { createReceipt } from '../support/parcel-actions';

const BackgroundTaskResult = { Success: 1, Failed: 2 };

/** Like expo-background-task, it rejects the registration of a task that is not defined. */
function registerTask(loadClient, reportError = vi.fn()) {
  const executors = new Map();
  const registration = {};
  registerBackgroundSync({
    taskManager: { defineTask: (name, executor) => executors.set(name, executor) },
    backgroundTask: {
      BackgroundTaskResult,
      async registerTaskAsync(name, options) {
        if (!executors.has(name)) throw new Error(`Task '${name}' is not defined.`);
        Object.assign(registration, { options, runTask: executors.get(name) });
      },
    },
    loadClient,
    reportError,
  });
  return registration;
}

/** A suspended app receives no connectivity event. */
function reconnectWithoutEvent(phone) {
  phone.ports.isConnected.get = () => true;
}

async function openPhoneWithUnsentReceipt(server, openPhone) {
  const phone = await openPhone(server.jkt.courier);
  phone.goOffline();
  return { phone, receipt: await createReceipt(phone) };
}

test('the task asks for the shortest interval in minutes', () => {
  expect(registerTask(vi.fn()).options).toEqual({ minimumInterval: 15 });
});

test("the task sends work through the app's open client", async ({ server, openPhone }) => {
  const { phone } = await openPhoneWithUnsentReceipt(server, openPhone);
  reconnectWithoutEvent(phone);
  await registerTask(async () => phone.client).runTask();
  expect(await phone.listOutboxItems()).toEqual([]);
});

test('the task sends work after the app was closed', async ({ server, openPhone }) => {
  const { phone, receipt } = await openPhoneWithUnsentReceipt(server, openPhone);
  await phone.client.close();
  reconnectWithoutEvent(phone);
  const loadClient = createClientLoader(phone.ports);
  await registerTask(loadClient).runTask();
  phone.client = await loadClient();
  expect(await server.findRecord('receipt', receipt.id)).toMatchObject({ status: 'created' });
});

test('the task uploads unsent photos', async ({ server, phones }) => {
  const { courier } = phones;
  const receipt = await createHeldReceipt(phones);
  courier.goOffline();
  const [event] = await recordOutcome(courier, [receipt], { jpegs: [await createJpeg()] });
  reconnectWithoutEvent(courier);
  await registerTask(async () => courier.client).runTask();
  expect(await server.findRecord('photo', event.photoIds[0])).toMatchObject({
    receiptId: receipt.id,
  });
});

test('the task fails while the server is unreachable', async ({ server, openPhone }) => {
  const { phone } = await openPhoneWithUnsentReceipt(server, openPhone);
  expect(await registerTask(async () => phone.client).runTask()).toBe(BackgroundTaskResult.Failed);
});

test('the task succeeds while nobody is signed in', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.courier);
  await phone.client.signOut();
  expect(await registerTask(async () => phone.client).runTask()).toBe(BackgroundTaskResult.Success);
});

test('the task reports a client that cannot be opened', async () => {
  const error = new Error('database or disk is full');
  const reportError = vi.fn();
  await registerTask(() => Promise.reject(error), reportError).runTask();
  expect(reportError).toHaveBeenCalledWith(error);
});
