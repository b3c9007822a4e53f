import { createPlayer } from '../../functions/testing/players.js';
import { expect, test } from '../support/fixtures.mjs';

const ACCOUNT_VALUE_NAMES = [
  'queryCache',
  'scoreQueue',
  'postDrafts',
  'seenStories',
  'seenMatchCount',
  'liveBroadcasts',
  'tournamentFilters',
  'recentTournamentSearches',
  'wasNotificationPermissionRequested',
];
const DEVICE_VALUE_NAMES = ['preferences', 'tournamentCatalog/0'];

function storeValues(entries) {
  for (const [name, text] of entries) {
    sessionStorage.setItem(`rebond.storage.rebond/${name}`, text);
  }
}

const openWithStoredValues = (openApp, player, entries) =>
  openApp(player, { beforeLoad: (page) => page.addInitScript(storeValues, entries) });

const wrapValue = (value) => JSON.stringify({ formatVersion: 1, value });

for (const [description, text] of [
  ['truncated JSON', '{"formatVersion":1,"val'],
  ['a value of the wrong shape', wrapValue([{ id: null }, 7])],
]) {
  test(`the app starts when every stored value is ${description}`, async ({ openApp }) => {
    const player = await createPlayer();
    const names = [
      ...ACCOUNT_VALUE_NAMES.map((name) => `${player.id}/${name}`),
      ...DEVICE_VALUE_NAMES.map((name) => `device/${name}`),
    ];
    const app = await openWithStoredValues(
      openApp,
      player,
      names.map((name) => [name, text]),
    );

    await app.expectText('Follow players or clubs');
    await app.press('Tournaments', 'tab');
    await expect(app.getButton(/km/).first()).toBeVisible();
  });
}

test('a cached document that crashes a screen is gone after a retry', async ({ openApp }) => {
  const player = await createPlayer({ displayName: 'Zoé Stored' });
  const app = await openApp(player);
  await app.waitForStoredText('Zoé Stored');
  await app.updateControls({ isOffline: true });
  await app.page.addInitScript((key) => {
    sessionStorage.setItem(key, sessionStorage.getItem(key).replaceAll('"Zoé Stored"', '7'));
  }, `rebond.storage.rebond/${player.id}/queryCache`);
  await app.restart();

  await app.expectText(app.t('ui.crash.title'));
  await app.updateControls({ isOffline: false });
  await app.press(app.t('ui.retry'));
  await app.expectText('Follow players or clubs');
});
