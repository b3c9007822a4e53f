export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 };
export const radii = { xs: 6, sm: 10, md: 14, lg: 20, xl: 28, pill: 999 };
export const GUTTER = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 1.4;
