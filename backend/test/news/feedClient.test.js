const assert = require('node:assert/strict');
const { test } = require('node:test');
const { gzipSync } = require('node:zlib');
const { createFeedClient } = require('../../adapters/feedClient');
const { buildRss, parseXml, serveFeed } = require('./testFeeds');

const TITLE = 'Reseña: Corazón';
const OVERSIZED_BODY = Buffer.alloc(10 * 1024 * 1024 + 1, ' ');

const downloadFrom = async (context, handleRequest, options) =>
  createFeedClient(await serveFeed(context, handleRequest), options).downloadFeed();

const buildFeed = (encoding) => buildRss([{ title: TITLE }], encoding);
const undeclaredFeed = buildFeed().replace(/<\?xml.*/, '');

for (const [description, body, headers] of [
  ['declared ISO-8859-1', Buffer.from(buildFeed('ISO-8859-1'), 'latin1')],
  ['undeclared UTF-8', undeclaredFeed],
  ['UTF-8 with a byte order mark', `\ufeff${buildFeed()}`],
  ['UTF-16 with a byte order mark', Buffer.from(`\ufeff${buildFeed('UTF-16')}`, 'utf16le')],
  [
    'the charset of Content-Type',
    Buffer.from(undeclaredFeed, 'latin1'),
    { 'Content-Type': 'text/xml; charset="windows-1252"' },
  ],
  ['gzip', gzipSync(buildFeed()), { 'Content-Encoding': 'gzip' }],
]) {
  test(`downloadFeed decodes ${description}`, async (context) => {
    const { xml } = await downloadFrom(context, (_, response) =>
      response.writeHead(200, headers).end(body),
    );

    assert.equal(parseXml(xml).newsItems[0].title, TITLE);
  });
}

test('downloadFeed returns the target of a redirect as baseUrl', async (context) => {
  const { baseUrl } = await downloadFrom(context, ({ url }, response) =>
    url === '/feed' ? response.writeHead(301, { Location: '/blog/rss' }).end() : response.end(),
  );

  assert.equal(new URL(baseUrl).pathname, '/blog/rss');
});

for (const [responseHeader, requestHeader, value] of [
  ['ETag', 'if-none-match', '"v1"'],
  ['Last-Modified', 'if-modified-since', 'Wed, 06 Jan 2027 17:30:00 GMT'],
]) {
  const respondConditionally = ({ headers }, response) =>
    response
      .writeHead(headers[requestHeader] === value ? 304 : 200, { [responseHeader]: value })
      .end('body');

  test(`downloadFeed returns null for an unchanged ${responseHeader}`, async (context) => {
    const client = createFeedClient(await serveFeed(context, respondConditionally));
    const { validators } = await client.downloadFeed();

    assert.equal(await client.downloadFeed(validators), null);
  });

  test(`downloadFeed ignores the ${responseHeader} of another feed URL`, async (context) => {
    const url = await serveFeed(context, respondConditionally);
    const { validators } = await createFeedClient(url).downloadFeed();

    assert.equal((await createFeedClient(`${url}/new`).downloadFeed(validators)).xml, 'body');
  });
}

test('downloadFeed sends no conditional header after a response without validators', async (context) => {
  const url = await serveFeed(context, ({ headers }, response) =>
    response.end(Object.keys(headers).join()),
  );
  const { validators } = await createFeedClient(url).downloadFeed();

  assert.doesNotMatch((await createFeedClient(url).downloadFeed(validators)).xml, /if-/);
});

const writeEndlessBody = (_, response) => {
  const interval = setInterval(() => response.write(' '), 10);
  response.on('close', () => clearInterval(interval));
};

for (const [description, handleRequest] of [
  ['a server that never responds', () => {}],
  ['a body that stalls', (_, response) => response.write('<rss>')],
  ['a body that never ends', writeEndlessBody],
]) {
  test(`downloadFeed rejects with feedTimeout for ${description}`, async (context) => {
    await assert.rejects(downloadFrom(context, handleRequest, { timeoutMs: 200 }), {
      code: 'feedTimeout',
    });
  });
}

for (const [code, description, handleRequest] of [
  ['feedTooLarge', 'a body over 10 MB', (_, response) => response.end(OVERSIZED_BODY)],
  [
    'feedTooLarge',
    'a body over 10 MB after decompression',
    (_, response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(OVERSIZED_BODY)),
  ],
  ['feedHttpError', 'HTTP 503', (_, response) => response.writeHead(503).end()],
  ['feedHttpError', 'an unrequested HTTP 304', (_, response) => response.writeHead(304).end()],
  ['feedUnreachable', 'a connection reset', (request) => request.socket.destroy()],
  [
    'feedUnreachable',
    'a redirect loop',
    (_, response) => response.writeHead(302, { Location: '/feed' }).end(),
  ],
]) {
  test(`downloadFeed rejects with ${code} for ${description}`, async (context) => {
    await assert.rejects(downloadFrom(context, handleRequest), { code });
  });
}
