const { allowNull, buildObjectSchema, buildTextSchema, idSchema } = require('./fields');
const { MAX_SONG_COUNT, MIN_SONG_COUNT, setlistMoodSchema } = require('./setlist');

const DAILY_MESSAGE_LIMIT = 30;
const MAX_CHAT_TEXT_LENGTH = 500;
const MAX_LIKED_BAND_COUNT = 5;

// The moods that the app offers. The model reads a mood as text, so the API accepts any short one.
const RECOMMENDATION_MOODS = ['energetic', 'aggressive', 'dark', 'epic', 'melancholic', 'relaxed'];

const AI_REPORT_REASONS = ['offensive', 'incorrect', 'other'];

const buildRequestSchema = (kind, kindProperties) => {
  const properties = { id: idSchema, kind: { const: kind }, ...kindProperties };
  return buildObjectSchema(properties, Object.keys(properties));
};

/** The input of `generateAiResponse`, by its `kind`. */
const AI_REQUEST_SCHEMAS = {
  chat: buildRequestSchema('chat', { text: buildTextSchema(1, MAX_CHAT_TEXT_LENGTH) }),
  recommendations: buildRequestSchema('recommendations', {
    bandIds: {
      type: 'array',
      items: idSchema,
      minItems: 1,
      maxItems: MAX_LIKED_BAND_COUNT,
      uniqueItems: true,
    },
    mood: buildTextSchema(1, 40),
  }),
  setlist: buildRequestSchema('setlist', {
    bandId: idSchema,
    songCount: { type: 'integer', minimum: MIN_SONG_COUNT, maximum: MAX_SONG_COUNT },
    mood: setlistMoodSchema,
  }),
};

const aiReportSchema = buildObjectSchema(
  { id: idSchema, reason: allowNull({ type: 'string', enum: AI_REPORT_REASONS }) },
  ['id'],
);

module.exports = {
  DAILY_MESSAGE_LIMIT,
  MAX_LIKED_BAND_COUNT,
  RECOMMENDATION_MOODS,
  AI_REPORT_REASONS,
  AI_REQUEST_SCHEMAS,
  aiReportSchema,
};
