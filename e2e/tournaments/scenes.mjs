import { expect } from '@playwright/test';
import { createPlayer } from '../../functions/testing/players.js';
import { getDemoAccount } from '../support/scenes.mjs';
import { applyFilterSheet, getCards, openTournaments, typeSearch } from './tournamentList.mjs';

const openAsCamille = (openApp) => openTournaments(openApp, getDemoAccount('camille'));

export const scenes = {
  async list(openApp) {
    const app = await openAsCamille(openApp);
    await expect(getCards(app).first()).toBeVisible();
    return app;
  },
  async 'list-weekend-organizer'(openApp) {
    const app = await openTournaments(openApp, getDemoAccount('organizer'));
    await app.press(app.t('tournaments.filters.names.period'));
    await app.press(app.t('tournaments.periods.nextWeekend'), 'radio');
    await applyFilterSheet(app);
    return app;
  },
  async 'list-nearest-without-location'(openApp) {
    const app = await openTournaments(openApp, await createPlayer({ region: 'Occitanie' }));
    await app.press(app.t('tournaments.sort.label', { order: app.t('tournaments.sort.soonest') }));
    await app.expectText(app.t('tournaments.sort.nearest'));
    return app;
  },
  async filters(openApp) {
    const app = await openAsCamille(openApp);
    await app.press(app.t('tournaments.filters.title'));
    await app.press(app.t('tournaments.periods.next30Days'), 'radio');
    await app.press(app.t('tournaments.types.padel'), 'radio');
    return app;
  },
  async 'filter-dates'(openApp) {
    const app = await openAsCamille(openApp);
    await app.press(app.t('tournaments.filters.names.period'));
    await app.press(app.t('tournaments.periods.custom'), 'radio');
    await app.expectText(app.t('tournaments.filters.fromDate'));
    return app;
  },
  async 'search-offline'(openApp) {
    const app = await openAsCamille(openApp);
    await app.updateControls({ isOffline: true });
    await typeSearch(app, 'st etienne p 100');
    await expect(getCards(app).first()).toContainText('Saint-Étienne');
    return app;
  },
  async 'search-recent'(openApp) {
    const app = await openAsCamille(openApp);
    for (const queryText of ['annecy', 'canuts p100', 'nocturne']) {
      await typeSearch(app, queryText);
      await app.page.keyboard.press('Enter');
    }
    await typeSearch(app, '');
    await app.expectText(app.t('tournaments.search.recent'));
    return app;
  },
  async 'search-outside-filters'(openApp) {
    const app = await openAsCamille(openApp);
    await typeSearch(app, 'besanson');
    await app.expectText(app.t('tournaments.empty.removeFilter'));
    return app;
  },
};
