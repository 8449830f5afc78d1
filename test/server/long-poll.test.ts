import { advanceCursor } from '@courier/domain/sync/protocol';
import { decodeBatch } from '@courier/domain/sync/record-columns';
import { FeedListener } from '@courier/server/feed/feed-listener';
import { expect, onTestFinished, vi } from 'vitest';
import { upsertReceipt } from '../support/api-requests';
import { injectFault, replyAsCaptivePortal } from '../support/network-faults';
import { test } from '../support/server-fixtures';

/** Resolves to the pending `reply` once the server has authenticated the long poll. */
async function openLongPoll(server, user) {
  const sendRequest = await server.createRequester(user);
  const { cursor } = (await sendRequest('GET', '/sync/pull')).body;
  const subscribe = vi.spyOn(FeedListener.prototype, 'subscribe');
  onTestFinished(() => subscribe.mockRestore());
  const callCount = subscribe.mock.calls.length;
  const reply = sendRequest('GET', `/sync/wait?cursor=${cursor}`);
  await expect.poll(() => subscribe.mock.calls.length).toBe(callCount + 1);
  return { reply };
}

const updateUser = (server, { id }, fields) =>
  server.context.database.updateTable('users').set(fields).where('id', '=', id).execute();

const writePaidReceipt = async (server) =>
  upsertReceipt(await server.createRequester(server.jkt.agent));

test('a long poll returns the changed receipt', async ({ server }) => {
  const { reply } = await openLongPoll(server, server.bdo.agent);
  const receipt = await writePaidReceipt(server);
  expect(decodeBatch((await reply).body.page.records)).toEqual({ receipt: [receipt] });
});

test("long polls that wake together get only their own user's records", async ({ server }) => {
  const supervisorPoll = await openLongPoll(server, server.jkt.supervisor);
  const courierPoll = await openLongPoll(server, server.jkt.courier);
  await writePaidReceipt(server);
  expect((await supervisorPoll.reply).body.page.records).toHaveProperty('ledgerEntry');
  expect(Object.keys((await courierPoll.reply).body.page.records)).toEqual(['receipt']);
});

test('a user who is deactivated during a long poll is refused', async ({ server }) => {
  const { reply } = await openLongPoll(server, server.bdo.secondCourier);
  await updateUser(server, server.bdo.secondCourier, { active: false });
  await writePaidReceipt(server);
  expect((await reply).body.code).toBe('account_deactivated');
});

test('a user who is moved during a long poll gets no page', async ({ server }) => {
  const { reply } = await openLongPoll(server, server.bdo.courier);
  await updateUser(server, server.bdo.courier, { branchId: server.sub.id });
  await writePaidReceipt(server);
  expect((await reply).body).toEqual({ hasChanges: true });
});

test('a pull continues where the page of a long poll ends', async ({ server }) => {
  const sendRequest = await server.createRequester(server.bdo.agent);
  const { cursor } = (await sendRequest('GET', '/sync/pull')).body;
  for (let count = 0; count < 21; count++) await writePaidReceipt(server);

  const { page } = (await sendRequest('GET', `/sync/wait?cursor=${cursor}`)).body;
  const nextCursor = advanceCursor(cursor, page.position);
  const nextPage = (await sendRequest('GET', `/sync/pull?cursor=${nextCursor}`)).body;
  expect([page.records.receipt.id.length, page.hasMore]).toEqual([20, true]);
  expect([nextPage.records.receipt.id.length, nextPage.hasMore]).toEqual([1, false]);
});

test('a phone stores the page of a long poll without pulling', async ({ server, openPhone }) => {
  const phone = await openPhone(server.bdo.agent);
  phone.ports.isForeground.set(true);
  await phone.sync();
  injectFault(phone, '/sync/pull', replyAsCaptivePortal);
  const { id } = await writePaidReceipt(server);
  await expect.poll(() => phone.findRecord('receipt', id)).toMatchObject({ id });
});

test.for([
  ['br, gzip', 'gzip'],
  ['gzip;q=0', null],
  ['identity', null],
])(
  'a long poll that accepts %s gets the content encoding %s',
  async ([acceptedEncodings, expectedEncoding], { server }) => {
    const sendRequest = await server.createRequester(server.bdo.agent);
    const { cursor } = (await sendRequest('GET', '/sync/pull')).body;
    const { id } = await writePaidReceipt(server);
    const headers = await server.createAuthorizationHeaders(server.bdo.agent);

    const response = await fetch(`${server.url}/sync/wait?cursor=${cursor}`, {
      headers: { ...headers, 'accept-encoding': acceptedEncodings },
    });

    expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
    expect((await response.json()).page.records.receipt.id).toEqual([id]);
  },
);
