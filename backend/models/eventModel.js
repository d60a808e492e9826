const { DAY_MS } = require('@estruendo/common/durations');
const {
  getEventDates,
  getEventExpiry,
  getEventStatus,
  matchesEventFilters,
} = require('@estruendo/common/events');
const { MAX_EVENT_DURATION_DAYS } = require('@estruendo/common/limits');
const { getEventSearchTexts } = require('@estruendo/common/searchTexts');
const { buildSearchPrefixes, normalizeSearchText } = require('@estruendo/common/text');
const pick = require('lodash/pick');
const { buildEventKey } = require('../utils/identityKey');
const { toCountDeltas, writeChanges } = require('./changes');
const { getCollection, readDocument, readDocumentsById, readQuery } = require('./database');
const { writeEventLocationCounts } = require('./locationModel');
const { mapPage, readSearchPage } = require('./pagination');

const EVENT_FIELDS = [
  'name',
  'kind',
  'venue',
  'city',
  'country',
  'timeZone',
  'startsAt',
  'startOffsetMinutes',
  'endsAt',
  'endOffsetMinutes',
  'bandIds',
  'bands',
  'genres',
  'ticketUrl',
  'imageUrl',
  'description',
  'price',
  'isSoldOut',
  'status',
  'updatedAt',
];

// Firestore orders by every field that has a range filter. Always ordering by all four lets one
// index serve the queries with and without dates.
const SORT_FIELDS = ['startsAt', 'expiresAt', 'firstDate', 'lastDate'];

// Firestore limits a document to 40,000 index entries, and each prefix is in three indexes.
const MAX_SEARCH_PREFIX_COUNT = 8000;

const getEvents = () => getCollection('events');

/** `status` follows the clock; `announcedStatus` is what the editor set. */
const toEvent = (document, now) => ({
  ...pick(document, 'id', EVENT_FIELDS),
  status: getEventStatus(document, now),
  announcedStatus: document.status,
});

const toStoredFields = (event) => ({
  ...pick(event, EVENT_FIELDS),
  ...getEventDates(event),
  status: event.status === 'past' ? event.announcedStatus : event.status,
  expiresAt: getEventExpiry(event),
  cityKey: normalizeSearchText(event.city),
  identityKey: buildEventKey(event),
  searchPrefixes: buildSearchPrefixes(getEventSearchTexts(event)).slice(0, MAX_SEARCH_PREFIX_COUNT),
});

const findEvent = async (id, now, transaction) => {
  const document = await readDocument(getEvents().doc(id), transaction);
  return document && toEvent(document, now);
};

const findEventsById = async (ids, now, transaction) => {
  const documents = await readDocumentsById(getEvents(), ids, transaction);
  return documents.map((document) => toEvent(document, now));
};

/** Returns the past and upcoming events whose lineup has `bandId`. */
const findEventsByBand = async (bandId, now) => {
  const query = getEvents()
    .select(...EVENT_FIELDS)
    .where('bandIds', 'array-contains', bandId);
  return (await readQuery(query)).map((document) => toEvent(document, now));
};

const buildUpcomingQuery = ({ country, city, startDate, endDate }, now) => {
  const earliestStart = new Date(now - MAX_EVENT_DURATION_DAYS * DAY_MS);
  let query = getEvents()
    .select(...new Set([...EVENT_FIELDS, ...SORT_FIELDS]))
    .where('startsAt', '>=', earliestStart.toISOString())
    .where('expiresAt', '>', now.toISOString());
  if (country) {
    query = query.where('country', '==', country);
  }
  if (city) {
    query = query.where('cityKey', '==', normalizeSearchText(city));
  }
  if (startDate) {
    query = query.where('lastDate', '>=', startDate);
  }
  if (endDate) {
    query = query.where('firstDate', '<=', endDate);
  }
  return query;
};

/** Lists the events that are not past, in date order. It takes `searchText` or filters, not both. */
const listUpcomingEvents = async ({ cursor, pageSize, searchText, ...filters }, now) => {
  let query = buildUpcomingQuery(filters, now);
  if (filters.bandId) {
    query = query.where('bandIds', 'array-contains', filters.bandId);
  } else if (filters.genre) {
    query = query.where('genres', 'array-contains', filters.genre);
  }
  const pageOptions = {
    sortFields: SORT_FIELDS,
    cursor,
    pageSize,
    searchText,
    getSearchTexts: getEventSearchTexts,
  };
  const page = await readSearchPage(query, pageOptions);
  // Firestore allows one array filter in a query, so with `bandId`, `genre` is checked in memory.
  const items = page.items.filter((document) => matchesEventFilters(document, filters));
  return { ...page, items: items.map((document) => toEvent(document, now)) };
};

const hasUpcomingEvent = async (bandId, now, transaction) => {
  let query = buildUpcomingQuery({}, now).where('bandIds', 'array-contains', bandId);
  for (const field of SORT_FIELDS) {
    query = query.orderBy(field);
  }
  return (await readQuery(query.limit(1), transaction)).length > 0;
};

/** Lists past and upcoming events, the latest first. `status` filters by the announced status. */
const listAllEvents = async ({ status, ...pageOptions }, now) => {
  const query = getEvents().select(...EVENT_FIELDS);
  const page = await readSearchPage(status ? query.where('status', '==', status) : query, {
    ...pageOptions,
    sortFields: ['startsAt'],
    direction: 'desc',
    getSearchTexts: getEventSearchTexts,
  });
  return mapPage(page, (document) => toEvent(document, now));
};

const writeEvents = (writer, changes) => {
  writeChanges(writer, getEvents(), changes, toStoredFields);
  writeEventLocationCounts(
    writer,
    toCountDeltas(changes).map((event) => ({ ...event, expiresAt: getEventExpiry(event) })),
  );
};

module.exports = {
  SORT_FIELDS,
  buildUpcomingQuery,
  toEvent,
  findEvent,
  findEventsById,
  findEventsByBand,
  listUpcomingEvents,
  hasUpcomingEvent,
  listAllEvents,
  writeEvents,
};
