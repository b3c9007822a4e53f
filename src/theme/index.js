export { avatarColors } from './colors';
export { courtPalettes } from './illustrationColors';
export { GUTTER, MAX_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing } from './metrics';
export { createStyles, ThemeProvider, useTheme } from './ThemeProvider';
export { fontAssets, fontFamilies, textVariants } from './typography';
