// The production adapters, each behind a proxy that disconnects between two successful calls.
const assert = require('node:assert/strict');
const { once } = require('node:events');
const { test } = require('node:test');
const logger = require('firebase-functions/logger');
const { SMTPServer } = require('smtp-server');
const { createChatCompletionsClient } = require('../../adapters/chatCompletionsClient');
const { createFeedClient } = require('../../adapters/feedClient');
const { createSmtpMailer } = require('../../adapters/smtpMailer');
const { refreshNews } = require('../../jobs/refreshNews');
const { findFeedStatus } = require('../../models/feedStatusModel');
const { formatOutcome } = require('../accounts/support');
const { getRemainingCount, requestOutcome, setUpAiTestApi } = require('../ai/aiTestApi');
const { buildPost, buildRss, serveFeed } = require('../news/testFeeds');
const { serveApp } = require('../support/serveApp');
const { startTcpProxy } = require('./tcpProxy');

const api = setUpAiTestApi();

/** Resolves to the results of `runStep(stepIndex)` before, during and after an outage of `proxy`. */
const runAcrossOutage = async (proxy, runStep) => {
  const results = [];
  for (const [stepIndex, mode] of ['forward', 'disconnect', 'forward'].entries()) {
    proxy.setMode(mode);
    results.push(await runStep(stepIndex));
  }
  return results;
};

test('requestSignInCode returns 502 during an SMTP outage, and its retry succeeds', async (context) => {
  context.mock.method(logger, 'error', () => {});
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
  })
    .on('error', () => {})
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close());
  const proxy = await startTcpProxy(`127.0.0.1:${server.address().port}`);
  api.dependencies.mailer = createSmtpMailer({
    url: `smtp://${proxy.host}`,
    from: 'a@example.com',
  });
  const emails = ['first@example.com', 'second@example.com', 'second@example.com'];

  const outcomes = await runAcrossOutage(proxy, async (stepIndex) =>
    formatOutcome(await api.guest.request('requestSignInCode', { email: emails[stepIndex] })),
  );

  assert.deepEqual(outcomes, ['200', '502 mailFailed', '200']);
});

test('listNews serves the stored items during a feed outage, and new ones after it', async (context) => {
  let postCount = 0;
  const feedUrl = await serveFeed(context, (request, response) => {
    postCount += 1;
    response.end(buildRss([buildPost(postCount)]));
  });
  const proxy = await startTcpProxy(new URL(feedUrl).host);
  const feedClient = createFeedClient(`http://${proxy.host}/feed`);

  const results = await runAcrossOutage(proxy, async () => {
    await refreshNews({ ...api.dependencies, feedClient });
    return [(await api.guest.listAll('listNews')).length, (await findFeedStatus()).failureCode];
  });

  assert.deepEqual(results, [
    [1, null],
    [1, 'feedUnreachable'],
    [2, null],
  ]);
});

test('a chat costs no quota during a model outage, and is answered after it', async (context) => {
  const server = await serveApp((request, response) =>
    response.json({ choices: [{ message: { content: '{"text": "Hola"}' } }] }),
  );
  context.after(server.close);
  const proxy = await startTcpProxy(new URL(server.baseUrl).host);
  api.dependencies.aiClient = createChatCompletionsClient({ baseUrl: `http://${proxy.host}` });
  const member = await api.signInAsMember();

  const results = await runAcrossOutage(proxy, async () => [
    await requestOutcome(member, 'chat'),
    await getRemainingCount(member),
  ]);

  assert.deepEqual(results, [
    ['200', 29],
    ['502 aiFailed', 29],
    ['200', 28],
  ]);
});
