// Form and streaks follow the order of play, like the history: by `playedAt`, then by `matchId`.
// An outcome is `{ matchId, playedAt, isWin }`.

const FORM_LENGTH = 10;

/** `form` ends with the latest outcome. `currentStreak` is negative for a run of losses. */
export const EMPTY_STREAKS = { form: [], currentStreak: 0, bestStreak: 0 };

function compareOutcomes(left, right) {
  return left.playedAt - right.playedAt || (left.matchId < right.matchId ? -1 : 1);
}

/** True when `outcome` was played before a match that `streaks` already counts. */
export function isOutOfOrder({ form }, outcome) {
  return form.length > 0 && compareOutcomes(outcome, form[form.length - 1]) < 0;
}

/** `outcome` must be the latest one played. */
export function extendStreaks({ form, currentStreak, bestStreak }, outcome) {
  const nextStreak = outcome.isWin
    ? Math.max(currentStreak, 0) + 1
    : Math.min(currentStreak, 0) - 1;
  return {
    form: [...form, outcome].slice(-FORM_LENGTH),
    currentStreak: nextStreak,
    bestStreak: Math.max(bestStreak, nextStreak),
  };
}

export function countStreaks(outcomes) {
  return [...outcomes].sort(compareOutcomes).reduce(extendStreaks, EMPTY_STREAKS);
}
