import { createId, sharedContext } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { createTournaments } from '../../functions/testing/tournaments.js';
import { deleteTournaments } from '../../functions/src/tournaments/writeTournaments.js';
import { expect, test } from '../support/fixtures.mjs';

// Far from every town, so that no sample is within the radius.
const FOREST = { region: 'Guyane', city: 'Saül', lat: 3.3, lng: -53.2 };

test('without the location permission the map shows the region and no radius', async ({
  openApp,
}) => {
  const player = await createPlayer({ region: 'Corse', position: { lat: 45.76, lng: 4.84 } });
  const app = await openApp(player, {
    path: '/tournaments',
    controls: { deniedPermissions: ['location'] },
  });
  await app.press(app.t('tournaments.list.openMap'));

  await expect(app.getByRole('heading', 'Corse')).toBeVisible();
  await expect(app.getButton('Surface')).toBeVisible();
  await expect(app.getButton(/^Radius/)).toBeHidden();
  await expect(app.page.getByTestId('map').getByText('Ajaccio')).toBeInViewport();
});

test.describe('with a position', () => {
  let tournaments;
  let app;

  async function openMapAmong(openApp, overridesList) {
    tournaments = await createTournaments(overridesList);
    app = await openApp(await createPlayer(), { path: '/map', controls: { position: FOREST } });
  }

  test.afterEach(() => deleteTournaments(sharedContext, tournaments));

  test('a pin of 85 opens its list, down to the last tournament', async ({ openApp }) => {
    const venue = { ...FOREST, lat: FOREST.lat + 0.08, venueText: createId('Padel') };
    await openMapAmong(openApp, [
      ...Array.from({ length: 84 }, () => ({ ...venue, startTime: '09:00' })),
      { ...venue, name: 'Dernier tournoi', startTime: '22:00' },
    ]);

    await app.press(`${venue.venueText}, 85 tournaments`);
    await expect(app.getByRole('heading', venue.venueText)).toBeVisible();
    const cards = app.page.getByTestId('tournament-card');
    await expect(async () => {
      await cards.last().scrollIntoViewIfNeeded();
      await expect(cards.last()).toContainText('Dernier tournoi', { timeout: 500 });
    }).toPass();
  });

  test('a wider radius reveals a pin that opens its tournament', async ({ openApp }) => {
    const name = createId('Open');
    await openMapAmong(openApp, [{ ...FOREST, lat: FOREST.lat - 0.35, name }]);
    await app.press(/^Radius/);
    await app.press('50\u00a0km', 'radio');

    await app.press(new RegExp(`, ${name}$`));
    await expect(app.getByRole('heading', name)).toBeVisible();
  });
});
