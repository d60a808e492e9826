import { impactAsync } from 'expo-haptics';
import { AccessibilityInfo, AppState, Appearance, DeviceEventEmitter } from 'react-native';
import { device } from '../../adapters/device';

jest.mock('expo-haptics', () => ({ ImpactFeedbackStyle: {}, impactAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/Bogota' }] }));

// NetInfo's own JavaScript runs, on the native module of an iPhone, which reports no reachability.
jest.mock('@react-native-community/netinfo', () => {
  Object.defineProperty(require('react-native').NativeModules, 'RNCNetInfo', {
    value: {
      configure: () => {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
      addListener: () => {},
      removeListeners: () => {},
    },
  });
  return jest.requireActual('@react-native-community/netinfo');
});

const observeNetwork = async (state) => {
  const listener = jest.fn();
  const unsubscribe = device.subscribeToNetwork(listener);
  await jest.advanceTimersByTimeAsync(0);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await jest.advanceTimersByTimeAsync(120_000);
  unsubscribe();
  return listener;
};

test.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'cellular', isConnected: true }, true],
  [{ type: 'unknown', isConnected: null }, true],
])('subscribeToNetwork reports %j as %s', async (state, expectedValue) => {
  expect(await observeNetwork(state)).toHaveBeenLastCalledWith(expectedValue);
});

test('subscribeToNetwork sends no reachability request', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

  await observeNetwork({ type: 'cellular', isConnected: true });

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('subscribeToForeground reports %s as %s', (state, expectedValue) => {
  const listener = jest.fn();
  device.subscribeToForeground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('setNativeTheme(%s) sets the color scheme %s', (theme, expectedScheme) => {
  jest.spyOn(Appearance, 'setColorScheme');

  device.setNativeTheme(theme);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test("getTimeZone returns the zone of the phone's calendar", () => {
  expect(device.getTimeZone()).toBe('America/Bogota');
});

test('playHaptic resolves on a phone without a vibration motor', async () => {
  impactAsync.mockRejectedValue(new Error('A haptics engine is not available on this device'));

  await expect(device.playHaptic()).resolves.toBeUndefined();
});

test('announceText does not interrupt the screen reader', () => {
  device.announceText('Sin conexión');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Sin conexión',
    { queue: true },
  );
});
