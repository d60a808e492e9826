import { createAdapters } from '@estruendo/frontend/adapters';
import { initializePhoneAuth } from '@estruendo/frontend/adapters/auth';
import { registerApp } from '@estruendo/frontend/registerApp';
import { NativeModules } from 'react-native';
import { buildEmulatorConfig, connectToAuthEmulator } from './emulators';

/** The real adapters, against the emulators on the computer that serves the bundle. */
export const startPhoneApp = () => {
  // Expo's `hostUri` is absent from a development build made with `expo run`.
  const host = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
  const config = buildEmulatorConfig(host);
  const firebaseAuth = connectToAuthEmulator(initializePhoneAuth(config.firebase), host);
  registerApp({ config, adapters: createAdapters(config, firebaseAuth) });
};
