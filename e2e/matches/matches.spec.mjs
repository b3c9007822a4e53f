import { HOUR_MS } from '../../functions/domain/time.js';
import { autoValidateResults } from '../../functions/src/matches/resultJobs.js';
import { readDocument, sharedContext, writeDocument } from '../../functions/testing/emulator.js';
import { createMatch } from '../../functions/testing/matches.js';
import { createPlayer } from '../../functions/testing/players.js';
import { expect, test } from '../support/fixtures.mjs';
import { createFourPlayers, createMatchWithPlayers, openSlot, pressKeys } from './steps.mjs';

test('four players go from an invitation to points, without refreshing', async ({ openApp }) => {
  test.slow();
  const players = await createFourPlayers();
  const apps = await Promise.all(players.map((player) => openApp(player, { path: '/matches' })));
  const [creator, , opponent] = apps;

  await test.step('the creator invites three players by search', async () => {
    await creator.press('Create match');
    for (const [index, { displayName }] of players.slice(1).entries()) {
      await openSlot(creator, index + 2);
      await creator.fill('Search for a player', displayName);
      await creator.press(new RegExp(`^${displayName}, Level`));
    }
    await creator.fill('Venue', 'Padel du Port');
    await creator.press('Send invitations');
    await creator.expectText('1 of 4 confirmed');
  });

  await test.step('the match is ready once all accept', async () => {
    for (const invitee of apps.slice(1)) {
      await invitee.press(/^Padel du Port, .*Invitation/);
      await invitee.press('Accept');
    }
    await Promise.all(apps.map((app) => app.expectText('Ready')));
  });

  await test.step('an opponent confirms 6–3, 6–4', async () => {
    await creator.press('Enter the score');
    await pressKeys(creator, [6, 3, 6, 4]);
    await creator.press('Submit result');
    await opponent.press('Confirm result');
  });

  await test.step('each player sees the result and the points', async () => {
    for (const [index, app] of apps.entries()) {
      await app.press('Done');
      await app.expectText('Validated');
      const [delta, points] = index < 2 ? ['+16', '1,016'] : ['−16', '984'];
      await app.expectText(delta);
      await expect(app.getButton(new RegExp(`^${players[index].displayName}`))).toContainText(
        `${points} pts`,
      );
    }
  });
});

test('a set of 6–5 shows "Invalid set score" and saves nothing', async ({ openApp }) => {
  const { players, match, path } = await createMatchWithPlayers('ready');
  const app = await openApp(players[0], { path: `${path}/score` });
  await pressKeys(app, [6, 5]);

  await app.expectText('Invalid set score');
  await expect(app.getButton('Submit result')).toBeDisabled();
  expect(await readDocument(`matches/${match.id}`)).toEqual(match);
});

test('a dispute reaches the submitter as a notification', async ({ openApp }) => {
  const { players, path } = await createMatchWithPlayers('pending_validation');
  const [submitter, opponent] = await Promise.all([
    openApp(players[0], { path: '/notifications' }),
    openApp(players[2], { path }),
  ]);
  await opponent.press('Dispute');
  await opponent.fill('Reason', 'We won the second set');
  await opponent.press('Send dispute');
  await opponent.expectText('Disputed');

  await submitter.press(/Result disputed/);
  await submitter.expectText(/We won the second set/);
});

test('a result with no vote for 72 hours validates itself', async ({ openApp }) => {
  const { players, match, path } = await createMatchWithPlayers('pending_validation');
  const app = await openApp(players[0], { path });
  await app.expectText('Pending validation');

  await writeDocument(`matches/${match.id}`, { submittedAt: match.submittedAt - 72 * HOUR_MS });
  await autoValidateResults.handler(sharedContext);

  await app.press('Done');
  await app.expectText(app.t('matches.notices.autoValidated'));
});

test('a score entered offline arrives after a restart', async ({ openApp }) => {
  const { players, match } = await createMatchWithPlayers('ready');
  const app = await openApp(players[0], { path: '/matches' });
  await app.waitForStoredText(match.id);
  await app.waitForStoredText(players[3].displayName);
  await app.updateControls({ isOffline: true });
  await app.restart();

  await app.expectText(app.t('ui.offlineBanner'));
  await app.press(/^Padel du Port/);
  await app.press('Enter the score');
  await pressKeys(app, [6, 3, 7, 5]);
  await app.press('Submit result');
  await app.expectText('Score saved on this phone');
  await app.restart();
  await app.expectText('Score saved on this phone');
  expect((await readDocument(`matches/${match.id}`)).state).toBe('ready');

  await app.updateControls({ isOffline: false });
  await app.expectText('Pending validation');
  expect(await readDocument(`matches/${match.id}`)).toMatchObject({ winner: 'A', scoreVersion: 1 });
});

test('a player who declines returns to the previous screen', async ({ openApp }) => {
  const { players } = await createMatchWithPlayers('invited');
  const app = await openApp(players[1], { path: '/matches' });
  await app.press(/^Padel du Port, .*Invitation/);
  await app.press('Decline');
  await app.expectText('Decline the invitation?');
  await app.press('Decline');
  await app.expectText('No match planned');
});

test('a player joins an open match of their region and level', async ({ openApp }) => {
  const profile = { region: 'Guyane', level: 6 };
  const [creator, player] = await Promise.all([
    createPlayer({ ...profile, level: 6.5 }),
    createPlayer(profile),
  ]);
  await createMatch({
    players: [creator],
    state: 'invited',
    openSlotIndexes: [1],
    venueText: creator.id,
    scheduledAt: Date.now() + HOUR_MS,
  });
  const app = await openApp(player, { path: '/matches' });
  await app.press(new RegExp(`^${creator.id}`));
  await app.press('Join the match');
  await app.expectText('2 of 4 confirmed');
});
