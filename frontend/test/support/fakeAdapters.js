import { View } from 'react-native';
import { createFakePushGateway } from './fakePushGateway';
import { createFakeSpeech } from './fakeSpeech';

let idCount = 0;

const createEmitter = () => {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

/** AsyncStorage over the Map `values`. */
export const createFakeStorage = (values = new Map()) => ({
  values,
  getAllKeys: async () => [...values.keys()],
  getItem: async (key) => values.get(key) ?? null,
  setItem: async (key, value) => values.set(key, value),
  removeItem: async (key) => values.delete(key),
  multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
  multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
});

/** A sign-in token is the account's id. */
const createFakeAuth = (initialAccountId) => {
  const changes = createEmitter();
  let signedInAccountId = initialAccountId;
  const setAccountId = async (accountId) => {
    signedInAccountId = accountId;
    changes.emit(accountId);
    return accountId;
  };
  return {
    signInWithCustomToken: jest.fn(setAccountId),
    signInWithGoogleIdToken: jest.fn(setAccountId),
    signOut: jest.fn(() => setAccountId(null)),
    getIdToken: jest.fn(async (accountId, shouldRefresh) =>
      accountId === signedInAccountId
        ? `${accountId}:${shouldRefresh ? 'refreshed' : 'initial'}`
        : null,
    ),
    getCachedIdToken: () => null,
    subscribe: (listener) => {
      listener(signedInAccountId);
      return changes.subscribe(listener);
    },
  };
};

const createFakeDevice = () => {
  const foreground = createEmitter();
  const network = createEmitter();
  return {
    supportsNativeAnimation: false,
    unsupportedRoles: [],
    getNow: () => new Date(),
    getTimeZone: jest.fn(() => process.env.TZ),
    createId: () => `id-${(idCount += 1)}`,
    announceText: jest.fn(),
    clearCachedFiles: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    setNativeTheme: jest.fn(),
    hideSplashScreen: jest.fn(),
    subscribeToForeground: foreground.subscribe,
    subscribeToNetwork: network.subscribe,
    emitForeground: foreground.emit,
    emitNetwork: network.emit,
  };
};

export const createFakeAdapters = ({ accountId, storage, httpClient }) => ({
  auth: createFakeAuth(accountId),
  browser: { openPage: jest.fn(async () => {}), openExternalApp: jest.fn(async () => {}) },
  calendar: { addEntry: jest.fn(async () => 'saved') },
  device: createFakeDevice(),
  googleSignIn: null,
  httpClient,
  pushGateway: createFakePushGateway(),
  sharing: {
    shareText: jest.fn(async () => {}),
    shareView: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
  },
  speech: createFakeSpeech(),
  storage,
  VideoPlayer: (props) => <View testID="videoPlayer" {...props} />,
});
