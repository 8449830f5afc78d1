import { revokeUserSessions } from '@courier/server/auth/sessions';
import { expect } from 'vitest';
import { injectFault, loseReply } from '../support/network-faults';
import { createReceipt } from '../support/parcel-actions';
import { test } from '../support/server-fixtures';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

test('the app starts offline on the cached profile', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  phone.goOffline();
  await phone.restart();
  expect(phone.account.profile).toMatchObject({ name: 'Ani Jakarta', branch: { code: 'JKT' } });
});

test('a lost refresh reply does not sign the user out', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  server.advanceTime(ACCESS_TOKEN_LIFETIME_MS);
  const removeFault = injectFault(phone, '/auth/refresh', loseReply);
  await phone.sync();
  removeFault();
  await createReceipt(phone);
  expect(phone.syncStatus).toMatchObject({ pendingCount: 0, failedCount: 0, accessProblem: null });
});

test('a revoked session pauses the outbox until the user signs in again', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.courier);
  await revokeUserSessions(server.context.database, server.jkt.courier.id);
  const { id } = await createReceipt(phone);
  expect(phone.syncStatus).toMatchObject({ pendingCount: 1, accessProblem: 'unauthenticated' });
  await phone.signIn(server.jkt.courier);
  expect(await server.findRecord('receipt', id)).toMatchObject({ id });
});

test('signing out reports the unsent work as waiting', async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  phone.goOffline();
  await createReceipt(phone);
  await phone.client.signOut();
  expect(phone.client.session.getState()).toMatchObject({
    status: 'signed_out',
    waitingWork: [{ userName: 'Ani Jakarta', itemCount: 1 }],
  });
});

test("unsent work is sent only under its own user's name", async ({ server, openPhone }) => {
  const phone = await openPhone(server.jkt.agent);
  phone.goOffline();
  const { id } = await createReceipt(phone);
  await phone.client.signOut();
  phone.ports.isConnected.set(true);
  await phone.signIn(server.jkt.supervisor);
  expect(await server.findRecord('receipt', id)).toBeUndefined();
  await phone.signIn(server.jkt.agent);
  expect(await server.findRecord('receipt', id)).toMatchObject({ createdBy: server.jkt.agent.id });
});
