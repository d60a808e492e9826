import { createTaskQueue } from '../utils/createTaskQueue';

const FORMAT_VERSION = 1;

const parseValue = (json) => {
  try {
    return JSON.parse(json)?.value ?? null;
  } catch {
    return null;
  }
};

/** One JSON value in the phone's storage, as `{ version, value }`. Operations run in call order. */
export const createStoredValue = (storage, key) => {
  const runInOrder = createTaskQueue();

  /** Resolves to null when the value is absent or corrupt, and rejects when the storage fails. */
  const readOrThrow = () => runInOrder(async () => parseValue(await storage.getItem(key)));

  const read = () => readOrThrow().catch(() => null);

  const write = (value) =>
    runInOrder(() => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })));

  const remove = () => runInOrder(() => storage.removeItem(key));

  return { read, readOrThrow, write, remove };
};
