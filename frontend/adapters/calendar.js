// The package root's replacement for this dialog needs the calendar permission on every system.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

const needsPermission = () =>
  Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;

export const calendar = {
  /**
   * Opens the system's new-event dialog with `entry`. Resolves to `saved`, `denied` or `closed`.
   * Android never tells whether the entry was saved, so it always gives `closed`.
   */
  addEntry: async (entry) => {
    if (needsPermission() && !(await requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    const { action } = await createEventInCalendarAsync(entry);
    return action === 'saved' ? 'saved' : 'closed';
  },
};
