import { createId } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { createTournament } from '../../functions/testing/tournaments.js';
import { test } from '../support/fixtures.mjs';

const MARTINIQUE = { region: 'Martinique', city: 'Le Lamentin', lat: 14.61, lng: -61 };

for (const timezoneId of ['Indian/Reunion', 'Pacific/Tahiti']) {
  test(`a Friday at 21:00 in Martinique reads the same in ${timezoneId}`, async ({ openApp }) => {
    const { id } = await createTournament({
      ...MARTINIQUE,
      startDate: '2027-03-05',
      startTime: '21:00',
    });
    const app = await openApp(await createPlayer(), { path: `/tournaments/${id}`, timezoneId });
    await app.expectText('Friday 5 March, from 21:00');
  });
}

test('a tournament that was opened is readable after an offline restart', async ({ openApp }) => {
  const registrationInfo = createId('Inscriptions');
  const { id } = await createTournament({ ...MARTINIQUE, registrationInfo });
  const app = await openApp(await createPlayer(), { path: `/tournaments/${id}` });
  await app.waitForStoredText(registrationInfo);

  await app.updateControls({ isOffline: true });
  await app.restart();
  await app.expectText(registrationInfo);
});
