import { getQueryAccountId } from '../queryClient';
import { FAVOURITE_WRITES } from './favouriteWrites';
import { GAME_WRITES } from './gameWrites';
import { NOTIFICATION_WRITES } from './notificationWrites';
import { PROFILE_WRITES } from './profileWrites';
import { SETLIST_WRITES } from './setlistWrites';

/**
 * How each queued operation changes what the app has read.
 *
 * `updates[readOperation](data, write, result)` returns `data` with the write applied. Screens
 * call it while the write is pending, without `result`; the cache calls it on success. The data
 * may already include the write, so applying it twice must equal applying it once.
 *
 * `invalidates` lists the read operations whose private results only the server can update.
 */
const WRITE_EFFECTS = {
  ...FAVOURITE_WRITES,
  ...PROFILE_WRITES,
  ...NOTIFICATION_WRITES,
  ...GAME_WRITES,
  ...SETLIST_WRITES,
};

export const isValidWrite = (write) => Boolean(write?.input) && write.operation in WRITE_EFFECTS;

const getUpdates = (write) => WRITE_EFFECTS[write.operation].updates ?? {};

export const affectsOperation = (write, readOperation) => readOperation in getUpdates(write);

export const applyPendingWrites = (readOperation, data, writes) =>
  writes.reduce((result, write) => getUpdates(write)[readOperation](result, write), data);

/** Moves a write that the server accepted into the cached results. */
export const commitWrite = (queryClient, write, result) => {
  for (const [readOperation, update] of Object.entries(getUpdates(write))) {
    for (const query of queryClient.getQueryCache().findAll({ queryKey: [readOperation] })) {
      const { data, dataUpdatedAt, fetchStatus } = query.state;
      const filters = { queryKey: query.queryKey, exact: true };
      // A response already on its way may predate the write, and would undo it on screen.
      // Without data, only a new response can show the write once it leaves the queue.
      if (fetchStatus === 'fetching' || data === undefined) {
        queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
      }
      if (data !== undefined) {
        queryClient.setQueryData(query.queryKey, update(data, write, result), {
          updatedAt: dataUpdatedAt,
        });
      }
    }
  }
  const { invalidates = [] } = WRITE_EFFECTS[write.operation];
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      invalidates.includes(queryKey[0]) && getQueryAccountId(queryKey) !== null,
  });
};
