/** An empty document on the app's origin. Opening it stops the app and keeps its renderer process. */
export const BLANK_PATH = '/blank';

const STORAGE_TYPES = 'local_storage,file_systems,indexeddb,cache_storage';

/**
 * Reuses pages between the tests of a worker. A used renderer has the app's script compiled, which
 * halves the time of a launch. Each page is alone in its browser context.
 */
export class PagePool {
  private entries = [];

  constructor(
    private browser,
    private baseURL,
  ) {}

  async acquirePage(locale) {
    const entry =
      this.entries.find((candidate) => candidate.isIdle && candidate.locale === locale) ??
      (await this.addEntry(locale));
    entry.isIdle = false;
    return entry.page;
  }

  /** Stops the app and removes its storage, history, routes, permissions and listeners. */
  async releasePage(page) {
    const entry = this.entries.find((candidate) => candidate.page === page);
    page.removeAllListeners('pageerror');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.goto(BLANK_PATH);
    // Playwright cannot uninstall `page.clock`.
    if (await page.evaluate(() => Date.name !== 'Date')) return page.context().close();

    await page.context().clearPermissions();
    await entry.session.send('Page.resetNavigationHistory');
    await entry.session.send('Storage.clearDataForOrigin', {
      origin: this.baseURL,
      storageTypes: STORAGE_TYPES,
    });
    entry.isIdle = true;
  }

  private async addEntry(locale) {
    const context = await this.browser.newContext({ baseURL: this.baseURL, locale });
    const page = await context.newPage();
    const entry = { locale, page, session: await context.newCDPSession(page), isIdle: false };
    this.entries.push(entry);
    return entry;
  }
}
