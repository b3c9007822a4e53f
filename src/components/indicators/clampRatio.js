/** Limits `ratio` to the range 0 to 1. NaN, the result of 0 / 0, becomes 0. */
export function clampRatio(ratio) {
  return Math.min(Math.max(ratio || 0, 0), 1);
}
