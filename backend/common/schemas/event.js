const { ANNOUNCED_STATUSES, EVENT_KINDS } = require('../events');
const { MAX_LINEUP_SIZE } = require('../limits');
const {
  allowNull,
  buildObjectSchema,
  buildTextSchema,
  citySchema,
  countrySchema,
  idSchema,
  imageUrlSchema,
  instantSchema,
  webUrlSchema,
} = require('./fields');

const MAX_EVENT_NAME_LENGTH = 120;
const MAX_VENUE_LENGTH = 100;
const MAX_PRICE_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 2000;

// An instant, or without an offset the venue's wall time: 2027-03-13T21:00.
const eventTimeSchema = {
  type: 'string',
  pattern:
    '^(19|20)\\d\\d-\\d\\d-\\d\\dT([01]\\d|2[0-3]):\\d\\d(:\\d\\d(\\.\\d{1,9})?)?(Z|[+-][01]\\d:[0-5]\\d)?$',
};

const timeZoneSchema = { type: 'string', pattern: '^[A-Z][\\w+/-]{1,63}$' };

const eventSchema = buildObjectSchema(
  {
    id: idSchema,
    updatedAt: allowNull(instantSchema),
    name: { ...buildTextSchema(1, MAX_EVENT_NAME_LENGTH), format: 'name' },
    kind: { type: 'string', enum: EVENT_KINDS, default: 'concert' },
    venue: { ...buildTextSchema(1, MAX_VENUE_LENGTH), format: 'name' },
    city: citySchema,
    country: countrySchema,
    timeZone: allowNull(timeZoneSchema),
    startsAt: eventTimeSchema,
    endsAt: allowNull(eventTimeSchema),
    bandIds: {
      type: 'array',
      items: idSchema,
      maxItems: MAX_LINEUP_SIZE,
      uniqueItems: true,
    },
    ticketUrl: allowNull(webUrlSchema),
    imageUrl: allowNull(imageUrlSchema),
    description: allowNull(buildTextSchema(0, MAX_DESCRIPTION_LENGTH)),
    price: allowNull(buildTextSchema(0, MAX_PRICE_LENGTH)),
    isSoldOut: { type: 'boolean', default: false },
    status: { type: 'string', enum: [...ANNOUNCED_STATUSES, 'past'] },
  },
  ['id', 'name', 'venue', 'city', 'country', 'startsAt', 'bandIds'],
);

module.exports = {
  MAX_EVENT_NAME_LENGTH,
  MAX_VENUE_LENGTH,
  MAX_PRICE_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  eventSchema,
};
