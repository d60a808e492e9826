import { SIGN_IN_CODE_LENGTH } from '@estruendo/common/schemas/signIn';
import { use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createUseStyles } from '../../theme';
import { parseSignInCode } from '../../utils/signIn';
import AppText from '../ui/AppText';
import AppTextInput from '../ui/AppTextInput';
import { AutoScrollContext } from '../ui/AutoScrollView';
import Field, { FieldFrame } from '../ui/Field';
import Row from '../ui/Row';

/** One input covers the six boxes, so that paste, autofill and screen readers see one field. */
const CodeField = ({ value, error, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const autoScroll = use(AutoScrollContext);
  const viewRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const label = t('signIn.code.label', { digitCount: SIGN_IN_CODE_LENGTH });

  useEffect(() => {
    if (error) {
      autoScroll.scrollToField(viewRef);
    }
  }, [autoScroll, error]);

  const renderBox = (_, index) => {
    const isActive = isFocused && index === value.length;
    return (
      <FieldFrame
        key={index}
        isFocused={isActive}
        hasError={Boolean(error)}
        style={[styles.box, isActive && styles.activeBox]}
      >
        <AppText variant="display">{value[index]}</AppText>
      </FieldFrame>
    );
  };

  return (
    <Field ref={viewRef} label={label} error={error}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, renderBox)}
        </Row>
        <AppTextInput
          label={label}
          value={value}
          onChangeText={(text) => onChange(parseSignInCode(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
};

const useStyles = createUseStyles((colors) => ({
  box: { flex: 1, justifyContent: 'center', minHeight: 64, paddingHorizontal: 0 },
  activeBox: { backgroundColor: colors.surfaceSelected },
  // iOS sends no touch to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.scrimClear },
}));

export default CodeField;
