import { writeDocuments } from '../../../dev/demoData/writeDocuments.mjs';
import { createIsolatedContext, readDocument } from '../../testing/emulator.js';
import { createPlayer, createPlayers } from '../../testing/players.js';
import { LOSING_SETS } from '../../testing/resultDocuments.js';
import { validateNewMatch } from '../../testing/results.js';
import { takeRankingSnapshots } from './takeRankingSnapshots.js';

const JOIN_TIME = '2026-04-10T12:00+02:00';
const JULY_START = '2026-07-01T00:00+02:00';

let baseContext;
let players;

const getContextAt = (isoTime) => ({ ...baseContext, currentTime: Date.parse(isoTime) });
const runJobAt = (isoTime) => takeRankingSnapshots.handler(getContextAt(isoTime));
const validateAt = (isoTime, fields) => validateNewMatch(players, fields, getContextAt(isoTime));
const readSnapshot = (month, { id } = players[0]) =>
  readDocument(`rankingSnapshots/${id}_${month}`, baseContext);

beforeEach(async () => {
  baseContext = createIsolatedContext();
  players = await createPlayers(4, {}, getContextAt(JOIN_TIME));
});

test('records the points and the record of the month that just ended in Paris', async () => {
  await validateAt('2026-06-30T23:30+02:00');
  await runJobAt(JULY_START);
  expect(await readSnapshot('2026-06')).toMatchObject({ points: 1016, winCount: 1, delta: 16 });
});

test('a late run leaves out the matches validated since midnight', async () => {
  await validateAt('2026-05-20T12:00+02:00');
  await validateAt('2026-07-01T00:30+02:00');
  await runJobAt('2026-07-09T12:00+02:00');
  expect(await readSnapshot('2026-06')).toMatchObject({ points: 1016, matchCount: 0 });
});

test('catches up every missed month', async () => {
  await runJobAt('2026-05-01T01:00+02:00');
  await validateAt('2026-05-20T12:00+02:00');
  await validateAt('2026-06-20T12:00+02:00', { sets: LOSING_SETS });
  await runJobAt(JULY_START);
  const snapshots = await Promise.all(['2026-05', '2026-06'].map((month) => readSnapshot(month)));
  expect(snapshots.map(({ points }) => points)).toEqual([1016, 999]);
});

test('a second run writes the same snapshot', async () => {
  await validateAt('2026-06-20T12:00+02:00');
  await runJobAt(JULY_START);
  const firstSnapshot = await readSnapshot('2026-06');
  await validateAt('2026-07-01T00:30+02:00');
  await runJobAt('2026-07-01T01:00+02:00');
  expect(await readSnapshot('2026-06')).toEqual(firstSnapshot);
});

test('the run after midnight counts a validation that was still in progress', async () => {
  await runJobAt(JULY_START);
  await validateAt('2026-06-30T23:59+02:00');
  await runJobAt('2026-07-01T01:00+02:00');
  expect((await readSnapshot('2026-06')).points).toBe(1016);
});

test('runs no query once the month is final', async () => {
  await runJobAt('2026-07-01T01:00+02:00');
  const collectionSpy = jest.spyOn(baseContext.db, 'collection');
  await runJobAt('2026-07-02T00:00+02:00');
  expect(collectionSpy).not.toHaveBeenCalled();
});

test('skips a player who joined after the month', async () => {
  const newPlayer = await createPlayer({}, getContextAt('2026-07-02T12:00+02:00'));
  await runJobAt('2026-07-03T00:00+02:00');
  expect(await readSnapshot('2026-06', newPlayer)).toBeNull();
});

test('skips a deleted player', async () => {
  await baseContext.db.doc(`users/${players[0].id}`).set({ deletedAt: new Date(1) });
  await runJobAt(JULY_START);
  expect(await readSnapshot('2026-06')).toBeNull();
});

test('covers more players than fit in a page, unranked ones too', async () => {
  const extraUsers = Array.from({ length: 250 }, (_item, index) => [`users/u${index}`, players[0]]);
  await writeDocuments(baseContext.db, extraUsers);
  await runJobAt(JULY_START);
  const snapshotCount = await baseContext.db.collection('rankingSnapshots').count().get();
  expect(snapshotCount.data().count).toBe(254);
});
