const { buildSearchPrefixes, normalizeSearchText } = require('@estruendo/common/text');
const chunk = require('lodash/chunk');
const pick = require('lodash/pick');
const { writeChanges } = require('./changes');
const {
  MAX_DISJUNCTION_COUNT,
  getCollection,
  readDocumentsById,
  readQuery,
} = require('./database');
const { readSearchPage } = require('./pagination');

const NEWS_ITEM_FIELDS = [
  'guid',
  'title',
  'link',
  'publishedAt',
  'imageUrl',
  'excerpt',
  'bodyHtml',
  'categories',
  'readingMinutes',
];

const getNews = () => getCollection('news');

const selectNewsItems = () => getNews().select(...NEWS_ITEM_FIELDS);

const getSearchTexts = (newsItem) => [newsItem.title, ...newsItem.categories];

const toNewsItem = (document) => pick(document, 'id', NEWS_ITEM_FIELDS);

const toStoredFields = (newsItem) => ({
  ...pick(newsItem, NEWS_ITEM_FIELDS),
  categoryKeys: newsItem.categories.map(normalizeSearchText),
  searchPrefixes: buildSearchPrefixes(getSearchTexts(newsItem)),
});

const findNewsItemsById = async (ids) => (await readDocumentsById(getNews(), ids)).map(toNewsItem);

const findNewsItemsByLink = async (links) => {
  const results = await Promise.all(
    chunk(links, MAX_DISJUNCTION_COUNT).map((linkChunk) =>
      readQuery(selectNewsItems().where('link', 'in', linkChunk)),
    ),
  );
  return results.flat();
};

/** Lists news items, newest first. A query takes `category` or `searchText`, not both. */
const listNewsItems = ({ category, searchText, cursor, pageSize }) => {
  const query = category
    ? selectNewsItems().where('categoryKeys', 'array-contains', normalizeSearchText(category))
    : selectNewsItems();
  return readSearchPage(query, {
    sortFields: ['publishedAt'],
    direction: 'desc',
    cursor,
    pageSize,
    searchText,
    getSearchTexts,
  });
};

const writeNewsItems = (writer, changes) =>
  writeChanges(writer, getNews(), changes, toStoredFields);

module.exports = { findNewsItemsById, findNewsItemsByLink, listNewsItems, writeNewsItems };
