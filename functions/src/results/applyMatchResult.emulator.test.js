import { DAY_MS } from '../../domain/time.js';
import { createIsolatedContext, readDocument } from '../../testing/emulator.js';
import { createPlayer, createPlayers } from '../../testing/players.js';
import { LOSING_SETS } from '../../testing/resultDocuments.js';
import { validateNewMatch } from '../../testing/results.js';

const context = createIsolatedContext();
const readUser = ({ id }) => readDocument(`users/${id}`, context);
const readPoints = async (players) =>
  (await Promise.all(players.map(readUser))).map(({ points }) => points);

test('equal teams move 16 points', async () => {
  const players = await createPlayers(4, {}, context);
  await validateNewMatch(players, {}, context);
  expect(await readPoints(players)).toEqual([1016, 1016, 984, 984]);
});

test('a loser at 105 stops at 100 while the winners gain 16', async () => {
  const players = await createPlayers(4, { points: 105 }, context);
  await validateNewMatch(players, {}, context);
  expect(await readPoints(players)).toEqual([121, 121, 100, 100]);
});

test('a points change stores the applied and the unclipped change', async () => {
  const players = await createPlayers(4, { points: 105 }, context);
  const match = await validateNewMatch(players, {}, context);
  expect(await readDocument(`pointsChanges/${match.id}_${players[2].id}`, context)).toMatchObject({
    delta: -5,
    eloDelta: -16,
    pointsAfter: 100,
    teamRating: 105,
    opponentRating: 105,
    sets: LOSING_SETS,
  });
});

test('two matches that share a player and validate at once lose no update', async () => {
  const [sharedPlayer, ...others] = await createPlayers(7, {}, context);
  await Promise.all([
    validateNewMatch([sharedPlayer, ...others.slice(0, 3)], {}, context),
    validateNewMatch([sharedPlayer, ...others.slice(3)], {}, context),
  ]);
  expect(await readUser(sharedPlayer)).toMatchObject({ points: 1032, matchCount: 2 });
  expect(await readDocument(`statistics/${sharedPlayer.id}`, context)).toMatchObject({
    winCount: 2,
    delta: 32,
  });
});

test('a loss recorded late splits the winning streak that it was played in', async () => {
  const players = await createPlayers(4, {}, context);
  const playDaysAgo = (dayCount, fields) =>
    validateNewMatch(
      players,
      { scheduledAt: context.currentTime - dayCount * DAY_MS, ...fields },
      context,
    );
  await playDaysAgo(90);
  await playDaysAgo(40);
  await playDaysAgo(1);
  await playDaysAgo(60, { sets: LOSING_SETS });
  expect(await readDocument(`statistics/${players[0].id}`, context)).toMatchObject({
    currentStreak: 2,
    bestStreak: 2,
  });
});

test('each player is notified of their own change', async () => {
  const players = await createPlayers(4, {}, context);
  const match = await validateNewMatch(players, {}, context);
  const notifications = await Promise.all(
    players.map(({ id }) => readDocument(`notifications/${id}_validated_${match.id}`, context)),
  );
  expect(notifications.map(({ values }) => values.delta)).toEqual([16, 16, -16, -16]);
});

test('a first validation ranks the players, except a suspended one', async () => {
  const players = [
    await createPlayer({ suspendedAt: 1 }, context),
    ...(await createPlayers(3, {}, context)),
  ];
  await validateNewMatch(players, {}, context);
  const users = await Promise.all(players.map(readUser));
  expect(users.map(({ isRanked }) => isRanked)).toEqual([false, true, true, true]);
});

test('a match with a deleted player is refused', async () => {
  const players = await createPlayers(4, {}, context);
  await context.db.doc(`users/${players[3].id}`).set({ deletedAt: new Date(1) });
  await expect(validateNewMatch(players, {}, context)).toBeRefusedWith('playerUnavailable');
});
