import { splitText } from '../utils/splitText';

// A storage key is `cache:<format version>:<part index>:<entry id>`.
const KEY_PREFIX = 'cache:1:';

// Android's AsyncStorage holds 6 MB, and cannot read a value above 2 MB. The remainder is for
// SQLite's overhead and the write queue.
const MAX_TOTAL_BYTES = 4_000_000;
const MAX_PART_LENGTH = 500_000;

const buildKey = (id, partIndex) => `${KEY_PREFIX}${partIndex}:${id}`;

const parseEntryId = (key) => key.slice(key.indexOf(':', KEY_PREFIX.length) + 1);

const countBytes = (text) => new TextEncoder().encode(text).length;

/**
 * Stores entries `{ updatedAt, isPinned, ... }` by id within Android's limits. When space runs
 * out, the oldest entries that are not pinned go first. Calls must not overlap.
 */
export const createCacheStorage = (storage) => {
  const summaryById = new Map();

  const removeEntry = async (id) => {
    const summary = summaryById.get(id);
    if (summary) {
      await storage.multiRemove(summary.keys);
      summaryById.delete(id);
    }
  };

  const readEntry = async (id, keys) => {
    try {
      const parts = await Promise.all(keys.map((_, index) => storage.getItem(buildKey(id, index))));
      const { byteCount, entry } = JSON.parse(parts.join(''));
      summaryById.set(id, {
        id,
        keys,
        byteCount,
        updatedAt: entry.updatedAt,
        isPinned: entry.isPinned,
      });
      return { id, entry };
    } catch {
      // A corrupt entry is only a copy of server data.
      await storage.multiRemove(keys);
      return null;
    }
  };

  /** Resolves to `[{ id, entry }]`. */
  const readEntries = async () => {
    const keysById = new Map();
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(KEY_PREFIX)) {
        const id = parseEntryId(key);
        keysById.set(id, [...(keysById.get(id) ?? []), key]);
      }
    }
    const entries = await Promise.all([...keysById].map(([id, keys]) => readEntry(id, keys)));
    return entries.filter(Boolean);
  };

  /** Returns the ids that exceed the capacity once `summary` is stored, possibly its own. */
  const findEvictedIds = (summary) => {
    const summaries = [summary, ...[...summaryById.values()].filter(({ id }) => id !== summary.id)];
    summaries.sort(
      (first, second) => second.isPinned - first.isPinned || second.updatedAt - first.updatedAt,
    );
    const evictedIds = [];
    let totalBytes = 0;
    for (const { id, byteCount } of summaries) {
      if (totalBytes + byteCount > MAX_TOTAL_BYTES) {
        evictedIds.push(id);
      } else {
        totalBytes += byteCount;
      }
    }
    return evictedIds;
  };

  const writeEntry = async (id, entry) => {
    const json = JSON.stringify(entry);
    const byteCount = countBytes(json);
    const parts = splitText(`{"byteCount":${byteCount},"entry":${json}}`, MAX_PART_LENGTH);
    const keys = parts.map((_, index) => buildKey(id, index));
    const summary = { id, keys, byteCount, updatedAt: entry.updatedAt, isPinned: entry.isPinned };

    const evictedIds = findEvictedIds(summary);
    await Promise.all(evictedIds.map(removeEntry));
    if (evictedIds.includes(id)) {
      return;
    }
    if (summaryById.get(id)?.keys.length > keys.length) {
      await removeEntry(id);
    }
    await storage.multiSet(keys.map((key, index) => [key, parts[index]]));
    summaryById.set(id, summary);
  };

  return { readEntries, writeEntry, removeEntry };
};
