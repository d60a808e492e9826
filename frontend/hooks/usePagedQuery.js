import { MINUTE_MS } from '@estruendo/common/durations';
import {
  focusManager,
  hashKey,
  onlineManager,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { removeDuplicates } from '../services/cachedRecords';
import { MAX_REFRESHED_PAGE_COUNT, PAGING_OPTIONS, refreshPages } from '../services/queryClient';
import { useQueryOptions } from './useApiQuery';
import { useDataWithPendingWrites } from './usePendingWrites';
import { useAdapters } from './useServices';

// A refresh shortens a long list, so a brief absence must not cost the reader's scroll position.
const LONG_LIST_MAX_AGE_MS = 15 * MINUTE_MS;

const countPages = (data) => data?.pages.length ?? 0;

const canRefetchEveryPage = (query) => countPages(query.state.data) <= MAX_REFRESHED_PAGE_COUNT;

/**
 * As useApiQuery, for a list operation: `data` is the items of every loaded page. PagedList
 * accepts the result. It loads `minPageCount` pages without waiting for a scroll.
 */
export const usePagedQuery = (operation, input, { minPageCount = 1, ...options } = {}) => {
  const queryClient = useQueryClient();
  const { device } = useAdapters();
  const queryOptions = {
    ...PAGING_OPTIONS,
    refetchOnMount: canRefetchEveryPage,
    refetchOnReconnect: canRefetchEveryPage,
    refetchOnWindowFocus: canRefetchEveryPage,
    ...useQueryOptions(operation, input, options),
  };
  const { data, dataUpdatedAt, error, isFetching, isStale, hasNextPage, fetchNextPage } =
    useInfiniteQuery(queryOptions);
  const pages = useDataWithPendingWrites(operation, data)?.pages;
  // An edit between two requests can move a record onto a second page.
  const items = useMemo(
    () => pages && removeDuplicates(pages.flatMap((page) => page.items)),
    [pages],
  );
  const pageCount = countPages(data);

  const refetch = () => refreshPages(queryClient, queryOptions);

  const refreshLongList = useEffectEvent((maxAgeMs) => {
    const isExpired = isStale && device.getNow() - dataUpdatedAt >= maxAgeMs;
    if (isExpired && pageCount > MAX_REFRESHED_PAGE_COUNT) {
      refetch();
    }
  });
  const queryHash = hashKey(queryOptions.queryKey);
  useEffect(() => {
    refreshLongList(0);
    const unsubscribeFunctions = [focusManager, onlineManager].map((manager) =>
      manager.subscribe((isActive) => isActive && refreshLongList(LONG_LIST_MAX_AGE_MS)),
    );
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [queryHash]);

  // A page that the server filtered in memory can be empty and still have a successor.
  const needsMorePages = pageCount < minPageCount || pages?.[pageCount - 1].items.length === 0;
  const canFetchNextPage = hasNextPage && !isFetching;
  useEffect(() => {
    if (needsMorePages && canFetchNextPage && !error) {
      fetchNextPage();
    }
  }, [needsMorePages, canFetchNextPage, error, fetchNextPage, pageCount]);

  return {
    data: items,
    firstPage: pages?.[0],
    error,
    isFetching,
    isInvalidated: queryClient.getQueryState(queryOptions.queryKey)?.isInvalidated,
    hasNextPage,
    loadNextPage: () => canFetchNextPage && fetchNextPage(),
    refetch,
  };
};
