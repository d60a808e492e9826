import {
  addPendingWrite,
  removePendingWrite,
  selectPendingWrites,
  setPendingWrites,
} from '../store/pendingWritesSlice';
import { setIsRetryingWrite } from '../store/writeRetrySlice';
import { ApiError, isFinalRefusal } from './ApiError';
import { createRetryTimer } from './retryTimer';
import { createStoredValue } from './storedValue';
import { isValidWrite } from './writes';

const MAX_RETRY_DELAY_MS = 60_000;

// Android's AsyncStorage stores a value above 2 MB but cannot read it back.
const MAX_QUEUE_BYTES = 1_500_000;

const exceedsCapacity = (writes) =>
  new TextEncoder().encode(JSON.stringify(writes)).length > MAX_QUEUE_BYTES;

/**
 * One account's writes, stored before they are sent and sent one at a time, in order. A write is
 * `{ id, operation, input, preview, timeZone, createdAt }`; `preview` is what screens need in
 * order to show it before the server has it. A write leaves the queue after `onSuccess(write,
 * result)` or `onRefusal(write, error)`; any other failure keeps it.
 */
export const createWriteQueue = ({
  store,
  storage,
  api,
  device,
  onSuccess,
  onRefusal,
  onStorageError,
}) => {
  const storedQueue = createStoredValue(storage, 'writeQueue');
  const retryTimer = createRetryTimer(() => replay(), MAX_RETRY_DELAY_MS);
  let accountId = null;
  let hasLoaded = false;
  let latestSave = Promise.resolve();
  let activeReplay = null;

  const getWrites = () => selectPendingWrites(store.getState());

  const scheduleRetry = () => {
    retryTimer.schedule();
    store.dispatch(setIsRetryingWrite(true));
  };

  const cancelRetry = () => {
    retryTimer.reset();
    store.dispatch(setIsRetryingWrite(false));
  };

  /** Puts the account's stored writes first, and discards those of any other account. */
  const loadStoredWrites = async () => {
    const queue = await storedQueue.readOrThrow();
    if (hasLoaded || !accountId) {
      return;
    }
    hasLoaded = true;
    if (queue?.accountId === accountId) {
      store.dispatch(setPendingWrites([...queue.writes.filter(isValidWrite), ...getWrites()]));
    } else if (queue) {
      await storedQueue.remove();
    }
  };

  // Saving before a successful load would overwrite the stored writes.
  const saveWrites = async () => {
    if (!hasLoaded) {
      await loadStoredWrites();
    }
    if (hasLoaded) {
      await storedQueue.write({ accountId, writes: getWrites() });
    }
  };

  const applyAndSave = (action) => {
    store.dispatch(action);
    latestSave = saveWrites().catch(onStorageError);
  };

  const sendWrite = (write) =>
    api.call(write.operation, write.input, { accountId, timeZone: write.timeZone }).then(
      (result) => ({ result }),
      (error) => ({ error }),
    );

  // The server has decided, so a failing handler must neither repeat the write nor block the rest.
  const reportOutcome = async (write, { result, error }) => {
    try {
      await (error ? onRefusal(write, error) : onSuccess(write, result));
    } catch (handlerError) {
      console.error(`The outcome handler of ${write.operation} failed`, handlerError);
    }
  };

  const sendPendingWrites = async () => {
    while (getWrites().length > 0) {
      const [write] = getWrites();
      // The queue is closed or cleared if the account signs out during any of these waits.
      const isPending = () => getWrites()[0] === write;
      await latestSave;
      if (!isPending()) {
        continue;
      }

      const { result, error } = await sendWrite(write);
      if (!isPending()) {
        continue;
      }
      if (error && !isFinalRefusal(error)) {
        scheduleRetry();
        return;
      }

      cancelRetry();
      await reportOutcome(write, { result, error });
      if (isPending()) {
        applyAndSave(removePendingWrite(write.id));
      }
    }
  };

  /** Sends the pending writes. A call during a replay joins it. */
  const replay = async () => {
    if (getWrites().length > 0) {
      activeReplay ??= sendPendingWrites().finally(() => {
        activeReplay = null;
      });
    }
    await activeReplay;
  };

  const enqueue = ({ operation, input, preview = null }) => {
    if (!accountId) {
      throw new Error(`${operation} cannot be queued without a signed-in account`);
    }
    const write = {
      id: device.createId(),
      operation,
      input,
      preview,
      timeZone: device.getTimeZone(),
      createdAt: device.getNow().toISOString(),
    };
    if (exceedsCapacity([...getWrites(), write])) {
      const message = `${operation} would take the queue above ${MAX_QUEUE_BYTES} bytes`;
      reportOutcome(write, { error: new ApiError({ code: 'queueFull', message }) });
      return;
    }
    applyAndSave(addPendingWrite(write));
    latestSave.then(replay);
  };

  /** Stops sending. The stored writes remain, for when the same account signs in again. */
  const close = () => {
    accountId = null;
    hasLoaded = false;
    cancelRetry();
    store.dispatch(setPendingWrites([]));
  };

  const clear = () => {
    close();
    return storedQueue.remove();
  };

  const open = (nextAccountId) => {
    close();
    accountId = nextAccountId;
    return loadStoredWrites().catch(onStorageError);
  };

  return { open, close, clear, enqueue, replay };
};
