import { createSearchPrefixes, getQueryPrefixes, matchesSearchText } from './searchText.js';

test.each([
  ['Hélène Roux', 'helene'],
  ['Hélène Roux', 'ROUX hél'],
  ['Jean-Luc Cœur', 'jean luc coeur'],
  ['Jean-Luc Cœur', 'jeanluc'],
  ['Awa N’Diaye', 'ndiaye'],
  ['Awa N’Diaye', "n'dia"],
  ['Maximiliennette', 'maximiliennette'],
])('finds %s by "%s"', (name, queryText) => {
  const storedPrefixes = createSearchPrefixes(name);
  expect(getQueryPrefixes(queryText).some((prefix) => storedPrefixes.includes(prefix))).toBe(true);
  expect(matchesSearchText(name, queryText)).toBe(true);
});

test('requires every word of the query', () => {
  expect(matchesSearchText('Hélène Roux', 'helene petit')).toBe(false);
});

test('has nothing to query for punctuation', () => {
  expect(getQueryPrefixes(' - ')).toEqual([]);
});
