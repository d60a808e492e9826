import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from '../../adapters/calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const ENTRY = { title: 'Gira Hierro y Ceniza' };

const setPlatform = (system, version) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};

beforeEach(() => {
  jest.clearAllMocks();
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
});

test.each([
  ['ios', '17.0', 'saved', 'saved'],
  ['ios', '17.0', 'canceled', 'closed'],
  ['android', 35, 'done', 'closed'],
])(
  'on %s %s, addEntry needs no permission and reports the action %s as %s',
  async (system, version, action, expectedOutcome) => {
    setPlatform(system, version);
    createEventInCalendarAsync.mockResolvedValue({ action });

    expect(await calendar.addEntry(ENTRY)).toBe(expectedOutcome);
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(ENTRY);
  },
);

test('on iOS 16, addEntry opens no dialog without the permission', async () => {
  setPlatform('ios', '16.7');

  expect(await calendar.addEntry(ENTRY)).toBe('denied');
  expect(createEventInCalendarAsync).not.toHaveBeenCalled();
});
