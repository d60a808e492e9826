const { DAILY_MESSAGE_LIMIT } = require('@estruendo/common/schemas/ai');
const { findQuotaCounters, storeCountedResponse } = require('../../models/aiQuotaModel');
const { ApiError } = require('../../utils/ApiError');
const { createKeyedHash } = require('../../utils/keyedHash');
const { getCurrentCounter } = require('./quotaCounter');

/** Returns the `{ userId, id, limit, timeZone }` quotas that a request by `caller` counts against. */
const getQuotas = ({ userId, ipRange, timeZone }, { ipLimits, hashKey }) => {
  if (userId) {
    return [{ userId, id: 'daily', limit: DAILY_MESSAGE_LIMIT, timeZone }];
  }
  return [
    { id: createKeyedHash(ipRange, hashKey), limit: ipLimits.guestAiRequestsPerDay, timeZone },
    { id: 'allGuests', limit: ipLimits.allGuestAiRequestsPerDay, timeZone: 'UTC' },
  ];
};

const getCurrentCounters = (quotas, storedCounters, now) =>
  quotas.map(({ limit, timeZone }, index) => ({
    ...getCurrentCounter(storedCounters[index], now, timeZone),
    limit,
  }));

const countRemainingMessages = (counters) =>
  Math.max(0, Math.min(...counters.map(({ limit, messageCount }) => limit - messageCount)));

const getRemainingMessageCount = async (quotas, now) =>
  countRemainingMessages(getCurrentCounters(quotas, await findQuotaCounters(quotas), now));

const assertQuotaRemains = (remainingMessageCount) => {
  if (remainingMessageCount === 0) {
    throw new ApiError(429, 'dailyLimitReached', 'The daily limit of AI responses is reached');
  }
};

/**
 * Stores and counts a response in one commit, or throws a 429 and does neither. Returns the
 * remaining message count, or null if a parallel request with the same id was stored first.
 */
const consumeQuotas = async (quotas, responseDocuments, now) => {
  const newCounters = await storeCountedResponse(responseDocuments, quotas, (storedCounters) => {
    const counters = getCurrentCounters(quotas, storedCounters, now);
    assertQuotaRemains(countRemainingMessages(counters));
    return counters.map((counter) => ({ ...counter, messageCount: counter.messageCount + 1 }));
  });
  return newCounters && countRemainingMessages(getCurrentCounters(quotas, newCounters, now));
};

module.exports = { getQuotas, getRemainingMessageCount, assertQuotaRemains, consumeQuotas };
