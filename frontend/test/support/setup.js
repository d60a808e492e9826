import { focusManager, onlineManager } from '@tanstack/react-query';
import { Dimensions, Platform } from 'react-native';
import { TEST_NOW } from './testRecords';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's fontScale is 2. Only the Android project keeps it, to render the large layouts.
const size = { width: 390, height: 844, scale: 3, fontScale: Platform.OS === 'ios' ? 1 : 2 };
Dimensions.set({ window: size, screen: size });

// Hermes lacks these.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  delete Intl[name];
}
delete Intl.DateTimeFormat.prototype.formatRange;
delete Array.prototype.toSorted;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
