import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

export const browser = {
  /** Opens an http or https `url` in the in-app browser. */
  openPage: (url) => openBrowserAsync(url),
  /** Hands `url` to the app that handles it, such as YouTube or the mail client. */
  openExternalApp: (url) => Linking.openURL(url),
};
