const {
  allowNull,
  buildObjectSchema,
  buildTextSchema,
  citySchema,
  countrySchema,
  genreSchema,
  idSchema,
  imageUrlSchema,
  instantSchema,
} = require('./fields');

const MAX_BAND_NAME_LENGTH = 80;
const MAX_BAND_GENRE_COUNT = 6;
const MIN_FORMED_YEAR = 1900;

const bandSchema = buildObjectSchema(
  {
    id: idSchema,
    updatedAt: allowNull(instantSchema),
    name: { ...buildTextSchema(1, MAX_BAND_NAME_LENGTH), format: 'name' },
    country: countrySchema,
    city: citySchema,
    genres: {
      type: 'array',
      items: genreSchema,
      minItems: 1,
      maxItems: MAX_BAND_GENRE_COUNT,
      uniqueItems: true,
    },
    formedYear: allowNull({ type: 'integer', minimum: MIN_FORMED_YEAR }),
    imageUrl: allowNull(imageUrlSchema),
  },
  ['id', 'name', 'country', 'city', 'genres'],
);

module.exports = { MAX_BAND_NAME_LENGTH, MAX_BAND_GENRE_COUNT, bandSchema };
