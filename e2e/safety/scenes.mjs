import { sharedContext } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { runCommandAs } from '../../functions/testing/runCommandAs.js';
import { getDemoAccount } from '../support/scenes.mjs';

async function openMenu(openApp) {
  const app = await openApp(getDemoAccount('camille'), { path: '/players/demo-hugo' });
  await app.press(app.t('common.more'));
  await app.expectText(app.t('safety.block.action'));
  return app;
}

export const scenes = {
  menu: openMenu,
  async report(openApp) {
    const app = await openMenu(openApp);
    await app.press(app.t('safety.report.targets.user'));
    await app.press(app.t('safety.report.reasons.spam'), 'radio');
    return app;
  },
  async block(openApp) {
    const app = await openMenu(openApp);
    await app.press(app.t('safety.block.action'));
    await app.expectText(app.t('safety.block.effects.follows'));
    return app;
  },
  async 'blocked-players'(openApp) {
    const player = await createPlayer();
    for (const displayName of ['Marie-Charlotte de La Fontaine', 'Bruno Vasseur']) {
      const { id: userId } = await createPlayer({ displayName });
      await runCommandAs(sharedContext, player, 'safety', 'setBlock', { userId, isBlocked: true });
    }
    const app = await openApp(player, { path: '/blocked' });
    await app.expectText('Bruno Vasseur');
    return app;
  },
  async 'blocked-players-empty'(openApp) {
    const app = await openApp(getDemoAccount('camille'), { path: '/blocked' });
    await app.expectText(app.t('safety.blocked.emptyTitle'));
    return app;
  },
};
