// Saves every scene to build/screenshots/<feature>/<scene>.<language>-<theme>-<width>.png.
import { LANGUAGES } from '../functions/domain/profile.js';
import { test } from './support/fixtures.mjs';
import { loadScenes, waitForStablePage } from './support/scenes.mjs';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

for (const scene of await loadScenes()) {
  for (const language of LANGUAGES) {
    test(`${scene.name} @${language}`, async ({ openApp }) => {
      const { page } = await scene.open((account, options) =>
        openApp(account, { ...options, language }),
      );
      const isLandscape = page.viewportSize().width > page.viewportSize().height;

      for (const { width, height } of VIEWPORTS) {
        await page.setViewportSize(
          isLandscape ? { width: height, height: width } : { width, height },
        );
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await waitForStablePage(page);
          await page.screenshot({
            path: `build/screenshots/${scene.name}.${language}-${colorScheme}-${width}.png`,
          });
        }
      }
    });
  }
}
