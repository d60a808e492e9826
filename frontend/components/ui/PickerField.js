import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import AppText from './AppText';
import Field, { FieldFrame } from './Field';
import Icon from './Icon';
import Touchable from './Touchable';

/** A field that shows `valueText` and opens a picker. */
const PickerField = ({ label, valueText, icon = 'chevron-down', error, hint, onPress }) => {
  const { t } = useTranslation();
  const { iconScale, isExtraLargeText } = useTheme();
  const text = valueText || t('actions.choose');
  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable label={`${label}: ${text}`} onPress={onPress}>
        <FieldFrame hasError={Boolean(error)}>
          <AppText color={valueText ? 'textPrimary' : 'textSecondary'} style={styles.value}>
            {text}
          </AppText>
          {!(isExtraLargeText && valueText) && <Icon name={icon} size={18 * iconScale} />}
        </FieldFrame>
      </Touchable>
    </Field>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.md },
});

export default PickerField;
