/** An empty document on the app's origin. Opening it stops the app and keeps its renderer process. */
export const BLANK_PATH = '/blank';

const STORAGE_TYPES = 'local_storage,file_systems,indexeddb,cache_storage';
/** Most tests open one or two phones, and each page keeps a browser in memory. */
const MAX_IDLE_PAGE_COUNT = 2;

/** Removes what a test has left in the page's browser, apart from the HTTP and code caches. */
async function clearBrowserState(page, origin) {
  await page.context().clearPermissions();
  const session = await page.context().newCDPSession(page);
  await session.send('Page.resetNavigationHistory');
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: STORAGE_TYPES });
  await session.detach();
}

/**
 * Reuses pages between the tests of a worker. A used renderer has the app's script compiled, which
 * halves the time of a launch. Each page has a browser profile of its own on disk, because an
 * incognito context sends each of SQLite's reads and writes to another process.
 */
export class PagePool {
  private idlePages = [];
  private locales = new WeakMap();

  constructor(
    private browserType,
    private baseURL,
  ) {}

  async acquirePage(locale) {
    const index = this.idlePages.findLastIndex((page) => this.locales.get(page) === locale);
    if (index >= 0) return this.idlePages.splice(index, 1)[0];

    const options = { baseURL: this.baseURL, locale };
    const [page] = (await this.browserType.launchPersistentContext('', options)).pages();
    this.locales.set(page, locale);
    return page;
  }

  async releasePage(page) {
    page.removeAllListeners('pageerror');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.goto(BLANK_PATH);
    // Playwright cannot uninstall `page.clock`.
    if (await page.evaluate(() => Date.name !== 'Date')) return page.context().close();

    await clearBrowserState(page, this.baseURL);
    this.idlePages.push(page);
    if (this.idlePages.length > MAX_IDLE_PAGE_COUNT) await this.idlePages.shift().context().close();
  }

  async close() {
    await Promise.all(this.idlePages.map((page) => page.context().close()));
  }
}
