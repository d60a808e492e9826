import { focusManager, onlineManager } from '@tanstack/react-query';
import { TEST_NOW } from './testRecords';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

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
