import { createPlayer } from '../../functions/testing/players.js';
import { getDemoAccount } from '../support/scenes.mjs';

const LONG_NAME = 'Marie-Charlotte de La Fontaine';

async function openAsCamille(openApp, path, textKey) {
  const app = await openApp(getDemoAccount('camille'), { path });
  await app.expectText(app.t(textKey));
  return app;
}

const openPartners = (openApp) => openAsCamille(openApp, '/partners', 'profile.partners.nearest');

export const scenes = {
  own: (openApp) => openAsCamille(openApp, '/profile', 'history.recentMatches'),
  player: (openApp) => openAsCamille(openApp, '/players/demo-leo', 'history.recentMatches'),
  async 'new-player-posts'(openApp) {
    const player = await createPlayer({
      displayName: LONG_NAME,
      region: "Provence-Alpes-Côte d'Azur",
    });
    const app = await openApp(player, { path: '/profile' });
    await app.press(app.t('profile.tabs.posts'), 'tab');
    await app.expectText(app.t('profile.noPosts.title'));
    return app;
  },
  'not-found': (openApp) => openAsCamille(openApp, '/players/missing', 'profile.notFound.title'),
  async follows(openApp) {
    const path = '/players/demo-leo/follows?tab=following';
    const app = await openApp(getDemoAccount('camille'), { path });
    await app.getButton(app.t('players.following')).first().waitFor();
    return app;
  },
  partners: openPartners,
  async 'partners-level'(openApp) {
    const app = await openPartners(openApp);
    await app.getButton(/3[.,]5–4[.,]5/).click();
    await app.expectText(app.t('profile.partners.levelTitle'));
    return app;
  },
  async 'partners-without-location'(openApp) {
    const player = await createPlayer({ region: 'Occitanie' });
    const app = await openApp(player, { path: '/partners' });
    await app.expectText(app.t('profile.partners.mostActive'));
    return app;
  },
  edit: (openApp) => openAsCamille(openApp, '/profile/edit', 'profile.edit.addPhoto'),
  settings: (openApp) => openAsCamille(openApp, '/settings', 'profile.settings.signOut'),
};
