import { selectAccountId } from '../../store/sessionSlice';
import { createStoredValue } from '../storedValue';

/** Reads the member's inbox from the server's cursor, which it keeps across restarts. */
export const createInboxPoller = ({ api, store, storage }) => {
  const storedCursor = createStoredValue(storage, 'inboxCursor');
  let cursorPromise = storedCursor.read();

  const readCursor = async (accountId) => {
    const cursor = await cursorPromise;
    return cursor?.accountId === accountId ? cursor.pollCursor : undefined;
  };

  const writeCursor = (cursor) => {
    cursorPromise = Promise.resolve(cursor);
    // With a full storage, the cursor in memory still prevents repeats until a restart.
    return storedCursor.write(cursor).catch(() => {});
  };

  /**
   * Resolves to `{ items, unreadCount }`, where no other poll has returned any of `items`. The
   * first poll of an account only finds the cursor. Resolves to null if the request fails, the
   * account signs out, or a concurrent poll moves the cursor first.
   */
  const poll = async (accountId) => {
    const initialCursorPromise = cursorPromise;
    const pollCursor = await readCursor(accountId);
    const page = await api
      .call('listNotifications', { pollCursor }, { accountId })
      .catch(() => null);
    const isCurrent =
      cursorPromise === initialCursorPromise && selectAccountId(store.getState()) === accountId;
    if (!page || !isCurrent) {
      return null;
    }
    if (page.pollCursor !== pollCursor) {
      await writeCursor({ accountId, pollCursor: page.pollCursor });
    }
    return { items: pollCursor ? page.items : [], unreadCount: page.unreadCount };
  };

  const clear = () => {
    cursorPromise = Promise.resolve(null);
    return storedCursor.remove();
  };

  return { poll, clear };
};
