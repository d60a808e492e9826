import { createCacheStorage } from '../../services/cacheStorage';
import { createFakeStorage } from '../support/fakeAdapters';

const buildEntry = (fields) => ({
  data: 'x'.repeat(1_500_000),
  updatedAt: 1,
  isPinned: false,
  ...fields,
});

const storeEntries = async (entriesById) => {
  const storage = createFakeStorage();
  const cacheStorage = createCacheStorage(storage);
  for (const [id, entry] of entriesById) {
    await cacheStorage.writeEntry(id, entry);
  }
  return storage;
};

const readIds = async (storage) =>
  (await createCacheStorage(storage).readEntries()).map(({ id }) => id).sort();

test('an entry of 3 MB is stored in values below 2 MB and read back whole', async () => {
  const entry = buildEntry({ data: '€'.repeat(1_000_000) });

  const storage = await storeEntries([['news', entry]]);

  expect(
    Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThan(2_000_000);
  expect(await createCacheStorage(storage).readEntries()).toEqual([{ id: 'news', entry }]);
});

test('a shorter version of an entry leaves no part of the longer one', async () => {
  const entry = buildEntry({ data: 'short' });

  const storage = await storeEntries([
    ['news', buildEntry()],
    ['news', entry],
  ]);

  expect(await createCacheStorage(storage).readEntries()).toEqual([{ id: 'news', entry }]);
});

test('a full cache drops its oldest entry that is not pinned', async () => {
  const storage = await storeEntries([
    ['favourites', buildEntry({ updatedAt: 1, isPinned: true })],
    ['oldPage', buildEntry({ updatedAt: 2 })],
    ['newPage', buildEntry({ updatedAt: 3 })],
  ]);

  expect(await readIds(storage)).toEqual(['favourites', 'newPage']);
});

test('an entry larger than the cache evicts nothing', async () => {
  const storage = await storeEntries([
    ['page', buildEntry()],
    ['oversized', buildEntry({ updatedAt: 2, data: 'x'.repeat(5_000_000) })],
  ]);

  expect(await readIds(storage)).toEqual(['page']);
});

test('a corrupt entry is removed and the others are read', async () => {
  const storage = await storeEntries([['page', buildEntry({ data: 'valid' })]]);
  storage.values.set('cache:1:0:corrupt', '{"entry":');

  expect(await readIds(storage)).toEqual(['page']);
  expect([...storage.values.keys()]).toEqual(['cache:1:0:page']);
});
