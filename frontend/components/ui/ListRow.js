import { StyleSheet } from 'react-native';
import { MIN_HEIGHTS, SPACING, useTheme } from '../../theme';
import Icon from './Icon';
import RowText from './RowText';
import Touchable from './Touchable';

/**
 * A tappable row: `icon` or `leading`, `title` and `detail`, then `trailing` (a chevron by
 * default), which `isStacked` puts below them. At large text the decorations give way to the text.
 */
const ListRow = ({
  icon,
  leading,
  title,
  detail,
  color,
  trailing,
  isStacked = false,
  style,
  ...props
}) => {
  const { isLargeText, isExtraLargeText } = useTheme();
  const hasChevron = trailing === undefined;
  // Without room for the chevron, the colour shows that the row can be tapped.
  const titleColor = color ?? (hasChevron && isExtraLargeText ? 'accent' : undefined);
  return (
    <Touchable
      label={[title, detail].filter(Boolean).join(', ')}
      style={[styles.row, isStacked && styles.stacked, style]}
      {...props}
    >
      {!isLargeText && (icon ? <Icon name={icon} color={color} /> : leading)}
      <RowText title={title} detail={detail} color={titleColor} />
      {trailing}
      {hasChevron && !isExtraLargeText && (
        <Icon name="chevron-forward" size={20} color="textSecondary" />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_HEIGHTS.button,
    paddingVertical: SPACING.sm,
  },
  stacked: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});

export default ListRow;
