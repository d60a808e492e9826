const { DAY_MS, MINUTE_MS } = require('./durations');
const { compareStrings, normalizeSearchText } = require('./text');

const EVENT_KINDS = ['concert', 'festival'];

// The statuses that an editor sets. `past` is derived from the clock and never stored.
const ANNOUNCED_STATUSES = ['scheduled', 'postponed', 'cancelled'];

/** Returns the instant at which `event` becomes past: `endsAt`, or `startsAt` plus 24 hours. */
const getEventExpiry = ({ startsAt, endsAt }) =>
  new Date(endsAt ?? Date.parse(startsAt) + DAY_MS).toISOString();

const getEventStatus = (event, now) =>
  getEventExpiry(event) <= now.toISOString() ? 'past' : event.status;

const toLocalDate = (instant, utcOffsetMinutes) =>
  new Date(Date.parse(instant) + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);

/** Returns the first and last calendar dates of `event` at its venue. */
const getEventDates = ({ startsAt, startOffsetMinutes, endsAt, endOffsetMinutes }) => {
  const firstDate = toLocalDate(startsAt, startOffsetMinutes);
  return { firstDate, lastDate: endsAt ? toLocalDate(endsAt, endOffsetMinutes) : firstDate };
};

/** The filters of `listEvents`, applied in memory. */
const matchesEventFilters = (event, { country, city, genre, bandId, startDate, endDate }) => {
  const { firstDate, lastDate } = getEventDates(event);
  return (
    (!country || event.country === country) &&
    (!city || normalizeSearchText(event.city) === normalizeSearchText(city)) &&
    (!genre || event.genres.includes(genre)) &&
    (!bandId || event.bandIds.includes(bandId)) &&
    (!startDate || lastDate >= startDate) &&
    (!endDate || firstDate <= endDate)
  );
};

/** The order of `listEvents`. */
const compareEvents = (first, second) =>
  compareStrings(first.startsAt, second.startsAt) ||
  compareStrings(getEventExpiry(first), getEventExpiry(second)) ||
  compareStrings(first.id, second.id);

module.exports = {
  EVENT_KINDS,
  ANNOUNCED_STATUSES,
  getEventExpiry,
  getEventStatus,
  getEventDates,
  matchesEventFilters,
  compareEvents,
};
