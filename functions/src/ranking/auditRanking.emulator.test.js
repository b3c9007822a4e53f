import { DAY_MS } from '../../domain/time.js';
import { createIsolatedContext, readDocument, writeDocument } from '../../testing/emulator.js';
import { createPlayers } from '../../testing/players.js';
import { LOSING_SETS } from '../../testing/resultDocuments.js';
import { validateNewMatch } from '../../testing/results.js';
import { auditRanking } from './auditRanking.js';

let context;
let userId;
let matchId;

beforeEach(async () => {
  context = createIsolatedContext();
  const players = await createPlayers(5, {}, context);
  userId = players[0].id;
  matchId = (await validateNewMatch(players, {}, context)).id;
  const scheduledAt = context.currentTime - 40 * DAY_MS;
  await validateNewMatch(players, { sets: LOSING_SETS, scheduledAt }, context);
});

test('finds no difference after validations in any order of play', async () => {
  expect(await auditRanking(context)).toEqual([]);
});

test('reports points that differ from the matches', async () => {
  await writeDocument(`users/${userId}`, { points: 1200 }, context);
  expect(await auditRanking(context)).toEqual([
    { userId, path: `users/${userId}`, field: 'points', expected: 999, actual: 1200 },
  ]);
});

test('repairs nothing', async () => {
  await writeDocument(`users/${userId}`, { points: 1200 }, context);
  await auditRanking(context);
  expect((await readDocument(`users/${userId}`, context)).points).toBe(1200);
});

test('reports a wrong statistic', async () => {
  await writeDocument(`statistics/${userId}`, { setsWon: 9 }, context);
  expect(await auditRanking(context)).toMatchObject([{ field: 'setsWon', expected: 2, actual: 9 }]);
});

test('reports a missing points change', async () => {
  const path = `pointsChanges/${matchId}_${userId}`;
  await context.db.doc(path).delete();
  expect(await auditRanking(context)).toMatchObject([{ path, field: 'exists', actual: false }]);
});

test('reports a record that has no validated match', async () => {
  const path = `matchRecords/unknown_${userId}`;
  await writeDocument(path, { userId }, context);
  expect(await auditRanking(context)).toMatchObject([{ path, field: 'exists', actual: true }]);
});

test('accepts a deleted player whose own documents are gone', async () => {
  const { db } = context;
  await db.doc(`users/${userId}`).set({ deletedAt: new Date(1) });
  for (const collection of await db.listCollections()) {
    const { docs } = await collection.where('userId', '==', userId).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
  expect(await auditRanking(context)).toEqual([]);
});
