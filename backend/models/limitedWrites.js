const sortBy = require('lodash/sortBy');
const { countDocuments } = require('./database');

/**
 * Sets `reference` to `fields`. Returns false, having deleted it again, if its collection holds
 * `maxCount` older documents. A count inside a transaction would also be exact, but on the emulator
 * it blocks the same collection of every other member.
 */
const setWithinLimit = async (reference, fields, maxCount) => {
  await reference.set(fields);
  if ((await countDocuments(reference.parent)) <= maxCount) {
    return true;
  }
  const { docs } = await reference.parent.select().get();
  const oldestDocuments = sortBy(docs, ({ createTime }) => createTime.valueOf()).slice(0, maxCount);
  const isWithinLimit = oldestDocuments.some(({ id }) => id === reference.id);
  if (!isWithinLimit) {
    await reference.delete();
  }
  return isWithinLimit;
};

module.exports = { setWithinLimit };
