const assert = require('node:assert/strict');
const { test } = require('node:test');
const map = require('lodash/map');
const times = require('lodash/times');
const { createTestNews } = require('../news/testFeeds');
const { setUpTestApi } = require('../support/testApi');
const { countReads } = require('../support/testDatabase');
const {
  createTestBand,
  createTestBands,
  createTestEvents,
  createTestVideos,
} = require('../support/testRecords');

const api = setUpTestApi();

const BANDS = [
  { name: 'Fragua', country: 'ES', city: 'Córdoba' },
  { name: 'Yunque', country: 'ES', city: 'Córdoba' },
  { name: 'Fragua Muda', country: 'ES', city: 'Bilbao' },
  { name: 'La Fragua', country: 'AR', city: 'Córdoba' },
];

const listBandNames = async (filters) => map(await api.guest.listAll('listBands', filters), 'name');

test('listBands orders the bands of a city alphabetically in Spanish', async () => {
  const names = ['Zarpazo', 'Ñandú Negro', 'Ácido Lunar', 'Nube Tóxica', 'bruma fría'];
  await createTestBands(names.map((name) => ({ name })));

  assert.deepEqual(await listBandNames(), [
    'Ácido Lunar',
    'bruma fría',
    'Nube Tóxica',
    'Ñandú Negro',
    'Zarpazo',
  ]);
});

for (const [filters, expectedNames] of [
  [{}, ['Fragua Muda', 'Fragua', 'Yunque', 'La Fragua']],
  [{ country: 'ES' }, ['Fragua Muda', 'Fragua', 'Yunque']],
  [{ city: ' CORDOBA ' }, ['Fragua', 'Yunque', 'La Fragua']],
  [{ country: 'ES', city: 'Córdoba' }, ['Fragua', 'Yunque']],
  [{ searchText: 'fra' }, ['Fragua Muda', 'Fragua', 'La Fragua']],
  [{ searchText: 'fra', country: 'ES' }, ['Fragua Muda', 'Fragua']],
  [{ searchText: 'fra', city: 'Córdoba' }, ['Fragua', 'La Fragua']],
  [{ searchText: 'fra', country: 'ES', city: 'Córdoba' }, ['Fragua']],
]) {
  test(`listBands returns the matches of ${JSON.stringify(filters)} by country and city`, async () => {
    await createTestBands(BANDS);

    assert.deepEqual(await listBandNames(filters), expectedNames);
  });
}

test('listBands returns each of 45 bands of one name once across its pages', async () => {
  const bands = await createTestBands(times(45, () => ({})));

  assert.deepEqual(map(await api.guest.listAll('listBands'), 'id'), map(bands, 'id').sort());
});

test('a filtered page of listBands costs 21 reads', async () => {
  await createTestBands(times(45, () => ({})));
  const filters = { country: 'ES', city: 'Madrid', searchText: 'negro yunque' };

  assert.equal(await countReads(() => api.guest.call('listBands', filters)), 21);
});

test('getBandFilters returns each city once, in its most used spelling', async () => {
  await createTestBands([...BANDS, { country: 'ES', city: 'CORDOBA' }]);

  assert.deepEqual((await api.guest.call('getBandFilters')).countries, [
    { country: 'ES', cities: ['Bilbao', 'Córdoba'] },
    { country: 'AR', cities: ['Córdoba'] },
  ]);
});

test('getBand returns a new band with empty sections', async () => {
  const band = await createTestBand();

  assert.deepEqual(await api.guest.call('getBand', { id: band.id }), {
    ...band,
    events: [],
    videos: [],
    news: [],
    releases: [],
  });
});

test('getBand lists only the upcoming events of the band', async () => {
  const band = await createTestBand();
  await createTestEvents([
    { name: 'Upcoming', bands: [band] },
    { name: 'Past', bands: [band], startsAt: '2027-01-01T20:00:00Z' },
    { name: 'Other lineup' },
  ]);

  const { events } = await api.guest.call('getBand', { id: band.id });

  assert.deepEqual(map(events, 'name'), ['Upcoming']);
});

test('getBand lists only the videos of the band', async () => {
  const band = await createTestBand();
  await createTestVideos([{ title: 'Own', band }, { title: 'Other' }]);

  const { videos } = await api.guest.call('getBand', { id: band.id });

  assert.deepEqual(map(videos, 'title'), ['Own']);
});

test('getBand lists the 5 newest items with the name of the band as a category', async () => {
  const { id } = await createTestBand({ name: 'Ñandú Negro' });
  await createTestNews([
    ...times(6, (index) => ({ category: 'NANDU-NEGRO', pubDate: `${2020 + index}-01-01` })),
    { category: 'Ñandú Negro Tributo' },
  ]);

  const { news } = await api.guest.call('getBand', { id });

  assert.deepEqual(map(news, 'title'), ['Post 5', 'Post 4', 'Post 3', 'Post 2', 'Post 1']);
});

for (const [section, createRecords, buildFields, expectedReadCount] of [
  ['events', createTestEvents, (band) => ({ bands: [band] }), 22],
  ['videos', createTestVideos, (band) => ({ band }), 22],
  ['news items', createTestNews, (band) => ({ category: band.name }), 7],
]) {
  test(`getBand costs ${expectedReadCount} reads for a band with 45 ${section}`, async () => {
    const band = await createTestBand();
    await createRecords(times(45, () => buildFields(band)));

    assert.equal(
      await countReads(() => api.guest.call('getBand', { id: band.id })),
      expectedReadCount,
    );
  });
}
