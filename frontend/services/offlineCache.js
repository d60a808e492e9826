import { createTaskQueue } from '../utils/createTaskQueue';
import { createCacheStorage } from './cacheStorage';
import { OFFLINE_POLICIES } from './offlinePolicies';
import { getQueryAccountId } from './queryClient';

const getPolicy = ([operation, input]) =>
  input?.searchText ? undefined : OFFLINE_POLICIES[operation];

const limitPages = (data, maxPageCount) =>
  maxPageCount
    ? {
        pages: data.pages.slice(0, maxPageCount),
        pageParams: data.pageParams.slice(0, maxPageCount),
      }
    : data;

/** Copies the query results that OFFLINE_POLICIES names to the phone's storage, and back. */
export const createOfflineCache = ({ queryClient, storage, getNow }) => {
  const cacheStorage = createCacheStorage(storage);
  const runInOrder = createTaskQueue();
  // A full or unreadable storage costs only the offline copy; the app goes on from the network.
  const runStorageTask = (task) => runInOrder(task).catch(() => {});

  const storeQuery = ({ queryHash, queryKey, state }) =>
    runStorageTask(() =>
      cacheStorage.writeEntry(queryHash, {
        queryKey,
        data: limitPages(state.data, getPolicy(queryKey).maxPageCount),
        updatedAt: state.dataUpdatedAt,
        isPinned: getQueryAccountId(queryKey) !== null,
      }),
    );

  const handleCacheEvent = ({ type, action, query }) => {
    if (action?.type === 'success' && getPolicy(query.queryKey)) {
      storeQuery(query);
    } else if (type === 'removed' || (action?.type === 'setState' && !query.state.data)) {
      runStorageTask(() => cacheStorage.removeEntry(query.queryHash));
    }
  };

  const isUsable = ({ queryKey, updatedAt }, accountId) =>
    Array.isArray(queryKey) &&
    getNow() - updatedAt <= getPolicy(queryKey)?.maxAgeMs &&
    [null, accountId].includes(getQueryAccountId(queryKey));

  /** Loads the results that a guest or `accountId` may see, then stores each new result. */
  const restore = async (accountId) => {
    await runStorageTask(async () => {
      for (const { id, entry } of await cacheStorage.readEntries()) {
        if (isUsable(entry, accountId)) {
          queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
        } else {
          await cacheStorage.removeEntry(id);
        }
      }
    });
    queryClient.getQueryCache().subscribe(handleCacheEvent);
  };

  /** Resolves once every change so far is in storage. */
  const flush = () => runStorageTask(() => {});

  const removeAccountData = () => {
    queryClient.removeQueries({
      predicate: ({ queryKey }) => getQueryAccountId(queryKey) !== null,
    });
    return flush();
  };

  return { restore, flush, removeAccountData };
};
