const { DAY_MS } = require('@estruendo/common/durations');
const { MAX_EVENT_DURATION_DAYS } = require('@estruendo/common/limits');
const { getCountryTimeZones } = require('@estruendo/common/timeZones');
const { DateTime } = require('luxon');
const { isTimeZone } = require('../../utils/dates');

const OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

/**
 * Returns `{ instant }` or `{ error }` for an instant, or a wall time in `timeZone`. A wall time
 * that occurs twice is `storedInstant` if that is one of the two, otherwise the earlier one.
 */
const parseEventTime = (value, timeZone, storedInstant) => {
  const dateTime = DateTime.fromISO(value, { zone: timeZone });
  if (!dateTime.isValid) {
    return { error: { code: 'invalid', message: `${value} is not a valid date and time` } };
  }
  if (OFFSET_PATTERN.test(value)) {
    return { instant: dateTime.toUTC().toISO() };
  }
  // Luxon moves a wall time that a clock change skips to after the change.
  if (!value.startsWith(dateTime.toFormat("yyyy-MM-dd'T'HH:mm"))) {
    return {
      error: { code: 'nonexistentTime', message: `${value} does not exist in ${timeZone}` },
    };
  }
  const instants = dateTime.getPossibleOffsets().map((candidate) => candidate.toUTC().toISO());
  return { instant: instants.includes(storedInstant) ? storedInstant : instants.sort()[0] };
};

const findDurationError = (startsAt, endsAt) => {
  const durationMs = Date.parse(endsAt) - Date.parse(startsAt);
  if (durationMs <= 0) {
    return { code: 'beforeStart', message: 'must be later than startsAt' };
  }
  if (durationMs > MAX_EVENT_DURATION_DAYS * DAY_MS) {
    const message = `must be at most ${MAX_EVENT_DURATION_DAYS} days after startsAt`;
    return { code: 'durationTooLong', message, limit: MAX_EVENT_DURATION_DAYS };
  }
  return null;
};

const getDefaultTimeZone = (country, before) =>
  before?.country === country ? before.timeZone : getCountryTimeZones(country)[0];

/** Returns `times`, `{ timeZone, startsAt, endsAt }` with instants, and their `errors` by field. */
const resolveEventTimes = (input, before) => {
  const timeZone = input.timeZone ?? getDefaultTimeZone(input.country, before);
  if (!isTimeZone(timeZone)) {
    return { errors: { timeZone: { code: 'invalid', message: 'must be an IANA time zone name' } } };
  }
  const start = parseEventTime(input.startsAt, timeZone, before?.startsAt);
  const end = input.endsAt ? parseEventTime(input.endsAt, timeZone, before?.endsAt) : {};
  const durationError =
    start.instant && end.instant && findDurationError(start.instant, end.instant);
  return {
    times: { timeZone, startsAt: start.instant, endsAt: end.instant },
    errors: { startsAt: start.error, endsAt: end.error ?? durationError },
  };
};

module.exports = { resolveEventTimes };
