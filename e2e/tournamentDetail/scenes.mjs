import { getCalendarDate } from '../../functions/domain/time.js';
import { addCalendarDays } from '../../functions/domain/tournaments/dates.js';
import { createTournament } from '../../functions/testing/tournaments.js';
import { getDemoAccount } from '../support/scenes.mjs';

async function openDetail(openApp, tournamentId, textKey = 'tournamentDetail.organizer') {
  const app = await openApp(getDemoAccount('camille'), { path: `/tournaments/${tournamentId}` });
  await app.expectText(app.t(textKey));
  return app;
}

const GUYANE_VENUE = {
  region: 'Guyane',
  venueText: 'Padel des Palmistes',
  city: 'Cayenne',
  lat: 4.93,
  lng: -52.32,
};

export const scenes = {
  upcoming: (openApp) => openDetail(openApp, 'demo-tournament-1'),
  async scheduled(openApp) {
    const app = await openDetail(openApp, 'demo-tournament-2');
    await app.getButton(app.t('schedule.exportToCalendar')).scrollIntoViewIfNeeded();
    return app;
  },
  async 'cancelled-unverified'(openApp) {
    const tournament = await createTournament({
      ...GUYANE_VENUE,
      name: 'Championnat régional par équipes de la communauté du Centre Littoral',
      startTime: null,
      status: 'cancelled',
      isClubUnverified: true,
    });
    return openDetail(openApp, tournament.id);
  },
  async past(openApp) {
    const startDate = addCalendarDays(getCalendarDate(Date.now()), -5);
    const tournament = await createTournament({
      ...GUYANE_VENUE,
      name: 'Open des Îles',
      startDate,
    });
    return openDetail(openApp, tournament.id);
  },
  removed: (openApp) => openDetail(openApp, 'missing', 'tournamentDetail.removed.title'),
};
