import { focusManager, onlineManager } from '@tanstack/react-query';
import once from 'lodash/once';
import i18n from '../locales';
import { selectAccountId } from '../store/sessionSlice';
import { createStore } from '../store';
import { showToast } from '../store/toastsSlice';
import { getRefusedWriteMessage } from '../utils/errorMessages';
import { recordAchievements } from './achievements';
import { createApiClient } from './apiClient';
import { watchConnectivity } from './connectivity';
import { createNotificationService } from './notifications';
import { createOfflineCache } from './offlineCache';
import { restorePreferences } from './preferences';
import { createQueryClient } from './queryClient';
import { createSession } from './session';
import { createWriteQueue } from './writeQueue';
import { commitWrite } from './writes';

/** Connects the services to an entry point's `config` and `adapters`. */
export const createServices = ({ config, adapters }) => {
  const { auth, device, httpClient, storage } = adapters;
  const store = createStore();
  const queryClient = createQueryClient();
  const writeListeners = new Set();
  const showError = (message) => store.dispatch(showToast({ message, tone: 'error' }));
  const onStorageError = () => showError(i18n.t('errors.storageFailed'));

  const api = createApiClient({
    httpClient,
    auth,
    getContext: () => ({
      accountId: selectAccountId(store.getState()),
      language: i18n.language,
      timeZone: device.getTimeZone(),
    }),
    onReachability: (isReachable) => onlineManager.setOnline(isReachable),
  });

  const offlineCache = createOfflineCache({ queryClient, storage, getNow: device.getNow });

  const writeQueue = createWriteQueue({
    store,
    storage,
    api,
    device,
    onSuccess: (write, result) => {
      commitWrite(queryClient, write, result);
      recordAchievements({ store, queryClient }, result);
      writeListeners.forEach((listener) => listener({ write, result }));
      // The write stays queued until the stored cache shows it.
      return offlineCache.flush();
    },
    onRefusal: (write, error) => {
      showError(getRefusedWriteMessage(error));
      writeListeners.forEach((listener) => listener({ write, error }));
    },
    onStorageError,
  });

  const session = createSession({
    store,
    storage,
    auth,
    api,
    device,
    offlineCache,
    writeQueue,
    onExpiry: () => showError(i18n.t('errors.unauthenticated')),
  });

  const stopFunctions = [
    watchConnectivity({
      device,
      probeBackend: () => api.call('getStatus', {}, { isPublic: true }),
    }),
    onlineManager.subscribe((isOnline) => isOnline && writeQueue.replay()),
    focusManager.subscribe((isFocused) => isFocused && writeQueue.replay()),
    writeQueue.close,
  ];

  const services = {
    config,
    adapters,
    store,
    queryClient,
    api,
    offlineCache,
    writeQueue,
    session,
    /** Resolves once the phone's stored state is loaded. It waits for no request. */
    restore: once(async () => {
      await restorePreferences({ store, storage, onStorageError });
      await session.restore();
    }),
    /** Calls `listener({ write, result, error })` for each write that leaves the queue. */
    subscribeToWrites: (listener) => {
      writeListeners.add(listener);
      return () => writeListeners.delete(listener);
    },
    stop: () => stopFunctions.forEach((stop) => stop()),
  };
  return { ...services, notifications: createNotificationService(services) };
};
