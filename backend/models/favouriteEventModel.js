const {
  compareEvents,
  getEventDates,
  getEventExpiry,
  matchesEventFilters,
} = require('@estruendo/common/events');
const { PAGE_SIZE } = require('@estruendo/common/limits');
const chunk = require('lodash/chunk');
const uniqBy = require('lodash/uniqBy');
const { MAX_DISJUNCTION_COUNT } = require('./database');
const { SORT_FIELDS, buildUpcomingQuery, findEventsById, toEvent } = require('./eventModel');
const { readPage } = require('./pagination');
const { decodeCursor, encodeCursor } = require('../utils/cursor');

// Firestore allows 100 filters and sort orders, and counts the filters once for each disjunction.
const MAX_QUERY_COMPONENT_COUNT = 100;
// The filters on startsAt, expiresAt and bandIds.
const FIXED_FILTER_COUNT = 3;

const PAGE_READ_COUNT = PAGE_SIZE + 1;
const CURSOR_FIELDS = [...SORT_FIELDS, 'id'];

const getCursorValues = (event) => {
  const fields = { ...event, ...getEventDates(event), expiresAt: getEventExpiry(event) };
  return CURSOR_FIELDS.map((field) => fields[field]);
};

const getBandsPerQuery = ({ country, city, startDate, endDate }) => {
  const filterCount =
    FIXED_FILTER_COUNT + [country, city, startDate, endDate].filter(Boolean).length;
  const maxCount = Math.floor((MAX_QUERY_COMPONENT_COUNT - CURSOR_FIELDS.length) / filterCount);
  return Math.min(maxCount, MAX_DISJUNCTION_COUNT);
};

const buildBandQueries = (bandIds, filters, now) =>
  chunk(bandIds, getBandsPerQuery(filters)).map((ids) =>
    buildUpcomingQuery(filters, now).where('bandIds', 'array-contains-any', ids),
  );

/** Reads one page of each query. Together they cost at most one read a band, plus a page. */
const readBandPages = (bandIds, { cursor, ...filters }, now) => {
  const queries = buildBandQueries(bandIds, filters, now);
  const readsPerQuery = Math.floor((bandIds.length + PAGE_READ_COUNT) / queries.length);
  const pageSize = Math.min(PAGE_SIZE, readsPerQuery - 1);
  return Promise.all(
    queries.map((query) => readPage(query, { sortFields: SORT_FIELDS, cursor, pageSize })),
  );
};

/**
 * As `listUpcomingEvents`, for the events that are in `eventIds` or have one of `bandIds`.
 * With `genre` or `bandId`, a page can be short or empty and still have a successor.
 */
const listUpcomingEventsByTargets = async ({ eventIds, bandIds }, input, now) => {
  const cursorKey = input.cursor ? decodeCursor(input.cursor, CURSOR_FIELDS.length).join() : '';
  const [eventsById, bandPages] = await Promise.all([
    findEventsById(eventIds, now),
    readBandPages(input.bandId ? [input.bandId] : bandIds, input, now),
  ]);

  // After the earliest last event of the unfinished queries, the merged list would have gaps.
  const [lastCompleteEvent] = bandPages
    .filter((page) => page.nextCursor)
    .map((page) => page.items.at(-1))
    .sort(compareEvents);
  const isListed = (event) =>
    event.status !== 'past' &&
    (eventIds.includes(event.id) || event.bandIds.some((id) => bandIds.includes(id))) &&
    matchesEventFilters(event, input) &&
    // Every value before the id has a fixed length, so the joined values sort as the query does.
    getCursorValues(event).join() > cursorKey &&
    (!lastCompleteEvent || compareEvents(event, lastCompleteEvent) <= 0);
  const eventsByBand = bandPages.flatMap((page) => page.items.map((item) => toEvent(item, now)));
  const events = uniqBy([...eventsById, ...eventsByBand], 'id').filter(isListed);

  const items = events.sort(compareEvents).slice(0, PAGE_SIZE);
  const cursorEvent = events.length > PAGE_SIZE ? items.at(-1) : lastCompleteEvent;
  return { items, nextCursor: cursorEvent ? encodeCursor(getCursorValues(cursorEvent)) : null };
};

module.exports = { listUpcomingEventsByTargets };
