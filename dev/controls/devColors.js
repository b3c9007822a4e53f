/** Dev tools stand for the operating system, so they do not follow the app's theme. */
export const devColors = {
  backdrop: 'rgba(0, 0, 0, 0.55)',
  surface: '#1B1D22',
  raised: '#2B2E36',
  text: '#F2F3F5',
  textSecondary: '#A9B0BC',
  accent: '#A8C7FA',
  onAccent: '#06214A',
};
