import { createPlayerWithAllData, findPathsContaining } from '../../testing/accountData.js';
import { createIsolatedContext } from '../../testing/emulator.js';
import { createPlayer } from '../../testing/players.js';
import { runCommandAs } from '../../testing/runCommandAs.js';
import { DAILY_LIMITS } from '../shared/dailyLimits.js';

const SECTIONS_BY_COLLECTION = { users: 'profile', clubs: 'managedClubs', follows: 'following' };

const context = createIsolatedContext();
const exportAs = (player) => runCommandAs(context, player, 'account', 'exportData', {});

let data;
let text;

beforeAll(async () => {
  data = await createPlayerWithAllData(context);
  text = await exportAs(data.player);
});

test('has a section with content for every collection that names the player', async () => {
  const paths = await findPathsContaining(context.db, data.player.id);
  const sectionNames = paths
    .map((path) => path.split('/')[0])
    // It repeats the follows and blocks, and adds who blocked the player.
    .filter((collection) => collection !== 'relations')
    .map((collection) => SECTIONS_BY_COLLECTION[collection] ?? collection);
  const exported = JSON.parse(text);
  expect(sectionNames.filter((name) => Object.keys(exported[name] ?? {}).length === 0)).toEqual([]);
});

test('holds the email address of the sign-in account', () => {
  expect(JSON.parse(text).signInAccount.email).toBe(`${data.player.id}@example.com`);
});

test('writes times in ISO 8601', () => {
  expect(JSON.parse(text).profile.createdAt).toBe(new Date(context.currentTime).toISOString());
});

test('does not reveal who blocked or reported the player', () => {
  expect(text).not.toContain(data.blocker.id);
});

test('holds no vote of another player', () => {
  expect(JSON.parse(text).matches.flatMap(({ validations }) => validations)).toEqual([]);
});

test('is refused past the daily limit', async () => {
  const player = await createPlayer({}, context);
  for (let count = 0; count < DAILY_LIMITS.exports; count += 1) {
    await exportAs(player);
  }
  await expect(exportAs(player)).toBeRefusedWith('dailyLimitReached');
});
