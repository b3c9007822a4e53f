import { createClub } from '../../functions/testing/clubs.js';
import { sharedContext } from '../../functions/testing/emulator.js';
import { createMatch } from '../../functions/testing/matches.js';
import { createPlayer, createPlayers } from '../../functions/testing/players.js';
import { validateNewMatch } from '../../functions/testing/results.js';
import { runCommandAs } from '../../functions/testing/runCommandAs.js';
import { expect, test } from '../support/fixtures.mjs';

const getOwnEntry = (app, rankPattern, points) =>
  app.getButton(new RegExp(`^Rank ${rankPattern}, You, ${points} points`));

test('an unranked player validates a match and sees their points, ranks, chart and explanation', async ({
  openApp,
}) => {
  const club = await createClub({ managerIds: [] });
  const players = await createPlayers(4, { homeClubId: club.id });
  const [winner, , player] = players;
  const follow = { targetType: 'user', targetId: winner.id, isFollowing: true };
  await runCommandAs(sharedContext, player, 'players', 'setFollow', follow);
  const match = await createMatch({ players, state: 'pending_validation' });

  const app = await openApp(player, { path: '/ranking' });
  await app.expectText('Play a validated match to get ranked');
  await app.open(`/matches/${match.id}`);
  await app.press('Confirm result');
  await expect(app.getByRole('group', 'You, −16, 984 pts')).toBeVisible();
  await app.press('Done');
  await app.press('Back');
  await app.press('Ranking', 'tab');

  await app.expectText('−16 this month');
  await expect(app.getByRole('img', /^Points by month: Start 1,000, .+ 984\.$/)).toBeVisible();
  await expect(getOwnEntry(app, 2, 984)).toBeVisible();
  await app.press('Region', 'tab');
  await app.expectText(/^of [\d,]+ in the region$/);
  await app.expectText(/^#\d+$/);
  await app.press('Club', 'tab');
  await app.expectText('of 4 in the club');
  await app.expectText('#3');

  await app.press('Points history');
  await app.press(/^Loss, .*, −16, 984 pts$/);
  await app.expectText(
    'The two pairs were evenly matched, so this loss costs the usual 16 points.',
  );
});

test('a validation that happened while the app was closed shows once', async ({ openApp }) => {
  const players = await createPlayers(4);
  const app = await openApp(players[0], { path: '/ranking' });
  await app.expectText('Play a validated match to get ranked');
  await app.stop();
  await validateNewMatch(players);

  await app.open('/ranking');
  await app.expectText('+16 pts');
  await app.press('Done');
  await expect(app.getText('Match validated')).toBeHidden();
  await app.restart();
  await app.expectText('+16 this month');
  await expect(app.getText('Match validated')).toBeHidden();
});

test('a player far down the board jumps to their position and back', async ({ openApp }) => {
  const club = await createClub({ managerIds: [] });
  const createMember = (points) => createPlayer({ homeClubId: club.id, isRanked: true, points });
  const members = await Promise.all(
    Array.from({ length: 45 }, (_item, index) => createMember(900 - index)),
  );
  const app = await openApp(members[39], { path: '/ranking' });
  await app.press('Club', 'tab');

  await app.press(/^Jump to my position, Rank 40,/);
  await expect(getOwnEntry(app, 40, 861)).toBeInViewport();
  await expect(app.getButton(/^Jump to my position/)).toBeHidden();

  await app.press('Back to the podium');
  await expect(app.getButton(/^Rank 1, .*, 900 points/)).toBeVisible();
});

test('the ranking card is shared as a picture', async ({ openApp }) => {
  const players = await createPlayers(4);
  await validateNewMatch(players);
  const app = await openApp(players[0], { path: '/ranking' });
  await app.expectText('+16 this month');
  await app.press('Share my ranking');
  await app.press(app.t('ui.shareImage'));
  await expect
    .poll(() => app.getEvents('shareView'))
    .toMatchObject([{ text: expect.stringContaining('1,016') }]);
});
