import { test as baseTest, expect } from '@playwright/test';
import { importAuthUsers } from '../../dev/importAuthUsers.mjs';
import { sharedContext } from '../../functions/testing/emulator.js';
import { AppSession } from './AppSession.mjs';

const LOCALES = { en: 'en-GB', fr: 'fr-FR' };

function presetControls(controls) {
  if (!sessionStorage.getItem('rebond.devControls')) {
    sessionStorage.setItem('rebond.devControls', JSON.stringify(controls));
  }
}

export const test = baseTest.extend({
  /**
   * `openApp(account, options)` opens `path` in a new browser context and signs in as `account`,
   * or stays signed out when it is null. `beforeLoad(page)` runs before the app starts.
   * An uncaught error in the page fails the test.
   */
  openApp: async ({ browser }, use) => {
    const apps = [];
    const pageErrors = [];

    await use(async (account, options = {}) => {
      const { path = '/', language = 'en', controls, beforeLoad, ...contextOptions } = options;
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: LOCALES[language],
        timezoneId: 'Europe/Paris',
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      const page = await context.newPage();
      const app = new AppSession(page, language);
      apps.push(app);
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));

      const selectedAccount = account && {
        id: account.id,
        email: account.email ?? `${account.id}@example.com`,
        displayName: account.displayName,
      };
      // Under `npm run dev`, saving a file would otherwise reload the page during the test.
      await page.routeWebSocket(/\/(hot|message)$/, () => {});
      await page.addInitScript(presetControls, { selectedAccount, ...controls });
      await beforeLoad?.(page);
      await page.goto(path);

      if (account) {
        if (!(await sharedContext.auth.getUser(account.id).catch(() => null))) {
          await importAuthUsers(sharedContext.auth, [account]);
        }
        const signInButton = app.getButton(app.t('auth.signIn.continueWithGoogle'));
        await signInButton.click();
        await signInButton.waitFor({ state: 'hidden' });
      }
      return app;
    });

    await Promise.all(apps.map((app) => app.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
