import { MINUTE_MS } from '@estruendo/common/durations';
import { OFFLINE_NEWS_PAGE_COUNT } from '../services/offlinePolicies';
import { useCachedRecord } from './useCachedRecords';
import { usePagedQuery } from './usePagedQuery';

export const useNewsList = () =>
  usePagedQuery(
    'listNews',
    {},
    { minPageCount: OFFLINE_NEWS_PAGE_COUNT, staleTime: 5 * MINUTE_MS },
  );

export const useNewsItem = (id) => useCachedRecord('newsItem', 'getNewsItem', id);
