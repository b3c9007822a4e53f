/**
 * A scene is one state of one screen. Each e2e/<feature>/scenes.mjs exports `scenes`, an object of
 * `async (openApp) => app` functions by name, each resolving once its state is on screen.
 * A scene runs in both languages, so it finds controls through `app.t`.
 */
import { existsSync, readdirSync } from 'node:fs';
import { TEST_ACCOUNTS } from '../../dev/testAccounts.mjs';

const E2E_DIRECTORY = new URL('../', import.meta.url);

/** `name` is 'camille', 'leo', 'hugo', 'ines', 'manager' or 'organizer'. Tests leave their data as it is. */
export function getDemoAccount(name) {
  return TEST_ACCOUNTS.find((account) => account.id === `demo-${name}`);
}

/** The FEATURES setting, a comma-separated list of directory names, limits what is loaded. */
export async function loadScenes() {
  const scenes = [];
  for (const featureName of process.env.FEATURES?.split(',') ?? readdirSync(E2E_DIRECTORY)) {
    const file = new URL(`${featureName}/scenes.mjs`, E2E_DIRECTORY);
    if (featureName !== 'support' && existsSync(file)) {
      const featureScenes = Object.entries((await import(file)).scenes);
      scenes.push(
        ...featureScenes.map(([name, open]) => ({ name: `${featureName}/${name}`, open })),
      );
    }
  }
  return scenes;
}

/** Resolves once the images have loaded and the page has not changed for a moment. */
export function waitForStablePage(page) {
  return page.evaluate(async () => {
    const STABLE_DURATION_MS = 400;
    const deadline = performance.now() + 4000;
    let previousHtml;
    while (previousHtml !== document.body.innerHTML && performance.now() < deadline) {
      previousHtml = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, STABLE_DURATION_MS));
    }
  });
}
