import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import AppTextInput from './AppTextInput';
import Field, { FieldFrame } from './Field';

const buildWrappingProps = ({ onChangeText }) => ({
  multiline: true,
  scrollEnabled: false,
  submitBehavior: 'blurAndSubmit',
  onChangeText: (text) => onChangeText(text.replace(/[\r\n]+/g, ' ')),
});

/** At large text, a one-line value made of words wraps instead of scrolling sideways. */
const TextField = ({ label, error, hint, onBlur, ...inputProps }) => {
  const { isLargeText } = useTheme();
  const isWrapped = isLargeText && !inputProps.multiline && !inputProps.inputMode;
  const [isFocused, setIsFocused] = useState(false);
  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };
  return (
    <Field label={label} error={error} hint={hint}>
      <FieldFrame hasError={Boolean(error)} isFocused={isFocused}>
        <AppTextInput
          label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          // iOS keeps a multiline input above the keyboard only if the input itself cannot scroll.
          scrollEnabled={!inputProps.multiline}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
          {...(isWrapped && buildWrappingProps(inputProps))}
        />
      </FieldFrame>
    </Field>
  );
};

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

export default TextField;
