const { SECOND_MS } = require('@estruendo/common/durations');
const maxBy = require('lodash/maxBy');
const zipWith = require('lodash/zipWith');
const { updateRateLimitWindows } = require('../models/rateLimitModel');
const { createKeyedHash } = require('../utils/keyedHash');
const { RateLimitError } = require('../utils/RateLimitError');

const incrementWindow = (window, { windowMs }, now) =>
  window?.count > 0 && window.expiresAt > now
    ? { ...window, count: window.count + 1 }
    : { count: 1, expiresAt: new Date(now.getTime() + windowMs) };

const decrementWindow = (window, consumedWindow) => {
  const { count, expiresAt } = window ?? consumedWindow;
  return { count: expiresAt > consumedWindow.expiresAt ? count : count - 1, expiresAt };
};

const assertWithinLimits = (windows, limits, now) => {
  const exceededLimits = zipWith(limits, windows, (limit, window) => ({
    ...limit,
    ...window,
  })).filter(({ count, maxCount }) => count > maxCount);
  if (exceededLimits.length > 0) {
    const { name, maxCount, expiresAt } = maxBy(exceededLimits, 'expiresAt');
    const retryAfterSeconds = Math.ceil((expiresAt - now) / SECOND_MS);
    const message = `The limit ${name} of ${maxCount} is reached`;
    throw new RateLimitError(message, retryAfterSeconds);
  }
};

/**
 * Counts one request against each `{ name, subject, maxCount, windowMs }` in `limits`,
 * or throws a 429 and counts none. A window starts with its first request.
 * Returns a function that refunds the request.
 */
const consumeRateLimits = async (limits, { now, hashKey }) => {
  const keys = limits.map(({ name, subject }) => ({
    name,
    subjectHash: createKeyedHash(subject, hashKey),
  }));
  const consumedWindows = await updateRateLimitWindows(keys, (storedWindows) => {
    const windows = limits.map((limit, index) => incrementWindow(storedWindows[index], limit, now));
    assertWithinLimits(windows, limits, now);
    return windows;
  });
  return () =>
    updateRateLimitWindows(keys, (windows) => zipWith(windows, consumedWindows, decrementWindow));
};

module.exports = { consumeRateLimits };
