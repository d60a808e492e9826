import { useQueryClient } from '@tanstack/react-query';
import { getQueryAccountId } from '../services/queryClient';
import { useApiQuery } from './useApiQuery';

export const useProfile = () => useApiQuery('getProfile', {}, { isPrivate: true });

export const useIsEditor = () => useProfile().data?.role === 'editor';

/** Returns a function that fetches the member's own data again, wherever it is on screen. */
export const useAccountRefresh = () => {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: ({ queryKey }) => getQueryAccountId(queryKey) !== null,
    });
};
