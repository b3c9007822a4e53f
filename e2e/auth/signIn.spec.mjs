import { createId, readDocument, writeDocument } from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { expect, test } from '../support/fixtures.mjs';
import { chooseRegion } from './onboarding.mjs';

async function completeOnboarding(openApp, controls) {
  const account = { id: createId(), displayName: 'Alex Nouveau' };
  const app = await openApp(account, { controls });
  await app.expectText('Welcome to Rebond');
  await chooseRegion(app, 'Bretagne');
  await app.press('Continue');
  await app.press('Raise the level');
  await app.press(/^Left/, 'radio');
  await app.press('Continue');
  await app.press('Use my location');
  await expect(app.getByRole('tab', 'Home')).toBeVisible();
  return { app, user: await readDocument(`users/${account.id}`) };
}

test('a new player goes through onboarding to an empty Home', async ({ openApp }) => {
  const { app, user } = await completeOnboarding(openApp);
  await app.expectText('Follow players or clubs');
  expect(user).toMatchObject({ level: 3.5, side: 'left', region: 'Bretagne', lat: 45.76 });
});

test('onboarding completes when location is refused', async ({ openApp }) => {
  const { user } = await completeOnboarding(openApp, { deniedPermissions: ['location'] });
  expect(user.lat).toBeNull();
});

test('the session survives a restart', async ({ openApp }) => {
  const player = await createPlayer();
  const app = await openApp(player, { path: '/profile' });
  await app.restart();
  // Only a signed-in player can read the new name.
  await writeDocument(`users/${player.id}`, { displayName: 'Zoé Renamed' });
  await app.expectText('Zoé Renamed');
});

test('a restart opens the cached Home while the session is being verified', async ({ openApp }) => {
  const app = await openApp(await createPlayer());
  await app.expectText('Follow players or clubs');
  // Of the stored values, only the player's own document has this field.
  await app.waitForStoredText('"followerCount"');
  // The request stays unanswered, as on a weak network.
  await app.page.route(/accounts:lookup/, () => {});
  await app.restart();
  await expect(app.getByRole('tab', 'Home')).toBeVisible();
});

test('cancelling the account picker stays on sign-in', async ({ openApp }) => {
  const app = await openApp(null);
  await app.press('Continue with Google');
  await app.press('Cancel');
  await expect(app.getButton('Continue with Google')).toBeEnabled();
});

test('sign-in without a network offers a retry that succeeds later', async ({ openApp }) => {
  const selectedAccount = { id: createId(), displayName: 'Alex Nouveau' };
  const app = await openApp(null, { controls: { isOffline: true, selectedAccount } });
  await app.press('Continue with Google');
  await app.expectText('No connection');
  await app.updateControls({ isOffline: false });
  await app.press('Retry');
  await app.expectText('Welcome to Rebond');
});
