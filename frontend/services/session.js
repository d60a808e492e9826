import { resetAccountPreferences } from '../store/preferencesSlice';
import { selectAccountId, setAccountId } from '../store/sessionSlice';
import { createStoredValue } from './storedValue';

/**
 * Who is signed in. Firebase keeps the tokens in secure storage and needs the network to restore
 * them, so the account id is also in plain storage: cached screens never wait for Firebase.
 */
export const createSession = ({
  store,
  storage,
  auth,
  api,
  device,
  offlineCache,
  writeQueue,
  onExpiry,
}) => {
  const storedAccountId = createStoredValue(storage, 'accountId');
  const getAccountId = () => selectAccountId(store.getState());

  const openAccount = async (accountId) => {
    await writeQueue.open(accountId);
    store.dispatch(setAccountId(accountId));
    writeQueue.replay();
  };

  const closeAccount = async () => {
    writeQueue.close();
    store.dispatch(setAccountId(null));
    store.dispatch(resetAccountPreferences());
    await Promise.all([
      storedAccountId.remove(),
      offlineCache.removeAccountData(),
      device.clearCachedFiles(),
    ]);
  };

  const watchAuth = () => {
    let isInitialState = true;
    auth.subscribe((authAccountId) => {
      const accountId = getAccountId();
      if (accountId && authAccountId !== accountId) {
        closeAccount();
        onExpiry();
      } else if (isInitialState && authAccountId && !accountId) {
        // The iOS keychain outlives a reinstall; plain storage does not.
        auth.signOut();
      }
      isInitialState = false;
    });
  };

  const restore = async () => {
    const accountId = await storedAccountId.read();
    await offlineCache.restore(accountId);
    if (accountId) {
      await openAccount(accountId);
    }
    watchAuth();
  };

  /** Completes a sign-in once the auth adapter has given `accountId`. Resolves to the profile. */
  const signIn = async (accountId) => {
    try {
      const profile = await api.call('initializeProfile', {}, { accountId });
      await storedAccountId.write(accountId);
      await openAccount(accountId);
      return profile;
    } catch (error) {
      await auth.signOut();
      throw error;
    }
  };

  /** Removes the account from the phone, its pending writes included. */
  const signOut = () => Promise.all([closeAccount(), writeQueue.clear(), auth.signOut()]);

  return { restore, signIn, signOut };
};
