import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_HEIGHTS, RADII, SPACING, createUseStyles } from '../../theme';
import AppText from './AppText';

/** A form control's `label` and `instruction` above it, and its `error` or `hint` below. */
const Field = ({ ref, label, instruction, error, hint, children }) => {
  const styles = useStyles();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View ref={ref} style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {Boolean(instruction) && (
        <AppText variant="caption" color="textSecondary">
          {instruction}
        </AppText>
      )}
      {children}
      {Boolean(error || hint) && (
        <AppText
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? 'danger' : 'textSecondary'}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
};

/** The bordered box of a text or select control. */
export const FieldFrame = ({ hasError = false, isFocused = false, style, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {children}
    </View>
  );
};

const useStyles = createUseStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_HEIGHTS.field + 2,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));

export default Field;
