const {
  buildObjectSchema,
  citySchema,
  countrySchema,
  cursorSchema,
  dateSchema,
  emptyInputSchema,
  genreSchema,
  idInputSchema,
  idSchema,
} = require('@estruendo/common/schemas/fields');
const { getEvent, getEventFilters, listEvents } = require('../controllers/eventController');

const listEventsSchema = buildObjectSchema({
  cursor: cursorSchema,
  country: countrySchema,
  city: citySchema,
  genre: genreSchema,
  bandId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  favouritesOnly: { type: 'boolean' },
});

module.exports = [
  {
    name: 'listEvents',
    access: 'guest',
    requiresMember: (request) => request.query.favouritesOnly === 'true',
    schema: listEventsSchema,
    controller: listEvents,
  },
  { name: 'getEvent', access: 'guest', schema: idInputSchema, controller: getEvent },
  {
    name: 'getEventFilters',
    access: 'guest',
    schema: emptyInputSchema,
    controller: getEventFilters,
  },
];
