const {
  buildObjectSchema,
  citySchema,
  countrySchema,
  cursorSchema,
  emptyInputSchema,
  idInputSchema,
  searchTextSchema,
} = require('@estruendo/common/schemas/fields');
const { getBand, getBandFilters, listBands } = require('../controllers/bandController');

const listBandsSchema = buildObjectSchema({
  cursor: cursorSchema,
  country: countrySchema,
  city: citySchema,
  searchText: searchTextSchema,
});

module.exports = [
  { name: 'listBands', access: 'guest', schema: listBandsSchema, controller: listBands },
  { name: 'getBand', access: 'guest', schema: idInputSchema, controller: getBand },
  { name: 'getBandFilters', access: 'guest', schema: emptyInputSchema, controller: getBandFilters },
];
