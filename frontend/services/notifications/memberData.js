import { HOUR_MS } from '@estruendo/common/durations';
import { selectPendingWrites } from '../../store/pendingWritesSlice';
import { buildQueryKey, invalidateOperations } from '../queryClient';
import { affectsOperation, applyPendingWrites } from '../writes';

// The results that an editor's change can outdate.
const NOTIFIED_OPERATIONS = [
  'listNotifications',
  'listFavourites',
  'listEvents',
  'getEvent',
  'getEventFilters',
  'getBand',
  'searchCatalogue',
];

/** The cached results that notifications read and outdate. It needs no mounted screen. */
export const createMemberData = ({ api, queryClient, store }) => {
  const buildKey = (operation, accountId) => buildQueryKey(operation, {}, { accountId });

  const readResult = (operation, accountId) => {
    const data = queryClient.getQueryData(buildKey(operation, accountId));
    const writes = selectPendingWrites(store.getState()).filter((write) =>
      affectsOperation(write, operation),
    );
    return data && applyPendingWrites(operation, data, writes);
  };

  const prefetchResult = (operation, accountId) =>
    queryClient.prefetchQuery({
      queryKey: buildKey(operation, accountId),
      queryFn: () => api.call(operation, {}, { accountId }),
      staleTime: HOUR_MS,
    });

  const applyPoll = async ({ items, unreadCount }, accountId) => {
    const inboxKey = buildKey('listNotifications', accountId);
    const inbox = queryClient.getQueryData(inboxKey);
    if (items.length > 0) {
      invalidateOperations(queryClient, NOTIFIED_OPERATIONS);
      // A notification presented in the background must be in the inbox if the app opens offline.
      await queryClient.prefetchInfiniteQuery({
        queryKey: inboxKey,
        queryFn: ({ pageParam }) =>
          api.call('listNotifications', { cursor: pageParam ?? undefined }, { accountId }),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
      });
    } else if (inbox && inbox.pages[0].unreadCount !== unreadCount) {
      invalidateOperations(queryClient, ['listNotifications']);
    }
  };

  return { readResult, prefetchResult, applyPoll };
};
