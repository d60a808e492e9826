import { createTaskQueue } from '../utils/createTaskQueue';

const FORMAT_VERSION = 1;

/** One JSON value in the phone's storage, as `{ version, value }`. Operations run in call order. */
export const createStoredValue = (storage, key) => {
  const runInOrder = createTaskQueue();

  /** Resolves to null when the value is absent or unreadable. */
  const read = () =>
    runInOrder(async () => JSON.parse(await storage.getItem(key))?.value ?? null).catch(() => null);

  const write = (value) =>
    runInOrder(() => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })));

  const remove = () => runInOrder(() => storage.removeItem(key));

  return { read, write, remove };
};
