import { createId, sharedContext } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { readScheduleEntry } from '../../functions/testing/schedule.js';
import { createTournament } from '../../functions/testing/tournaments.js';
import { expect, test } from '../support/fixtures.mjs';
import { pressAndLoseResponse, restartOnline } from './loseResponses.mjs';

const FIRESTORE_WRITE_URL = /Firestore\/Write|documents:commit/;
const VENUE = { region: 'Bretagne', city: 'Pontivy', lat: 48.07, lng: -2.96 };

async function openLastStep(app) {
  for (const title of ['When?', 'Where?', 'Registration']) {
    await app.press('Continue');
    await app.expectText(title);
  }
}

test('an interrupted publication is resumed, and published once', async ({ openApp }) => {
  const name = createId('Open');
  const organizer = await createPlayer({ isOrganizer: true });
  const source = await createTournament({ ...VENUE, organizerId: organizer.id });
  const app = await openApp(organizer, { path: `/tournament-editor?duplicateOfId=${source.id}` });
  await app.fill('Name', name);
  await openLastStep(app);
  await app.updateControls({ isOffline: true });
  await app.press('Publish');
  await app.waitForStoredText(name);

  await app.updateControls({ isOffline: false });
  await app.open('/tournament-editor');
  await app.expectText(app.t('tournamentEditor.resumed'));
  await openLastStep(app);
  await pressAndLoseResponse(app, 'Publish');
  await restartOnline(app);

  await expect(app.getByRole('textbox', 'Name')).toBeEmpty();
  const published = await sharedContext.db
    .collection('tournaments')
    .where('name', '==', name)
    .get();
  expect(published.size).toBe(1);
});

test('a schedule entry is shown only once the server has it', async ({ openApp }) => {
  const player = await createPlayer();
  const tournament = await createTournament(VENUE);
  const app = await openApp(player, { path: `/tournaments/${tournament.id}` });
  await app.page.route(FIRESTORE_WRITE_URL, (route) => route.abort());
  await app.press('Add to schedule');
  await app.expectText('No connection');

  await app.page.route(FIRESTORE_WRITE_URL, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await app.press('Add to schedule');
  await expect.poll(() => readScheduleEntry(player, tournament)).not.toBeNull();
  await app.restart();

  await expect(app.getButton('Remove from schedule')).toBeVisible();
});
