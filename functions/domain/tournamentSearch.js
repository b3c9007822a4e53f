import { splitSearchWords } from './searchText.js';
import { CATEGORIES_BY_TYPE } from './tournaments/constants.js';
import { findTermsByPrefix, findTermsWithOneTypo } from './tournaments/termMatching.js';

const SEARCHED_FIELDS = ['name', 'venueText', 'city', 'category'];
const CATEGORY_TERMS = new Set(CATEGORIES_BY_TYPE.padel.map((category) => category.toLowerCase()));
const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
]);
const MIN_TYPO_WORD_LENGTH = 4;

const expandAbbreviation = (word) => ABBREVIATIONS.get(word) ?? word;

function appendToGroup(groups, key, item) {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
}

/** "St-Étienne" gives "saint", "etienne" and "saintetienne". */
function createTerms(token) {
  const words = splitSearchWords(token).map(expandAbbreviation);
  return words.length > 1 ? [...words, words.join('')] : words;
}

/**
 * Maps each term to lists of row indexes. Venues, towns and words repeat, so rows are grouped by
 * text and texts by token, and each distinct token is normalized once.
 */
export function createSearchIndex(tournaments) {
  const rowsByText = new Map();
  for (const field of SEARCHED_FIELDS) {
    for (let rowIndex = 0; rowIndex < tournaments.length; rowIndex += 1) {
      appendToGroup(rowsByText, tournaments[rowIndex][field] ?? '', rowIndex);
    }
  }
  const rowListsByToken = new Map();
  rowsByText.forEach((rows, text) => {
    text.split(' ').forEach((token) => appendToGroup(rowListsByToken, token, rows));
  });
  const rowListsByTerm = new Map();
  rowListsByToken.forEach((rowLists, token) => {
    for (const term of createTerms(token)) {
      rowListsByTerm.set(term, rowListsByTerm.get(term)?.concat(rowLists) ?? rowLists);
    }
  });
  return { tournaments, rowListsByTerm, sortedTerms: [...rowListsByTerm.keys()].sort() };
}

/** Joins "p 100" into one word. A last "st" stays as typed, since it may become "stade". */
function parseQuery(queryText) {
  return splitSearchWords(queryText)
    .join(' ')
    .replace(/(^| )p (?=\d)/g, '$1p')
    .split(' ')
    .filter(Boolean)
    .map((word, index, words) => (index < words.length - 1 ? expandAbbreviation(word) : word));
}

/** A number may start a category, as "10" does P100. */
function getPrefixes(word) {
  if (ABBREVIATIONS.has(word)) {
    return [word, expandAbbreviation(word)];
  }
  return /^\d/.test(word) ? [word, `p${word}`] : [word];
}

function findTerms(sortedTerms, word) {
  if (CATEGORY_TERMS.has(word)) {
    return [word];
  }
  if (CATEGORY_TERMS.has(`p${word}`)) {
    return [word, `p${word}`];
  }
  const terms = getPrefixes(word).flatMap((prefix) => findTermsByPrefix(sortedTerms, prefix));
  const allowsTypo = word.length >= MIN_TYPO_WORD_LENGTH && !/\d/.test(word);
  return terms.length === 0 && allowsTypo ? findTermsWithOneTypo(sortedTerms, word) : terms;
}

/**
 * Returns, in index order, the tournaments that match every word of `queryText`. A word matches the
 * terms that it starts, or else those that it starts with one typo.
 */
export function searchTournaments({ tournaments, rowListsByTerm, sortedTerms }, queryText) {
  const words = parseQuery(queryText);
  const matchedWordCounts = new Uint32Array(tournaments.length);
  words.forEach((word, wordIndex) => {
    for (const term of findTerms(sortedTerms, word)) {
      for (const rows of rowListsByTerm.get(term) ?? []) {
        for (let index = 0; index < rows.length; index += 1) {
          if (matchedWordCounts[rows[index]] === wordIndex) {
            matchedWordCounts[rows[index]] = wordIndex + 1;
          }
        }
      }
    }
  });

  // Indexed loops run several times faster than callbacks on an engine without a JIT, like Hermes.
  const matches = [];
  for (let rowIndex = 0; rowIndex < tournaments.length; rowIndex += 1) {
    if (matchedWordCounts[rowIndex] === words.length) {
      matches.push(tournaments[rowIndex]);
    }
  }
  return matches;
}
