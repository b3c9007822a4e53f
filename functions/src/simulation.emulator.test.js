import { createIsolatedContext } from '../testing/emulator.js';
import { createPlayer } from '../testing/players.js';
import { Simulation } from '../testing/simulation.js';
import { auditRanking } from './ranking/auditRanking.js';
import { readSnapshot } from './shared/documents.js';

const PLAYER_COUNT = 50;
const ACTION_COUNT = 1000;
const SEED = 2027;
const TIMEOUT_MS = 600_000;

const context = createIsolatedContext();
const readCollection = async (name) =>
  (await context.db.collection(name).get()).docs.map(readSnapshot);

beforeAll(async () => {
  const players = await Promise.all(
    Array.from({ length: PLAYER_COUNT }, (_item, index) =>
      createPlayer({ id: `simulated-${index}` }, context),
    ),
  );
  await new Simulation(context, players, SEED).run(ACTION_COUNT);
}, TIMEOUT_MS);

test('the simulation validates many matches', async () => {
  const matches = await readCollection('matches');
  expect(matches.filter((match) => match.state === 'validated').length).toBeGreaterThan(50);
});

test('the ranking audit finds no difference', async () => {
  expect(await auditRanking(context)).toEqual([]);
});

test('follower counts equal the stored follows', async () => {
  const follows = await readCollection('follows');
  const users = (await readCollection('users')).filter((user) => !user.deletedAt);
  expect(users.map((user) => user.followerCount)).toEqual(
    users.map((user) => follows.filter((follow) => follow.targetId === user.id).length),
  );
});
