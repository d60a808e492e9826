import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, AppState, Appearance, Platform } from 'react-native';
import { clearCachedFiles } from './cachedFiles';

const subscribeToForeground = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
};

const subscribeToNetwork = (listener) => {
  // By default NetInfo polls a Google address. The app checks its own backend instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
};

export const device = {
  supportsNativeAnimation: true,
  // VoiceOver has no trait for these roles, and React Native names two of them only in English.
  unsupportedRoles: Platform.OS === 'ios' ? ['checkbox', 'radio', 'tab'] : [],
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone,
  createId: () => randomUUID(),
  /** Has the screen reader say `text` once it has finished speaking. */
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  // A phone without a vibration motor rejects the call.
  playHaptic: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
  /** Makes keyboards, pickers and dialogs follow `theme`: `system`, `dark` or `light`. */
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  keepSplashScreen: () => SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: () => SplashScreen.hide(),
  clearCachedFiles,
  subscribeToForeground,
  subscribeToNetwork,
};
