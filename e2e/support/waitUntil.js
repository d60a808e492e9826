const { setTimeout: sleep } = require('node:timers/promises');

const POLL_INTERVAL_MS = 100;

/** Resolves to the first truthy result of `getResult()`. */
const waitUntil = async (getResult, { timeoutMs = 30_000 } = {}) => {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`waitUntil exceeded ${timeoutMs} ms for ${getResult}`);
};

module.exports = { waitUntil };
