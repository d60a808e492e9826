const { once } = require('node:events');
const { createServer } = require('node:http');
const { parseNewsItems } = require('../../services/news/parseNewsItems');
const { storeNewsItems } = require('../../services/news/storeNewsItems');
const { TEST_NOW } = require('../support/testRecords');

const FEED_URL = 'https://blog.test/feed';

const DEFAULT_POST = {
  guid: 'https://blog.test/?p=1',
  title: 'Nuevo disco',
  link: 'https://blog.test/nuevo-disco',
  pubDate: 'Wed, 06 Jan 2027 18:30:00 +0100',
  description: 'Sale en marzo.',
};

/** Each field becomes an element; a null field is omitted. `extraXml` is added as it is. */
const buildRssItem = ({ extraXml = '', ...fields }) => {
  const elements = Object.entries({ ...DEFAULT_POST, ...fields })
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `<${name}><![CDATA[${value}]]></${name}>`);
  return `<item>${elements.join('\n')}${extraXml}</item>`;
};

const buildRss = (posts, encoding = 'UTF-8') => `<?xml version="1.0" encoding="${encoding}"?>
<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/"
  xmlns:media="http://search.yahoo.com/mrss/">
<channel><title>Blog de Acero</title>${posts.map(buildRssItem).join('\n')}</channel></rss>`;

/** Returns a post whose guid, link and title are unique to `index`. */
const buildPost = (index, fields) => ({
  guid: `post-${index}`,
  link: `https://blog.test/${index}`,
  title: `Post ${index}`,
  ...fields,
});

const parseXml = (xml) => parseNewsItems({ xml, baseUrl: FEED_URL }, TEST_NOW);
const parsePosts = (posts) => parseXml(buildRss(posts)).newsItems;
const parsePost = (fields) => parsePosts([fields])[0];

const createTestNews = (fieldSets) =>
  storeNewsItems(parsePosts(fieldSets.map((fields, index) => buildPost(index, fields))), TEST_NOW);

/** Serves `handleRequest` on loopback until the test of `context` ends. Resolves to its URL. */
const serveFeed = async (context, handleRequest) => {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/feed`;
};

module.exports = {
  buildRss,
  buildPost,
  parseXml,
  parsePosts,
  parsePost,
  createTestNews,
  serveFeed,
};
