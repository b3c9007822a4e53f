// The state of the score keypad. `games` holds the filled cells in entry order: set 1 team A,
// set 1 team B, set 2 team A... `activeIndex` is the cell that the next key fills, or null.
import { splitIntoChunks } from '@rebond/functions/domain/collections';
import { findInvalidSetIndex, getMatchWinner, MAX_SET_COUNT } from '@rebond/functions/domain/score';

const EMPTY_DRAFT = { games: [], activeIndex: 0, previousDraft: null };

export function getCellIndex(setIndex, team) {
  return 2 * setIndex + (team === 'A' ? 0 : 1);
}

export function getCellPosition(cellIndex) {
  return { setIndex: Math.floor(cellIndex / 2), team: cellIndex % 2 === 0 ? 'A' : 'B' };
}

function getFilledSets(games) {
  return splitIntoChunks(games, 2)
    .filter((cells) => cells.length === 2)
    .map(([a, b]) => ({ a, b }));
}

/** `isValid` is true when the draft is one or more valid sets, with no half-filled one. */
export function summarizeDraft({ games }) {
  const sets = getFilledSets(games);
  const invalidSetIndex = findInvalidSetIndex(sets);
  const isValid = sets.length > 0 && invalidSetIndex === -1 && games.length % 2 === 0;
  return { sets, invalidSetIndex, isValid, winner: getMatchWinner(sets) };
}

function getNextActiveIndex(games, filledIndex) {
  const { invalidSetIndex, winner } = summarizeDraft({ games });
  if (getCellPosition(filledIndex).team === 'A') {
    return filledIndex + 1;
  }
  if (invalidSetIndex !== -1) {
    return getCellIndex(invalidSetIndex, 'B');
  }
  return winner ? null : games.length;
}

/** Fills the active cell. A correction that ends the match in two sets removes the third. */
export function enterGames(draft, gameCount) {
  if (draft.activeIndex === null) {
    return draft;
  }
  const allGames = [...draft.games];
  allGames[draft.activeIndex] = gameCount;
  const firstTwoSetGames = allGames.slice(0, getCellIndex(MAX_SET_COUNT - 1, 'A'));
  const games = getMatchWinner(getFilledSets(firstTwoSetGames)) ? firstTwoSetGames : allGames;
  const activeIndex = getNextActiveIndex(games, draft.activeIndex);
  return { games, activeIndex, previousDraft: draft };
}

export function canSelectCell(draft, cellIndex) {
  const isNextCell = cellIndex === draft.games.length && !summarizeDraft(draft).winner;
  return cellIndex < draft.games.length || isNextCell;
}

/** Replays `sets` key by key, so that Undo also steps back through them. */
export function createDraft(sets) {
  return sets.flatMap(({ a, b }) => [a, b]).reduce(enterGames, EMPTY_DRAFT);
}
