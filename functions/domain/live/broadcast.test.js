import { buildGames } from '../../testing/buildLiveSession.js';
import { addPoint, createBroadcast, MAX_POINT_COUNT, undoPoint } from './broadcast.js';
import { getSessionScore } from './session.js';

const buildBroadcast = (pointLog, fields) => ({
  pointLog,
  initialSets: [],
  revision: 0,
  ...fields,
});

test.each([
  ['a game and its change of server', 'AAA'],
  ['a set', `${buildGames('AAAAA')}AAA`],
  ['a change of server in a tie-break', buildGames('AB'.repeat(6))],
  ['the end of the match', `${buildGames('A'.repeat(11))}AAA`],
])('undo across %s restores the whole score', (_name, pointLog) => {
  const broadcast = buildBroadcast(pointLog);
  const nextBroadcast = addPoint(broadcast, 'A');
  expect(getSessionScore(nextBroadcast)).not.toEqual(getSessionScore(broadcast));
  expect(getSessionScore(undoPoint(nextBroadcast))).toEqual(getSessionScore(broadcast));
});

test('undo raises the revision, so that it wins over the point that it removes', () => {
  expect(undoPoint(addPoint(buildBroadcast(''), 'A')).revision).toBe(2);
});

test('a point after the match is won is not logged', () => {
  const broadcast = buildBroadcast(buildGames('A'.repeat(12)));
  expect(addPoint(broadcast, 'B')).toBe(broadcast);
});

test('a full log takes no more points', () => {
  const broadcast = buildBroadcast('AB'.repeat(MAX_POINT_COUNT / 2));
  expect(addPoint(broadcast, 'B')).toBe(broadcast);
});

test('a new broadcast keeps unsent points that continue the session', () => {
  expect(createBroadcast(buildBroadcast('AB'), buildBroadcast('ABBA')).pointLog).toBe('ABBA');
});

test.each(['A', 'BBBA'])('the unsent log %s does not replace the points of the session', (log) => {
  expect(createBroadcast(buildBroadcast('AB'), buildBroadcast(log)).pointLog).toBe('AB');
});
