const { DateTime, IANAZone } = require('luxon');

// IANAZone.isValidZone builds a formatter on every call, so the canonical names skip it.
const CANONICAL_TIME_ZONES = new Set(Intl.supportedValuesOf('timeZone'));

const isTimeZone = (name) => CANONICAL_TIME_ZONES.has(name) || IANAZone.isValidZone(name);

/** Luxon keeps a formatter for each spelling of a zone, and any letter case is a valid spelling. */
const toCanonicalTimeZone = (timeZone) =>
  CANONICAL_TIME_ZONES.has(timeZone)
    ? timeZone
    : new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

/** Returns the `YYYY-MM-DD` date of `instant` (a Date or an ISO string) in `timeZone`. */
const getLocalDate = (instant, timeZone) =>
  DateTime.fromJSDate(new Date(instant), { zone: timeZone }).toISODate();

const getUtcOffsetMinutes = (instant, timeZone) =>
  IANAZone.create(timeZone).offset(new Date(instant).getTime());

module.exports = { isTimeZone, toCanonicalTimeZone, getLocalDate, getUtcOffsetMinutes };
