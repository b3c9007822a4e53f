import { formatSets } from './sets.js';

test('formatSets puts the games of the team first, and prevents a break inside a set', () => {
  const sets = [
    { a: 6, b: 3 },
    { a: 5, b: 7 },
  ];
  expect(formatSets(sets, 'B')).toBe('3–\u20606, 7–\u20605');
});
