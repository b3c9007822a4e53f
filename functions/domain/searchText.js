const MAX_PREFIX_LENGTH = 12;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Everything but digits and letters: ASCII and Latin-1 signs, apostrophes, dashes and emoji.
const SEPARATORS = /[^0-9a-z\u00c0-\u02af\u0370-\u1fff\u3040-\ud7ff]+/;

/** Splits `text` into lowercase words without accents, hyphens or apostrophes. */
export function splitSearchWords(text) {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .split(SEPARATORS)
    .filter(Boolean);
}

/** Each word joined to those after it, so that "ndiaye" finds "N'Diaye". */
function createSearchTerms(text) {
  return splitSearchWords(text).map((_word, index, words) => words.slice(index).join(''));
}

/** Returns the `searchPrefixes` field of a player or club named `text`. */
export function createSearchPrefixes(text) {
  const prefixes = createSearchTerms(text).flatMap((term) =>
    [...term.slice(0, MAX_PREFIX_LENGTH)].map((_character, index) => term.slice(0, index + 1)),
  );
  return [...new Set(prefixes)];
}

/** Returns the `searchPrefixes` values to query for `queryText`, the most selective first. */
export function getQueryPrefixes(queryText) {
  const words = splitSearchWords(queryText);
  const longestWord = [...words].sort((left, right) => right.length - left.length)[0];
  const prefixes = longestWord ? [words.join(''), longestWord] : [];
  return [...new Set(prefixes.map((prefix) => prefix.slice(0, MAX_PREFIX_LENGTH)))];
}

export function matchesSearchText(text, queryText) {
  const terms = createSearchTerms(text);
  return splitSearchWords(queryText).every((word) => terms.some((term) => term.startsWith(word)));
}
