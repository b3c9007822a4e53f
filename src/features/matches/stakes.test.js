import { getStakes } from './stakes';

function getDeltas(userId, points, winner = null) {
  const [a1, a2, b1, b2] = ['a1', 'a2', 'b1', 'b2'].map((id, index) => ({
    id,
    points: points[index],
  }));
  const match = { teamA: ['a1', 'a2'], teamB: ['b1', 'b2'], sets: [], winner };
  return getStakes(match, { A: [a1, a2], B: [b1, b2] }, userId)?.changes.map(({ delta }) => delta);
}

const STRONGER_TEAM_A = [1200, 1200, 1000, 1000];

test('the weaker team has more to win than to lose', () => {
  expect(getDeltas('b1', STRONGER_TEAM_A)).toEqual([24, -8]);
});

test.each([
  ['a1', 'A', [8]],
  ['b1', 'A', [-8]],
  ['b1', 'B', [24]],
  ['a1', 'B', [-24]],
  ['spectator', 'B', [24]],
])('for %s, a win of team %s is worth %j', (userId, winner, expectedDeltas) => {
  expect(getDeltas(userId, STRONGER_TEAM_A, winner)).toEqual(expectedDeltas);
});

test('a loss stops at the floor of 100 points', () => {
  expect(getDeltas('a1', [105, 105, 105, 105], 'B')).toEqual([-5]);
});

test("there are no stakes while a player's points are unknown", () => {
  expect(getDeltas('a1', [1000, 1000, 1000, undefined])).toBeUndefined();
});
