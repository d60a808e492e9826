import { Platform } from 'react-native';
import { startBrowserApp } from './browser/startBrowserApp';
import { startPhoneApp } from './startPhoneApp';

if (Platform.OS === 'web') {
  startBrowserApp();
} else {
  startPhoneApp();
}
