import { initializeApp } from 'firebase/app';
import {
  GoogleAuthProvider,
  getReactNativePersistence,
  initializeAuth,
  signInWithCredential,
  signInWithCustomToken,
} from 'firebase/auth';
import pTimeout from 'p-timeout';
import { REQUEST_TIMEOUT_MS } from './httpClient';
import { secureStorage } from './secureStorage';

// Firebase's own timeout is 60 seconds on phones.
const withTimeout = (promise) => pTimeout(promise, { milliseconds: REQUEST_TIMEOUT_MS });

const getAccountId = async (signIn) => (await withTimeout(signIn)).user.uid;

export const initializePhoneAuth = (firebaseConfig) =>
  initializeAuth(initializeApp(firebaseConfig), {
    persistence: getReactNativePersistence(secureStorage),
  });

export const createAuthAdapter = (firebaseAuth) => {
  let cachedIdToken = null;

  const readIdToken = async (accountId, shouldRefresh) => {
    await firebaseAuth.authStateReady();
    const user = firebaseAuth.currentUser;
    cachedIdToken = user?.uid === accountId ? await user.getIdToken(shouldRefresh) : null;
    return cachedIdToken;
  };

  return {
    signInWithCustomToken: (customToken) =>
      getAccountId(signInWithCustomToken(firebaseAuth, customToken)),
    signInWithGoogleIdToken: (idToken) =>
      getAccountId(signInWithCredential(firebaseAuth, GoogleAuthProvider.credential(idToken))),
    /** Resolves to null unless `accountId` is the signed-in account. */
    getIdToken: (accountId, shouldRefresh) => withTimeout(readIdToken(accountId, shouldRefresh)),
    getCachedIdToken: () => cachedIdToken,
    /** Calls `listener(accountId or null)` once the session is restored, and on each change. */
    subscribe: (listener) => firebaseAuth.onAuthStateChanged((user) => listener(user?.uid ?? null)),
    signOut: () => {
      cachedIdToken = null;
      return firebaseAuth.signOut();
    },
  };
};
