const assert = require('node:assert/strict');
const { test } = require('node:test');
const mapValues = require('lodash/mapValues');
const times = require('lodash/times');
const { createTestNews } = require('../news/testFeeds');
const { setUpTestApi } = require('../support/testApi');
const { countReads } = require('../support/testDatabase');
const { createTestBands, createTestEvents, createTestVideos } = require('../support/testRecords');

const api = setUpTestApi();

const BAND_NAMES = ['Dräkon de Sal', 'Mørkæsk', 'Ñandú Negro', 'Ария Стали', 'K.O./Técnico'];

const searchNames = async (searchText) =>
  mapValues(await api.guest.call('searchCatalogue', { searchText }), (records) =>
    records.map((record) => record.name ?? record.title),
  );

for (const [searchText, expectedNames] of [
  ['DRAKON', ['Dräkon de Sal']],
  ['morkaesk', ['Mørkæsk']],
  ['nandu', ['Ñandú Negro']],
  ['ария', ['Ария Стали']],
  ['ko tec', ['K.O./Técnico']],
  ['neg', ['Ñandú Negro']],
  ['sal drakon', ['Dräkon de Sal']],
  ['drakon negro', []],
  ['egro', []],
  ['¿?', []],
]) {
  test(`searchCatalogue finds [${expectedNames}] for ${searchText}`, async () => {
    await createTestBands(BAND_NAMES.map((name) => ({ name })));

    assert.deepEqual((await searchNames(searchText)).bands, expectedNames);
  });
}

test('searchCatalogue covers bands, upcoming events, news and videos', async () => {
  const [band] = await createTestBands([{ name: 'Zarpazo' }, {}]);
  await createTestEvents([
    { name: 'Upcoming', bands: [band] },
    { name: 'Past', bands: [band], startsAt: '2026-12-30T20:00:00Z' },
    {},
  ]);
  await createTestNews([
    { title: 'Vuelve Zarpazo' },
    { title: 'Crónica', category: 'Zarpazo', pubDate: '2026-01-01' },
    {},
  ]);
  await createTestVideos([{ title: 'Ceniza', band }, {}]);

  assert.deepEqual(await searchNames('zarp'), {
    bands: ['Zarpazo'],
    events: ['Upcoming'],
    news: ['Vuelve Zarpazo', 'Crónica'],
    videos: ['Ceniza'],
  });
});

for (const [section, createRecords, fields, expectedReadCount] of [
  ['bands', createTestBands, { name: 'Acero' }, 21],
  ['events', createTestEvents, { name: 'Acero' }, 21],
  ['news', createTestNews, { title: 'Acero' }, 11],
  ['videos', createTestVideos, { title: 'Acero' }, 21],
]) {
  test(`the ${section} section of searchCatalogue costs ${expectedReadCount} reads`, async () => {
    await createRecords(times(45, () => fields));

    assert.equal(await countReads(() => searchNames('acero')), expectedReadCount);
  });
}
