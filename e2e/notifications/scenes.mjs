import { createPlayer } from '../../functions/testing/players.js';
import { getDemoAccount } from '../support/scenes.mjs';

export const scenes = {
  async inbox(openApp) {
    const app = await openApp(getDemoAccount('camille'), { path: '/notifications' });
    await app
      .getButton(/Hugo Petit/)
      .first()
      .waitFor();
    return app;
  },
  async 'inbox-empty'(openApp) {
    const app = await openApp(await createPlayer(), { path: '/notifications' });
    await app.expectText(app.t('notifications.empty.title'));
    return app;
  },
  async 'settings-refused'(openApp) {
    const app = await openApp(getDemoAccount('camille'), {
      path: '/settings/notifications',
      controls: { deniedPermissions: ['notifications'] },
    });
    await app.expectText(app.t('notifications.permission.refused.title'));
    await app.getByRole('switch').first().waitFor();
    return app;
  },
};
