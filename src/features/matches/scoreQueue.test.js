import { addEntry, getBaseScore, getNextEntryToSend, markEntryRefused } from './scoreQueue';

const match = { id: 'match', sets: [], scoreVersion: 0 };

function buildEntry(operationId, overrides) {
  const sets = [{ a: 6, b: 3 }];
  return { operationId, matchId: 'match', baseVersion: 0, sets, failureReason: null, ...overrides };
}

test('an entry builds on the version that the queued one will produce', () => {
  expect(getBaseScore([buildEntry('first')], match).baseVersion).toBe(1);
});

test("a refused entry does not hold up another match's", () => {
  const otherEntry = buildEntry('second', { matchId: 'other' });
  const queue = [buildEntry('first', { failureReason: 'scoreConflict' }), otherEntry];
  expect(getNextEntryToSend(queue)).toBe(otherEntry);
});

test('a refusal moves to the latest entry of the match, with the refused base version', () => {
  const queue = [buildEntry('first'), buildEntry('second', { baseVersion: 1 })];
  expect(markEntryRefused(queue, queue[0], 'scoreConflict')).toEqual([
    buildEntry('second', { baseVersion: 0, failureReason: 'scoreConflict' }),
  ]);
});

test('an entry typed before a refusal arrived cannot overwrite the other score', () => {
  const queue = [buildEntry('first', { failureReason: 'scoreConflict' })];
  expect(addEntry(queue, buildEntry('second', { baseVersion: 1 }))).toEqual([
    buildEntry('second', { baseVersion: 0 }),
  ]);
});

test('a late refusal of a removed entry changes nothing', () => {
  const queue = [buildEntry('second')];
  expect(markEntryRefused(queue, buildEntry('first'), 'scoreConflict')).toBe(queue);
});
