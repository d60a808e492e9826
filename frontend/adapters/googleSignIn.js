import { GOOGLE_RETURN_URL } from '@estruendo/common/googleSignIn';
import { AuthRequest, Prompt, ResponseType, exchangeCodeAsync } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { jwtDecode } from 'jwt-decode';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { REQUEST_TIMEOUT_MS } from './httpClient';

const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

const createRequest = (options) =>
  new AuthRequest({ scopes: ['openid', 'email'], prompt: Prompt.SelectAccount, ...options });

/** Resolves to Google's response parameters, or to null if the user cancels or declines. */
const authorize = async (request, returnUrl) => {
  const result = await openAuthSessionAsync(await request.makeAuthUrlAsync(DISCOVERY), returnUrl);
  if (result.type !== 'success') {
    return null;
  }
  const { error, params } = request.parseReturnUrl(result.url);
  if (error && params.error !== 'access_denied') {
    throw error;
  }
  return error ? null : params;
};

// Google accepts no custom scheme on Android, so it redirects to our page, which opens the app.
const requestAndroidIdToken = async (clientId, apiUrl) => {
  const nonce = randomUUID();
  const request = createRequest({
    clientId,
    redirectUri: `${apiUrl}/getGoogleRedirect`,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce },
  });
  const params = await authorize(request, GOOGLE_RETURN_URL);
  if (params && jwtDecode(params.id_token).nonce !== nonce) {
    throw new Error('The nonce claim of the Google ID token differs from that of the request');
  }
  return params && params.id_token;
};

const requestIosIdToken = async (clientId) => {
  const redirectUri = `${clientId.split('.').reverse().join('.')}:/oauthredirect`;
  const request = createRequest({ clientId, redirectUri });
  const params = await authorize(request, redirectUri);
  if (!params) {
    return null;
  }
  const extraParams = { code_verifier: request.codeVerifier };
  const { idToken } = await pTimeout(
    exchangeCodeAsync({ clientId, redirectUri, code: params.code, extraParams }, DISCOVERY),
    { milliseconds: REQUEST_TIMEOUT_MS },
  );
  return idToken;
};

/**
 * Returns null on a platform without a `googleClientId`. `requestIdToken()` resolves to a Google
 * ID token, or to null if the user cancels.
 */
export const createGoogleSignIn = ({ googleClientId, apiUrl }) => {
  const requestIdToken = () =>
    Platform.OS === 'ios'
      ? requestIosIdToken(googleClientId)
      : requestAndroidIdToken(googleClientId, apiUrl);
  return googleClientId ? { requestIdToken } : null;
};
