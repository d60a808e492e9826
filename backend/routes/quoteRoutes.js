const { emptyInputSchema } = require('@estruendo/common/schemas/fields');
const { getQuote } = require('../controllers/quoteController');

module.exports = [
  { name: 'getQuote', access: 'guest', schema: emptyInputSchema, controller: getQuote },
];
