const INITIAL_DELAY_MS = 1000;

/** Calls `retry` after a delay that doubles with each `schedule()`, up to `maxDelayMs`. */
export const createRetryTimer = (retry, maxDelayMs) => {
  let timeoutId = null;
  let delayMs = INITIAL_DELAY_MS;

  const schedule = () => {
    if (timeoutId !== null) {
      return;
    }
    timeoutId = setTimeout(() => {
      timeoutId = null;
      retry();
    }, delayMs);
    delayMs = Math.min(delayMs * 2, maxDelayMs);
  };

  const reset = () => {
    clearTimeout(timeoutId);
    timeoutId = null;
    delayMs = INITIAL_DELAY_MS;
  };

  return { schedule, reset };
};
