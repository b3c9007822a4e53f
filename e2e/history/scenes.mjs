import { createPlayer } from '../../functions/testing/players.js';
import { getDemoAccount } from '../support/scenes.mjs';

const camille = getDemoAccount('camille');
const HISTORY_PATH = '/matches?tab=history';

async function openHistory(openApp) {
  const app = await openApp(camille, { path: HISTORY_PATH });
  await app
    .getText(/^Camille \/ \p{L}/u)
    .first()
    .waitFor();
  return app;
}

async function openFilter(openApp, filterName, expectedText) {
  const app = await openHistory(openApp);
  await app.press(app.t(`history.filters.${filterName}`));
  await app.expectText(expectedText ?? app.t('history.filters.byYear'));
  return app;
}

async function openStatistics(openApp) {
  const app = await openApp(camille, { path: `/players/${camille.id}/statistics` });
  await app.expectText('Léo Bernard');
  return app;
}

async function openHeadToHead(openApp, path) {
  const app = await openApp(camille, { path });
  await app
    .getText(/^Camille \/ \p{L}/u)
    .first()
    .waitFor();
  return app;
}

export const scenes = {
  history: openHistory,
  async 'history-empty'(openApp) {
    const app = await openApp(await createPlayer(), { path: HISTORY_PATH });
    await app.expectText(app.t('history.empty.title'));
    return app;
  },
  'filter-player': (openApp) => openFilter(openApp, 'player', 'Léo Bernard'),
  'filter-period': (openApp) => openFilter(openApp, 'period'),
  'filter-venue': (openApp) => openFilter(openApp, 'venue', 'Padel des Canuts'),
  async 'history-filtered'(openApp) {
    const app = await openFilter(openApp, 'player', 'Léo Bernard');
    await app.press(app.t('history.relations.together'), 'tab');
    await app.press(/^Léo Bernard/);
    await app.expectText('Camille / Léo');
    return app;
  },
  statistics: openStatistics,
  async 'statistics-rivalries'(openApp) {
    const app = await openStatistics(openApp);
    await app.getText(app.t('history.statistics.opponents')).scrollIntoViewIfNeeded();
    return app;
  },
  'head-to-head': (openApp) => openHeadToHead(openApp, '/players/demo-hugo/head-to-head'),
  'head-to-head-together': (openApp) =>
    openHeadToHead(openApp, '/players/demo-leo/head-to-head?relation=together'),
};
