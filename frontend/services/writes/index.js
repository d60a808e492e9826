import { invalidateOperations } from '../queryClient';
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
 * `invalidates` lists the read operations that only the server can bring up to date.
 */
const WRITE_EFFECTS = {
  ...FAVOURITE_WRITES,
  ...PROFILE_WRITES,
  ...NOTIFICATION_WRITES,
  ...GAME_WRITES,
  ...SETLIST_WRITES,
};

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
      if (fetchStatus === 'fetching') {
        queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
      }
      if (data !== undefined) {
        queryClient.setQueryData(query.queryKey, update(data, write, result), {
          updatedAt: dataUpdatedAt,
        });
      }
    }
  }
  invalidateOperations(queryClient, WRITE_EFFECTS[write.operation].invalidates ?? []);
};
