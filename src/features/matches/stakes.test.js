import { getStakes } from './stakes';

function getStakesOf(userId, points, winner = null) {
  const [a1, a2, b1, b2] = ['a1', 'a2', 'b1', 'b2'].map((id, index) => ({
    id,
    points: points[index],
  }));
  const match = { teamA: ['a1', 'a2'], teamB: ['b1', 'b2'], winner, pointsResult: null };
  return getStakes(match, { A: [a1, a2], B: [b1, b2] }, userId);
}

const STRONGER_TEAM_A = [1200, 1200, 1000, 1000];

test('the weaker team has more to win than to lose', () => {
  expect(getStakesOf('b1', STRONGER_TEAM_A).deltas).toEqual([24, -8]);
});

test.each([
  ['a1', 'A', [8], 'expectedWin'],
  ['b1', 'A', [-8], 'expectedLoss'],
  ['b1', 'B', [24], 'upsetWin'],
  ['a1', 'B', [-24], 'upsetLoss'],
])('for %s, a win of team %s is worth %j', (userId, winner, deltas, explanation) => {
  expect(getStakesOf(userId, STRONGER_TEAM_A, winner)).toMatchObject({ deltas, explanation });
});

test('a loss stops at the floor of 100 points', () => {
  expect(getStakesOf('a1', [105, 105, 105, 105], 'B').deltas).toEqual([-5]);
});

test("there are no stakes while a player's points are unknown", () => {
  expect(getStakesOf('a1', [1000, 1000, 1000, undefined])).toBeNull();
});
