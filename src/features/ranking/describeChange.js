import { MIN_POINTS } from '@rebond/functions/domain/elo';
import { EVEN_MATCH_DELTA, explainChange } from '@rebond/functions/domain/ranking/explanation';

/** Returns the sentence that says why `change` has its size. */
export function describeChange(t, change) {
  const { situation } = explainChange(change);
  return t(`ranking.explanation.${change.isWin ? 'win' : 'loss'}.${situation}`, {
    evenPoints: EVEN_MATCH_DELTA,
  });
}

/** Returns the sentence that says that the floor clipped `change`, or null when it did not. */
export function describeFloor(t, change) {
  const { isFloored, eloPoints } = explainChange(change);
  const values = { minimum: MIN_POINTS, lostPoints: Math.abs(change.delta), eloPoints };
  return isFloored ? t('ranking.explanation.floor', values) : null;
}
