const { PAGE_SIZE } = require('@estruendo/common/limits');
const { matchesSearchText, splitWords, toSearchPrefix } = require('@estruendo/common/text');
const { FieldPath } = require('firebase-admin/firestore');
const maxBy = require('lodash/maxBy');
const { decodeCursor, encodeCursor } = require('../utils/cursor');
const { readQuery } = require('./database');

/**
 * Returns `{ items, nextCursor }` for `query`, at the cost of `pageSize + 1` reads.
 * `sortFields` must hold strings; the document id breaks ties.
 */
const readPage = async (query, { sortFields, direction = 'asc', cursor, pageSize = PAGE_SIZE }) => {
  let pageQuery = query.limit(pageSize + 1);
  for (const field of [...sortFields, FieldPath.documentId()]) {
    pageQuery = pageQuery.orderBy(field, direction);
  }
  if (cursor) {
    pageQuery = pageQuery.startAfter(...decodeCursor(cursor, sortFields.length + 1));
  }

  const documents = await readQuery(pageQuery);
  const items = documents.slice(0, pageSize);
  if (documents.length <= pageSize) {
    return { items, nextCursor: null };
  }
  const lastItem = items.at(-1);
  return { items, nextCursor: encodeCursor([...sortFields, 'id'].map((field) => lastItem[field])) };
};

/**
 * As `readPage`, narrowed by an optional `searchText`. The documents store
 * `searchPrefixes: buildSearchPrefixes(getSearchTexts(document))`.
 *
 * Firestore allows one array filter in a query. So several words are looked up as a phrase and,
 * if no document has that phrase, by their longest word, with the others checked in memory.
 */
const readSearchPage = async (query, { searchText, getSearchTexts, ...pageOptions }) => {
  if (!searchText) {
    return readPage(query, pageOptions);
  }
  const readMatches = (text) =>
    readPage(query.where('searchPrefixes', 'array-contains', toSearchPrefix(text)), pageOptions);

  const words = splitWords(searchText);
  let page = await readMatches(searchText);
  if (page.items.length === 0 && words.length > 1) {
    page = await readMatches(maxBy(words, 'length'));
  }
  const items = page.items.filter((item) => matchesSearchText(getSearchTexts(item), searchText));
  return { ...page, items };
};

const mapPage = (page, toRecord) => ({ ...page, items: page.items.map((item) => toRecord(item)) });

module.exports = { readPage, readSearchPage, mapPage };
