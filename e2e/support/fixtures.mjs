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

async function closeContext(context) {
  for (const page of context.pages()) {
    // Closing a context fires no `pagehide` event. The SDK throws when it loses its listeners.
    page.removeAllListeners('pageerror');
    await page.evaluate(() => window.devControls?.releaseListeners());
  }
  await context.close();
}

export const test = baseTest.extend({
  /**
   * `openApp(account, options)` opens `path` in a new browser context and signs in as `account`,
   * or stays signed out when it is null. `beforeLoad(page)` runs before the app starts.
   * An uncaught error in the page fails the test.
   */
  openApp: async ({ browser }, use) => {
    const contexts = [];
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
      contexts.push(context);
      const page = await context.newPage();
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

      const app = new AppSession(page, language);
      if (account) {
        if (!(await sharedContext.auth.getUser(account.id).catch(() => null))) {
          await importAuthUsers(sharedContext.auth, [account]);
        }
        const signInButton = app.getButton(app.t('auth.signIn.continueWithGoogle'));
        await signInButton.click();
        await expect(signInButton).toBeHidden();
      }
      return app;
    });

    await Promise.all(contexts.map(closeContext));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
