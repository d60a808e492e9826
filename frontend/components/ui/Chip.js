import { View } from 'react-native';
import { MIN_HEIGHTS, RADII, SPACING, createUseStyles, useTheme } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A tag without `onPress`. With the role `radio` or `checkbox`, a selected chip is checked. */
const Chip = ({
  title,
  label = title,
  icon,
  isSelected = false,
  role = 'button',
  onPress,
  ...props
}) => {
  const styles = useStyles();
  const { iconScale } = useTheme();
  const color = isSelected ? 'onAccent' : 'textPrimary';
  const content = (
    <View style={[styles.chip, isSelected && styles.selected]}>
      <AppText variant="label" color={color}>
        {title}
      </AppText>
      {icon && <Icon name={icon} size={16 * iconScale} color={color} />}
    </View>
  );
  if (!onPress) {
    return <View style={styles.target}>{content}</View>;
  }
  const stateProps =
    role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <Touchable
      label={label}
      role={role}
      onPress={onPress}
      style={styles.target}
      {...stateProps}
      {...props}
    >
      {content}
    </Touchable>
  );
};

const useStyles = createUseStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_HEIGHTS.chip,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accentFill },
}));

export default Chip;
