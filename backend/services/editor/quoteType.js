const { quoteSchema } = require('@estruendo/common/schemas/quote');
const { findQuotesByDate, findQuotesById, writeQuotes } = require('../../models/quoteModel');
const { buildQuote } = require('../games/gameRecords');
const { rejectField } = require('./fieldErrors');

const prepareQuote = (input, { sameDateQuotes, now }) => {
  if (sameDateQuotes.some((quote) => quote.id !== input.id)) {
    return rejectField('date', {
      code: 'duplicateDate',
      message: `${input.date} already has a quote`,
    });
  }
  return { record: buildQuote(input, now) };
};

const quoteType = {
  name: 'Quote',
  schema: quoteSchema,
  derivedFields: [],
  findById: findQuotesById,
  write: writeQuotes,
  loadContext: async ({ date }, transaction) => ({
    sameDateQuotes: await findQuotesByDate([date], transaction),
  }),
  prepareRecord: prepareQuote,
};

module.exports = { quoteType };
