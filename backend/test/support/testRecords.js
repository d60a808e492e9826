const { randomUUID } = require('node:crypto');
const { writeBands } = require('../../models/bandModel');
const { toCreations } = require('../../models/changes');
const { commitBatch } = require('../../models/database');
const { writeEvents } = require('../../models/eventModel');
const { writeVideos } = require('../../models/videoModel');
const { buildBand, buildEvent, buildVideo } = require('../../services/catalogue/catalogueRecords');

const TEST_NOW = new Date('2027-01-08T12:00:00Z');

const buildTestBand = (fields) =>
  buildBand(
    {
      id: randomUUID(),
      name: 'Yunque Negro',
      country: 'ES',
      city: 'Madrid',
      genres: ['thrashMetal'],
      ...fields,
    },
    TEST_NOW,
  );

const buildTestEvent = ({ bands = [], ...fields } = {}) =>
  buildEvent(
    {
      id: randomUUID(),
      name: 'Gira Hierro y Ceniza',
      kind: 'concert',
      venue: 'Sala Caldera',
      city: 'Madrid',
      country: 'ES',
      timeZone: 'Europe/Madrid',
      startsAt: '2027-03-05T20:00:00Z',
      ...fields,
    },
    bands,
    TEST_NOW,
  );

const buildTestVideo = ({ band, ...fields } = {}) =>
  buildVideo(
    { id: randomUUID(), videoId: 'aaaaaaaaaaa', title: 'Sin tregua', ...fields },
    band,
    TEST_NOW,
  );

const storeRecords = async (writeRecords, records) => {
  await commitBatch((batch) => writeRecords(batch, toCreations(records)));
  return records;
};

const createTestBands = (fieldSets) => storeRecords(writeBands, fieldSets.map(buildTestBand));
const createTestEvents = (fieldSets) => storeRecords(writeEvents, fieldSets.map(buildTestEvent));
const createTestVideos = (fieldSets) => storeRecords(writeVideos, fieldSets.map(buildTestVideo));

const createTestBand = async (fields) => (await createTestBands([fields]))[0];
const createTestEvent = async (fields) => (await createTestEvents([fields]))[0];
const createTestVideo = async (fields) => (await createTestVideos([fields]))[0];

module.exports = {
  TEST_NOW,
  buildTestBand,
  buildTestEvent,
  createTestBand,
  createTestBands,
  createTestEvent,
  createTestEvents,
  createTestVideo,
  createTestVideos,
};
