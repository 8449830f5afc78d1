import { test as baseTest } from 'vitest';
import { openHeadlessPhone } from './headless-phone';
import { createMemoryDatabaseOpener } from './sqlite-connection';
import { createCompanyTemplate, startTestServer } from './test-server';

/** Vitest's `test` with one `server` per file and an `openPhone(user)` whose phones close after each test. */
export const test = baseTest
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  .extend('companyTemplate', { scope: 'worker' }, async ({}, { onCleanup }) => {
    const template = await createCompanyTemplate();
    onCleanup(() => template.drop());
    return template;
  })
  .extend('server', { scope: 'file' }, async ({ companyTemplate }, { onCleanup }) => {
    const server = await startTestServer({}, companyTemplate);
    onCleanup(() => server.stop());
    return server;
  })
  .extend('openPhone', ({ server }, { onCleanup }) => {
    const phones = [];
    onCleanup(() => Promise.all(phones.map((phone) => phone.close())));
    return async (user, portOverrides = {}, { isOnDisk = false } = {}) => {
      const storagePorts = isOnDisk ? {} : { openDatabase: createMemoryDatabaseOpener() };
      const phone = await openHeadlessPhone(server, user, { ...storagePorts, ...portOverrides });
      phones.push(phone);
      return phone;
    };
  });
