const { SECOND_MS } = require('@estruendo/common/durations');
const { normalizeSearchText } = require('@estruendo/common/text');
const chunk = require('lodash/chunk');
const map = require('lodash/map');
const { findBandsById, findBandsByName, writeBands } = require('../../models/bandModel');
const { toCreations } = require('../../models/changes');
const { commitBatch } = require('../../models/database');
const { findLoadedRecordIds, writeSeedRecord } = require('../../models/seedRecordModel');
const {
  findTriviaQuestionsById,
  findTriviaQuestionsByText,
  writeTriviaQuestions,
} = require('../../models/triviaQuestionModel');
const { findVideosById, writeVideos } = require('../../models/videoModel');
const { buildTriviaQuestionKey } = require('../../utils/identityKey');
const { buildBand, buildVideo } = require('./catalogueRecords');
const { buildTriviaQuestion } = require('../games/gameRecords');

// Firestore limits a commit to 10 MiB, index entries included.
const BATCH_SIZE = 50;

const hasSameId = (first, second) => first.id === second.id;

const RECORD_TYPES = {
  band: {
    findCandidates: async (bands) => [
      ...(await findBandsById(map(bands, 'id'))),
      ...(await findBandsByName(bands.map((band) => band.name))),
    ],
    isSameRecord: (first, second) =>
      hasSameId(first, second) ||
      (first.country === second.country &&
        normalizeSearchText(first.name) === normalizeSearchText(second.name)),
    writeRecords: writeBands,
  },
  video: {
    findCandidates: (videos) => findVideosById(map(videos, 'id')),
    isSameRecord: hasSameId,
    writeRecords: writeVideos,
  },
  triviaQuestion: {
    findCandidates: async (questions) => [
      ...(await findTriviaQuestionsById(map(questions, 'id'))),
      ...(await findTriviaQuestionsByText(questions.map((question) => question.text))),
    ],
    isSameRecord: (first, second) =>
      hasSameId(first, second) || buildTriviaQuestionKey(first) === buildTriviaQuestionKey(second),
    writeRecords: writeTriviaQuestions,
  },
};

/** Stores the `records` that were never loaded and do not exist. Resolves to their number. */
const loadRecords = async (recordType, records) => {
  const { findCandidates, isSameRecord, writeRecords } = RECORD_TYPES[recordType];
  const loadedIds = await findLoadedRecordIds(recordType, map(records, 'id'));
  const pendingRecords = records.filter((record) => !loadedIds.has(record.id));

  let createdCount = 0;
  for (const batchRecords of chunk(pendingRecords, BATCH_SIZE)) {
    const candidates = await findCandidates(batchRecords);
    const findExisting = (record) => candidates.find((other) => isSameRecord(record, other));
    const newRecords = batchRecords.filter((record) => !findExisting(record));
    await commitBatch((batch) => {
      writeRecords(batch, toCreations(newRecords));
      for (const record of batchRecords) {
        const recordId = (findExisting(record) ?? record).id;
        writeSeedRecord(batch, { recordType, seedId: record.id, recordId });
      }
    });
    createdCount += newRecords.length;
  }
  return createdCount;
};

/** Links each video to its band as it is stored now: an editor may have renamed or deleted it. */
const buildVideos = async ({ bands, videos }, now) => {
  const bandIds = await findLoadedRecordIds(
    'band',
    videos.map((video) => video.bandId),
  );
  const storedBands = await findBandsById([...bandIds.values()]);
  return videos.map((video, index) => {
    const storedBand = storedBands.find((band) => band.id === bandIds.get(video.bandId));
    const channel = (storedBand ?? bands.find((band) => band.id === video.bandId))?.name;
    // The video list is newest first, so decreasing instants keep the order of the file.
    const publishedAt = new Date(now - index * SECOND_MS);
    return buildVideo({ ...video, channel, publishedAt }, storedBand, now);
  });
};

/** Loads each entry of `seedData` at most once. Resolves to the number of records created. */
const loadSeedData = async (seedData, now) => ({
  bandCount: await loadRecords(
    'band',
    seedData.bands.map((band) => buildBand(band, now)),
  ),
  videoCount: await loadRecords('video', await buildVideos(seedData, now)),
  questionCount: await loadRecords(
    'triviaQuestion',
    seedData.triviaQuestions.map((question) => buildTriviaQuestion(question, now)),
  ),
});

module.exports = { loadSeedData };
