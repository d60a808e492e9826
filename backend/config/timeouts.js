const { SECOND_MS } = require('@estruendo/common/durations');

module.exports = {
  // The Admin SDK retries an unreachable service for minutes; the app waits for 20 seconds.
  REQUEST_TIMEOUT_MS: 17 * SECOND_MS,
  // generateAiResponse reports its own timeout after 18 seconds.
  AI_REQUEST_TIMEOUT_MS: 19 * SECOND_MS,
  // A function loses its CPU once it responds, so a write of many commits outlasts the app's wait.
  BULK_WRITE_TIMEOUT_MS: 110 * SECOND_MS,
  API_FUNCTION_TIMEOUT_SECONDS: 120,
};
