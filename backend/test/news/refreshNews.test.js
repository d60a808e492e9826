const assert = require('node:assert/strict');
const { test } = require('node:test');
const times = require('lodash/times');
const { createFeedClient } = require('../../adapters/feedClient');
const { refreshNews } = require('../../jobs/refreshNews');
const { findFeedStatus } = require('../../models/feedStatusModel');
const { storeNewsItems } = require('../../services/news/storeNewsItems');
const { setUpTestApi } = require('../support/testApi');
const { TEST_NOW } = require('../support/testRecords');
const { buildPost, buildRss, parsePosts, serveFeed } = require('./testFeeds');

const api = setUpTestApi();

const refreshWithXml = (xml) => {
  const download = { xml, baseUrl: 'https://blog.test/feed', validators: null };
  return refreshNews({ ...api.dependencies, feedClient: { downloadFeed: async () => download } });
};

const refreshWithPosts = (...posts) => refreshWithXml(buildRss(posts));

const listField = async (field) => (await api.guest.listAll('listNews')).map((item) => item[field]);

for (const [description, before, after] of [
  ['guid moves to https', { guid: 'http://blog.test/?p=1' }, { guid: 'https://blog.test/?p=1' }],
  ['guid changes and whose link stays', { guid: 'old' }, { guid: 'new' }],
  ['link changes and whose guid stays', {}, { link: 'https://blog.test/renamed' }],
  [
    'link moves to https without a guid',
    { guid: null, link: 'http://www.blog.test/a/' },
    { guid: null, link: 'https://blog.test/a' },
  ],
]) {
  test(`refreshNews updates in place a post whose ${description}`, async () => {
    await refreshWithPosts({ ...before, title: 'Errata' });
    await refreshWithPosts({ ...after, title: 'Corregido' });

    assert.deepEqual(await listField('title'), ['Corregido']);
  });
}

test('refreshNews keeps two posts of a feed that share a link', async () => {
  await refreshWithPosts({ guid: 'a' });
  await refreshWithPosts({ guid: 'a' }, { guid: 'b' });

  assert.deepEqual((await listField('guid')).sort(), ['a', 'b']);
});

test('refreshNews keeps an item that left the feed', async () => {
  await refreshWithPosts(buildPost(1));
  await refreshWithPosts(buildPost(2));

  assert.deepEqual((await listField('title')).sort(), ['Post 1', 'Post 2']);
});

for (const pubDate of [
  null,
  'mié., 06 ene. 2027 18:30:00 +0100',
  'Thu, 06 Jan 2028 18:30:00 GMT',
]) {
  test(`refreshNews keeps the first-seen time of an edited post with pubDate ${pubDate}`, async () => {
    await refreshWithPosts({ pubDate });
    api.setNow('2028-02-01T00:00:00Z');
    await refreshWithPosts({ pubDate, title: 'Corregido' });

    assert.deepEqual(await listField('publishedAt'), ['2027-01-08T12:00:00.000Z']);
  });
}

test('refreshNews applies a corrected pubDate', async () => {
  await refreshWithPosts({ pubDate: '06 Jan 2026 10:00:00 GMT' });
  await refreshWithPosts({ pubDate: '06 Jan 2027 10:00:00 GMT' });

  assert.deepEqual(await listField('publishedAt'), ['2027-01-06T10:00:00.000Z']);
});

test('storeNewsItems writes only the items that changed', async () => {
  await storeNewsItems(parsePosts([buildPost(1), buildPost(2)]), TEST_NOW);
  const newsItems = parsePosts([buildPost(1), buildPost(2, { title: 'Corregido' })]);

  assert.equal(await storeNewsItems(newsItems, new Date('2027-02-01')), 1);
});

test('refreshNews stores a post whose fields each exceed the size of a document', async () => {
  const text = 'Ñandú & acero 🤘 '.repeat(70_000);
  const extraXml = times(5000, (index) => `<category>Banda ${index}</category>`).join('');

  await refreshWithPosts({ guid: text, title: text, link: text, description: text, extraXml });

  const [item] = await api.guest.listAll('listNews');
  assert.match(item.bodyHtml, /^<p>Ñandú &amp; acero 🤘 .*…<\/p>$/);
  assert.ok(Buffer.byteLength(JSON.stringify(item)) < 70_000);
});

for (const [description, xml] of [
  ['an HTML page', '<html><body>En mantenimiento</body></html>'],
  ['an empty response', ''],
  ['a truncated feed', buildRss([{ title: 'Otro' }]).slice(0, -50)],
]) {
  test(`refreshNews records feedInvalid and keeps the stored items for ${description}`, async () => {
    await refreshWithPosts({});
    await refreshWithXml(xml);

    assert.equal((await findFeedStatus()).failureCode, 'feedInvalid');
    assert.deepEqual(await listField('title'), ['Nuevo disco']);
  });
}

test('findFeedStatus clears the failure and keeps its time after a success', async () => {
  await refreshWithXml('');
  api.setNow('2027-01-08T12:15:00Z');
  await refreshWithPosts({});

  assert.deepEqual(await findFeedStatus(), {
    lastSucceededAt: '2027-01-08T12:15:00.000Z',
    lastFailedAt: '2027-01-08T12:00:00.000Z',
    failureCode: null,
    failureMessage: null,
  });
});

test('refreshNews sends the stored ETag on each later run', async (context) => {
  const receivedEtags = [];
  const url = await serveFeed(context, ({ headers }, response) => {
    receivedEtags.push(headers['if-none-match']);
    response.writeHead(headers['if-none-match'] ? 304 : 200, { ETag: '"v1"' }).end(buildRss([{}]));
  });
  const dependencies = { ...api.dependencies, feedClient: createFeedClient(url) };

  await refreshNews(dependencies);
  await refreshNews(dependencies);
  await refreshNews(dependencies);

  assert.deepEqual(receivedEtags, [undefined, '"v1"', '"v1"']);
});
