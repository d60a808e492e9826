import { HOUR_MS } from '@estruendo/common/durations';
import { selectPendingWrites } from '../../store/pendingWritesSlice';
import { removeCachedRecord } from '../cachedRecords';
import { PAGING_OPTIONS, buildQueryKey, invalidateOperations } from '../queryClient';
import { affectsOperation, applyPendingWrites } from '../writes';

// A favourite costs two reads, and a notification invalidates the results that it outdates.
const MAX_RESULT_AGE_MS = 12 * HOUR_MS;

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
      staleTime: MAX_RESULT_AGE_MS,
    });

  const applyPoll = async ({ items, unreadCount }, accountId) => {
    const inboxKey = buildKey('listNotifications', accountId);
    const inbox = queryClient.getQueryData(inboxKey);
    if (items.length > 0) {
      for (const { eventId } of items.filter(({ isEventDeleted }) => isEventDeleted)) {
        removeCachedRecord(queryClient, 'event', eventId);
      }
      invalidateOperations(queryClient, NOTIFIED_OPERATIONS);
      // A notification presented in the background must be in the inbox if the app opens offline.
      await queryClient.prefetchInfiniteQuery({
        queryKey: inboxKey,
        queryFn: ({ pageParam }) =>
          api.call('listNotifications', { cursor: pageParam ?? undefined }, { accountId }),
        ...PAGING_OPTIONS,
      });
    } else if (inbox && inbox.pages[0].unreadCount !== unreadCount) {
      invalidateOperations(queryClient, ['listNotifications']);
    }
  };

  return { readResult, prefetchResult, applyPoll };
};
