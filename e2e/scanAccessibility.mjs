import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures.mjs';
import { loadScenes, waitForStablePage } from './support/scenes.mjs';

// These rules concern browser pages and keyboards, which the phone app does not have.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus', 'meta-viewport'];

for (const scene of await loadScenes()) {
  test(`${scene.name} has no serious accessibility violation`, async ({ openApp }) => {
    const { page } = await scene.open(openApp);
    await waitForStablePage(page);

    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .disableRules(BROWSER_ONLY_RULES)
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
      );
    expect(seriousViolations).toEqual([]);
  });
}
