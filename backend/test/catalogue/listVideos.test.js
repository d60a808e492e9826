const assert = require('node:assert/strict');
const { test } = require('node:test');
const map = require('lodash/map');
const times = require('lodash/times');
const { setUpTestApi } = require('../support/testApi');
const { countReads } = require('../support/testDatabase');
const { createTestBand, createTestVideos } = require('../support/testRecords');

const api = setUpTestApi();

for (const [filters, expectedTitles] of [
  [{}, ['Ceniza', 'Última tregua', 'Sin tregua']],
  [{ bandId: 'fragua' }, ['Ceniza', 'Sin tregua']],
  [{ searchText: 'TREG' }, ['Última tregua', 'Sin tregua']],
  [{ searchText: 'fragua cen' }, ['Ceniza']],
  [{ bandId: 'fragua', searchText: 'tregua' }, ['Sin tregua']],
]) {
  test(`listVideos returns the matches of ${JSON.stringify(filters)} newest first`, async () => {
    const band = await createTestBand({ id: 'fragua', name: 'Fragua' });
    await createTestVideos([
      { title: 'Sin tregua', band, publishedAt: '2020-01-01' },
      { title: 'Ceniza', band, publishedAt: '2022-01-01' },
      { title: 'Última tregua', publishedAt: '2021-01-01' },
    ]);

    assert.deepEqual(map(await api.guest.listAll('listVideos', filters), 'title'), expectedTitles);
  });
}

test('a page of listVideos costs 21 reads', async () => {
  await createTestVideos(times(45, () => ({})));

  assert.equal(await countReads(() => api.guest.call('listVideos')), 21);
});
