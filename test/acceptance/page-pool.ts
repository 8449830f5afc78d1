/** Most tests open one or two phones, and each page keeps a renderer process in memory. */
const MAX_IDLE_PAGE_COUNT = 4;

/** Removes the phone and everything that it has stored. */
async function clearPage({ page, session }) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().clearPermissions();
  await page.evaluate(async () => {
    document.querySelector('dialog')?.close();
    await window.preview.discardPhone();
    history.replaceState(null, '', '/');
    localStorage.clear();
    for (const name of await caches.keys()) await caches.delete(name);
  });
  await session.send('Page.resetNavigationHistory');
  page.removeAllListeners('pageerror');
}

/**
 * Reuses pages between the tests of a worker, because loading and compiling the app and SQLite takes
 * longer than most tests. Each page has a browser context of its own.
 */
export class PagePool {
  private idleEntries = [];
  private entriesByPage = new WeakMap();

  constructor(private browser) {}

  /**
   * Returns a page that has loaded the preview and runs no phone. `pageOptions` cannot be
   * changed on an open page, so only a page with equal ones is reused.
   */
  async acquirePage(locale, pageOptions) {
    const key = JSON.stringify(pageOptions);
    const index = this.idleEntries.findLastIndex((entry) => entry.key === key);
    const [{ page, session }] =
      index >= 0 ? this.idleEntries.splice(index, 1) : [await this.createEntry(key, pageOptions)];
    await session.send('Emulation.setUserAgentOverride', { userAgent: '', acceptLanguage: locale });
    if (pageOptions.hasFakeClock) await page.clock.setSystemTime(Date.now());
    return page;
  }

  async releasePage(page) {
    const entry = this.entriesByPage.get(page);
    await clearPage(entry);
    this.idleEntries.push(entry);
    if (this.idleEntries.length > MAX_IDLE_PAGE_COUNT)
      await this.idleEntries.shift().page.context().close();
  }

  async close() {
    await Promise.all(this.idleEntries.map(({ page }) => page.context().close()));
  }

  private async createEntry(key, { baseURL, hasFakeClock }) {
    // Without a GPU, each frame of an animation costs CPU time.
    const context = await this.browser.newContext({ baseURL, reducedMotion: 'reduce' });
    const page = await context.newPage();
    // A fake clock cannot control the timers that were started before it.
    if (hasFakeClock) await page.clock.install();
    await page.goto('/');
    const entry = { key, page, session: await context.newCDPSession(page) };
    this.entriesByPage.set(page, entry);
    await clearPage(entry);
    return entry;
  }
}
