import { expect, onTestFinished } from 'vitest';
import { createReceipt } from '../support/parcel-actions';
import { startDatabaseProxy } from '../support/tcp-proxy';
import { createTestDatabase } from '../support/test-database';
import { createForegroundPorts, test } from './process-fixtures';

const getHealthStatus = async ({ url }) => (await fetch(`${url}/health`)).status;

async function startProxy(server) {
  const proxy = await startDatabaseProxy(server.context.databaseUrl);
  onTestFinished(proxy.close);
  return proxy;
}

test('the built server migrates an empty database at start', async ({ startProcess }) => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  expect(await getHealthStatus(await startProcess({ DATABASE_URL: database.url }))).toBe(200);
});

test('the server does not start without DATABASE_URL', async ({ startProcess }) => {
  await expect(startProcess({ DATABASE_URL: '' })).rejects.toThrow(
    'Invalid settings: DATABASE_URL must be a URL such as postgres://user:password@host:5432/database.',
  );
});

test('the server does not start with an unusable PHOTO_DIRECTORY', async ({ startProcess }) => {
  await expect(startProcess({ PHOTO_DIRECTORY: 'package.json/photos' })).rejects.toThrow(
    'Cannot write to package.json/photos (ENOTDIR).',
  );
});

test('SIGTERM answers an open long poll and exits with status 0', async ({
  server,
  startProcess,
}) => {
  const { url, terminate } = await startProcess({}, { usesNpm: true });
  const headers = await server.createAuthorizationHeaders(server.jkt.agent);
  const fetchPath = (path) => fetch(url + path, { headers });
  const { cursor } = await (await fetchPath('/sync/pull')).json();
  const longPoll = fetchPath(`/sync/wait?cursor=${cursor}`);
  // The reply to a later request shows that the long poll has been received.
  await fetchPath('/receipts');

  expect((await terminate()).exitCode).toBe(0);
  const response = await longPoll;
  expect([response.status, response.headers.get('connection')]).toEqual([200, 'close']);
});

test('Ctrl-C shuts the server down once, although npm repeats the signal', async ({
  startProcess,
}) => {
  const { stop } = await startProcess({}, { usesNpm: true });
  const { exitCode, stdout } = await stop('SIGINT');
  expect(exitCode).toBe(0);
  expect(stdout.match(/Shutting down/g)).toHaveLength(1);
});

test('/health follows PostgreSQL through a restart', async ({ server, startProcess }) => {
  const proxy = await startProxy(server);
  const serverProcess = await startProcess({ DATABASE_URL: proxy.url });
  proxy.cutConnections();
  expect(await getHealthStatus(serverProcess)).toBe(503);
  proxy.acceptConnections();
  expect(await getHealthStatus(serverProcess)).toBe(200);
});

test('/health fails when PostgreSQL stops answering', async ({ server, startProcess }) => {
  const proxy = await startProxy(server);
  const serverProcess = await startProcess({ DATABASE_URL: proxy.url });
  proxy.stall();
  expect(await getHealthStatus(serverProcess)).toBe(503);
});

test('long polls report changes again after a PostgreSQL restart', async ({
  server,
  startProcess,
  openPhone,
}) => {
  const proxy = await startProxy(server);
  const serverProcess = await startProcess({ DATABASE_URL: proxy.url });
  const writer = await openPhone(server.jkt.agent, { apiUrl: serverProcess.url });
  proxy.cutConnections();
  await serverProcess.waitForOutput(/Feed listener failed to connect/);
  proxy.acceptConnections();

  const reader = await openPhone(server.jkt.courier, createForegroundPorts(serverProcess));
  const { id } = await createReceipt(writer);
  await expect.poll(() => reader.findRecord('receipt', id)).toMatchObject({ id });
});
