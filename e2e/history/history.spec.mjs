import { DAY_MS } from '../../functions/domain/time.js';
import { createPlayer } from '../../functions/testing/players.js';
import { LOSING_SETS } from '../../functions/testing/resultDocuments.js';
import { createValidatedMatches } from '../../functions/testing/results.js';
import { expect, test } from '../support/fixtures.mjs';

const NAMES = ['Ana Lopez', 'Bob Morel', 'Cleo Vidal', 'Dan Roy', 'Eva Simon'];
const RECENT_MATCH_COUNT = 25;

/** Ana lost her oldest match, against Eva at the Old Barn, then won more than a page of others. */
async function openHistory(openApp) {
  const players = await Promise.all(NAMES.map((displayName) => createPlayer({ displayName })));
  const getDaysAgo = (dayCount) => Date.now() - dayCount * DAY_MS;
  await createValidatedMatches(players, [
    {
      teamB: [players[2].id, players[4].id],
      sets: LOSING_SETS,
      venueText: 'Old Barn',
      scheduledAt: getDaysAgo(200),
    },
    ...Array.from({ length: RECENT_MATCH_COUNT }, (_item, index) => ({
      scheduledAt: getDaysAgo(RECENT_MATCH_COUNT - index),
    })),
  ]);
  const app = await openApp(players[0], { path: '/matches?tab=history' });
  await app.expectText('Cleo / Dan');
  return app;
}

test('history filters find a match beyond the first page', async ({ openApp }) => {
  const app = await openHistory(openApp);
  await expect(app.getButton(/^Old Barn, .*Lost/)).toBeHidden();

  await app.press('Player');
  await app.press('Against', 'tab');
  await app.press('Eva Simon, 1 match');
  await app.press('Venue');
  await app.press('Old Barn, 0 wins · 1 loss');

  await expect(app.getButton(/^Old Barn, .*Lost −16, Ana \/ Bob, Cleo \/ Eva/)).toBeVisible();
  await expect(app.getText('Cleo / Dan')).toHaveCount(0);
});

test('statistics lead to the head-to-head with an opponent', async ({ openApp }) => {
  const app = await openHistory(openApp);
  await app.press(/^Statistics: 25 wins · 1 loss/);
  await app.press('Cleo Vidal, 25 wins · 1 loss');
  await app.expectText('25–1');
});
