const fs = require('node:fs/promises');
const path = require('node:path');
const keyBy = require('lodash/keyBy');
const { DateTime } = require('luxon');
const { writeBands } = require('../../backend/models/bandModel');
const { toCreations } = require('../../backend/models/changes');
const { commitBatch } = require('../../backend/models/database');
const { writeEvents } = require('../../backend/models/eventModel');
const { writeQuotes } = require('../../backend/models/quoteModel');
const { writeReleaseAlerts } = require('../../backend/models/releaseAlertModel');
const {
  buildBand,
  buildEvent,
  buildReleaseAlert,
} = require('../../backend/services/catalogue/catalogueRecords');
const { buildQuote } = require('../../backend/services/games/gameRecords');
const { storeImage } = require('../../backend/services/images/imageStorage');
const sampleBands = require('../data/bands.json');
const sampleEvents = require('../data/events.json');
const sampleQuotes = require('../data/quotes.json');
const sampleReleaseAlerts = require('../data/releaseAlerts.json');
const { ARTWORK_DIRECTORY } = require('../stack/paths');

const getOffsetDate = (now, dayOffset, zone = 'Europe/Madrid') =>
  DateTime.fromJSDate(now, { zone }).plus({ days: dayOffset }).toISODate();

/** Replaces an event's day offsets and venue times with instants. */
const scheduleEvent = ({ startDayOffset, startTime, endDayOffset, endTime, ...event }, now) => {
  const zone = event.timeZone;
  const getInstant = (dayOffset, time) =>
    DateTime.fromISO(`${getOffsetDate(now, dayOffset, zone)}T${time}`, { zone }).toJSDate();
  return {
    ...event,
    startsAt: getInstant(startDayOffset, startTime),
    endsAt: endTime && getInstant(endDayOffset, endTime),
  };
};

/** Uploads each artwork once. Resolves to a Map from its name to its URL. */
const storeArtwork = async (now) => {
  const names = new Set([...sampleBands, ...sampleEvents].map(({ artwork }) => artwork));
  const storeFile = async (name) => {
    const bytes = await fs.readFile(path.join(ARTWORK_DIRECTORY, `${name}.webp`));
    const { url } = await storeImage({ id: `sample-${name}`, bytes, purpose: 'catalogue' }, now);
    return [name, url];
  };
  return new Map(await Promise.all([...names].map(storeFile)));
};

/** Stores the fictional bands, events, quotes and release alerts, dated from `now`. */
const storeSampleCatalogue = async (now) => {
  const imageUrls = await storeArtwork(now);
  const addImageUrl = ({ artwork, ...record }) => ({ ...record, imageUrl: imageUrls.get(artwork) });

  const bands = sampleBands.map((band) => buildBand(addImageUrl(band), now));
  const bandsById = keyBy(bands, 'id');
  const events = sampleEvents.map((event) => {
    const lineup = event.bandIds.map((bandId) => bandsById[bandId]);
    return buildEvent(scheduleEvent(addImageUrl(event), now), lineup, now);
  });
  const quotes = sampleQuotes.map(({ dayOffset, ...quote }, index) =>
    buildQuote({ ...quote, id: `sample-${index}`, date: getOffsetDate(now, dayOffset) }, now),
  );
  const releaseAlerts = sampleReleaseAlerts.map(({ dayOffset, ...releaseAlert }) => {
    const input = { ...releaseAlert, releaseDate: getOffsetDate(now, dayOffset) };
    return buildReleaseAlert(input, bandsById[input.bandId], now);
  });

  await commitBatch((batch) => {
    writeBands(batch, toCreations(bands));
    writeEvents(batch, toCreations(events));
    writeQuotes(batch, toCreations(quotes));
    writeReleaseAlerts(batch, toCreations(releaseAlerts));
  });
};

module.exports = { storeSampleCatalogue };
