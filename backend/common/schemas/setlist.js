const { MAX_BAND_NAME_LENGTH } = require('./band');
const { allowNull, buildObjectSchema, buildTextSchema, idSchema } = require('./fields');

const SETLIST_MOODS = ['classic', 'deepCuts', 'mixed'];
const MIN_SONG_COUNT = 5;
const MAX_SONG_COUNT = 25;
const MAX_SONG_LENGTH = 80;
const MAX_SETLIST_TITLE_LENGTH = 60;
const MAX_SETLIST_COUNT = 100;

const setlistMoodSchema = { type: 'string', enum: SETLIST_MOODS };
const songSchema = buildTextSchema(1, MAX_SONG_LENGTH);

const setlistSchema = buildObjectSchema(
  {
    id: idSchema,
    bandId: idSchema,
    // Used only if the band was deleted while the save waited in the phone's queue.
    bandName: allowNull(buildTextSchema(1, MAX_BAND_NAME_LENGTH)),
    title: buildTextSchema(1, MAX_SETLIST_TITLE_LENGTH),
    mood: setlistMoodSchema,
    songs: { type: 'array', items: songSchema, minItems: MIN_SONG_COUNT, maxItems: MAX_SONG_COUNT },
  },
  ['id', 'bandId', 'title', 'mood', 'songs'],
);

module.exports = {
  SETLIST_MOODS,
  MIN_SONG_COUNT,
  MAX_SONG_COUNT,
  MAX_SONG_LENGTH,
  MAX_SETLIST_TITLE_LENGTH,
  MAX_SETLIST_COUNT,
  setlistMoodSchema,
  songSchema,
  setlistSchema,
};
