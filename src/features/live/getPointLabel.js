/** `points` is one side of a live score's `points`, such as '15' or 'AD'. */
export function getPointLabel(t, points) {
  return points === 'AD' ? t('live.score.advantage') : points;
}
