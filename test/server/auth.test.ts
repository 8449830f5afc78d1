import { DAY_MS } from '@courier/domain/time/branch-time';
import { expect } from 'vitest';
import { test } from '../support/server-fixtures';

const EMAIL = 'agent.jkt@example.com';

const refreshTokens = (server, { body }) =>
  server.sendRequest('POST', '/auth/refresh', { refreshToken: body.refreshToken });
const getAccessStatus = async (server, { body }) =>
  (await server.sendRequest('GET', '/receipts', undefined, body.accessToken)).status;

test('sign-in ignores the case and padding of the email and returns the profile', async ({
  server,
}) => {
  const { body } = await server.signIn(' Agent.JKT@example.com ');
  expect(body.profile).toMatchObject({
    role: 'agent',
    branchId: server.jkt.id,
    branch: { code: 'JKT' },
  });
});

test('an unknown email and a wrong password get the same reply', async ({ server }) => {
  const expected = {
    status: 401,
    body: { code: 'invalid_credentials', message: 'The email or password is wrong.' },
  };
  expect(await server.signIn('nobody@example.com')).toEqual(expected);
  expect(await server.signIn(EMAIL, 'wrong')).toEqual(expected);
});

test('ten wrong passwords block sign-in for 15 minutes', async ({ server }) => {
  const email = 'agent.sub@example.com';
  for (let attempt = 0; attempt < 10; attempt++) await server.signIn(email, 'wrong');
  expect((await server.signIn(email)).status).toBe(429);
  server.advanceTime(15 * 60_000);
  expect((await server.signIn(email)).status).toBe(200);
});

test('an access token expires after 15 minutes', async ({ server }) => {
  const session = await server.signIn(EMAIL);
  server.advanceTime(14 * 60_000);
  expect(await getAccessStatus(server, session)).toBe(200);
  server.advanceTime(60_000);
  expect(await getAccessStatus(server, session)).toBe(401);
});

test('a refresh token stays valid until its successor is used', async ({ server }) => {
  const session = await server.signIn(EMAIL);
  await refreshTokens(server, session);
  expect(await getAccessStatus(server, await refreshTokens(server, session))).toBe(200);
});

test('reusing a refresh token after its successor ends the session', async ({ server }) => {
  const first = await server.signIn(EMAIL);
  const third = await refreshTokens(server, await refreshTokens(server, first));
  expect((await refreshTokens(server, first)).status).toBe(401);
  expect(await getAccessStatus(server, third)).toBe(401);
});

test('a refresh token expires after 60 idle days', async ({ server }) => {
  const first = await server.signIn(EMAIL);
  server.advanceTime(59 * DAY_MS);
  const second = await refreshTokens(server, first);
  expect(second.status).toBe(200);
  server.advanceTime(60 * DAY_MS);
  expect((await refreshTokens(server, second)).status).toBe(401);
});

test('signing out revokes the access token', async ({ server }) => {
  const session = await server.signIn(EMAIL);
  await server.sendRequest('POST', '/auth/logout', { refreshToken: session.body.refreshToken });
  expect(await getAccessStatus(server, session)).toBe(401);
});

test('a user without a branch signs in and cannot list receipts', async ({ server }) => {
  const session = await server.signIn('nobranch@example.com');
  expect(session.body.profile.branch).toBeNull();
  expect(await getAccessStatus(server, session)).toBe(403);
});
