import { Platform } from 'react-native';

// Required here, not imported, so that a browser never loads the adapters that need a phone.
if (Platform.OS === 'web') {
  require('./browser/startBrowserApp').startBrowserApp();
} else {
  require('./startPhoneApp').startPhoneApp();
}
