import { ActivityIndicator } from 'react-native';
import { MIN_HEIGHTS, RADII, SPACING, createUseStyles, useTheme } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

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
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const color = isDisabled ? 'textSecondary' : TEXT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        !isCompact && styles.regular,
        isDisabled && variant !== 'text' ? styles.subtle : styles[variant],
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && !isLargeText && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <AppText variant={isCompact ? 'label' : 'button'} color={color} align="center">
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
  regular: { minHeight: MIN_HEIGHTS.button },
  primary: { backgroundColor: colors.accentFill },
  outline: { borderWidth: 1, borderColor: colors.outline },
  subtle: { backgroundColor: colors.surfaceRaised },
  text: { paddingHorizontal: 0 },
  danger: { borderWidth: 1, borderColor: colors.danger },
}));

export default Button;
