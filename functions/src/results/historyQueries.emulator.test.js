// Runs the app's history queries as a signed-in client.
import { fetchMatchRecords, fetchRivalries } from '../../../src/features/history/api/history.js';
import { getPeriodBounds } from '../../domain/history/periods.js';
import { createSignedInPlayer } from '../../testing/clients.js';
import { createPlayers } from '../../testing/players.js';
import { LOSING_SETS } from '../../testing/resultDocuments.js';
import { createValidatedMatches } from '../../testing/results.js';

let client;
let leo;
let hugo;
let ines;

beforeAll(async () => {
  client = await createSignedInPlayer();
  const others = await createPlayers(4);
  const [leoId, hugoId, inesId, noraId] = others.map(({ id }) => id);
  [leo, hugo, ines] = [leoId, hugoId, inesId];
  const withLeo = { teamA: [client.id, leo], teamB: [hugo, ines] };
  const againstLeo = { teamA: [client.id, ines], teamB: [leo, hugo] };
  const withoutLeo = { teamA: [client.id, noraId], teamB: [hugo, ines] };
  await createValidatedMatches(
    [client, ...others],
    [
      { ...withLeo, venueText: 'Port', scheduledAt: Date.UTC(2025, 5, 1) },
      { ...againstLeo, venueText: 'Pins', scheduledAt: Date.UTC(2025, 6, 1), sets: LOSING_SETS },
      { ...withoutLeo, venueText: 'Lac', scheduledAt: Date.UTC(2025, 7, 1), sets: LOSING_SETS },
      { ...withLeo, venueText: 'Port', scheduledAt: Date.UTC(2024, 5, 1), sets: LOSING_SETS },
    ],
  );
});

async function fetchMonths(filters) {
  const { items } = await fetchMatchRecords(client, { userId: client.id, ...filters });
  return items.map(({ month }) => month);
}

test('history is ordered by the played date, not by validation', async () => {
  expect(await fetchMonths({})).toEqual(['2025-08', '2025-07', '2025-06', '2024-06']);
});

test('the opponent filter leaves out the matches played together', async () => {
  expect(await fetchMonths({ opponentId: leo })).toEqual(['2025-07']);
});

test('the player filter finds both partners and opponents', async () => {
  expect(await fetchMonths({ otherPlayerId: leo })).toEqual(['2025-07', '2025-06', '2024-06']);
});

test('result, player, period and venue combine', async () => {
  const period = getPeriodBounds({ year: 2024 });
  const filters = { isWin: false, partnerId: leo, venueKey: 'port', ...period };
  expect(await fetchMonths(filters)).toEqual(['2024-06']);
});

test('best partners are only those the player won with', async () => {
  const { partners } = await fetchRivalries(client, client.id);
  expect(partners.map(({ otherUserId }) => otherUserId)).toEqual([leo]);
});

test('toughest opponents come by number of losses', async () => {
  const { opponents } = await fetchRivalries(client, client.id);
  expect(opponents.map(({ otherUserId }) => otherUserId)).toEqual([hugo, ines, leo]);
});
