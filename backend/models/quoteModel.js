const { buildSearchPrefixes } = require('@estruendo/common/text');
const pick = require('lodash/pick');
const { writeChanges } = require('./changes');
const { getCollection, readDocumentsById, readQuery, readWhereIn } = require('./database');
const { readSearchPage } = require('./pagination');

const QUOTE_FIELDS = ['text', 'attribution', 'date', 'updatedAt'];

const getQuotes = () => getCollection('quotes');

const selectQuotes = () => getQuotes().select(...QUOTE_FIELDS);

const getSearchTexts = (quote) => [quote.text, quote.attribution];

const toQuote = (document) => pick(document, 'id', QUOTE_FIELDS);

const toStoredFields = (quote) => ({
  ...pick(quote, QUOTE_FIELDS),
  searchPrefixes: buildSearchPrefixes(getSearchTexts(quote)),
});

const findQuotesById = async (ids, transaction) =>
  (await readDocumentsById(getQuotes(), ids, transaction)).map(toQuote);

const findQuotesByDate = (dates, transaction) =>
  readWhereIn(selectQuotes(), 'date', dates, transaction);

/** Returns the quote of `date`, else the most recent earlier one, else null. */
const findLatestQuote = async (date) => {
  const query = selectQuotes().where('date', '<=', date).orderBy('date', 'desc').limit(1);
  const [quote = null] = await readQuery(query);
  return quote;
};

/** Lists quotes, the latest date first. */
const listQuotes = ({ searchText, cursor }) =>
  readSearchPage(selectQuotes(), {
    sortFields: ['date'],
    direction: 'desc',
    cursor,
    searchText,
    getSearchTexts,
  });

const writeQuotes = (writer, changes) => writeChanges(writer, getQuotes(), changes, toStoredFields);

module.exports = { findQuotesById, findQuotesByDate, findLatestQuote, listQuotes, writeQuotes };
