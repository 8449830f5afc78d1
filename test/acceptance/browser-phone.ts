import type { Page } from '@playwright/test';
import { PASSWORD } from '../support/test-company';

/** `clock.pauseAt` refuses a time that has passed by the time the page receives it. */
const PAUSE_OFFSET_MS = 5_000;

/**
 * The app in one browser page. Its locators match a string exactly, and skip the screens that stay
 * mounted beneath the current one.
 */
export class BrowserPhone {
  private errors = [];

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

  /**
   * Taps twice at the position of `control`, the second time once `firstTapResult` is visible. It pauses
   * the fake clock, so that both taps are within the double-tap timeout however slow the machine is.
   */
  async doubleTap(control, firstTapResult = undefined) {
    const { clock, mouse } = this.page;
    await control.waitFor();
    await clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
    await control.click();
    await firstTapResult?.waitFor();
    await mouse.down();
    await mouse.up();
    await clock.resume();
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
    await this.page.goto('/');
  }

  /** Returns and forgets the errors so far, which then do not fail the test. */
  takeErrors() {
    return this.errors.splice(0);
  }
}
