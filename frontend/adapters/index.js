import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAuthAdapter } from './auth';
import { browser } from './browser';
import { calendar } from './calendar';
import DateTimePicker from './DateTimePicker';
import { device } from './device';
import { documentPicker } from './documentPicker';
import { createGoogleSignIn } from './googleSignIn';
import { createHttpClient } from './httpClient';
import { imagePicker } from './imagePicker';
import { createPushGateway } from './pushGateway';
import { sharing } from './sharing';
import { speech } from './speech';
import VideoPlayer from './VideoPlayer';

/** Returns the phone's implementation of everything that the app needs from outside itself. */
export const createAdapters = (config, firebaseAuth) => ({
  auth: createAuthAdapter(firebaseAuth),
  browser,
  calendar,
  device,
  documentPicker,
  googleSignIn: createGoogleSignIn(config),
  httpClient: createHttpClient(config.apiUrl),
  imagePicker,
  pushGateway: createPushGateway(),
  sharing,
  speech,
  storage: AsyncStorage,
  DateTimePicker,
  VideoPlayer,
});
