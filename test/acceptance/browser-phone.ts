import type { Page } from '@playwright/test';
import { PASSWORD } from '../support/test-company';

/**
 * The app in one browser page. Its locators match a string exactly, and skip the screens that stay
 * mounted beneath the current one.
 */
export class BrowserPhone {
  private errors = [];
  private isPersistent = true;

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.errors.push(error));
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A pressable row, card or picker whose text contains `text`. */
  getRow(text) {
    return this.page.getByRole('button', { name: text });
  }

  getField(label) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** An option of a choice group or a picker whose text contains `text`. */
  getOption(text) {
    return this.page.getByRole('radio', { name: text });
  }

  getSwitch(name) {
    return this.page.getByRole('switch', { name, exact: true });
  }

  getCard(title) {
    return this.page.getByRole('group', { name: title, exact: true });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(text) {
    const exposedElements = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(exposedElements);
  }

  getDialogButton(name) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true });
  }

  openTab(name) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  async selectMenuItem(name) {
    await this.getButton(/^(More actions|Tindakan lain)$/).click();
    await this.page.getByRole('menuitem', { name, exact: true }).click();
  }

  /** Counts the taps and the typed characters that the page receives from now on. */
  startCountingInput() {
    return this.page.evaluateHandle(() => {
      const counts = { tapCount: 0, characterCount: 0 };
      addEventListener('pointerdown', () => (counts.tapCount += 1), true);
      addEventListener(
        'input',
        (event) => (counts.characterCount += event.data?.length ?? 0),
        true,
      );
      return counts;
    });
  }

  /** Opens a route as a deep link does while the app is running. */
  navigate(path) {
    return this.page.evaluate((href) => window.phone.navigate(href), path);
  }

  /** Mounts the app on a new phone, on which `user` has signed in and synced unless that is null. */
  async launchApp(user, { isPersistent }) {
    this.isPersistent = isPersistent;
    const credentials = user ? { email: user.authSubject, password: PASSWORD } : undefined;
    await this.page.evaluate((options) => window.preview.startPhone(options), {
      credentials,
      isPersistent,
    });
    if (user) await this.page.getByRole('tablist').waitFor();
  }

  /** Signs in without the form, and waits for the first sync. */
  async signIn(user, password = PASSWORD) {
    await this.page.evaluate(
      (credentials) => window.phone.session.signIn(credentials.email, credentials.password),
      { email: user.authSubject, password },
    );
    if (user.branchId) await this.page.getByRole('tablist').waitFor();
  }

  sync() {
    return this.page.evaluate(() => window.phone.session.sync());
  }

  goOffline() {
    return this.page.evaluate(() => window.phone.network.setOnline(false));
  }

  goOnline() {
    return this.page.evaluate(() => window.phone.network.setOnline(true));
  }

  setCameraPermitted(isPermitted) {
    return this.page.evaluate((value) => window.phone.camera.setPermitted(value), isPermitted);
  }

  listOpenedLinks() {
    return this.page.evaluate(() => window.phone.links.listOpened());
  }

  /** Kills the app and launches it again. */
  async restart() {
    if (!this.isPersistent) throw new Error('restart() needs a phone opened with isPersistent.');
    await this.page.goto('/');
  }

  /** Returns and forgets the errors so far, which then do not fail the test. */
  takeErrors() {
    return this.errors.splice(0);
  }
}
