// Saves every scene to build/screenshots/<feature>/<scene>.<language>-<theme>-<width>.png, and
// with enlarged text to <scene>.<language>-largeText.png.
import { LANGUAGES } from '../functions/domain/profile.js';
import { test } from './support/fixtures.mjs';
import { loadScenes, waitForStablePage } from './support/scenes.mjs';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const LARGE_FONT_SCALE = 1.3;

/** Runs in the page, and does what a phone's text size setting does. Icons keep their size. */
function scaleFonts(fontScale) {
  const sizes = [...document.querySelectorAll('[dir="auto"], span, input, textarea')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => style.fontFamily.includes('Outfit'))
    .map(({ element, style }) => [element, style.fontSize, style.lineHeight]);
  for (const [element, fontSize, lineHeight] of sizes) {
    element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
  }
}

for (const scene of await loadScenes()) {
  for (const language of LANGUAGES) {
    test(`${scene.name} @${language}`, async ({ openApp }) => {
      const { page } = await scene.open((account, options) =>
        openApp(account, { ...options, language }),
      );
      const isLandscape = page.viewportSize().width > page.viewportSize().height;
      const saveScreenshot = async (variantName) => {
        await waitForStablePage(page);
        await page.screenshot({
          path: `build/screenshots/${scene.name}.${language}-${variantName}.png`,
        });
      };

      for (const { width, height } of VIEWPORTS) {
        await page.setViewportSize(
          isLandscape ? { width: height, height: width } : { width, height },
        );
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await saveScreenshot(`${colorScheme}-${width}`);
        }
      }
      await page.evaluate(scaleFonts, LARGE_FONT_SCALE);
      await saveScreenshot('largeText');
    });
  }
}
