const { DateTime } = require('luxon');
const { findQuotesByDate } = require('../../models/quoteModel');
const { buildIdentityKey } = require('../../utils/identityKey');
const { quoteType } = require('../editor/quoteType');
const { parseDateTime } = require('./dateCells');

const readInput = ({ readCell }) => ({
  text: readCell('text'),
  attribution: readCell('attribution'),
  date: readCell('date', (cell) => parseDateTime(cell).date.toISODate()),
});

const buildKey = ({ date, text }) => buildIdentityKey([date, text]);

/** A date is taken by a different quote that is stored or on an earlier row. */
const prepareRecords = async (inputs, { now }) => {
  const storedQuotes = await findQuotesByDate(inputs.map((input) => input.date));
  const quotesByDate = new Map(storedQuotes.map((quote) => [quote.date, quote]));
  const results = inputs.map((input) => {
    const firstQuote = quotesByDate.get(input.date) ?? input;
    quotesByDate.set(input.date, firstQuote);
    const sameDateQuotes = buildKey(firstQuote) === buildKey(input) ? [] : [firstQuote];
    return quoteType.prepareRecord(input, { sameDateQuotes, now });
  });
  return { results, storedKeys: storedQuotes.map(buildKey) };
};

const describeRecord = ({ text, attribution, date }, language) => {
  const dateText = DateTime.fromISO(date, { locale: language }).toLocaleString(DateTime.DATE_MED);
  return { label: text, detail: `${dateText} · ${attribution}` };
};

const quoteImporter = {
  recordType: quoteType,
  readInput,
  prepareRecords,
  buildKey,
  describeRecord,
};

module.exports = { quoteImporter };
