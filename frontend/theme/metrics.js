export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const SCREEN_PADDING = SPACING.lg;

export const RADII = { badge: 6, image: 12, field: 12, card: 16, sheet: 24, pill: 32 };

export const MIN_HEIGHTS = { button: 52, field: 48, chip: 36, touchTarget: 44 };

// The height of a row's image when it is above large text.
export const STACKED_IMAGE_HEIGHT = 110;

// From this font scale, rows stack, grids have one column and chips wrap.
export const LARGE_TEXT_FONT_SCALE = 1.5;

// Icons among text grow with it up to this scale.
export const MAX_ICON_SCALE = 1.5;

// From this font scale, one word can fill the screen's width, so nothing else takes any of it.
export const EXTRA_LARGE_TEXT_FONT_SCALE = 2.5;
