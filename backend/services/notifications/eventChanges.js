const { MINUTE_MS } = require('@estruendo/common/durations');
const { normalizeSearchText } = require('@estruendo/common/text');
const isEqual = require('lodash/isEqual');

const toWallTimeMs = (instant, offsetMinutes) =>
  instant && Date.parse(instant) + offsetMinutes * MINUTE_MS;

// The fields whose change notifies, each with the value that is compared. Correcting the case or
// accents of a venue or city, or the time zone, or reordering the lineup, changes none of these.
const VALUE_GETTERS = {
  startsAt: (event) => toWallTimeMs(event.startsAt, event.startOffsetMinutes),
  endsAt: (event) => toWallTimeMs(event.endsAt, event.endOffsetMinutes),
  venue: (event) => normalizeSearchText(event.venue),
  city: (event) => [event.country, normalizeSearchText(event.city)],
  status: (event) => event.announcedStatus,
  lineup: (event) => new Set(event.bandIds),
};

const detectEventChanges = (before, after) =>
  Object.entries(VALUE_GETTERS)
    .filter(([, getValue]) => !isEqual(getValue(before), getValue(after)))
    .map(([field]) => field);

const KIND_BY_STATUS = { postponed: 'eventPostponed', cancelled: 'eventCancelled' };

const getUpdateKind = ({ status }, changedFields) => {
  if (status === 'scheduled' && changedFields.includes('startsAt')) {
    return 'eventRescheduled';
  }
  if (changedFields.includes('status')) {
    return KIND_BY_STATUS[status] ?? 'eventRestored';
  }
  return 'eventChanged';
};

/**
 * Returns the notification's `kind` and `changedFields` for a creation (`before` is null) or an
 * update, or null if it notifies no one.
 */
const classifyEventChange = (before, after) => {
  const remainsCancelled = before?.announcedStatus === 'cancelled' && after.status === 'cancelled';
  if (after.status === 'past' || remainsCancelled) {
    return null;
  }
  if (!before) {
    return { kind: KIND_BY_STATUS[after.status] ?? 'newEvent', changedFields: [] };
  }
  const changedFields = detectEventChanges(before, after);
  return changedFields.length > 0
    ? { kind: getUpdateKind(after, changedFields), changedFields }
    : null;
};

module.exports = { classifyEventChange };
