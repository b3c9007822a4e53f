import { explainChange, simulateChange } from './explanation.js';

function simulate(ownPoints, opponentPoints, isWin) {
  const opponents = { firstOpponent: opponentPoints, secondOpponent: opponentPoints };
  return simulateChange({ self: ownPoints, partner: ownPoints, ...opponents }, isWin);
}

test.each([
  [1000, 1000, true, 16, 'even'],
  [1000, 1200, true, 24, 'upset'],
  [1200, 1000, true, 8, 'expected'],
  [1200, 1000, false, -24, 'upset'],
  [1000, 1200, false, -8, 'expected'],
  [1800, 1000, true, 0, 'zero'],
])('%i against %i with isWin=%s moves %i, as %s', (own, opponent, isWin, delta, situation) => {
  const change = simulate(own, opponent, isWin);
  expect([change.delta, explainChange(change).situation]).toEqual([delta, situation]);
});

test('a loss clipped at 100 points is explained by the floor', () => {
  expect(explainChange(simulate(105, 105, false))).toMatchObject({
    isFloored: true,
    eloPoints: 16,
  });
});
