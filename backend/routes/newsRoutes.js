const { idInputSchema, pageInputSchema } = require('@estruendo/common/schemas/fields');
const { getNewsItem, listNews } = require('../controllers/newsController');

module.exports = [
  { name: 'listNews', access: 'guest', schema: pageInputSchema, controller: listNews },
  { name: 'getNewsItem', access: 'guest', schema: idInputSchema, controller: getNewsItem },
];
