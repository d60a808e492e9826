import { useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import { MIN_HEIGHTS, RADII, SPACING, createUseStyles, useTheme } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// `isLoading` arrives a few ticks after the press that causes it.
const PRESS_LOCK_MS = 50;

const TEXT_COLORS = {
  primary: 'onAccent',
  outline: 'textPrimary',
  subtle: 'textPrimary',
  text: 'accent',
  danger: 'danger',
};

/** `label`, for screen readers, must contain `title`. A loading button ignores taps. */
const Button = ({
  title,
  label = title,
  icon,
  variant = 'primary',
  align = 'center',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { colors, isLargeText, isExtraLargeText } = useTheme();
  const color = isDisabled ? 'textSecondary' : TEXT_COLORS[variant];
  const isLockedRef = useRef(false);

  const handlePress = () => {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setTimeout(() => {
      isLockedRef.current = false;
    }, PRESS_LOCK_MS);
    onPress();
  };

  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        !isCompact && styles.regular,
        isExtraLargeText && styles.narrowPadding,
        isExtraLargeText && isLoading && styles.stacked,
        isDisabled && variant !== 'text' ? styles.subtle : styles[variant],
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && !isLargeText && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        color={color}
        align={align}
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

const useStyles = createUseStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  narrowPadding: { paddingHorizontal: SPACING.sm, borderRadius: RADII.card },
  stacked: { flexDirection: 'column' },
  title: { minWidth: 0 },
  regular: { minHeight: MIN_HEIGHTS.button },
  primary: { backgroundColor: colors.accentFill },
  outline: { borderWidth: 1, borderColor: colors.outline },
  subtle: { backgroundColor: colors.surfaceTint },
  text: { paddingHorizontal: 0 },
  danger: { borderWidth: 1, borderColor: colors.danger },
}));

export default Button;
