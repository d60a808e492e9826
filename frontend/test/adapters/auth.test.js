// These tests run Firebase's own React Native persistence; only SecureStore and fetch are mocks.
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { deleteApp, getApps } from 'firebase/app';
import { createAuthAdapter, initializePhoneAuth } from '../../adapters/auth';
import { secureStorage } from '../../adapters/secureStorage';
import { neverRespond } from '../support/fakeBackend';
import { renderApp } from '../support/renderApp';
import { buildTestJwt } from '../support/testJwt';
import { TEST_ACCOUNT_ID, buildTestBand } from '../support/testRecords';
import { startTestServices } from '../support/testServices';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  const validateKey = (key) => {
    if (!/^[\w.-]+$/.test(key)) {
      throw new Error(`Invalid key provided to SecureStore: ${key}`);
    }
    return key;
  };
  return {
    values,
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    getItemAsync: async (key) => values.get(validateKey(key)) ?? null,
    deleteItemAsync: async (key) => values.delete(validateKey(key)),
    setItemAsync: jest.fn(async (key, value) => {
      if (Buffer.byteLength(value) > 2048) {
        throw new Error('value must have at most 2048 bytes');
      }
      values.set(validateKey(key), value);
    }),
  };
});

const ID_TOKEN = buildTestJwt({ sub: TEST_ACCOUNT_ID, padding: 'x'.repeat(2200) });
const REFRESH_TOKEN = 'test-refresh-token';

const respondWith = (body, status = 200) =>
  fetch.mockImplementation(async () => ({ ok: status === 200, status, json: async () => body }));

const startAuth = async () => {
  await Promise.all(getApps().map(deleteApp));
  return createAuthAdapter(initializePhoneAuth({ apiKey: 'test-key', projectId: 'demo-test' }));
};

const signInOnPhone = async () => {
  const auth = await startAuth();
  const app = await startTestServices({
    adapters: { auth },
    responses: { listFavourites: { bands: [buildTestBand()], events: [] } },
  });
  await jest.advanceTimersByTimeAsync(0);
  await app.services.session.signIn(await auth.signInWithCustomToken('custom-token'));
  return app;
};

const renderProfileAfterRestart = async ({ backend, adapters: { storage } }) =>
  renderApp({ path: 'profile', backend, storage, adapters: { auth: await startAuth() } });

beforeEach(() => {
  SecureStore.values.clear();
  jest.spyOn(globalThis, 'fetch');
  // One body serves both signInWithCustomToken and the account lookup.
  respondWith({
    idToken: ID_TOKEN,
    refreshToken: REFRESH_TOKEN,
    expiresIn: '3600',
    users: [{ localId: TEST_ACCOUNT_ID }],
  });
});

test('a session above 3,000 bytes survives an offline restart, with no token in AsyncStorage', async () => {
  const onlineApp = await renderProfileAfterRestart(await signInOnPhone());
  screen.unmount();
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  onlineApp.backend.isReachable = false;

  const { adapters } = await renderProfileAfterRestart(onlineApp);

  expect([...SecureStore.values.values()].join('').length).toBeGreaterThan(3000);
  expect(await adapters.auth.getIdToken(TEST_ACCOUNT_ID, false)).toBe(ID_TOKEN);
  expect(screen.getByRole('button', { name: 'Yunque Negro' })).toBeVisible();
  const plainText = [...adapters.storage.values].join();
  expect(plainText).not.toContain(REFRESH_TOKEN);
  expect(plainText).not.toContain(ID_TOKEN.slice(0, 40));
});

test('Profile shows at a cold start while Firebase Authentication never answers', async () => {
  const onlineApp = await renderProfileAfterRestart(await signInOnPhone());
  screen.unmount();
  fetch.mockImplementation(neverRespond);

  await renderProfileAfterRestart(onlineApp);

  expect(screen.getByRole('heading', { name: 'riff_norte' })).toBeVisible();
});

test('signing out empties SecureStore', async () => {
  const { services } = await signInOnPhone();

  await services.session.signOut();

  expect([...SecureStore.values]).toEqual([]);
});

test('a session that outlives a reinstall is removed at the first start', async () => {
  await signInOnPhone();

  await startTestServices({ adapters: { auth: await startAuth() } });
  await jest.advanceTimersByTimeAsync(0);

  expect([...SecureStore.values]).toEqual([]);
});

test('getIdToken resolves to null for another account', async () => {
  const { adapters } = await signInOnPhone();

  expect(await adapters.auth.getIdToken('member-b', false)).toBeNull();
});

test('a sign-in without a response rejects after 20 seconds', async () => {
  fetch.mockImplementation(neverRespond);
  const outcome = (await startAuth()).signInWithCustomToken('token').catch((error) => error.name);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await outcome).toBe('TimeoutError');
});

test('secureStorage stores a long value of multi-byte characters', async () => {
  const expectedValue = '雷🤘'.repeat(1500);

  await secureStorage.setItem('firebase:authUser:key:[DEFAULT]', expectedValue);

  expect(await secureStorage.getItem('firebase:authUser:key:[DEFAULT]')).toBe(expectedValue);
});

test('secureStorage makes every entry readable on a locked iPhone', async () => {
  await secureStorage.setItem('session', 'value');

  const settings = SecureStore.setItemAsync.mock.calls.map((call) => call[2].keychainAccessible);
  expect(new Set(settings)).toEqual(new Set(['afterFirstUnlock']));
});

describe('after a write that fails in its second part', () => {
  beforeEach(async () => {
    await secureStorage.setItem('session', 'previous');
    SecureStore.setItemAsync
      .mockImplementationOnce(SecureStore.setItemAsync.getMockImplementation())
      .mockRejectedValueOnce(new Error('Keychain unavailable'));
    await expect(secureStorage.setItem('session', 'x'.repeat(3000))).rejects.toThrow();
  });

  test('getItem resolves to the previous value', async () => {
    expect(await secureStorage.getItem('session')).toBe('previous');
  });

  test('removeItem leaves no part of either value', async () => {
    await secureStorage.removeItem('session');

    expect([...SecureStore.values.keys()]).toEqual([]);
  });
});
