import { useWindowDimensions } from 'react-native';
import { SCREEN_PADDING, SPACING, TEXT_STYLES, useTheme } from '../../theme';
import { MAX_FONT_SCALES } from '../../theme/typography';
import AppText from './AppText';

export const TILE_PADDING = SPACING.md;

// The width of a condensed capital as a ratio of its font size, slightly above the average.
const LETTER_WIDTH_RATIO = 0.51;
const MIN_SIZE_RATIO = 0.5;

/**
 * The title on a poster that is half of a row, or a whole row at large text. It shrinks until its
 * longest word fits on one line. `variant` is `section` or `headline`.
 */
const TileTitle = ({ title, variant }) => {
  const { fontScale, isLargeText } = useTheme();
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const lineWidth = (isLargeText ? rowWidth : (rowWidth - SPACING.md) / 2) - 2 * TILE_PADDING;

  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  const letterWidth = LETTER_WIDTH_RATIO * fontSize * Math.min(fontScale, MAX_FONT_SCALES[variant]);
  const wordWidth = letterWidth * Math.max(...title.split(' ').map((word) => word.length));
  const sizeRatio = Math.max(MIN_SIZE_RATIO, Math.min(1, lineWidth / wordWidth));
  return (
    <AppText
      variant={variant}
      color="onArtwork"
      style={{ fontSize: fontSize * sizeRatio, lineHeight: Math.ceil(lineHeight * sizeRatio) }}
    >
      {title}
    </AppText>
  );
};

export default TileTitle;
