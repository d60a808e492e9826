import { MINUTE_MS } from '@estruendo/common/durations';
import { QueryClient } from '@tanstack/react-query';
import { OFFLINE_POLICIES } from './offlinePolicies';

/**
 * Every query key is `[operation, input, scope]`. `scope` holds what else the result depends on:
 * `accountId` for a member's own data, `date` for a daily one.
 */
export const buildQueryKey = (operation, input = {}, scope = {}) => [operation, input, scope];

export const getQueryAccountId = ([, , scope]) => scope?.accountId ?? null;

export const createQueryClient = () => {
  const queryClient = new QueryClient({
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
