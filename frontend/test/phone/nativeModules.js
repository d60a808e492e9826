// The native modules that jest-expo omits, or whose results the app reads.
import { NativeModules } from 'react-native';
import { expo as appConfig } from '../../app.json';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const secureValues = new Map();
const eventEmitter = { addListener: () => {}, removeListeners: () => {} };
const getGrantedPermission = async () => ({ status: 'granted', granted: true, canAskAgain: true });

Object.assign(globalThis.expo.modules, {
  ExpoApplication: { applicationId: appConfig.android.package },
  ExpoNavigationBar: { setStyle: () => {}, setHidden: () => {} },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: getGrantedPermission,
    requestPermissionsAsync: getGrantedPermission,
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationsEmitter: { ...eventEmitter, getLastNotificationResponse: () => null },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [],
    cancelAllScheduledNotificationsAsync: async () => {},
    scheduleNotificationAsync: jest.fn(async (identifier) => identifier),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => secureValues.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => secureValues.set(key, value),
    deleteValueWithKeyAsync: async (key) => secureValues.delete(key),
  },
  ExpoSpeechRecognition: { isRecognitionAvailable: () => true },
});

// The dialog stays open.
const pickerDialog = { open: () => new Promise(() => {}), dismiss: async () => true };

for (const [name, nativeModule] of Object.entries({
  RNCDatePicker: pickerDialog,
  RNCTimePicker: pickerDialog,
  RNCMaterialDatePicker: pickerDialog,
  RNCMaterialTimePicker: pickerDialog,
  RNCWebViewModule: {},
  RNCNetInfo: {
    ...eventEmitter,
    configure: () => {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
})) {
  Object.defineProperty(NativeModules, name, { value: nativeModule });
}
