/** Most tests open one or two phones, and each page keeps a browser in memory. */
const MAX_IDLE_PAGE_COUNT = 3;

/** Playwright cannot uninstall `page.clock`, and the router starts at the URL that was loaded. */
function isReusable(page) {
  return page.evaluate(
    () =>
      Date.name === 'Date' &&
      performance.getEntriesByType('navigation')[0].name === `${location.origin}/`,
  );
}

/** Removes the phone and everything that it has stored. */
async function clearPage(page) {
  await page.context().clearPermissions();
  await page.evaluate(async () => {
    document.querySelector('dialog')?.close();
    await window.preview.discardPhone();
    localStorage.clear();
    for (const name of await caches.keys()) await caches.delete(name);
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/** Launches the app on a page of the pool. */
export async function launchApp(page, previewUrl) {
  if (page.url() === 'about:blank') return page.goto(previewUrl);
  return page.evaluate(() => {
    history.replaceState(null, '', '/');
    window.preview.startPhone();
  });
}

/**
 * Reuses pages between the tests of a worker, because loading and compiling the app and SQLite takes
 * longer than most tests. Each page has a browser profile of its own on disk, because an incognito
 * context sends each of SQLite's reads and writes to another process.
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
    return index >= 0 ? this.idlePages.splice(index, 1)[0] : this.createPage(locale);
  }

  /** The page is new, because a fake clock cannot control the timers that were started before it. */
  async createPageWithFakeClock(locale) {
    const page = await this.createPage(locale);
    await page.clock.install();
    return page;
  }

  private async createPage(locale) {
    const options = { baseURL: this.baseURL, locale };
    const [page] = (await this.browserType.launchPersistentContext('', options)).pages();
    this.locales.set(page, locale);
    return page;
  }

  async releasePage(page) {
    if (!(await isReusable(page))) return page.context().close();

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await clearPage(page);
    page.removeAllListeners('pageerror');
    this.idlePages.push(page);
    if (this.idlePages.length > MAX_IDLE_PAGE_COUNT) await this.idlePages.shift().context().close();
  }

  async close() {
    await Promise.all(this.idlePages.map((page) => page.context().close()));
  }
}
