const { parseYouTubeVideoId } = require('../youtube');
const {
  allowNull,
  buildObjectSchema,
  buildTextSchema,
  idSchema,
  instantSchema,
} = require('./fields');

const MAX_VIDEO_TITLE_LENGTH = 120;
const MAX_CHANNEL_LENGTH = 80;

const videoSchema = buildObjectSchema(
  {
    id: idSchema,
    updatedAt: allowNull(instantSchema),
    // A YouTube video id, or any link to the video.
    videoId: buildTextSchema(1, 2000),
    title: buildTextSchema(1, MAX_VIDEO_TITLE_LENGTH),
    channel: allowNull(buildTextSchema(0, MAX_CHANNEL_LENGTH)),
    bandId: allowNull(idSchema),
    publishedAt: allowNull(instantSchema),
  },
  ['id', 'videoId', 'title'],
);

/** Returns the YouTube id in the `videoId` input, or null if it has none. */
const parseVideoIdOrUrl = (value) =>
  /^[\w-]{11}$/.test(value) ? value : parseYouTubeVideoId(value);

module.exports = { MAX_VIDEO_TITLE_LENGTH, MAX_CHANNEL_LENGTH, videoSchema, parseVideoIdOrUrl };
