const uniq = require('lodash/uniq');
const { DateTime } = require('luxon');
const { findStoredEventKeys } = require('../../models/eventKeyModel');
const { buildEventKey } = require('../../utils/identityKey');
const { eventType } = require('../editor/eventType');
const { createChoiceParser, parseBoolean, parseCountry, parseUrl } = require('./cells');
const { parseTime } = require('./dateCells');
const { parseEventEnd, parseEventTime } = require('./eventTimeCells');
const { loadBandsByName, parseBand, splitLineup } = require('./lineupCells');
const { parseTimeZone } = require('./timeZoneCells');

const parseKind = createChoiceParser(
  { concert: ['concierto', 'gig'], festival: ['fest'] },
  'unknownKind',
);

const parseStatus = createChoiceParser(
  {
    scheduled: ['programado', 'confirmado', 'confirmed'],
    postponed: ['aplazado', 'pospuesto'],
    cancelled: ['cancelado', 'canceled'],
  },
  'unknownStatus',
);

const loadLookups = async (rows) => ({
  bandsByName: await loadBandsByName(rows.map(({ cells }) => cells.bandIds)),
});

const readInput = ({ parseCell, readCell }, { bandsByName, language }) => {
  const country = readCell('country', parseCountry);
  const startMinutes = readCell('startTime', parseTime);
  const endMinutes = readCell('endTime', parseTime);
  const startsAt = readCell('startsAt', (cell) => parseEventTime(cell, startMinutes));
  const bandIds = uniq(readCell('bandIds', splitLineup)).map((entry) =>
    parseCell('bandIds', () => parseBand(entry, bandsByName, language).id),
  );
  return {
    name: readCell('name'),
    kind: readCell('kind', parseKind),
    venue: readCell('venue'),
    city: readCell('city'),
    country,
    timeZone: country && parseCell('timeZone', (cell) => parseTimeZone(cell, country)),
    startsAt,
    endsAt: parseCell('endsAt', (cell) => parseEventEnd(cell, endMinutes, startsAt)),
    bandIds: uniq(bandIds.filter(Boolean)),
    ticketUrl: readCell('ticketUrl', parseUrl),
    imageUrl: readCell('imageUrl', parseUrl),
    description: readCell('description', String),
    price: readCell('price'),
    isSoldOut: readCell('isSoldOut', parseBoolean),
    status: readCell('status', parseStatus),
  };
};

const prepareRecords = async (inputs, { bandsByName, now }) => {
  const bandsById = new Map([...bandsByName.values()].flat().map((band) => [band.id, band]));
  const results = inputs.map((input) =>
    eventType.prepareRecord(input, { bands: input.bandIds.map((id) => bandsById.get(id)), now }),
  );
  const keys = results.filter(({ record }) => record).map(({ record }) => buildEventKey(record));
  return { results, storedKeys: await findStoredEventKeys(keys) };
};

const describeRecord = ({ name, startsAt, timeZone, venue, city }, language) => {
  const start = DateTime.fromISO(startsAt, { zone: timeZone, locale: language });
  const startText = start.toLocaleString(DateTime.DATETIME_MED_WITH_WEEKDAY);
  return { label: name, detail: `${startText} · ${venue}, ${city}` };
};

const eventImporter = {
  recordType: eventType,
  loadLookups,
  readInput,
  prepareRecords,
  buildKey: buildEventKey,
  describeRecord,
};

module.exports = { eventImporter };
