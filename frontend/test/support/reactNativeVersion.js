import { NativeModules, ReactNativeVersion } from 'react-native';

// Jest's preset reports version 1000.0, for which libraries choose code that no phone runs.
const constants = NativeModules.PlatformConstants.getConstants();
NativeModules.PlatformConstants.getConstants = () => ({
  ...constants,
  reactNativeVersion: ReactNativeVersion,
});
