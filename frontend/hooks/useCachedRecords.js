import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { getCacheVersion, listCachedRecords, removeDuplicates } from '../services/cachedRecords';
import { useApiQuery } from './useApiQuery';

/** Returns the newest cached copy of each record of `recordType`, and follows their changes. */
export const useCachedRecords = (recordType) => {
  const queryClient = useQueryClient();
  // The cache also emits events during a render, which batchCalls defers.
  const subscribeToCache = useCallback(
    (listener) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  useSyncExternalStore(subscribeToCache, () => getCacheVersion(queryClient, recordType));
  return listCachedRecords(queryClient, recordType);
};

const removeBandSections = ({ events, videos, news, releases, ...band }) => band;

/** Returns the cached bands, with those known only from a cached event's lineup. */
export const useCachedBands = () =>
  removeDuplicates([
    ...useCachedRecords('event').flatMap((event) => event.bands),
    ...useCachedRecords('band').map(removeBandSections),
  ]);

/** Reads one record, showing the newest copy from any cached list while the request runs. */
export const useCachedRecord = (recordType, operation, id) => {
  const query = useApiQuery(operation, { id });
  return { ...query, data: useCachedRecords(recordType).find((record) => record.id === id) };
};
