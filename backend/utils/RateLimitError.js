const { ApiError } = require('./ApiError');

/** A 429 that tells the client when to retry. */
class RateLimitError extends ApiError {
  constructor(message, retryAfterSeconds) {
    super(429, 'rateLimited', `${message}; retry in ${retryAfterSeconds} seconds`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

module.exports = { RateLimitError };
