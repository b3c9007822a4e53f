import { HOUR_MS } from '../../functions/domain/time.js';
import { importAuthUsers } from '../../dev/importAuthUsers.mjs';
import { readDocument, sharedContext } from '../../functions/testing/emulator.js';
import { createPlayer, createPlayers } from '../../functions/testing/players.js';
import { expect, test } from '../support/fixtures.mjs';
import { getDeviceTokens, notifyFollow, signOut } from './actions.mjs';

async function getDisplayedBodies(app) {
  return (await app.getEvents('notificationDisplayed')).map(({ body }) => body);
}

async function pressLatestNotification(app) {
  const { id } = (await app.getEvents('notificationDisplayed')).at(-1);
  await app.page.evaluate((messageId) => window.devControls.pressNotification(messageId), id);
}

function waitForDeviceToken(player) {
  return expect.poll(() => getDeviceTokens(player)).toHaveLength(1);
}

test('a pressed push opens its target above a screen of the same kind', async ({ openApp }) => {
  const player = await createPlayer();
  const viewedPlayer = await createPlayer({ displayName: 'Nora Faure' });
  const follower = await createPlayer({ displayName: 'Théo Garnier' });
  const app = await openApp(player, { path: `/players/${viewedPlayer.id}`, language: 'fr' });
  await waitForDeviceToken(player);
  await expect.poll(() => readDocument(`settings/${player.id}`)).toMatchObject({ language: 'fr' });

  await notifyFollow(player, follower);
  await expect
    .poll(() => app.getEvents('pushReceived'))
    .toMatchObject([{ body: 'Théo Garnier te suit.' }]);
  await expect.poll(() => getDisplayedBodies(app)).toEqual(['Théo Garnier te suit.']);
  await pressLatestNotification(app);

  await expect(app.getByRole('heading', 'Théo Garnier')).toBeVisible();
  await app.press('Retour');
  await expect(app.getByRole('heading', 'Nora Faure')).toBeVisible();
});

test('without a push service, the inbox updates and alerts in real time', async ({ openApp }) => {
  const [player, earlierFollower] = await createPlayers(2);
  const follower = await createPlayer({ displayName: 'Théo Garnier' });
  await notifyFollow(player, earlierFollower);
  const app = await openApp(player, { controls: { missingVendors: ['pushService'] } });
  await app.press('Notifications, 1 unread');
  await expect(app.getButton(/^Unread: /)).toHaveCount(1);

  await notifyFollow(player, follower);

  await expect(app.getButton(/^Unread: New follower, Théo Garnier/)).toBeVisible();
  await expect.poll(() => getDisplayedBodies(app)).toEqual(['Théo Garnier follows you.']);
});

test('mark all as read reaches beyond the first page', async ({ openApp }) => {
  const [player, follower] = await createPlayers(2);
  const times = Array.from({ length: 22 }, (_time, index) => Date.now() - index * HOUR_MS);
  await notifyFollow(player, follower, times);
  const app = await openApp(player);
  await app.press('Notifications, more than 9 unread');

  await app.press('Mark all as read');

  await expect(app.getButton(/^New follower/).first()).toBeVisible();
  await app.press('Back');
  await expect(app.getButton('Notifications')).toBeVisible();
});

test('turning a category off is saved for the server', async ({ openApp }) => {
  const player = await createPlayer();
  const app = await openApp(player, { path: '/settings/notifications' });

  await app.press(/^Followers/, 'switch');

  await expect(app.getByRole('switch', /^Followers/)).not.toBeChecked();
  await expect
    .poll(() => readDocument(`settings/${player.id}`))
    .toMatchObject({ mutedCategories: ['followers'] });
});

test('signing out removes the device token', async ({ openApp }) => {
  const player = await createPlayer();
  const app = await openApp(player, { path: '/settings' });
  await waitForDeviceToken(player);

  await signOut(app);

  expect(await getDeviceTokens(player)).toEqual([]);
});

test('after an offline sign-out, the next account takes the token over', async ({ openApp }) => {
  const [firstPlayer, secondPlayer] = await createPlayers(2);
  await importAuthUsers(sharedContext.auth, [secondPlayer]);
  const app = await openApp(firstPlayer, { path: '/settings' });
  await waitForDeviceToken(firstPlayer);
  await app.updateControls({ isOffline: true });
  await signOut(app);

  const selectedAccount = { id: secondPlayer.id, email: `${secondPlayer.id}@example.com` };
  await app.updateControls({ isOffline: false, selectedAccount });
  await app.press('Continue with Google');

  await waitForDeviceToken(secondPlayer);
  await expect.poll(() => getDeviceTokens(firstPlayer)).toEqual([]);
});
