import { createServices } from '../../services';
import { createStoredValue } from '../../services/storedValue';
import { createFakeAdapters, createFakeStorage } from './fakeAdapters';
import { createFakeBackend } from './fakeBackend';

let activeServices = null;

afterEach(() => activeServices?.stop());

/**
 * Starts the app's services on fakes, signed in as `accountId` if given. `restart()` starts them
 * again on a copy of the storage, as after the system kills the app.
 */
export const startTestServices = async ({
  accountId = null,
  responses,
  backend = createFakeBackend(responses),
  storage = createFakeStorage(),
  adapters: extraAdapters,
} = {}) => {
  activeServices?.stop();
  if (accountId) {
    await createStoredValue(storage, 'accountId').write(accountId);
  }
  const adapters = {
    ...createFakeAdapters({ accountId, storage, httpClient: backend.httpClient }),
    ...extraAdapters,
  };
  const services = createServices({ config: { apiUrl: 'https://api.example.com' }, adapters });
  activeServices = services;
  await services.restore();

  const restart = () =>
    startTestServices({
      accountId: services.store.getState().session.accountId,
      backend,
      storage: createFakeStorage(new Map(storage.values)),
      adapters: extraAdapters,
    });

  const setOnline = (isOnline) => {
    backend.isReachable = isOnline;
    adapters.device.emitNetwork(isOnline);
  };

  return { services, adapters, backend, restart, setOnline };
};
