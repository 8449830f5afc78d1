import { randomUUID } from 'node:crypto';
import { buildServer } from '@courier/server/http/build-server';
import { expect } from 'vitest';
import { createReceipt } from '../support/parcel-actions';
import { test as serverTest } from '../support/server-fixtures';

/** `api` allows 3 requests, 2 sign-ins and 1 tracking lookup a minute, behind a loopback proxy. */
const test = serverTest.extend('api', async ({ server }, { onCleanup }) => {
  const rateLimits = { requests: 3, signIns: 2, tracking: 1 };
  const api = await buildServer(server.context, { trustedProxies: ['loopback'], rateLimits });
  onCleanup(() => api.close());
  return api;
});

async function listStatusCodes(api, requests) {
  const statusCodes = [];
  for (const request of requests) statusCodes.push((await api.inject(request)).statusCode);
  return statusCodes;
}

async function createSyncRequest(server, user) {
  const headers = await server.createAuthorizationHeaders(user);
  return { url: '/sync/pull', headers: { ...headers, 'x-forwarded-for': '203.0.113.1' } };
}

function createSignInRequest(forwardedFor) {
  const body = { email: `${randomUUID()}@example.com`, password: 'wrong' };
  return { method: 'POST', url: '/auth/login', body, headers: { 'x-forwarded-for': forwardedFor } };
}

test('users on one address have separate limits', async ({ server, api }) => {
  const agent = await createSyncRequest(server, server.jkt.agent);
  const courier = await createSyncRequest(server, server.jkt.courier);
  expect(await listStatusCodes(api, [agent, agent, agent, agent, courier])).toEqual([
    200, 200, 200, 429, 200,
  ]);
});

test('a limited request gets a refusal code and Retry-After', async ({ api }) => {
  await listStatusCodes(api, ['/health', '/health', '/health']);
  const response = await api.inject('/health');
  expect(response.json().code).toBe('rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('an address past its sign-in limit still syncs', async ({ server, api }) => {
  const signIn = createSignInRequest('203.0.113.1');
  const sync = await createSyncRequest(server, server.jkt.agent);
  expect(await listStatusCodes(api, [signIn, signIn, signIn, sync])).toEqual([401, 401, 429, 200]);
});

test('clients behind a trusted proxy have separate limits', async ({ api }) => {
  const requests = [1, 2, 3].map((index) => createSignInRequest(`203.0.113.${index}`));
  expect(await listStatusCodes(api, requests)).toEqual([401, 401, 401]);
});

test('only the address that the proxy appended counts', async ({ api }) => {
  const requests = [1, 2, 3].map((index) =>
    createSignInRequest(`198.51.100.${index}, 203.0.113.1`),
  );
  expect(await listStatusCodes(api, requests)).toEqual([401, 401, 429]);
});

test('X-Forwarded-For from an untrusted peer is ignored', async ({ api }) => {
  const requests = [1, 2, 3].map((index) => ({
    ...createSignInRequest(`198.51.100.${index}`),
    remoteAddress: '203.0.113.1',
  }));
  expect(await listStatusCodes(api, requests)).toEqual([401, 401, 429]);
});

test('the addresses of one IPv6 subnet share a limit', async ({ api }) => {
  const requests = [1, 2, 3].map((index) => createSignInRequest(`2001:db8::${index}`));
  expect(await listStatusCodes(api, requests)).toEqual([401, 401, 429]);
});

test('tracking is limited unless the link has the right key', async ({
  server,
  api,
  openPhone,
}) => {
  const trackingKey = randomUUID();
  const { number } = await createReceipt(await openPhone(server.jkt.agent), {}, { trackingKey });
  const paths = ['', `?key=${randomUUID()}`, `?key=${trackingKey}`].map(
    (query) => `/track/${number}${query}`,
  );
  expect(await listStatusCodes(api, paths)).toEqual([200, 429, 200]);
});

test('tracking an unknown number counts against the limit', async ({ api }) => {
  expect(await listStatusCodes(api, ['/track/WBXXX000001237', '/track/WBYYY000001237'])).toEqual([
    404, 429,
  ]);
});
