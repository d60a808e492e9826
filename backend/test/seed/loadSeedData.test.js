const assert = require('node:assert/strict');
const { test } = require('node:test');
const { SEED_DATA } = require('../../data');
const { findBand, writeBands } = require('../../models/bandModel');
const { toCreations } = require('../../models/changes');
const { commitBatch } = require('../../models/database');
const { listBandLocationCounts } = require('../../models/locationModel');
const {
  countActiveTriviaQuestions,
  writeTriviaQuestions,
} = require('../../models/triviaQuestionModel');
const { buildTriviaQuestion } = require('../../services/games/gameRecords');
const { loadSeedData } = require('../../services/catalogue/seedData');
const { setUpTestApi } = require('../support/testApi');
const { TEST_NOW, createTestBand } = require('../support/testRecords');

const api = setUpTestApi();

const BAND = { id: 'anima', name: 'Ánima', country: 'ES', city: 'Vigo', genres: ['doomMetal'] };
const VIDEO = { id: 'anima-marea', videoId: 'aaaaaaaaaaa', title: 'Marea', bandId: 'anima' };

const loadEntries = (entries) =>
  loadSeedData({ bands: [BAND], videos: [], triviaQuestions: [], ...entries }, TEST_NOW);

const listIds = async (operation) => (await api.guest.listAll(operation)).map(({ id }) => id);

const changeBand = async (getChangedBand) => {
  const before = await findBand(BAND.id);
  await commitBatch((batch) => writeBands(batch, [{ before, after: getChangedBand(before) }]));
};

test('loadSeedData stores every shipped band', async () => {
  await loadSeedData({ ...SEED_DATA, videos: [], triviaQuestions: [] }, TEST_NOW);

  assert.deepEqual((await listIds('listBands')).sort(), SEED_DATA.bands.map(({ id }) => id).sort());
});

test('loadSeedData makes every shipped question active', async () => {
  await loadSeedData({ ...SEED_DATA, bands: [], videos: [] }, TEST_NOW);

  assert.equal(await countActiveTriviaQuestions(), SEED_DATA.triviaQuestions.length);
});

test('listVideos returns the shipped videos in the order of their file', async () => {
  await loadEntries({ bands: SEED_DATA.bands, videos: SEED_DATA.videos });

  assert.deepEqual(
    await listIds('listVideos'),
    SEED_DATA.videos.map(({ id }) => id),
  );
});

test('loadSeedData adds only the new entries on a second run', async () => {
  await loadEntries({ videos: [VIDEO] });

  const counts = await loadEntries({
    bands: [BAND, { ...BAND, id: 'zarpazo', name: 'Zarpazo' }],
    videos: [VIDEO],
  });

  assert.deepEqual(counts, { bandCount: 1, videoCount: 0, questionCount: 0 });
});

test('two concurrent runs of loadSeedData count a band once', async () => {
  await Promise.allSettled([loadEntries(), loadEntries()]);

  assert.deepEqual(await listBandLocationCounts(), [{ country: 'ES', city: 'Vigo', count: 1 }]);
});

test("loadSeedData keeps an editor's change", async () => {
  await loadEntries();
  await changeBand((band) => ({ ...band, city: 'Lugo' }));

  await loadEntries();

  assert.equal((await findBand(BAND.id)).city, 'Lugo');
});

test('loadSeedData does not restore a deleted band', async () => {
  await loadEntries();
  await changeBand(() => null);

  await loadEntries();

  assert.deepEqual(await listIds('listBands'), []);
});

test('loadSeedData links a new video to no band when its band was deleted', async () => {
  await loadEntries();
  await changeBand(() => null);

  await loadEntries({ videos: [VIDEO] });

  const [{ bandId, channel }] = await api.guest.listAll('listVideos');
  assert.deepEqual({ bandId, channel }, { bandId: null, channel: 'Ánima' });
});

test("loadSeedData reuses an editor's band with the same name and country", async () => {
  await createTestBand({ id: 'editor-band', name: 'ANIMA', country: 'ES' });

  await loadEntries({ videos: [VIDEO] });

  assert.deepEqual(await listIds('listBands'), ['editor-band']);
  assert.equal((await api.guest.listAll('listVideos'))[0].bandId, 'editor-band');
});

test('loadSeedData adds a band whose name exists only in another country', async () => {
  await createTestBand({ id: 'editor-band', name: 'Ánima', country: 'CL' });

  await loadEntries();

  assert.deepEqual(await listIds('listBands'), ['anima', 'editor-band']);
});

test('loadSeedData does not repeat a question that an editor wrote', async () => {
  const [question] = SEED_DATA.triviaQuestions;
  const editorQuestion = buildTriviaQuestion({ ...question, id: 'editor-question' }, TEST_NOW);
  await commitBatch((batch) => writeTriviaQuestions(batch, toCreations([editorQuestion])));

  await loadEntries({ triviaQuestions: [question] });

  assert.equal(await countActiveTriviaQuestions(), 1);
});
