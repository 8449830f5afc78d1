import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as base, expect } from '@playwright/test';
import { EXPORT_DIRECTORY } from '../../dev/preview/host/export-preview';
import { buildPreviewServer } from '../../dev/preview/host/preview-server';
import { openHeadlessPhone } from '../support/headless-phone';
import { createMemoryDatabaseOpener } from '../support/sqlite-connection';
import { BrowserPhone } from './browser-phone';
import { openCompanyDatabase } from './company-database';
import { FAKE_CAMERA_ARGUMENTS } from './fake-camera';
import { PagePool } from './page-pool';

const LOCALES = { en: 'en-US', id: 'id-ID' };

/** On a few cores, V8's top compiler tiers cost these short tests more CPU time than they save. */
const V8_ARGUMENT = '--js-flags=--no-turbofan --no-wasm-tier-up --no-wasm-dynamic-tiering';

export { expect };

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
const workerTest = base.extend({
  companyDatabase: [
    async ({}, provide) => {
      const companyDatabase = await openCompanyDatabase();
      await provide(companyDatabase);
      await companyDatabase.close();
    },
    { scope: 'worker' },
  ],

  /** One origin for all tests of a worker, because they share its pages. */
  previewListener: [
    async ({}, provide) => {
      const httpServer = createServer().listen(0, '127.0.0.1');
      await once(httpServer, 'listening');
      await provide({ httpServer, url: `http://127.0.0.1:${httpServer.address().port}` });
      httpServer.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ launchOptions }, provide) =>
      provide({
        ...launchOptions,
        args: [...launchOptions.args, V8_ARGUMENT, ...FAKE_CAMERA_ARGUMENTS],
      }),
    { scope: 'worker' },
  ],

  pagePool: [
    async ({ browser }, provide) => {
      const pagePool = new PagePool(browser);
      await provide(pagePool);
      await pagePool.close();
    },
    { scope: 'worker' },
  ],
});
/* eslint-enable no-empty-pattern */

export const test = workerTest.extend({
  /** The real server with the test company and no records of other tests. */
  server: async ({ companyDatabase }, provide) => {
    const server = await companyDatabase.startServer();
    await provide(server);
    await server.stop();
  },

  previewUrl: async ({ server, previewListener: { httpServer, url } }, provide) => {
    const previewServer = buildPreviewServer({
      exportDirectory: EXPORT_DIRECTORY,
      apiUrl: server.url,
    });
    previewServer.addHook('onSend', async (request, reply) => {
      if (!request.url.startsWith('/api/')) reply.header('cache-control', 'max-age=3600');
    });
    await previewServer.ready();
    httpServer.on('request', previewServer.routing);
    await provide(url);
    httpServer.off('request', previewServer.routing);
    await previewServer.close();
  },

  /**
   * Opens the app in a page of its own with empty storage, signed in as `user` unless
   * that is null. `language` is the device's. An error that the app throws or reports fails the test.
   */
  openPhone: async ({ pagePool, previewUrl }, provide, testInfo) => {
    const phones = [];
    await provide(
      async (
        user,
        {
          language = 'en',
          colorScheme = 'light',
          width = 360,
          height = 740,
          path = '/',
          hasFakeClock = false,
          isPersistent = false,
        } = {},
      ) => {
        const page = await pagePool.acquirePage(LOCALES[language], {
          baseURL: previewUrl,
          hasFakeClock,
        });
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({ width, height });
        const phone = new BrowserPhone(page);
        phones.push(phone);
        await phone.launchApp(user, { isPersistent });
        if (path !== '/') await phone.navigate(path);
        return phone;
      },
    );

    // The first page is released last, so that the next test gets the most used one.
    for (const [index, { page }] of [...phones.entries()].reverse()) {
      if (testInfo.status !== 'passed')
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      await pagePool.releasePage(page);
    }
    expect(phones.flatMap((phone) => phone.takeErrors())).toEqual([]);
  },

  /** Opens the client without a screen, to set up records or to check what another phone sees. */
  openHeadlessPhone: async ({ server }, provide) => {
    const phones = [];
    await provide(async (user) => {
      const openDatabase = createMemoryDatabaseOpener();
      const phone = await openHeadlessPhone(server, user, { openDatabase });
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});
