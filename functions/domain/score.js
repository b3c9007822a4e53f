const SETS_TO_WIN = 2;
export const MAX_SET_COUNT = 3;

/** A set ends 6–0 to 6–4, 7–5 or 7–6, for either team. */
export function isValidSetScore(set) {
  if (!Number.isInteger(set?.a) || !Number.isInteger(set?.b)) {
    return false;
  }
  const winnerGames = Math.max(set.a, set.b);
  const loserGames = Math.min(set.a, set.b);
  if (winnerGames === 7) {
    return loserGames === 5 || loserGames === 6;
  }
  return winnerGames === 6 && loserGames >= 0 && loserGames <= 4;
}

export function getSetWinner({ a, b }) {
  return a > b ? 'A' : 'B';
}

function getTeamWithTwoSets(sets) {
  const hasWon = (team) => sets.filter((set) => getSetWinner(set) === team).length >= SETS_TO_WIN;
  return ['A', 'B'].find(hasWon) ?? null;
}

/** Returns the index of the first set that is invalid or follows the end of the match, or -1. */
export function findInvalidSetIndex(sets) {
  return sets.findIndex(
    (set, index) => !isValidSetScore(set) || getTeamWithTwoSets(sets.slice(0, index)) !== null,
  );
}

/** Returns 'A' or 'B', or null when `sets` is unfinished or invalid. */
export function getMatchWinner(sets) {
  return findInvalidSetIndex(sets) === -1 ? getTeamWithTwoSets(sets) : null;
}
