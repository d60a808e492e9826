const assert = require('node:assert/strict');
const { test } = require('node:test');
const { inspect } = require('node:util');
const { createChatCompletionsClient } = require('../../adapters/chatCompletionsClient');
const { serveApp } = require('../support/serveApp');
const {
  buildAiInput,
  generateResponse,
  getRemainingCount,
  requestOutcome,
  setUpAiTestApi,
} = require('./aiTestApi');

const api = setUpAiTestApi();

const API_KEY = 'sk-test-key';
const CONTENT = '{"text": "Escucha a Ánima"}';

const sendChoice = (choice) => (request, response) => response.json({ choices: [choice] });
const sendContent = (content) => sendChoice({ message: { role: 'assistant', content } });

// Some vendors quote the key and the prompt in their errors.
const sendError = (status) => (request, response) =>
  response.status(status).json({ error: [request.get('Authorization'), request.body] });

/** Points the production client at a local server, and returns the requests that it receives. */
const serveModel = async (context, handleRequest, settings) => {
  const requests = [];
  const server = await serveApp((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  context.after(server.close);
  api.dependencies.aiClient = createChatCompletionsClient({
    baseUrl: `${server.baseUrl}/v1/`,
    model: 'test-model',
    apiKey: API_KEY,
    ...settings,
  });
  return requests;
};

test('generateAiResponse returns the answer of a chat-completions server', async (context) => {
  await serveModel(context, sendContent(CONTENT));

  assert.equal(
    (await generateResponse(await api.signInAsMember(), 'chat')).text,
    'Escucha a Ánima',
  );
});

test('the client posts only model and messages, with the key as a Bearer token', async (context) => {
  const requests = await serveModel(context, sendContent(CONTENT));

  await generateResponse(await api.signInAsMember(), 'chat');

  const [{ method, url, headers, body }] = requests;
  assert.deepEqual(
    [method, url, headers.authorization],
    ['POST', '/v1/chat/completions', 'Bearer sk-test-key'],
  );
  assert.deepEqual(
    { ...body, messages: body.messages.map(({ role }) => role) },
    { model: 'test-model', messages: ['system', 'user'] },
  );
});

test('the client sends no Authorization header without an apiKey', async (context) => {
  const requests = await serveModel(context, sendContent(CONTENT), { apiKey: '' });

  await generateResponse(await api.signInAsMember(), 'chat');

  assert.equal(requests[0].headers.authorization, undefined);
});

const FAILURES = [
  { title: 'status 401', handleRequest: sendError(401), expectedReason: /status 401/ },
  { title: 'status 429', handleRequest: sendError(429), expectedReason: /status 429/ },
  { title: 'status 500', handleRequest: sendError(500), expectedReason: /status 500/ },
  {
    title: 'a redirect',
    handleRequest: (request, response) => response.redirect(307, '/other'),
    expectedReason: /status 307/,
  },
  {
    title: 'a closed connection',
    handleRequest: (request) => request.socket.destroy(),
    expectedReason: /ECONNRESET/,
  },
  {
    title: 'a connection that hangs',
    handleRequest: () => {},
    aiTimeoutMs: 1000,
    expectedReason: /timeout/,
  },
  {
    title: 'a body that stalls halfway',
    handleRequest: (request, response) => response.type('json').write('{"choices": [{"mess'),
    aiTimeoutMs: 1000,
    expectedReason: /timeout/,
  },
  {
    title: 'an HTML body',
    handleRequest: (request, response) => response.send('<h1>Hello</h1>'),
    expectedReason: /no text/,
  },
  {
    title: 'no choices',
    handleRequest: (request, response) => response.json({ choices: [] }),
    expectedReason: /no text/,
  },
  { title: 'an empty choice', handleRequest: sendContent(''), expectedReason: /no text/ },
  {
    title: 'a refusal',
    handleRequest: sendChoice({ message: { content: null, refusal: 'I cannot help.' } }),
    expectedReason: /refused/,
  },
  {
    title: 'filtered content',
    handleRequest: sendChoice({ message: { content: CONTENT }, finish_reason: 'content_filter' }),
    expectedReason: /refused/,
  },
  {
    title: 'prose that quotes the key',
    handleRequest: sendContent(`${API_KEY} has expired`),
    expectedReason: /not a JSON object/,
  },
  {
    title: 'a body over 1 MiB',
    handleRequest: sendContent(CONTENT.padEnd(2 ** 20)),
    expectedReason: /ERR_BAD_RESPONSE/,
  },
];

for (const { title, handleRequest, aiTimeoutMs, expectedReason } of FAILURES) {
  test(`${title} gives 502 aiFailed, costs no quota and leaks no key or text`, async (context) => {
    await serveModel(context, handleRequest);
    api.dependencies.aiTimeoutMs = aiTimeoutMs;
    const member = await api.signInAsMember();

    const input = buildAiInput('chat', { text: 'private-text' });
    const { status, body } = await member.request('generateAiResponse', input);

    const warnings = api.warningSpy.mock.calls.map((call) => call.arguments);
    assert.deepEqual([status, body.error.code], [502, 'aiFailed']);
    assert.equal(await getRemainingCount(member), 30);
    assert.match(warnings[0][1].reason, expectedReason);
    assert.doesNotMatch(inspect([body, warnings], { depth: null }), /sk-test-key|private-text/);
  });
}

test('a client without settings gives 502 aiFailed and logs the missing setting', async () => {
  api.dependencies.aiClient = createChatCompletionsClient({});

  assert.equal(await requestOutcome(api.guest, 'setlist'), '502 aiFailed');
  assert.match(api.warningSpy.mock.calls[0].arguments[1].reason, /AI_BASE_URL/);
});
