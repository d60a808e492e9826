const { buildSearchPrefixes } = require('@estruendo/common/text');
const pick = require('lodash/pick');
const { writeChanges } = require('./changes');
const { getCollection, readDocumentsById, readQuery } = require('./database');
const { readSearchPage } = require('./pagination');

const VIDEO_FIELDS = [
  'videoId',
  'title',
  'channel',
  'thumbnailUrl',
  'bandId',
  'bandName',
  'publishedAt',
  'updatedAt',
];

const getVideos = () => getCollection('videos');

const getSearchTexts = (video) => [`${video.bandName ?? ''} ${video.title}`, video.channel];

const toVideo = (document) => pick(document, 'id', VIDEO_FIELDS);

const toStoredFields = (video) => ({
  ...pick(video, VIDEO_FIELDS),
  searchPrefixes: buildSearchPrefixes(getSearchTexts(video)),
});

const findVideosById = async (ids, transaction) =>
  (await readDocumentsById(getVideos(), ids, transaction)).map(toVideo);

const findVideosByBand = (bandId) =>
  readQuery(
    getVideos()
      .select(...VIDEO_FIELDS)
      .where('bandId', '==', bandId),
  );

const hasYouTubeVideo = async (videoId, transaction) => {
  const query = getVideos().select().where('videoId', '==', videoId).limit(1);
  return (await readQuery(query, transaction)).length > 0;
};

/** Lists videos, newest first. */
const listVideos = ({ bandId, searchText, cursor, pageSize }) => {
  const query = getVideos().select(...VIDEO_FIELDS);
  return readSearchPage(bandId ? query.where('bandId', '==', bandId) : query, {
    sortFields: ['publishedAt'],
    direction: 'desc',
    cursor,
    pageSize,
    searchText,
    getSearchTexts,
  });
};

const writeVideos = (writer, changes) => writeChanges(writer, getVideos(), changes, toStoredFields);

module.exports = { findVideosById, findVideosByBand, hasYouTubeVideo, listVideos, writeVideos };
