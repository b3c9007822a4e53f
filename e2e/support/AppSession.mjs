import { getTranslator } from './translate.mjs';

/** One player's phone. Its locators match only what is on the screen in front. */
export class AppSession {
  constructor(page, language) {
    this.page = page;
    this.t = getTranslator(language);
  }

  /** A string `name` matches the whole accessible name; pass a RegExp to match a part. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Presses the topmost button named `name`: a dialog's or a sheet's before the screen's. */
  press(name, role = 'button') {
    return this.getByRole(role, name).last().click();
  }

  fill(name, text) {
    return this.getByRole('textbox', name).or(this.getByRole('searchbox', name)).last().fill(text);
  }

  expectText(text) {
    return this.getText(text).first().waitFor();
  }

  /** Starts the app again at a deep link path. Its storage and session are kept. */
  async open(path) {
    await this.page.goto(path);
  }

  /** Replaces the app with an empty page of the same origin, which keeps its storage. */
  async stop() {
    await this.page.route('**/stopped', (route) => route.fulfill({ contentType: 'text/html' }));
    await this.open('/stopped');
  }

  async restart() {
    await this.page.reload();
  }

  /** Closing a context fires no `pagehide` event, so the page's listeners are released here. */
  async close() {
    if (!this.page.isClosed()) {
      // The SDK throws when it loses its listeners.
      this.page.removeAllListeners('pageerror');
      await this.page.evaluate(() => window.devControls?.releaseListeners());
    }
    await this.page.context().close();
  }

  /** Changes the dev controls: see docs/development.md. */
  updateControls(changes) {
    return this.page.evaluate((update) => window.devControls.update(update), changes);
  }

  /** Returns what the fakes were asked to do. */
  async getEvents(type) {
    const events = await this.page.evaluate(() => window.devControls.getEvents());
    return events.filter((event) => event.type === type);
  }

  /** Waits until the app's storage holds `text`, so that a restart finds it. */
  waitForStoredText(text) {
    return this.page.waitForFunction(
      (expectedText) =>
        Object.entries(sessionStorage).some(
          ([key, value]) => key.startsWith('rebond.storage.') && value.includes(expectedText),
        ),
      text,
    );
  }
}
