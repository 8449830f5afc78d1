import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base } from '@playwright/test';
import { BrowserPhone } from '../acceptance/browser-phone';
import { startScript } from '../support/npm-script';
import { createTestDatabase } from '../support/test-database';

export const test = base.extend({
  /** The address of the workbench of an `npm run dev` on a throw-away database. */
  workbenchUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const database = await createTestDatabase();
      const photoDirectory = await mkdtemp(join(tmpdir(), 'courier-photos-'));
      const devScript = startScript('dev', {
        DATABASE_URL: database.url,
        PORT: '0',
        PREVIEW_PORT: '0',
        PHOTO_DIRECTORY: photoDirectory,
      });
      const [workbenchUrl] = await devScript.waitForOutput(/http:\S+\/workbench/);
      await provide(workbenchUrl);
      await devScript.stop('SIGTERM');
      await database.drop();
      await rm(photoDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: 600_000 },
  ],

  /** Opens a phone as a sample account, such as `agent.jkt`. `options` are those of a browser context. */
  openPhone: async ({ browser, workbenchUrl }, provide) => {
    const contexts = [];
    await provide(async (account, options = {}) => {
      const context = await browser.newContext({
        baseURL: workbenchUrl,
        locale: 'en-US',
        viewport: { width: 360, height: 740 },
        ...options,
      });
      contexts.push(context);
      const phone = new BrowserPhone(await context.newPage());
      await phone.page.goto('/');
      await phone.signIn({ authSubject: `${account}@example.com` });
      await phone.page.getByRole('tablist').waitFor();
      await phone.sync();
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Takes screenshots until two in a row are equal, so that none shows a transition. */
export async function takeStableScreenshot(page) {
  let previous = Buffer.alloc(0);
  for (;;) {
    const screenshot = await page.screenshot({ animations: 'disabled' });
    if (screenshot.equals(previous)) return screenshot;
    previous = screenshot;
    await page.waitForTimeout(200);
  }
}
