import { addToRecord, EMPTY_RECORD } from '../history/totals.js';
import { getMonth } from '../time.js';

/** The part of a `statistics` document that follows the order of validation. */
export const EMPTY_MILESTONES = {
  personalBest: null,
  biggestUpset: null,
  latestMonth: null,
  lastValidatedAt: null,
};

/** Returns the record of the matches validated in `month`, the latest month or a later one. */
export function getLatestMonthRecord({ latestMonth }, month) {
  return latestMonth?.month === month ? latestMonth : EMPTY_RECORD;
}

export function addToMilestones(milestones, change) {
  const { personalBest, biggestUpset } = milestones;
  const { matchId, at, pointsAfter: points } = change;
  const ratingGap = change.opponentRating - change.teamRating;
  const isPersonalBest = points > (personalBest?.points ?? 0);
  const isBiggestUpset = change.isWin && ratingGap > (biggestUpset?.ratingGap ?? 0);
  const month = getMonth(at);

  return {
    personalBest: isPersonalBest ? { matchId, points, at } : personalBest,
    biggestUpset: isBiggestUpset ? { matchId, ratingGap, at } : biggestUpset,
    latestMonth: { month, ...addToRecord(getLatestMonthRecord(milestones, month), change) },
    lastValidatedAt: at,
  };
}
