// An announcement is `{ recordId, audience, content }`: who is notified of a record's change, and
// the part of the notification that they share. `audience` has:
// - toggle: the User field that enables notifications about favourites
// - bands and eventId: the favourites concerned; a band `isAdded` if it just joined the lineup
// - location: `{ country, city, genres }` for city alerts, or null
const differenceBy = require('lodash/differenceBy');
const pick = require('lodash/pick');
const { classifyEventChange } = require('./eventChanges');

const MAX_BAND_NAME_COUNT = 3;

const EVENT_SUMMARY_FIELDS = [
  'name',
  'kind',
  'venue',
  'city',
  'country',
  'startsAt',
  'startOffsetMinutes',
  'endsAt',
  'endOffsetMinutes',
];

const summarizeEvent = (event) => ({
  ...pick(event, EVENT_SUMMARY_FIELDS),
  status: event.announcedStatus,
});

const summarizeBands = (bands) => ({
  count: bands.length,
  names: bands.slice(0, MAX_BAND_NAME_COUNT).map((band) => band.name),
});

const toCancelledEvent = (event) => ({
  ...event,
  status: event.status === 'past' ? 'past' : 'cancelled',
  announcedStatus: 'cancelled',
});

/** Returns null for a change that notifies no one. A deletion is announced as a cancellation. */
const buildEventAnnouncement = ({ before, after }) => {
  const event = after ?? toCancelledEvent(before);
  const classification = classifyEventChange(before, event);
  if (!classification) {
    return null;
  }
  const previousBands = before?.bands ?? event.bands;
  const addedBands = differenceBy(event.bands, previousBands, 'id');
  const removedBands = differenceBy(previousBands, event.bands, 'id');
  const isNewInCity =
    event.status === 'scheduled' && (!before || classification.changedFields.includes('city'));

  return {
    recordId: event.id,
    audience: {
      toggle: 'notifyConcerts',
      eventId: before ? event.id : null,
      bands: [...event.bands, ...removedBands].map((band) => ({
        ...pick(band, 'id', 'name'),
        isAdded: addedBands.includes(band),
      })),
      location: isNewInCity ? pick(event, 'country', 'city', 'genres') : null,
    },
    content: {
      ...classification,
      eventId: event.id,
      bandId: null,
      imageUrl: event.imageUrl,
      event: summarizeEvent(event),
      previousEvent: before && summarizeEvent(before),
      addedBands: summarizeBands(addedBands),
      removedBands: summarizeBands(removedBands),
      isEventDeleted: !after,
    },
  };
};

/** A release notifies when it is created, moves to another band or changes its date. */
const buildReleaseAnnouncement = ({ before, after }) => {
  const isNew = before?.bandId !== after?.bandId;
  if (!after || (!isNew && before.releaseDate === after.releaseDate)) {
    return null;
  }
  return {
    recordId: after.id,
    audience: {
      toggle: 'notifyReleases',
      eventId: null,
      bands: [{ id: after.bandId, name: after.bandName, isAdded: false }],
      location: null,
    },
    content: {
      kind: isNew ? 'newRelease' : 'releaseRescheduled',
      eventId: null,
      bandId: after.bandId,
      release: pick(after, 'bandName', 'title', 'releaseDate'),
    },
  };
};

module.exports = { summarizeBands, buildEventAnnouncement, buildReleaseAnnouncement };
