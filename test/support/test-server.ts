import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SERVER_TIME_HEADER } from '@courier/domain/sync/protocol';
import { createSession } from '@courier/server/auth/sessions';
import { migrateDatabase } from '@courier/server/database/migrate';
import { buildServer } from '@courier/server/http/build-server';
import { createDirectoryPhotoStore } from '@courier/server/photos/directory-photo-store';
import { findRecord } from '@courier/server/records/read-records';
import { createServerContext } from '@courier/server/server-context';
import cors from '@fastify/cors';
import { createTestCompany, lowerPasswordHashCost, PASSWORD } from './test-company';
import { createTestDatabase } from './test-database';

const POOL_SIZE = 4;

export async function setUpCompany(context) {
  await migrateDatabase(context.database);
  const company = await createTestCompany(context);
  await lowerPasswordHashCost(context);
  return company;
}

/** Opens a server context on a throw-away copy of `templateName` and a temporary photo directory. */
export async function openTestContext(contextOverrides = {}, templateName = undefined) {
  const { url, drop } = await createTestDatabase(templateName);
  const photoDirectory = await mkdtemp(join(tmpdir(), 'courier-photos-'));
  const photoStore = createDirectoryPhotoStore(photoDirectory);
  const context = { ...createServerContext(url, photoStore, POOL_SIZE), ...contextOverrides };
  return {
    context,
    photoDirectory,
    async closeContext() {
      await context.database.destroy();
      await drop();
      await rm(photoDirectory, { recursive: true });
    },
  };
}

/** Creates a database with the test company. Copying it skips the migrations and password hashing. */
export async function createCompanyTemplate() {
  const { name, url, drop } = await createTestDatabase();
  const context = createServerContext(url, null, POOL_SIZE);
  const company = await setUpCompany(context);
  await context.database.destroy();
  return { name, company, drop };
}

/** Starts the real server on a free loopback port. The database of `testContext` holds `company`. */
export async function serveCompany(company, testContext) {
  const { photoDirectory, closeContext } = testContext;
  let clockOffsetMs = 0;
  const context = {
    ...testContext.context,
    getTime: () => testContext.context.getTime() + clockOffsetMs,
  };

  // Log lines after `stop()` are discarded, because a running handler fails when its database closes.
  let isStopped = false;
  const stream = {
    write(line) {
      if (!isStopped) process.stdout.write(line);
    },
  };
  const api = await buildServer(context, {
    logger: { level: process.env.LOG_LEVEL ?? 'error', stream },
  });
  // The preview runs on another origin.
  await api.register(cors, { methods: '*', exposedHeaders: [SERVER_TIME_HEADER], maxAge: 3600 });
  const url = await api.listen({ host: '127.0.0.1', port: 0 });

  async function sendRequest(method, path, body = undefined, accessToken = undefined) {
    const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
    const response = await api.inject({ method, url: path, headers, body });
    return { status: response.statusCode, body: response.json() };
  }

  return {
    ...company,
    url,
    api,
    context,
    photoDirectory,
    sendRequest,
    findRecord: (type, id) => findRecord(context.database, type, 'id', id),
    advanceTime: (durationMs) => (clockOffsetMs += durationMs),
    setTime: (timestamp) => (clockOffsetMs = Date.parse(timestamp) - Date.now()),
    signIn: (email, password = PASSWORD) => sendRequest('POST', '/auth/login', { email, password }),
    async createAuthorizationHeaders(user) {
      const { accessToken } = await createSession(context, user);
      return { authorization: `Bearer ${accessToken}` };
    },
    /** Returns a function that sends requests as `user`. */
    async createRequester(user) {
      const { accessToken } = await createSession(context, user);
      return (method, path, body = undefined) => sendRequest(method, path, body, accessToken);
    },
    /** Hides the errors that a test injects, and returns the function that shows errors again. */
    muteLog() {
      const { level } = api.log;
      api.log.level = 'silent';
      return () => void (api.log.level = level);
    },
    async stop() {
      // Node's fetch reconnects after an aborted request, and that idle socket would block the close.
      api.server.on('connection', (socket) => socket.destroy());
      const closing = api.close();
      api.server.closeAllConnections();
      await closing;
      isStopped = true;
      await closeContext();
    },
  };
}

/**
 * Starts the real server with the test company in a throw-away database. That is a copy of
 * `template`, a result of `createCompanyTemplate`, when one is given.
 */
export async function startTestServer(contextOverrides = {}, template = undefined) {
  const testContext = await openTestContext(contextOverrides, template?.name);
  const company = template
    ? structuredClone(template.company)
    : await setUpCompany(testContext.context);
  return serveCompany(company, testContext);
}
