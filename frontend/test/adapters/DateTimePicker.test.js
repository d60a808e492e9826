import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from '../../adapters/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const renderPicker = (system, mode, value) => {
  jest.replaceProperty(Platform, 'OS', system);
  const renderSheet = jest.fn((picker) => picker);
  const props = { mode, value, renderSheet, onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(<DateTimePicker {...props} />);
  return props;
};

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test.each([
  ['date', '2027-03-05', '2027-03-05T12:00:00Z', '2027-03-28T12:00:00Z', '2027-03-28'],
  ['time', '21:00', '2000-01-01T21:00:00Z', '2000-01-01T02:30:00Z', '02:30'],
])(
  'on Android, the %s dialog works in UTC',
  (mode, value, initialInstant, pickedInstant, expectedValue) => {
    const { onConfirm } = renderPicker('android', mode, value);

    getDialogOptions().onValueChange({}, new Date(pickedInstant));

    expect(getDialogOptions()).toMatchObject({
      mode,
      value: new Date(initialInstant),
      timeZoneName: 'UTC',
    });
    expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
  },
);

test('on Android, cancelling the dialog confirms nothing', () => {
  const { onConfirm, onDismiss } = renderPicker('android', 'date', '2027-03-05');

  getDialogOptions().onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('on Android, a render with new callbacks does not reopen the dialog', () => {
  const props = renderPicker('android', 'date', '2027-03-05');

  screen.rerender(<DateTimePicker {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('on Android, unmounting closes the dialog', () => {
  renderPicker('android', 'time', '21:00');

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

test('on iOS, a value is confirmed by the sheet and not by each turn of the picker', () => {
  const { onConfirm, renderSheet } = renderPicker('ios', 'time', '21:00');

  act(() => screen.root.props.onValueChange({}, new Date('2000-01-01T22:15:00Z')));
  const [, confirm] = renderSheet.mock.lastCall;
  confirm();

  expect(screen.root.props.timeZoneName).toBe('UTC');
  expect(onConfirm.mock.calls).toEqual([['22:15']]);
});
