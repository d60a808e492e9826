const assert = require('node:assert/strict');
const { test } = require('node:test');
const times = require('lodash/times');
const { setUpTestApi } = require('../support/testApi');
const { countReads } = require('../support/testDatabase');
const { createTestNews } = require('./testFeeds');

const api = setUpTestApi();

test('listNews returns 45 items newest first across its pages', async () => {
  await createTestNews(times(45, (index) => ({ pubDate: `${1980 + index}-01-01` })));

  const titles = (await api.guest.listAll('listNews')).map((item) => item.title);

  assert.deepEqual(
    titles,
    times(45, (index) => `Post ${44 - index}`),
  );
});

test('listNews returns an empty page before the first refresh', async () => {
  assert.deepEqual(await api.guest.call('listNews'), { items: [], nextCursor: null });
});

test('listNews and getNewsItem return the same public fields', async () => {
  await createTestNews([{ category: 'Discos' }]);

  const [listedItem] = await api.guest.listAll('listNews');

  assert.deepEqual(await api.guest.call('getNewsItem', { id: listedItem.id }), listedItem);
  assert.deepEqual(listedItem, {
    id: listedItem.id,
    guid: 'post-0',
    title: 'Post 0',
    link: 'https://blog.test/0',
    publishedAt: '2027-01-06T17:30:00.000Z',
    imageUrl: null,
    excerpt: 'Sale en marzo.',
    bodyHtml: '<p>Sale en marzo.</p>',
    categories: ['Discos'],
    readingMinutes: 1,
  });
});

test('a page of listNews costs 21 reads', async () => {
  await createTestNews(times(45, () => ({})));

  assert.equal(await countReads(() => api.guest.call('listNews')), 21);
});
