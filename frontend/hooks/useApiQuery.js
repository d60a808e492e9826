import { useQuery } from '@tanstack/react-query';
import { buildQueryKey } from '../services/queryClient';
import { useAccountId } from './useAccountId';
import { useDataWithPendingWrites } from './usePendingWrites';
import { useServices } from './useServices';

/**
 * Returns the TanStack Query options that read `operation`. `isPrivate` marks a member's own
 * data, which is never fetched for a guest; `date` makes a daily result expire at midnight.
 */
export const useQueryOptions = (
  operation,
  input,
  { isPrivate = false, date, enabled = true, ...options } = {},
) => {
  const { api } = useServices();
  const accountId = useAccountId();
  return {
    queryKey: buildQueryKey(operation, input, {
      date,
      accountId: isPrivate ? accountId : undefined,
    }),
    queryFn: ({ pageParam }) =>
      api.call(operation, pageParam ? { ...input, cursor: pageParam } : input, {
        isPublic: !isPrivate,
      }),
    enabled: enabled && (!isPrivate || accountId !== null),
    ...options,
  };
};

/**
 * Returns `{ data, error, isFetching, refetch }`, which QueryState accepts. `data` includes the
 * pending writes, and is `fallbackData` until the operation has a result.
 */
export const useApiQuery = (operation, input, { fallbackData, ...options } = {}) => {
  const {
    data = fallbackData,
    error,
    isFetching,
    refetch,
  } = useQuery(useQueryOptions(operation, input, options));
  return { data: useDataWithPendingWrites(operation, data), error, isFetching, refetch };
};
