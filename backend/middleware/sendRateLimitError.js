const { RateLimitError } = require('../utils/RateLimitError');

const sendRateLimitError = (error, request, response, next) => {
  if (!(error instanceof RateLimitError)) {
    return next(error);
  }
  const { status, code, message, fieldErrors, retryAfterSeconds } = error;
  return response
    .status(status)
    .set('Retry-After', retryAfterSeconds)
    .json({ error: { code, message, fieldErrors, retryAfterSeconds } });
};

module.exports = { sendRateLimitError };
