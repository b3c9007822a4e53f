import { randomBytes } from 'node:crypto';
import { getCalendarDate } from '../../functions/domain/time.js';
import { addCalendarDays, getWeekStartDate } from '../../functions/domain/tournaments/dates.js';
import { createPlayer } from '../../functions/testing/players.js';
import { createTournament, readCatalogEntries } from '../../functions/testing/tournaments.js';
import { expect, test } from '../support/fixtures.mjs';
import {
  applyFilterSheet,
  getCardLabels,
  getCards,
  openTournaments,
  scrollList,
  typeSearch,
} from './tournamentList.mjs';

const createUniqueWord = () => `x${randomBytes(5).toString('hex')}`;

test('filtering by region and tennis lists only tennis tournaments of that region', async ({
  openApp,
}) => {
  const app = await openTournaments(openApp, await createPlayer({ region: 'Bretagne' }));
  await app.press('Filters');
  await app.press('Region, Bretagne');
  await app.press('Occitanie', 'radio');
  await app.press('Tennis', 'radio');
  await applyFilterSheet(app);
  await expect(app.getButton('Remove the filter Tennis')).toBeVisible();

  const expectedLabelStarts = (await readCatalogEntries())
    .filter(({ region, type }) => region === 'Occitanie' && type === 'tennis')
    .map(
      ({ name, category, venueText, city }) =>
        `${name}, Tennis, ${category}, ${venueText}, ${city},`,
    );
  // 45 cards span three pages.
  const listedLabels = new Set();
  await expect
    .poll(
      async () => {
        (await getCardLabels(app)).forEach((label) => listedLabels.add(label));
        await scrollList(app, 600);
        return listedLabels.size;
      },
      { intervals: [100] },
    )
    .toBeGreaterThan(45);

  const isExpected = (label) => expectedLabelStarts.some((start) => label.startsWith(start));
  expect([...listedLabels].filter((label) => !isExpected(label))).toEqual([]);
});

test('after a restart offline, a search with a typo works together with a filter', async ({
  openApp,
}) => {
  const app = await openTournaments(
    openApp,
    await createPlayer({ region: 'Bourgogne-Franche-Comté' }),
  );
  await app.press('Type');
  await app.press('Padel', 'radio');
  await applyFilterSheet(app);
  await app.waitForStoredText('"type":"padel","level":null');
  await app.waitForStoredText('Test Player');
  await app.updateControls({ isOffline: true });
  await app.restart();

  await typeSearch(app, 'p 100 besanson');

  await expect(getCards(app).first()).toContainText('Besançon');
  for (const label of await getCardLabels(app)) {
    expect(label).toMatch(/, Padel, P100, .*, Besançon, /);
  }
});

test('a Friday at 21:00 in Martinique is Friday on phones in any time zone', async ({
  openApp,
}) => {
  const name = createUniqueWord();
  await createTournament({
    name,
    region: 'Martinique',
    lat: 14.616,
    lng: -61.059,
    startDate: addCalendarDays(getWeekStartDate(getCalendarDate(Date.now())), 18),
    startTime: '21:00',
  });
  const player = await createPlayer({ region: 'Martinique' });

  for (const timezoneId of ['Pacific/Auckland', 'America/Martinique']) {
    const app = await openTournaments(openApp, player, { timezoneId });
    await typeSearch(app, name);
    await expect(getCards(app)).toHaveText([/21:00/]);
    await expect(app.getByRole('heading', /^Friday /)).toBeVisible();
  }
});
