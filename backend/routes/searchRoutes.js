const { buildObjectSchema, searchTextSchema } = require('@estruendo/common/schemas/fields');
const { searchCatalogue } = require('../controllers/searchController');

const searchSchema = buildObjectSchema({ searchText: { ...searchTextSchema, minLength: 1 } }, [
  'searchText',
]);

module.exports = [
  { name: 'searchCatalogue', access: 'guest', schema: searchSchema, controller: searchCatalogue },
];
