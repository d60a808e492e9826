const {
  buildObjectSchema,
  buildTextSchema,
  citySchema,
  countrySchema,
  genreSchema,
  imageUrlSchema,
} = require('./fields');

// firestore.rules repeats these three limits.
const MIN_DISPLAY_NAME_LENGTH = 2;
const MAX_DISPLAY_NAME_LENGTH = 30;
const MAX_BIO_LENGTH = 160;

// No field has a default, because an absent field keeps its stored value.
const updateProfileSchema = buildObjectSchema({
  displayName: buildTextSchema(MIN_DISPLAY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH),
  bio: buildTextSchema(0, MAX_BIO_LENGTH),
  avatarUrl: { ...imageUrlSchema, nullable: true },
  city: { ...citySchema, nullable: true },
  country: { enum: [...countrySchema.enum, null] },
  genres: { type: 'array', items: genreSchema, uniqueItems: true },
  notifyConcerts: { type: 'boolean' },
  notifyReleases: { type: 'boolean' },
  notifyTrivia: { type: 'boolean' },
  notifyCityConcerts: { type: 'boolean' },
});

const deleteAccountSchema = buildObjectSchema({
  confirmation: {
    type: 'string',
    allOf: [{ transform: ['trim', 'toUpperCase'] }, { enum: ['DELETE', 'ELIMINAR'] }],
  },
});

module.exports = {
  MIN_DISPLAY_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_BIO_LENGTH,
  updateProfileSchema,
  deleteAccountSchema,
};
