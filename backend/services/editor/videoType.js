const { parseVideoIdOrUrl, videoSchema } = require('@estruendo/common/schemas/video');
const { findBand } = require('../../models/bandModel');
const { findVideosById, hasYouTubeVideo, writeVideos } = require('../../models/videoModel');
const { createFieldError } = require('../../utils/ApiError');
const { buildVideo } = require('../catalogue/catalogueRecords');
const { buildUnknownBandError, rejectField } = require('./fieldErrors');

const prepareVideo = (input, { band, before, now }) => {
  const videoId = parseVideoIdOrUrl(input.videoId);
  if (!videoId) {
    return rejectField('videoId', {
      code: 'youtubeUrl',
      message: 'must be a YouTube video URL or id',
    });
  }
  if (input.bandId && !band) {
    return rejectField('bandId', buildUnknownBandError([input.bandId]));
  }
  const publishedAt = input.publishedAt ?? before?.publishedAt;
  return { record: buildVideo({ ...input, videoId, publishedAt }, band, now) };
};

const assertVideoIsUnique = async ({ before, after }, transaction) => {
  if (before?.videoId !== after.videoId && (await hasYouTubeVideo(after.videoId, transaction))) {
    throw createFieldError(
      'videoId',
      'duplicateVideo',
      'must differ from that of every other video',
    );
  }
};

const videoType = {
  name: 'Video',
  schema: videoSchema,
  derivedFields: ['bandName', 'thumbnailUrl'],
  findById: findVideosById,
  write: writeVideos,
  loadContext: async ({ bandId }, transaction) => ({
    band: bandId && (await findBand(bandId, transaction)),
  }),
  prepareRecord: prepareVideo,
  assertUnique: assertVideoIsUnique,
};

module.exports = { videoType };
