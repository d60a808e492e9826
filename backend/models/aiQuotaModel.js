const { DAY_MS } = require('@estruendo/common/durations');
const { compareAndSet } = require('./compareAndSet');
const { getCollection, getUserCollection, readDocument } = require('./database');

// By then the counter's date has ended in every time zone.
const RETENTION_MS = 2 * DAY_MS;

class DuplicateResponseError extends Error {}

const getCounterReference = ({ userId, id }) =>
  (userId ? getUserCollection(userId, 'aiQuotas') : getCollection('aiQuotas')).doc(id);

const toStoredCounter = ({ date, timeZone, messageCount }) => ({
  date,
  timeZone,
  messageCount,
  expiresAt: new Date(Date.parse(date) + RETENTION_MS),
});

/** Returns the `{ date, timeZone, messageCount }` counter, or null, of each of `quotas`. */
const findQuotaCounters = (quotas) =>
  Promise.all(quotas.map((quota) => readDocument(getCounterReference(quota))));

/**
 * Atomically creates `responseDocuments` (`{ reference, fields }`) and replaces the counters of
 * `quotas` with `buildCounters(storedCounters)`, which it returns. Returns null, having written
 * nothing, if the response is already stored.
 */
const storeCountedResponse = async (responseDocuments, quotas, buildCounters) => {
  const references = [
    ...quotas.map(getCounterReference),
    ...responseDocuments.map(({ reference }) => reference),
  ];
  const buildDocuments = (storedDocuments) => {
    if (storedDocuments.slice(quotas.length).some(Boolean)) {
      throw new DuplicateResponseError();
    }
    const counters = buildCounters(storedDocuments.slice(0, quotas.length));
    return [...counters.map(toStoredCounter), ...responseDocuments.map(({ fields }) => fields)];
  };
  try {
    return (await compareAndSet(references, buildDocuments)).slice(0, quotas.length);
  } catch (error) {
    if (error instanceof DuplicateResponseError) {
      return null;
    }
    throw error;
  }
};

module.exports = { findQuotaCounters, storeCountedResponse };
