import { createId, readDocument, sharedContext } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { chooseRegion } from '../auth/onboarding.mjs';
import { fillClubForm } from '../clubs/fillClubForm.mjs';
import { createMatchWithPlayers, pressKeys } from '../matches/steps.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { pressAndLoseResponse, restartOnline } from './loseResponses.mjs';

async function countDocuments(collection, ...condition) {
  return (
    await sharedContext.db
      .collection(collection)
      .where(...condition)
      .get()
  ).size;
}

test('onboarding is not asked twice', async ({ openApp }) => {
  const app = await openApp({ id: createId(), displayName: 'Alex Nouveau' });
  await chooseRegion(app, 'Bretagne');
  await app.press('Continue');
  await app.expectText('How do you play?');
  await app.press('Continue');
  await pressAndLoseResponse(app, 'Not now');
  await restartOnline(app);
  await app.expectText('Follow players or clubs');
});

test('saving a match again creates one match', async ({ openApp }) => {
  const player = await createPlayer();
  const app = await openApp(player, { path: '/match-editor' });
  const saveLabel = app.t('matches.editor.saveDraft');
  await app.fill('Venue', 'Padel du Port');
  await pressAndLoseResponse(app, saveLabel);
  await app.updateControls({ isOffline: false });
  await app.press(saveLabel);

  await app.expectText(/^Only you can see this draft/);
  expect(await countDocuments('matches', 'creatorId', '==', player.id)).toBe(1);
});

test('a replayed result is submitted once', async ({ openApp }) => {
  const { players, match, path } = await createMatchWithPlayers('ready');
  const app = await openApp(players[0], { path: `${path}/score` });
  await pressKeys(app, [6, 3, 6, 4]);
  await pressAndLoseResponse(app, 'Submit result');
  await app.waitForStoredText('"isFinal":true');
  await restartOnline(app);

  await app.waitForStoredText('{"formatVersion":1,"value":[]}');
  expect(await readDocument(`matches/${match.id}`)).toMatchObject({ submissionVersion: 1 });
});

test('a confirmation moves the points once', async ({ openApp }) => {
  const { players, path } = await createMatchWithPlayers('pending_validation');
  const app = await openApp(players[2], { path });
  await pressAndLoseResponse(app, 'Confirm result');
  await restartOnline(app);

  await app.page.getByText('Validated', { exact: true }).first().waitFor();
  expect((await readDocument(`users/${players[2].id}`)).points).toBe(984);
});

test('a follow is kept and counted once', async ({ openApp }) => {
  const target = await createPlayer();
  const app = await openApp(await createPlayer(), { path: `/players/${target.id}` });
  await pressAndLoseResponse(app, 'Follow');
  await restartOnline(app);

  await expect(app.getButton('Following')).toBeVisible();
  expect((await readDocument(`users/${target.id}`)).followerCount).toBe(1);
});

test('saving a club again creates one club', async ({ openApp }) => {
  const player = await createPlayer();
  const app = await openApp(player, { path: '/clubs' });
  await app.press('Create a club');
  await fillClubForm(app);
  await pressAndLoseResponse(app, 'Create the club');
  await app.updateControls({ isOffline: false });
  await app.press('Create the club');

  await expect(app.getButton('Manage the club')).toBeVisible();
  expect(await countDocuments('clubs', 'managerIds', 'array-contains', player.id)).toBe(1);
});

test('a report sent again after a restart is stored once', async ({ openApp }) => {
  const target = await createPlayer();
  const app = await openApp(await createPlayer(), { path: `/players/${target.id}` });
  async function fillReport() {
    await app.press('More options');
    await app.press('Report this player');
    await app.press('Spam or scam', 'radio');
  }
  await fillReport();
  await pressAndLoseResponse(app, 'Send report');
  await restartOnline(app);
  await fillReport();
  await app.press('Send report');

  await app.expectText('Report sent. Thank you.');
  expect(await countDocuments('reports', 'targetId', '==', target.id)).toBe(1);
});
