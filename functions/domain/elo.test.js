import { applyPointsDelta, calculateEloDelta } from './elo.js';

test.each([
  ['equal teams', [1000, 1000], [1000, 1000], 16],
  ['teams with equal means', [800, 1200], [1000, 1000], 16],
  ['a favorite by 200', [1200, 1200], [1000, 1000], 8],
  ['an underdog by 200', [1000, 1000], [1200, 1200], 24],
  ['a favorite by 800', [1800, 1800], [1000, 1000], 0],
])('calculates the delta for %s', (_name, winnerPoints, loserPoints, expectedDelta) => {
  expect(calculateEloDelta(winnerPoints, loserPoints)).toBe(expectedDelta);
});

test('stops a loser at 100 points', () => {
  expect(applyPointsDelta(105, -16)).toBe(100);
});

test('applies the whole delta above the floor', () => {
  expect(applyPointsDelta(1000, -16)).toBe(984);
});
