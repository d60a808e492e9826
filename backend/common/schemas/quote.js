const {
  allowNull,
  buildObjectSchema,
  buildTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} = require('./fields');

const MAX_QUOTE_LENGTH = 280;
const MAX_ATTRIBUTION_LENGTH = 120;

const quoteSchema = buildObjectSchema(
  {
    id: idSchema,
    text: buildTextSchema(1, MAX_QUOTE_LENGTH),
    attribution: buildTextSchema(1, MAX_ATTRIBUTION_LENGTH),
    date: dateSchema,
    updatedAt: allowNull(instantSchema),
  },
  ['id', 'text', 'attribution', 'date'],
);

module.exports = { MAX_QUOTE_LENGTH, MAX_ATTRIBUTION_LENGTH, quoteSchema };
