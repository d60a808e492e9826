import { hashKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useQueryOptions } from './useApiQuery';
import { useDataWithPendingWrites } from './usePendingWrites';

// A refresh fetches its pages one after another, so it stops at this many.
const MAX_REFRESHED_PAGE_COUNT = 3;

const countPages = (data) => data?.pages.length ?? 0;

// A list that is scrolled further keeps its rows until it is refreshed from the top.
const canRefetchEveryPage = (query) => countPages(query.state.data) <= MAX_REFRESHED_PAGE_COUNT;

// An edit between two requests can move a record onto a second page.
const getUniqueItems = (pages) => [
  ...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values(),
];

/**
 * As useApiQuery, for a list operation: `data` is the items of every loaded page. PagedList
 * accepts the result. It loads `minPageCount` pages without waiting for a scroll.
 */
export const usePagedQuery = (operation, input, { minPageCount = 1, ...options } = {}) => {
  const queryClient = useQueryClient();
  const queryOptions = {
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    refetchOnMount: canRefetchEveryPage,
    refetchOnReconnect: canRefetchEveryPage,
    refetchOnWindowFocus: canRefetchEveryPage,
    ...useQueryOptions(operation, input, options),
  };
  const { data, error, isFetching, isStale, hasNextPage, fetchNextPage } =
    useInfiniteQuery(queryOptions);
  const pages = useDataWithPendingWrites(operation, data)?.pages;
  const items = useMemo(() => pages && getUniqueItems(pages), [pages]);
  const pageCount = countPages(data);

  // The loaded pages are replaced only if the refresh succeeds.
  const refetch = () =>
    queryClient.prefetchInfiniteQuery({
      ...queryOptions,
      staleTime: 0,
      pages: Math.min(Math.max(pageCount, 1), MAX_REFRESHED_PAGE_COUNT),
    });

  const refreshLongList = useEffectEvent(() => {
    if (isStale && pageCount > MAX_REFRESHED_PAGE_COUNT) {
      refetch();
    }
  });
  const queryHash = hashKey(queryOptions.queryKey);
  useEffect(() => {
    refreshLongList();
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
    hasNextPage,
    loadNextPage: () => canFetchNextPage && fetchNextPage(),
    refetch,
  };
};
