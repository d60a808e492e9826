const {
  compareEvents,
  getEventDates,
  getEventExpiry,
  matchesEventFilters,
} = require('@estruendo/common/events');
const { PAGE_SIZE } = require('@estruendo/common/limits');
const uniqBy = require('lodash/uniqBy');
const { splitDisjunctions } = require('./database');
const {
  SORT_FIELDS,
  buildFilterKey,
  buildUpcomingQuery,
  findEventsById,
  toEvent,
} = require('./eventModel');
const { readPage } = require('./pagination');
const { decodeCursor, encodeCursor } = require('../utils/cursor');

// Firestore allows 100 filters and sort orders, and counts the filters once for each disjunction.
// A query with both dates has 5 of each.
const MAX_DISJUNCTION_COUNT_WITH_DATES = 19;

const CURSOR_FIELDS = [...SORT_FIELDS, 'id'];

const getCursorValues = (event) => {
  const fields = { ...event, ...getEventDates(event), expiresAt: getEventExpiry(event) };
  return CURSOR_FIELDS.map((field) => fields[field]);
};

const buildBandQueries = (bandIds, filters, now) => {
  const maxCount =
    filters.startDate || filters.endDate ? MAX_DISJUNCTION_COUNT_WITH_DATES : undefined;
  const filterKeys = bandIds.map((bandId) => buildFilterKey({ ...filters, bandId }));
  return splitDisjunctions(filterKeys, maxCount).map((keys) =>
    buildUpcomingQuery(filters, now).where('filterKeys', 'array-contains-any', keys),
  );
};

/** Reads until PAGE_SIZE documents match. Only `genre` and `bandId` can require a second page. */
const readMatchingPage = async (query, cursor, filters) => {
  const items = [];
  let nextCursor = cursor;
  do {
    const page = await readPage(query, { sortFields: SORT_FIELDS, cursor: nextCursor });
    items.push(...page.items.filter((document) => matchesEventFilters(document, filters)));
    nextCursor = page.nextCursor;
  } while (nextCursor && items.length < PAGE_SIZE);
  return { items, nextCursor };
};

/** As `listUpcomingEvents`, for the events that are in `eventIds` or have one of `bandIds`. */
const listUpcomingEventsByTargets = async ({ eventIds, bandIds }, { cursor, ...filters }, now) => {
  // Every value before the id has a fixed length, so the joined values sort as the query does.
  const cursorKey = cursor ? decodeCursor(cursor, CURSOR_FIELDS.length).join() : '';
  const [eventsById, ...bandPages] = await Promise.all([
    findEventsById(eventIds, now),
    ...buildBandQueries(bandIds, filters, now).map((query) =>
      readMatchingPage(query, cursor, filters),
    ),
  ]);

  const isListed = (event) =>
    event.status !== 'past' &&
    matchesEventFilters(event, filters) &&
    getCursorValues(event).join() > cursorKey;
  const eventsByBand = bandPages.flatMap((page) => page.items.map((item) => toEvent(item, now)));
  const events = uniqBy([...eventsById.filter(isListed), ...eventsByBand], 'id');

  const items = events.sort(compareEvents).slice(0, PAGE_SIZE);
  const hasNextPage = events.length > PAGE_SIZE || bandPages.some((page) => page.nextCursor);
  return { items, nextCursor: hasNextPage ? encodeCursor(getCursorValues(items.at(-1))) : null };
};

module.exports = { listUpcomingEventsByTargets };
