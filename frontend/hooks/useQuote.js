import { useQueryClient } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';
import { useToday } from './useNow';

const findLastFetchedQuote = (queryClient) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['getQuote'], predicate: ({ state }) => Boolean(state.data) })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)[0]?.state.data;

/** `data` is today's quote, the last fetched one until that arrives, or null if there is none. */
export const useQuote = () => {
  const queryClient = useQueryClient();
  const date = useToday();
  return useApiQuery('getQuote', {}, { date, fallbackData: findLastFetchedQuote(queryClient) });
};
