import { findInvalidSetIndex, getMatchWinner, isValidSetScore } from './score.js';

const parseSets = (text) =>
  text.split(' ').map((set) => ({ a: Number(set.split('-')[0]), b: Number(set.split('-')[1]) }));

describe('isValidSetScore', () => {
  test.each(['6-0', '6-4', '7-5', '7-6', '0-6', '4-6', '5-7', '6-7'])('accepts %s', (text) => {
    expect(isValidSetScore(parseSets(text)[0])).toBe(true);
  });

  test.each(['6-5', '6-6', '7-4', '7-7', '8-6', '5-3', '0-0'])('rejects %s', (text) => {
    expect(isValidSetScore(parseSets(text)[0])).toBe(false);
  });

  test.each([{ a: 6, b: -1 }, { a: 6, b: 1.5 }, { a: '6', b: '3' }, { a: 6 }, null])(
    'rejects the malformed value %j',
    (set) => {
      expect(isValidSetScore(set)).toBe(false);
    },
  );
});

describe('getMatchWinner', () => {
  test.each([
    ['6-3 6-4', 'A'],
    ['7-6 7-6', 'A'],
    ['6-3 4-6 5-7', 'B'],
    ['6-3', null],
    ['6-3 3-6', null],
    ['6-3 6-5', null],
    ['6-3 6-4 6-0', null],
  ])('returns for %s the winner %s', (text, expectedWinner) => {
    expect(getMatchWinner(parseSets(text))).toBe(expectedWinner);
  });
});

test('findInvalidSetIndex points at a third set after 2–0', () => {
  expect(findInvalidSetIndex(parseSets('6-3 6-4 3-6'))).toBe(2);
});
