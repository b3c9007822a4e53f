import { readDocument } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { expect, test } from '../support/fixtures.mjs';

test('an edited name shows on the profile and becomes searchable', async ({ openApp }) => {
  const player = await createPlayer();
  const app = await openApp(player, { path: '/profile' });
  await app.press('Edit profile');

  await app.fill('Display name', '  Zoé Œuvrard ');
  await app.press('Save');

  await expect(app.getByRole('heading', 'Zoé Œuvrard')).toBeVisible();
  expect((await readDocument(`users/${player.id}`)).searchPrefixes).toContain('oeuvrard');
});

test('a new avatar replaces the file of the previous one', async ({ openApp, request }) => {
  const player = await createPlayer();
  const getAvatarUrl = async () => (await readDocument(`users/${player.id}`)).avatarUrl;
  const getStatus = async (url) => (await request.get(url)).status();
  const app = await openApp(player, { path: '/profile/edit' });
  await app.press('Add a photo');
  await app.expectText('Photo saved');
  const firstUrl = await getAvatarUrl();

  await app.press('Change photo');

  await expect.poll(() => getStatus(firstUrl)).toBe(404);
  expect(await getStatus(await getAvatarUrl())).toBe(200);
});

test('an edited name shows after an offline restart', async ({ openApp }) => {
  const app = await openApp(await createPlayer(), { path: '/profile' });
  await app.press('Edit profile');
  await app.fill('Display name', 'Zoé Lambert');
  await app.press('Save');
  await expect(app.getByRole('heading', 'Zoé Lambert')).toBeVisible();
  await app.waitForStoredText('"displayName":"Zoé Lambert"');
  await app.updateControls({ isOffline: true });

  await app.open('/profile');

  await expect(app.getByRole('heading', 'Zoé Lambert')).toBeVisible();
});

test('the chosen language outlasts a restart', async ({ openApp }) => {
  const app = await openApp(await createPlayer(), { path: '/settings' });
  await app.press(/^Language/);
  await app.press('Français', 'radio');
  await expect(app.getButton(/^Langue/)).toBeVisible();

  await app.restart();

  await expect(app.getButton(/^Langue/)).toBeVisible();
});
