import { createHash } from 'node:crypto';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createGoogleSignIn } from '../../adapters/googleSignIn';
import { buildTestJwt } from '../support/testJwt';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'ios-id-token' })),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => 'request-nonce',
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const CONFIG = {
  googleClientId: '123.apps.googleusercontent.com',
  apiUrl: 'https://api.example.com',
};
const { requestIdToken } = createGoogleSignIn(CONFIG);

const getAuthParams = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);

const redirectWith = (separator, params) =>
  openAuthSessionAsync.mockImplementation(async (_, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}${separator}${new URLSearchParams({ state: getAuthParams().state, ...params })}`,
  }));

test('createGoogleSignIn returns null without a client id', () => {
  expect(createGoogleSignIn({ ...CONFIG, googleClientId: '' })).toBeNull();
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('the ID token returns through the HTTPS redirect', async () => {
    const expectedIdToken = buildTestJwt({ nonce: 'request-nonce' });
    redirectWith('#', { id_token: expectedIdToken });

    expect(await requestIdToken()).toBe(expectedIdToken);
    expect(openAuthSessionAsync.mock.lastCall[1]).toBe('estruendo://google-sign-in');
    expect(getAuthParams()).toEqual({
      client_id: '123.apps.googleusercontent.com',
      redirect_uri: 'https://api.example.com/getGoogleRedirect',
      response_type: 'id_token',
      scope: 'openid email',
      prompt: 'select_account',
      nonce: 'request-nonce',
      state: expect.any(String),
    });
  });

  test('an ID token with another nonce is rejected', async () => {
    redirectWith('#', { id_token: buildTestJwt({ nonce: 'other-nonce' }) });

    await expect(requestIdToken()).rejects.toThrow('nonce');
  });
});

test('on iOS, the code is exchanged with the verifier of its PKCE challenge', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  redirectWith('?', { code: 'authorization-code' });

  expect(await requestIdToken()).toBe('ios-id-token');
  const [{ extraParams, ...exchange }] = exchangeCodeAsync.mock.lastCall;
  expect(exchange).toEqual({
    clientId: '123.apps.googleusercontent.com',
    redirectUri: 'com.googleusercontent.apps.123:/oauthredirect',
    code: 'authorization-code',
  });
  expect(getAuthParams().code_challenge).toBe(
    createHash('sha256').update(extraParams.code_verifier).digest('base64url'),
  );
});

describe.each(['android', 'ios'])('with Platform.OS %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('closing the browser resolves to null', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

    expect(await requestIdToken()).toBeNull();
  });

  test('declining consent resolves to null', async () => {
    redirectWith('#', { error: 'access_denied' });

    expect(await requestIdToken()).toBeNull();
  });

  test('a response with another state is rejected', async () => {
    redirectWith('#', { state: 'other-state' });

    await expect(requestIdToken()).rejects.toMatchObject({ code: 'state_mismatch' });
  });
});
