import { watchSyncFailures } from '@courier/client/sync/failure-reports';
import { describe, expect, vi } from 'vitest';
import { createManualClock } from '../support/clocks';
import {
  injectFault,
  loseReply,
  replyAsCaptivePortal,
  replyWithServerError,
  replyWithStatus,
  RETRY_DELAYS_MS,
} from '../support/network-faults';
import { createReceipt, submitStep } from '../support/parcel-actions';
import { test as serverTest } from '../support/server-fixtures';

const test = serverTest.extend('phone', ({ server, openPhone }) =>
  openPhone(server.jkt.agent, { clock: createManualClock() }),
);

async function advanceTime(phone, durationMs) {
  phone.ports.clock.advance(durationMs);
  await phone.sync();
}

async function createExhaustedItem(phone) {
  const removeFault = injectFault(phone, '/sync/push', replyWithServerError);
  await createReceipt(phone);
  for (const delayMs of RETRY_DELAYS_MS) await advanceTime(phone, delayMs);
  removeFault();
}

test('retries wait 30 seconds, 2 minutes, 10 minutes and 10 minutes', async ({ phone }) => {
  const push = vi.fn(replyWithServerError);
  injectFault(phone, '/sync/push', push);
  await createReceipt(phone);
  for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
    await advanceTime(phone, delayMs - 1);
    expect(push).toHaveBeenCalledTimes(index + 1);
    await advanceTime(phone, 1);
    expect(push).toHaveBeenCalledTimes(index + 2);
  }
});

describe('an item that failed five times', () => {
  test('is kept and not sent again by the timer', async ({ phone }) => {
    await createExhaustedItem(phone);
    await advanceTime(phone, 3_600_000);
    expect(await phone.listOutboxItems()).toMatchObject([{ state: 'exhausted', attempts: 5 }]);
  });

  test('is reported with its reason', async ({ phone }) => {
    const reportedErrors = [];
    watchSyncFailures(phone.account, (error) => reportedErrors.push(error));
    await createExhaustedItem(phone);
    await expect.poll(() => reportedErrors).toMatchObject([{ code: 'sync_server_error' }]);
  });

  test('is sent by Sync now', async ({ phone }) => {
    await createExhaustedItem(phone);
    await phone.account.syncNow();
    expect(await phone.listOutboxItems()).toEqual([]);
  });

  test('is sent when the server becomes reachable again', async ({ phone }) => {
    await createExhaustedItem(phone);
    const removeFault = injectFault(phone, '/sync/pull', loseReply);
    await phone.sync();
    removeFault();
    await phone.sync();
    expect(await phone.listOutboxItems()).toEqual([]);
  });
});

test('time offline spends no attempts', async ({ phone }) => {
  phone.goOffline();
  await createReceipt(phone);
  await advanceTime(phone, 86_400_000);
  expect(await phone.listOutboxItems()).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

test.for([
  ['a 408', replyWithStatus(408, 'invalid_input')],
  ['a 429', replyWithStatus(429, 'rate_limited')],
  ['a captive portal page', replyAsCaptivePortal],
  [
    "a proxy's 403",
    () => Response.json({ code: 'not_permitted', message: 'Blocked' }, { status: 403 }),
  ],
])('%s is retried', async ([, fault], { phone }) => {
  injectFault(phone, '/sync/push', fault);
  await createReceipt(phone);
  expect(await phone.listOutboxItems()).toMatchObject([{ state: 'pending', attempts: 1 }]);
});

test('an item being retried holds back only the items on its records', async ({ phone }) => {
  const removeFault = injectFault(phone, '/sync/push', replyWithServerError);
  const delayedReceipt = await createReceipt(phone);
  removeFault();
  await submitStep(phone, 'receipt.receive', delayedReceipt);
  await createReceipt(phone);
  expect((await phone.listOutboxItems()).map(({ entityId }) => entityId)).toEqual([
    delayedReceipt.id,
    delayedReceipt.id,
  ]);
});

test('a phone does not pull while a sent command has no answer', async ({ phone }) => {
  const pull = vi.fn((sendRequest) => sendRequest());
  injectFault(phone, '/sync/push', loseReply);
  injectFault(phone, '/sync/pull', pull);
  await createReceipt(phone);
  await phone.sync();
  expect(pull).not.toHaveBeenCalled();
});

test.for([
  ['reconnecting', ({ isConnected }) => [false, true].forEach(isConnected.set)],
  ['entering the foreground', ({ isForeground }) => [true, false].forEach(isForeground.set)],
  ['five minutes', ({ clock }) => clock.advance(300_000)],
])('a sync follows %s', async ([, trigger], { phone, server, openPhone }) => {
  const { id } = await createReceipt(await openPhone(server.jkt.courier));
  expect(await phone.findRecord('receipt', id)).toBeNull();
  trigger(phone.ports);
  await expect.poll(() => phone.findRecord('receipt', id)).toMatchObject({ id });
});
