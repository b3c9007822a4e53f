import { buildMatch, WINNING_SETS } from '../../testing/buildMatch.js';
import { submitResult } from './transitions.js';

const players = ['creator', 'partner', 'opponent', 'otherOpponent'].map((id) => ({ id }));

function submitAt(currentTime, scheduledAt) {
  const entry = { sets: WINNING_SETS, operationId: 'entry', userId: 'creator', currentTime };
  return submitResult(buildMatch({ players, scheduledAt }), entry);
}

test('a result keeps the date of a past match', () => {
  expect(submitAt(2000, 1000).scheduledAt).toBe(1000);
});

test('a result dates a future match to its submission', () => {
  expect(submitAt(2000, 3000).scheduledAt).toBe(2000);
});
