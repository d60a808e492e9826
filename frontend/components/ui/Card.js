import { View } from 'react-native';
import { RADII, SPACING, createUseStyles, useTheme } from '../../theme';

const PADDING = 14;

/** `isList` is for ListRows and SwitchRows, which bring their own vertical padding. */
const Card = ({ isList = false, style, ...props }) => {
  const styles = useStyles();
  const { isExtraLargeText } = useTheme();
  return (
    <View
      style={[styles.card, isList && styles.list, isExtraLargeText && styles.wide, style]}
      {...props}
    />
  );
};

const useStyles = createUseStyles((colors) => ({
  card: {
    gap: SPACING.md,
    paddingHorizontal: PADDING,
    paddingVertical: PADDING,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  wide: { marginHorizontal: -SPACING.md, paddingHorizontal: SPACING.md },
  list: { gap: 0, paddingVertical: SPACING.xs },
}));

export default Card;
