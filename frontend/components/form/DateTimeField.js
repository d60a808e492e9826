import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAdapters } from '../../hooks/useServices';
import { SCREEN_PADDING, useTheme } from '../../theme';
import { formatDate, getLocalDate } from '../../utils/dates';
import Button from '../ui/Button';
import PickerField from '../ui/PickerField';
import Sheet from '../ui/Sheet';

/**
 * Picks a `YYYY-MM-DD` date, or an `HH:mm` time in the `time` mode. While `value` is null, the
 * picker opens at `initialValue`, or else at today's date.
 */
const DateTimeField = ({ mode = 'date', label, value, initialValue, onChange, ...fieldProps }) => {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { DateTimePicker, device } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);

  const openPicker = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const confirmValue = (nextValue) => {
    closePicker();
    onChange(nextValue);
  };

  const renderSheet = (picker, confirm) => (
    <Sheet
      title={label}
      footer={<Button title={t('forms.confirmPicker')} onPress={confirm} />}
      onClose={closePicker}
    >
      <View style={styles.picker}>{picker}</View>
    </Sheet>
  );

  return (
    <>
      <PickerField
        label={label}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={value && mode === 'date' ? formatDate(value, 'shortDate') : value}
        onPress={openPicker}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value ?? initialValue ?? getLocalDate(device.getNow())}
          locale={i18n.language}
          accentColor={colors.accent}
          renderSheet={renderSheet}
          onConfirm={confirmValue}
          onDismiss={closePicker}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The iOS calendar needs 320 points, the whole width of the narrowest phone.
  picker: { alignItems: 'center', marginHorizontal: -SCREEN_PADDING },
});

export default DateTimeField;
