import {
  createId,
  readDocument,
  sharedContext,
  writeDocument,
} from '../../functions/testing/emulator.js';
import { createPlayer } from '../../functions/testing/players.js';
import { expect, test } from '../support/fixtures.mjs';

const ORIGIN = { lat: 4.92, lng: -52.32 };
const GRID_STEP_DEGREES = 0.02;

const createdPlayers = [];

/** The player is deleted after the test, so that a later run does not list them. */
async function createRegionPlayer(region, fields) {
  const player = await createPlayer({ region, level: 6.5, displayName: 'Viewer', ...fields });
  createdPlayers.push(player);
  return player;
}

async function getListedNames(app) {
  const labels = await app
    .getButton(/^Invite .* to a match$/)
    .evaluateAll((buttons) =>
      buttons
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((button) => button.ariaLabel),
    );
  return labels.map((label) => label.replace(/^Invite | to a match$/g, ''));
}

/** Other tests may have players in the same region. */
async function getListedTestNames(app) {
  const testNames = createdPlayers.map(({ displayName }) => displayName);
  return (await getListedNames(app)).filter((name) => testNames.includes(name));
}

test.afterEach(() =>
  Promise.all(
    createdPlayers.splice(0).map(({ id }) => sharedContext.db.doc(`users/${id}`).delete()),
  ),
);

test('partners are listed nearest first across pages, then without a location', async ({
  openApp,
}) => {
  const create = (fields) => createRegionPlayer('Guyane', fields);
  const nearbyPlayers = await Promise.all(
    Array.from({ length: 24 }, (_item, index) => {
      const offset = (index + 1) * GRID_STEP_DEGREES * (index % 2 ? 1 : -1);
      return create({
        displayName: `Nearby ${index}`,
        position: { ...ORIGIN, lat: ORIGIN.lat + offset },
      });
    }),
  );
  const [player, blockedPlayer] = await Promise.all([
    create({ position: ORIGIN }),
    create({ displayName: 'Blocked', position: ORIGIN }),
    create({ displayName: 'Suspended', position: ORIGIN, suspendedAt: 1 }),
    create({ displayName: 'Lower level', position: ORIGIN, level: 5.5 }),
    create({ displayName: 'Unlocated' }),
  ]);
  await writeDocument(`relations/${player.id}`, { hiddenUserIds: [blockedPlayer.id] });

  const app = await openApp(player, { path: '/partners', viewport: { width: 390, height: 4000 } });

  await expect
    .poll(() => getListedTestNames(app))
    .toEqual([...nearbyPlayers.map(({ displayName }) => displayName), 'Unlocated']);
});

test('the side and level filters narrow and widen the list', async ({ openApp }) => {
  const create = (fields) => createRegionPlayer('Mayotte', fields);
  const [player] = await Promise.all([
    create(),
    create({ displayName: 'Left', side: 'left', matchCount: 4 }),
    create({ displayName: 'Right', side: 'right', matchCount: 3 }),
    create({ displayName: 'Both', side: 'both', matchCount: 2 }),
    create({ displayName: 'Lower level', side: 'left', level: 5.5 }),
  ]);
  const app = await openApp(player, { path: '/partners' });

  await app.press('Left', 'checkbox');
  await expect.poll(() => getListedTestNames(app)).toEqual(['Left', 'Both']);

  await app.press('Level 6.0–7.0');
  await app.press('Lower the minimum level');
  await app.press('Apply');
  await expect.poll(() => getListedTestNames(app)).toEqual(['Left', 'Both', 'Lower level']);
});

test('a player found by name is followed and lists the follower', async ({ openApp }) => {
  const lastName = createId('n').replaceAll('-', '');
  const target = await createPlayer({ displayName: `Hélène ${lastName}` });
  const player = await createPlayer({ displayName: 'Nora Faure' });
  const app = await openApp(player, { path: '/partners' });
  await app.fill('Search for a player', `helene ${lastName}`);
  await expect.poll(() => getListedNames(app)).toEqual([target.displayName]);

  await app.press('Follow');
  await expect.poll(() => readDocument(`users/${target.id}`)).toMatchObject({ followerCount: 1 });
  await app.press(/^Hélène/);
  await app.press('1 Follower');

  await app.expectText('Nora Faure');
});
