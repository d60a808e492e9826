const { getEventStatus } = require('@estruendo/common/events');
const { eventSchema } = require('@estruendo/common/schemas/event');
const isEmpty = require('lodash/isEmpty');
const pickBy = require('lodash/pickBy');
const { findBandsById } = require('../../models/bandModel');
const { findStoredEventKeys } = require('../../models/eventKeyModel');
const { findEventsById, writeEvents } = require('../../models/eventModel');
const { createFieldError } = require('../../utils/ApiError');
const { buildEventKey } = require('../../utils/identityKey');
const { buildEvent } = require('../catalogue/catalogueRecords');
const { buildEventAnnouncement } = require('../notifications/announcements');
const { resolveEventTimes } = require('./eventTimes');
const { buildUnknownBandError, rejectField } = require('./fieldErrors');

/**
 * An absent status keeps the announced one, and so does `past`, which an event carries as it was
 * read. The exception is a postponed event that was read as past and now gets a future date.
 */
const resolveAnnouncedStatus = ({ status }, before, isPast) => {
  const previousStatus = before?.announcedStatus ?? 'scheduled';
  if (status !== 'past') {
    return status ?? previousStatus;
  }
  return previousStatus === 'postponed' && !isPast ? 'scheduled' : previousStatus;
};

/** Returns whether the editor chose `past`, as opposed to sending it back as it was read. */
const isPastStatusRequested = ({ status, updatedAt }, before) =>
  status === 'past' && (!before || (before.status !== 'past' && before.updatedAt === updatedAt));

const prepareEvent = (input, { bands, before, now }) => {
  const { times, errors } = resolveEventTimes(input, before);
  const timeErrors = pickBy(errors);
  if (!isEmpty(timeErrors)) {
    return { fieldErrors: timeErrors };
  }
  const isPast = getEventStatus(times, now) === 'past';
  if (!isPast && isPastStatusRequested(input, before)) {
    return rejectField('status', {
      code: 'invalid',
      message: 'cannot be past before the event ends',
    });
  }

  // A past event keeps the bands that have been deleted since.
  const knownBands = isPast && before ? [...bands, ...before.bands] : bands;
  const lineup = input.bandIds.map((id) => knownBands.find((band) => band.id === id));
  const unknownIds = input.bandIds.filter((_, index) => !lineup[index]);
  if (unknownIds.length > 0) {
    return rejectField('bandIds', buildUnknownBandError(unknownIds));
  }

  const announcedStatus = resolveAnnouncedStatus(input, before, isPast);
  const fields = {
    ...input,
    ...times,
    description: input.description || null,
    price: input.price || null,
    status: isPast ? 'past' : announcedStatus,
    announcedStatus,
  };
  return { record: buildEvent(fields, lineup, now) };
};

const assertEventIsUnique = async ({ before, after }, transaction) => {
  const key = buildEventKey(after);
  const isNewKey = !before || buildEventKey(before) !== key;
  if (isNewKey && (await findStoredEventKeys([key], transaction)).length > 0) {
    throw createFieldError(
      'startsAt',
      'duplicateEvent',
      'must differ from that of an event with the same name, venue and city',
    );
  }
};

const eventType = {
  name: 'Event',
  schema: eventSchema,
  derivedFields: ['bands', 'genres', 'startOffsetMinutes', 'endOffsetMinutes'],
  findById: (ids, transaction, now) => findEventsById(ids, now, transaction),
  write: writeEvents,
  loadContext: async ({ bandIds }, transaction) => ({
    bands: await findBandsById(bandIds, transaction),
  }),
  prepareRecord: prepareEvent,
  assertUnique: assertEventIsUnique,
  buildAnnouncement: buildEventAnnouncement,
};

module.exports = { eventType };
