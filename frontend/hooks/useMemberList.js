import { usePagedQuery } from './usePagedQuery';
import { useDataWithPendingWrites } from './usePendingWrites';

const EMPTY_LIST = { pages: [{ items: [] }] };

/**
 * Loads every page of the member's list `operation`, so that each item is readable offline. Until
 * the list is fetched, `data` holds the items that wait in the queue.
 */
export const useMemberList = (operation) => {
  const query = usePagedQuery(operation, {}, { isPrivate: true, minPageCount: Infinity });
  const queuedItems = useDataWithPendingWrites(operation, EMPTY_LIST).pages[0].items;
  return query.data || queuedItems.length === 0 ? query : { ...query, data: queuedItems };
};
