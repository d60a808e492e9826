import { MINUTE_MS } from '@estruendo/common/durations';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { DETAIL_RECORD_TYPES, removeCachedRecord } from './cachedRecords';
import { OFFLINE_POLICIES } from './offlinePolicies';

// A refresh fetches its pages one after another, so it stops at this many.
export const MAX_REFRESHED_PAGE_COUNT = 3;

export const PAGING_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
};

/**
 * Every query key is `[operation, input, scope]`. `scope` holds what else the result depends on:
 * `accountId` for a member's own data, `date` for a daily one.
 */
export const buildQueryKey = (operation, input = {}, scope = {}) => [operation, input, scope];

export const getQueryAccountId = ([, , scope]) => scope?.accountId ?? null;

export const createQueryClient = () => {
  const removeDeletedRecord = (error, { queryKey: [operation, input] }) => {
    if (error.code === 'notFound' && operation in DETAIL_RECORD_TYPES) {
      removeCachedRecord(queryClient, DETAIL_RECORD_TYPES[operation], input.id);
    }
  };
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: removeDeletedRecord }),
    defaultOptions: {
      // A request is the only proof of a connection, so queries also run while offline.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: MINUTE_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const operation of Object.keys(OFFLINE_POLICIES)) {
    queryClient.setQueryDefaults([operation], { gcTime: Infinity });
  }
  return queryClient;
};

/** Marks the results of `operations` as stale, and fetches those on screen again. */
export const invalidateOperations = (queryClient, operations) =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => operations.includes(queryKey[0]) });

/** Fetches the list of `options` from its first page. A failure keeps the loaded pages. */
export const refreshPages = (queryClient, options) => {
  const pageCount = queryClient.getQueryData(options.queryKey)?.pages.length ?? 1;
  return queryClient.prefetchInfiniteQuery({
    ...PAGING_OPTIONS,
    ...options,
    staleTime: 0,
    pages: Math.min(pageCount, MAX_REFRESHED_PAGE_COUNT),
  });
};
