// The countries and cities that the filters offer. A document holds
// `{ [period]: { 'ES|Madrid': recordCount } }` and changes in the commit that saves the records.
const { FieldPath, FieldValue } = require('firebase-admin/firestore');
const mapValues = require('lodash/mapValues');
const { getCollection, readDocument, readQuery } = require('./database');

const BAND_PERIOD = 'all';

const getBandLocationsReference = () => getCollection('bandLocations').doc(BAND_PERIOD);

// One document a year and one period a month, so that the cities of past events drop out.
const getEventLocations = () => getCollection('eventLocations');

const writeCounts = (writer, reference, changes) => {
  const deltas = {};
  for (const { period, country, city, delta } of changes) {
    const key = `${country}|${city}`;
    deltas[period] ??= {};
    deltas[period][key] = (deltas[period][key] ?? 0) + delta;
  }
  const increments = mapValues(deltas, (deltaByKey) =>
    mapValues(deltaByKey, (delta) => FieldValue.increment(delta)),
  );
  writer.set(reference, increments, { merge: true });
};

const toLocationCounts = (countByKey) =>
  Object.entries(countByKey)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => ({ country: key.slice(0, 2), city: key.slice(3), count }));

/** `changes` is `[{ country, city, delta }]`. */
const writeBandLocationCounts = (writer, changes) =>
  writeCounts(
    writer,
    getBandLocationsReference(),
    changes.map((change) => ({ ...change, period: BAND_PERIOD })),
  );

/** `changes` is `[{ country, city, expiresAt, delta }]`. */
const writeEventLocationCounts = (writer, changes) => {
  for (const year of new Set(changes.map(({ expiresAt }) => expiresAt.slice(0, 4)))) {
    const yearChanges = changes
      .filter(({ expiresAt }) => expiresAt.startsWith(year))
      .map((change) => ({ ...change, period: change.expiresAt.slice(0, 7) }));
    writeCounts(writer, getEventLocations().doc(year), yearChanges);
  }
};

const listBandLocationCounts = async () => {
  const document = await readDocument(getBandLocationsReference());
  return toLocationCounts(document?.[BAND_PERIOD] ?? {});
};

/** Returns the locations with an event that ends in the month of `now` or later. */
const listEventLocationCounts = async (now) => {
  const month = now.toISOString().slice(0, 7);
  const documents = await readQuery(
    getEventLocations().where(FieldPath.documentId(), '>=', month.slice(0, 4)),
  );
  return documents
    .flatMap(({ id, ...countsByPeriod }) => Object.entries(countsByPeriod))
    .filter(([period]) => period >= month)
    .flatMap(([, countByKey]) => toLocationCounts(countByKey));
};

module.exports = {
  writeBandLocationCounts,
  writeEventLocationCounts,
  listBandLocationCounts,
  listEventLocationCounts,
};
