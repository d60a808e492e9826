import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

// The pickers run in UTC, which has no clock change, so the phone's zone cannot alter a wall time.
const TIME_ZONE = 'UTC';

const toDate = (mode, value) =>
  new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);

const toValue = (mode, date) =>
  mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);

// The library's component would reset the open dialog on each render with a new callback.
const AndroidDialog = ({ mode, value, onConfirm, onDismiss }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toDate(mode, value),
      timeZoneName: TIME_ZONE,
      is24Hour: true,
      onValueChange: (_, date) => onConfirm(toValue(mode, date)),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
};

const IosPicker = ({ mode, value, locale, accentColor, renderSheet, onConfirm }) => {
  const [date, setDate] = useState(() => toDate(mode, value));
  return renderSheet(
    <NativePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={date}
      timeZoneName={TIME_ZONE}
      locale={locale}
      accentColor={accentColor}
      onValueChange={(_, nextDate) => setDate(nextDate)}
    />,
    () => onConfirm(toValue(mode, date)),
  );
};

/**
 * The system's picker, open while it is mounted. `value` is `YYYY-MM-DD` in the `date` mode and
 * `HH:mm` in the `time` mode. iOS has no dialog, so there `renderSheet(picker, confirm)` frames it.
 */
const DateTimePicker = (props) =>
  Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosPicker {...props} />;

export default DateTimePicker;
