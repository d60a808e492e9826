const {
  allowNull,
  buildObjectSchema,
  buildTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} = require('./fields');

const MAX_RELEASE_TITLE_LENGTH = 120;

const releaseAlertSchema = buildObjectSchema(
  {
    id: idSchema,
    updatedAt: allowNull(instantSchema),
    bandId: idSchema,
    title: buildTextSchema(1, MAX_RELEASE_TITLE_LENGTH),
    releaseDate: dateSchema,
  },
  ['id', 'bandId', 'title', 'releaseDate'],
);

module.exports = { MAX_RELEASE_TITLE_LENGTH, releaseAlertSchema };
