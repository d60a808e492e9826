const { deleteWhere } = require('./bulkWrites');
const { compareAndSet } = require('./compareAndSet');
const { getCollection } = require('./database');

const getRateLimits = () => getCollection('rateLimits');

const toWindow = (document) =>
  document && { count: document.count, expiresAt: document.expiresAt.toDate() };

/**
 * Atomically replaces the `{ count, expiresAt }` window (null if absent) of each
 * `{ name, subjectHash }` in `keys` with the result of `buildWindows(windows)`, and returns it.
 */
const updateRateLimitWindows = (keys, buildWindows) =>
  compareAndSet(
    keys.map(({ name, subjectHash }) => getRateLimits().doc(`${subjectHash}_${name}`)),
    (documents) =>
      buildWindows(documents.map(toWindow)).map((window, index) => ({
        ...window,
        subjectHash: keys[index].subjectHash,
      })),
  );

const deleteRateLimitWindows = (subjectHash) =>
  deleteWhere(getRateLimits(), 'subjectHash', subjectHash);

module.exports = { updateRateLimitWindows, deleteRateLimitWindows };
