import { createAdapters } from '@estruendo/frontend/adapters';
import { initializePhoneAuth } from '@estruendo/frontend/adapters/auth';
import { registerApp } from '@estruendo/frontend/registerApp';
import Constants from 'expo-constants';
import { buildEmulatorConfig, connectToAuthEmulator } from './emulators';

/** The real adapters, against the emulators on the computer that serves the bundle. */
export const startPhoneApp = () => {
  const [host] = Constants.expoConfig.hostUri.split(':');
  const config = buildEmulatorConfig(host);
  const firebaseAuth = connectToAuthEmulator(initializePhoneAuth(config.firebase), host);
  registerApp({ config, adapters: createAdapters(config, firebaseAuth) });
};
