import { usePagedQuery } from './usePagedQuery';
import { useDataWithPendingWrites } from './usePendingWrites';

const EMPTY_LIST = { pages: [{ items: [] }] };

/**
 * Lists all of the member's setlists, so that each is readable offline. Until the list is fetched,
 * `data` holds those that wait in the queue.
 */
export const useSetlists = () => {
  const query = usePagedQuery('listSetlists', {}, { isPrivate: true, minPageCount: Infinity });
  const queuedSetlists = useDataWithPendingWrites('listSetlists', EMPTY_LIST).pages[0].items;
  return query.data || queuedSetlists.length === 0 ? query : { ...query, data: queuedSetlists };
};
