import { createPlayer } from '../../functions/testing/players.js';
import { LOSING_SETS } from '../../functions/testing/resultDocuments.js';
import { createValidatedMatches, validateNewMatch } from '../../functions/testing/results.js';
import { getDemoAccount } from '../support/scenes.mjs';

const camille = getDemoAccount('camille');
const PLAYER_NAMES = ['Alex Nouveau', 'Marie-Charlotte de la Fontaine', 'Tom Vidal', 'Eva Lopez'];

function createNamedPlayers() {
  return Promise.all(PLAYER_NAMES.map((displayName) => createPlayer({ displayName })));
}

const getChart = (app) => app.getByRole('img', /^Points (by month|par mois)/);
const getPinnedRow = (app) => app.getButton(new RegExp(`^${app.t('ranking.board.jump')}`));

async function openRanking(openApp, account = camille) {
  const app = await openApp(account, { path: '/ranking' });
  await getChart(app).waitFor();
  await app.expectText(app.t('ranking.ordinal', { count: 1, ordinal: true }));
  return app;
}

async function openRegion(openApp) {
  const app = await openRanking(openApp, getDemoAccount('hugo'));
  await app.press(app.t('ranking.scopes.region'), 'tab');
  await app.expectText(new RegExp(app.t('ranking.outOf.region', { total: '.+' })));
  await getPinnedRow(app).waitFor();
  return app;
}

async function openPointsHistory(openApp) {
  const app = await openApp(camille, { path: '/ranking/history' });
  await app.expectText(app.t('ranking.history.personalBest'));
  return app;
}

export const scenes = {
  friends: (openApp) => openRanking(openApp),
  region: openRegion,
  async 'region-own-position'(openApp) {
    const app = await openRegion(openApp);
    await getPinnedRow(app).click();
    await app.getButton(app.t('ranking.board.showTop')).waitFor();
    await app.getButton(new RegExp(`^\\w+ \\d+, ${app.t('common.you')},`)).waitFor();
    return app;
  },
  async comparison(openApp) {
    const app = await openRanking(openApp);
    await app.press(app.t('ranking.compare.action'));
    await app.press(/^Sarah Aubert/);
    await app.expectText(/^Sarah · \d/);
    await getChart(app).click();
    return app;
  },
  async 'first-month'(openApp) {
    const players = await createNamedPlayers();
    await createValidatedMatches(players, [{ sets: LOSING_SETS }]);
    return openRanking(openApp, players[0]);
  },
  async 'unranked-without-club'(openApp) {
    const app = await openApp(await createPlayer(), { path: '/ranking' });
    await app.press(app.t('ranking.scopes.club'), 'tab');
    await app.expectText(app.t('ranking.noClub.title'));
    return app;
  },
  async share(openApp) {
    const app = await openRanking(openApp);
    await app.press(app.t('ranking.share'));
    await app.expectText(camille.displayName);
    return app;
  },
  'points-history': openPointsHistory,
  async explanation(openApp) {
    const app = await openPointsHistory(openApp);
    await app.press(new RegExp(`^${app.t('ranking.history.biggestUpset')}`));
    await app.expectText(app.t('ranking.explanation.yourTeam'));
    return app;
  },
  async 'how-points-work'(openApp) {
    const app = await openApp(camille, { path: '/ranking/rules' });
    const name = app.t('ranking.simulator.roles.firstOpponent');
    await app.press(app.t('ranking.simulator.increase', { name }));
    return app;
  },
  async validation(openApp) {
    const players = await createNamedPlayers();
    const app = await openApp(players[0], { path: '/ranking/rules' });
    await app.expectText(app.t('ranking.simulator.title'));
    await validateNewMatch(players);
    await app.expectText('Eva L.');
    return app;
  },
};
