const { DEFAULT_LANGUAGE, LANGUAGES } = require('@estruendo/common/languages');
const { createFieldError } = require('../utils/ApiError');
const { isTimeZone, toCanonicalTimeZone } = require('../utils/dates');

const DEFAULT_TIME_ZONE = 'Europe/Madrid';

/** Sets `request.now`, `request.timeZone` and `request.language`. */
const readRequestContext = (getNow) => (request, response, next) => {
  const timeZone = request.get('X-Time-Zone') ?? DEFAULT_TIME_ZONE;
  if (!isTimeZone(timeZone)) {
    throw createFieldError('X-Time-Zone', 'invalid', 'must be an IANA time zone name');
  }
  request.now = getNow();
  request.timeZone = toCanonicalTimeZone(timeZone);
  request.language = request.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE;
  next();
};

module.exports = { readRequestContext };
