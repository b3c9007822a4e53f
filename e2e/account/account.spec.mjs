import { createClub } from '../../functions/testing/clubs.js';
import { createId, readDocument, sharedContext } from '../../functions/testing/emulator.js';
import { createPlayer, createPlayers } from '../../functions/testing/players.js';
import { createValidatedMatches } from '../../functions/testing/results.js';
import { runCommandAs } from '../../functions/testing/runCommandAs.js';
import { expect, test } from '../support/fixtures.mjs';

async function confirmDeletion(app) {
  await app.press('Delete my account');
  await app.press('Delete for good');
  await app.expectText('Your account was deleted');
}

async function listStoredKeys(app, player) {
  const storedKeys = await app.page.evaluate(() => Object.keys(sessionStorage));
  return storedKeys.filter((key) => key.includes(player.id));
}

async function createValidatedMatch() {
  const players = await createPlayers(4);
  const [match] = await createValidatedMatches(players, [{}]);
  return { players, match };
}

test('a deleted profile is not found, and past matches show "Deleted player"', async ({
  openApp,
}) => {
  const { players, match } = await createValidatedMatch();
  const app = await openApp(players[0], { path: '/settings' });
  await app.press(app.t('profile.settings.links.DeleteAccount'));
  await confirmDeletion(app);

  const opponentApp = await openApp(players[2], { path: `/players/${players[0].id}` });
  await opponentApp.expectText('Profile not found');
  await opponentApp.open(`/matches/${match.id}`);
  await opponentApp.expectText(/Deleted player/);
});

test('two deleted opponents leave the score and two placeholders', async ({ openApp }) => {
  const { players } = await createValidatedMatch();
  for (const opponent of players.slice(2)) {
    await runCommandAs(sharedContext, opponent, 'account', 'deleteAccount', {});
  }
  const app = await openApp(players[0], { path: '/matches?tab=history' });
  await expect(app.getButton(/Deleted player.*Deleted player.*6\W+3.*6\W+4/)).toBeVisible();
});

test('a deletion empties the phone, and signing in again starts onboarding', async ({
  openApp,
}) => {
  const player = await createPlayer();
  const app = await openApp(player, { path: '/delete-account' });
  await app.waitForStoredText('hiddenUserIds');
  await confirmDeletion(app);
  expect(await listStoredKeys(app, player)).toEqual([]);

  await expect.poll(() => readDocument(`accountDeletions/${player.id}`)).toBeNull();
  await app.press('Continue with Google');
  await app.expectText('Welcome to Rebond');
});

test('a deletion that ends while the app is closed empties the phone at its next start', async ({
  openApp,
}) => {
  const player = await createPlayer();
  const app = await openApp(player, { path: '/delete-account' });
  await app.waitForStoredText('hiddenUserIds');
  await app.stop();
  await runCommandAs(sharedContext, player, 'account', 'deleteAccount', {});

  await app.open('/');
  await expect(app.getButton('Continue with Google')).toBeVisible();
  await expect.poll(() => listStoredKeys(app, player)).toEqual([]);
});

test('a sole manager transfers the club before the deletion', async ({ openApp }) => {
  const manager = await createPlayer();
  const successor = await createPlayer({ displayName: createId('Gwen') });
  const club = await createClub({ managerIds: [manager.id] });
  const app = await openApp(manager, { path: '/delete-account' });
  await app.press(`Transfer ${club.name}`);
  await app.fill('Player’s name', successor.displayName);
  await app.press(new RegExp(`^${successor.displayName}`));
  await app.press('Add');
  await expect(app.getText('Will be archived')).toBeHidden();
  await confirmDeletion(app);

  await expect
    .poll(() => readDocument(`clubs/${club.id}`))
    .toMatchObject({ isArchived: false, managerIds: [successor.id] });
});

test('the export shares a JSON file of the player’s data', async ({ openApp }) => {
  const player = await createPlayer();
  const app = await openApp(player, { path: '/export' });
  await app.press('Export as JSON');
  await expect.poll(() => app.getEvents('shareFile')).toHaveLength(1);
  const [{ text }] = await app.getEvents('shareFile');
  expect(JSON.parse(text).profile.id).toBe(player.id);
});
