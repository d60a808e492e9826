import * as SecureStore from 'expo-secure-store';
import { createTaskQueue } from '../utils/createTaskQueue';
import { splitText } from '../utils/splitText';

// Some iOS releases refuse a value above 2,048 bytes.
const MAX_PART_LENGTH = 680;

// The default, WHEN_UNLOCKED, would sign the member out of a background task on a locked iPhone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

// SecureStore accepts only letters, digits, `_`, `.` and `-` in a key.
const encodeKey = (key) => key.replace(/\W/g, (character) => `-${character.charCodeAt(0)}-`);

const readValue = (key) => SecureStore.getItemAsync(key, OPTIONS);
const writeValue = (key, value) => SecureStore.setItemAsync(key, value, OPTIONS);
const deleteValue = (key) => SecureStore.deleteItemAsync(key, OPTIONS);

const readPartKeys = async (indexKey) => JSON.parse(await readValue(indexKey)) ?? [];

const getItem = async (indexKey) => {
  const parts = await Promise.all((await readPartKeys(indexKey)).map(readValue));
  return parts.length === 0 || parts.includes(null) ? null : parts.join('');
};

// Parts are written first to last and deleted last to first, so a slot has no gaps and this also
// finds the parts that an interrupted write left.
const clearSlot = async (slotKey, partIndex = 0) => {
  if ((await readValue(`${slotKey}${partIndex}`)) !== null) {
    await clearSlot(slotKey, partIndex + 1);
    await deleteValue(`${slotKey}${partIndex}`);
  }
};

const getSlotKeys = (indexKey) => [`${indexKey}.a`, `${indexKey}.b`];

// The parts alternate between two slots and the index is written last, so an interrupted write
// leaves the previous value whole.
const setItem = async (indexKey, value) => {
  const slotKeys = getSlotKeys(indexKey);
  const usesFirstSlot = (await readPartKeys(indexKey)).includes(`${slotKeys[0]}0`);
  const [slotKey, previousSlotKey] = usesFirstSlot ? slotKeys.reverse() : slotKeys;
  const parts = splitText(value, MAX_PART_LENGTH);
  const partKeys = parts.map((_, index) => `${slotKey}${index}`);
  for (const [index, part] of parts.entries()) {
    await writeValue(partKeys[index], part);
  }
  await writeValue(indexKey, JSON.stringify(partKeys));
  await clearSlot(previousSlotKey);
};

const removeItem = async (indexKey) => {
  await deleteValue(indexKey);
  await Promise.all(getSlotKeys(indexKey).map((slotKey) => clearSlot(slotKey)));
};

const runInOrder = createTaskQueue();

/** expo-secure-store behind the AsyncStorage interface that Firebase Authentication expects. */
export const secureStorage = {
  getItem: (key) => runInOrder(() => getItem(encodeKey(key))),
  setItem: (key, value) => runInOrder(() => setItem(encodeKey(key), value)),
  removeItem: (key) => runInOrder(() => removeItem(encodeKey(key))),
};
