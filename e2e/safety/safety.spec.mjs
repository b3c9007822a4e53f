import { importAuthUsers } from '../../dev/importAuthUsers.mjs';
import { readDocument, sharedContext } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { runAdminCommand } from '../clubs/runAdminCommand.mjs';
import { test, expect } from '../support/fixtures.mjs';

async function openMenuOfOtherPlayer(openApp) {
  const other = await createPlayer({ displayName: 'Bruno Vasseur' });
  const app = await openApp(await createPlayer(), { path: `/players/${other.id}` });
  await app.press('More options');
  return { app, other };
}

test('a blocked player is hidden until they are unblocked', async ({ openApp }) => {
  const { app, other } = await openMenuOfOtherPlayer(openApp);
  await app.press('Block this player');
  await app.press('Block');
  await app.expectText(app.t('profile.unavailable.title'));

  await app.open('/blocked');
  await app.press('Unblock Bruno Vasseur');
  await app.press('Unblock');
  await app.expectText('No blocked players');
  expect((await readDocument(`relations/${other.id}`)).hiddenUserIds).toEqual([]);
});

test('a report reaches the operator, who suspends the account', async ({ openApp }) => {
  const { app, other } = await openMenuOfOtherPlayer(openApp);
  await importAuthUsers(sharedContext.auth, [other]);
  await app.press('Report this player');
  await app.press('Harassment or hate', 'radio');
  await app.press('Send report');
  await app.expectText('Report sent. Thank you.');
  expect(await runAdminCommand('list-reports')).toContain(other.id);

  await runAdminCommand('suspend-account', other.id);
  await app.restart();
  await app.expectText(app.t('profile.unavailable.title'));
});
