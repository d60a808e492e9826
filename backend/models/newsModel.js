const { getNewsItemSearchTexts } = require('@estruendo/common/searchTexts');
const { buildSearchPrefixes, normalizeSearchText } = require('@estruendo/common/text');
const pick = require('lodash/pick');
const { writeChanges } = require('./changes');
const { getCollection, readDocument, readDocumentsById, readQuery } = require('./database');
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

const IMPORTED_ITEM_FIELDS = [...NEWS_ITEM_FIELDS, 'firstSeenAt'];

const getNews = () => getCollection('news');

const toImportedItem = (document) => pick(document, 'id', IMPORTED_ITEM_FIELDS);

const toStoredFields = (newsItem) => ({
  ...pick(newsItem, IMPORTED_ITEM_FIELDS),
  categoryKeys: newsItem.categories.map(normalizeSearchText),
  searchPrefixes: buildSearchPrefixes(getNewsItemSearchTexts(newsItem)),
});

const findNewsItem = async (id) => {
  const document = await readDocument(getNews().doc(id));
  return document && pick(document, 'id', NEWS_ITEM_FIELDS);
};

/** An imported item is a NewsItem with the `firstSeenAt` that later refreshes need. */
const findImportedItemsById = async (ids) =>
  (await readDocumentsById(getNews(), ids)).map(toImportedItem);

const findImportedItemByLink = async (link) => {
  const [document] = await readQuery(getNews().where('link', '==', link).limit(1));
  return document ? toImportedItem(document) : null;
};

/** Lists news items, newest first. A query takes `category` or `searchText`, not both. */
const listNewsItems = ({ category, searchText, cursor, pageSize }) => {
  let query = getNews().select(...NEWS_ITEM_FIELDS);
  if (category) {
    query = query.where('categoryKeys', 'array-contains', normalizeSearchText(category));
  }
  return readSearchPage(query, {
    sortFields: ['publishedAt'],
    direction: 'desc',
    cursor,
    pageSize,
    searchText,
    getSearchTexts: getNewsItemSearchTexts,
  });
};

const writeNewsItems = (writer, changes) =>
  writeChanges(writer, getNews(), changes, toStoredFields);

module.exports = {
  findNewsItem,
  findImportedItemsById,
  findImportedItemByLink,
  listNewsItems,
  writeNewsItems,
};
