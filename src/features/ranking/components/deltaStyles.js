/** Returns the text color, badge tone and icon that show the sign of `delta`. */
export function getDeltaStyle(delta) {
  if (delta === 0) {
    return { color: 'textSecondary', tone: 'neutral', icon: 'trending-neutral' };
  }
  return delta > 0
    ? { color: 'success', tone: 'success', icon: 'trending-up' }
    : { color: 'error', tone: 'error', icon: 'trending-down' };
}
