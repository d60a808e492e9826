const assert = require('node:assert/strict');
const { execFile } = require('node:child_process');
const { test } = require('node:test');
const { promisify } = require('node:util');
const { buildPost, buildRss, serveFeed } = require('./testFeeds');

const SCRIPT_PATH = require.resolve('../../scripts/checkNews');

const runCheckNews = (...scriptArguments) =>
  promisify(execFile)(process.execPath, [SCRIPT_PATH, ...scriptArguments], { env: {} });

test('checkNews prints the items as a JSON array in feed order', async (context) => {
  const posts = [buildPost(1, { pubDate: '2026-01-01' }), buildPost(2, { pubDate: '2026-06-01' })];
  const url = await serveFeed(context, (_, response) => response.end(buildRss(posts)));

  const titles = JSON.parse((await runCheckNews(url)).stdout).map((item) => item.title);

  assert.deepEqual(titles, ['Post 1', 'Post 2']);
});

test('checkNews prints one line and exits with 1 for a failed download', async (context) => {
  const url = await serveFeed(context, (_, response) => response.writeHead(404).end());

  await assert.rejects(runCheckNews(url), {
    code: 1,
    stdout: '',
    stderr: 'The feed responded with HTTP 404\n',
  });
});

test('checkNews prints its usage without a URL', async () => {
  await assert.rejects(runCheckNews(), { code: 1, stderr: /^Usage: .*\n$/ });
});
