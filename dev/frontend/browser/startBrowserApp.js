import { createAuthAdapter } from '@estruendo/frontend/adapters/auth';
import { createHttpClient } from '@estruendo/frontend/adapters/httpClient';
import { imagePicker } from '@estruendo/frontend/adapters/imagePicker';
import { FULL_SCREENS, TABS } from '@estruendo/frontend/navigation/screens';
import { registerApp } from '@estruendo/frontend/registerApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { indexedDBLocalPersistence, initializeAuth } from 'firebase/auth';
import { buildEmulatorConfig, connectToAuthEmulator } from '../emulators';
import { fakeBrowser, fakeCalendar, fakeSharing } from './fakeExternalApps';
import FakeDateTimePicker from './FakeDateTimePicker';
import { fakeDevice } from './fakeDevice';
import { fakeDocumentPicker } from './fakeDocumentPicker';
import { fakeGoogleSignIn } from './fakeGoogleSignIn';
import { createFakePushGateway } from './fakePushGateway';
import { fakeSpeech } from './fakeSpeech';
import FakeVideoPlayer from './FakeVideoPlayer';
import { simulateFontScale } from './simulateFontScale';

/** The app in a browser, with a fake for each adapter that needs a phone. */
export const startBrowserApp = () => {
  const { hostname, search } = window.location;
  const fontScale = Number(new URLSearchParams(search).get('fontScale')) || 1;
  globalThis.setEstruendoFontScale = simulateFontScale(fontScale);
  // On a phone, a text field has no focus ring and a multiline one grows with its text.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>input, textarea { outline: none; } textarea { field-sizing: content; }</style>',
  );

  const config = buildEmulatorConfig(hostname);
  const firebaseAuth = initializeAuth(initializeApp(config.firebase), {
    persistence: indexedDBLocalPersistence,
  });
  const adapters = {
    auth: createAuthAdapter(connectToAuthEmulator(firebaseAuth, hostname)),
    httpClient: createHttpClient(config.apiUrl),
    imagePicker,
    storage: AsyncStorage,
    browser: fakeBrowser,
    calendar: fakeCalendar,
    device: fakeDevice,
    documentPicker: fakeDocumentPicker,
    googleSignIn: fakeGoogleSignIn,
    pushGateway: createFakePushGateway(),
    sharing: fakeSharing,
    speech: fakeSpeech,
    DateTimePicker: FakeDateTimePicker,
    VideoPlayer: FakeVideoPlayer,
  };
  // For the browser's console and the browser tests.
  globalThis.estruendoServices = registerApp({ config, adapters });
  globalThis.estruendoScreenNames = [...TABS.flatMap((tab) => tab.screens), ...FULL_SCREENS].map(
    (screen) => screen.name,
  );
};
