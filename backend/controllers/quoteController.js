const { findLatestQuote } = require('../models/quoteModel');
const { getLocalDate } = require('../utils/dates');

const getQuote = async ({ now, timeZone }, response) => {
  response.json(await findLatestQuote(getLocalDate(now, timeZone)));
};

module.exports = { getQuote };
