export { FONTS } from './fonts';
export { MIN_HEIGHTS, RADII, SCREEN_PADDING, SPACING, STACKED_IMAGE_HEIGHT } from './metrics';
export { TEXT_STYLES } from './typography';
export { createUseStyles, useTheme } from './useTheme';
