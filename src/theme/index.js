export { avatarColors } from './colors';
export { GUTTER, MIN_TOUCH_SIZE, radii, spacing } from './metrics';
export { createStyles, ThemeProvider, useTheme } from './ThemeProvider';
export { fontAssets, fontFamilies, textVariants } from './typography';
