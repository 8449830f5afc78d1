import { test as base, expect } from '@playwright/test';
import { EXPORT_DIRECTORY } from '../../dev/preview/host/export-preview';
import { buildPreviewServer } from '../../dev/preview/host/preview-server';
import { openHeadlessPhone } from '../support/headless-phone';
import { startTestServer } from '../support/test-server';
import { BrowserPhone } from './browser-phone';

const LOCALES = { en: 'en-US', id: 'id-ID' };

export { expect };

export const test = base.extend({
  /** The real server with the test company, on a database of this test's own. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.stop();
  },

  previewUrl: async ({ server }, provide) => {
    const previewServer = buildPreviewServer({
      exportDirectory: EXPORT_DIRECTORY,
      apiUrl: server.url,
    });
    await provide(await previewServer.listen({ host: '127.0.0.1', port: 0 }));
    await previewServer.close();
  },

  /**
   * Opens the app in a browser context of its own, signed in as `user` unless that is null.
   * `language` is the device's. An error that the app throws or reports fails the test.
   */
  openPhone: async ({ browser, previewUrl }, provide, testInfo) => {
    const phones = [];
    await provide(
      async (
        user,
        { language = 'en', colorScheme = 'light', width = 360, height = 740, path = '/' } = {},
      ) => {
        const context = await browser.newContext({
          baseURL: previewUrl,
          locale: LOCALES[language],
          colorScheme,
          viewport: { width, height },
        });
        const phone = new BrowserPhone(await context.newPage());
        phones.push(phone);
        await phone.page.goto('/');
        if (user) await phone.signIn(user);
        if (path !== '/') await phone.navigate(path);
        return phone;
      },
    );

    for (const [index, { page }] of phones.entries()) {
      if (testInfo.status !== 'passed')
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      await page.context().close();
    }
    expect(phones.flatMap((phone) => phone.takeErrors())).toEqual([]);
  },

  /** Opens the client without a screen, to set up records or to check what another phone sees. */
  openHeadlessPhone: async ({ server }, provide) => {
    const phones = [];
    await provide(async (user, portOverrides) => {
      const phone = await openHeadlessPhone(server, user, portOverrides);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});
