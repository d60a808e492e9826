import { Platform, TextInput } from 'react-native';
import { FONTS, MIN_HEIGHTS, SPACING, createUseStyles, useTheme } from '../../theme';

/** A themed, labelled TextInput without a frame. It fills its Row. */
const AppTextInput = ({ label, style, ...props }) => {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      selectionColor={Platform.OS === 'android' ? colors.textSelection : colors.accent}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      style={[styles.input, style]}
      {...props}
    />
  );
};

const useStyles = createUseStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_HEIGHTS.field,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
}));

export default AppTextInput;
