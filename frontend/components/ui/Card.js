import { View } from 'react-native';
import { RADII, SPACING, createUseStyles } from '../../theme';

/** `isList` is for ListRows and SwitchRows, which bring their own vertical padding. */
const Card = ({ isList = false, style, ...props }) => {
  const styles = useStyles();
  return <View style={[styles.card, isList && styles.list, style]} {...props} />;
};

const useStyles = createUseStyles((colors) => ({
  card: {
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  list: { gap: 0, paddingVertical: SPACING.xs },
}));

export default Card;
