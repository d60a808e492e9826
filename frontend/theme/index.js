export { FONTS } from './fonts';
export { MIN_HEIGHTS, RADII, SCREEN_PADDING, SPACING } from './metrics';
export { TEXT_STYLES } from './typography';
export { createUseStyles, useTheme } from './useTheme';
