const assert = require('node:assert/strict');
const { test } = require('node:test');
const { setTimeout: sleep } = require('node:timers/promises');
const {
  AI_KINDS,
  BAND_ID,
  buildAiInput,
  generateResponse,
  getRemainingCount,
  requestOutcome,
  setUpAiTestApi,
} = require('./aiTestApi');

const api = setUpAiTestApi();

for (const [title, completion, expectedOutcome, expectedRemainingCount] of [
  ['JSON in a Markdown code fence', '```json\n{"text": "Hola"}\n```', '200', 29],
  ['JSON after a sentence', 'Claro:\n{"text": "Hola", "bandNames": null}', '200', 29],
  ['JSON cut short', '{"text": "Hola", "bandNames": ["Án', '502 aiFailed', 30],
  ['JSON without text', '{"answer": "Hola"}', '502 aiFailed', 30],
  ['blank text', '{"text": "  "}', '502 aiFailed', 30],
  ['a field of the wrong type', '{"text": "Hola", "bandNames": [1]}', '502 aiFailed', 30],
  ['JSON null', 'null', '502 aiFailed', 30],
]) {
  test(`${title} gives ${expectedOutcome} and leaves ${expectedRemainingCount} messages`, async () => {
    const member = await api.signInAsMember();
    api.dependencies.aiClient.setOutput(completion);

    assert.equal(await requestOutcome(member, 'chat'), expectedOutcome);
    assert.equal(await getRemainingCount(member), expectedRemainingCount);
  });
}

for (const [title, completeChat] of [
  ['answers after the timeout', () => sleep(200, '{"text": "Hola"}')],
  ['never settles', () => new Promise(() => {})],
]) {
  test(`a client that ${title} gives 502 aiFailed and costs no quota`, async () => {
    const member = await api.signInAsMember();
    Object.assign(api.dependencies, { aiClient: { completeChat }, aiTimeoutMs: 100 });

    assert.equal(await requestOutcome(member, 'chat'), '502 aiFailed');
    assert.equal(await getRemainingCount(member), 30);
  });
}

test('the id of a failed request can be retried', async () => {
  const member = await api.signInAsMember();
  api.dependencies.aiClient.setOutput('malformed');
  await requestOutcome(member, 'chat', { id: 'retried' });
  api.dependencies.aiClient.setOutput({ text: 'Hola' });

  assert.equal((await generateResponse(member, 'chat', { id: 'retried' })).text, 'Hola');
});

test('generateAiResponse returns 401 for a chat request by a guest', async () => {
  assert.equal(await requestOutcome(api.guest, 'chat'), '401 unauthenticated');
});

test('generateAiResponse returns 401 for an invalid token instead of using the guest quota', async () => {
  const headers = { Authorization: 'Bearer invalid' };

  assert.equal(await requestOutcome(api.guest, 'setlist', {}, headers), '401 unauthenticated');
});

test('generateAiResponse accepts 500 characters', async () => {
  const member = await api.signInAsMember();

  assert.equal(await requestOutcome(member, 'chat', { text: '🤘'.repeat(500) }), '200');
});

for (const [kind, field, value, expectedCode] of [
  ['chat', 'text', 'a'.repeat(501), 'tooLong'],
  ['chat', 'text', '   ', 'required'],
  ['chat', 'id', 'a/b', 'invalid'],
  ['chat', 'kind', 'constructor', 'invalid'],
  ['chat', 'songCount', 12, 'unknownField'],
  ['setlist', 'songCount', 4, 'tooSmall'],
  ['setlist', 'songCount', 26, 'tooLarge'],
  ['setlist', 'mood', 'dark', 'invalid'],
  ['recommendations', 'bandIds', [], 'tooFew'],
  ['recommendations', 'bandIds', ['a', 'b', 'c', 'd', 'e', 'f'], 'tooMany'],
  ['recommendations', 'bandIds', ['a', 'a'], 'repeated'],
  ['recommendations', 'mood', 'a'.repeat(41), 'tooLong'],
]) {
  test(`a ${kind} request gets ${expectedCode} for ${field} before any model call`, async () => {
    const member = await api.signInAsMember();

    const { status, body } = await member.request(
      'generateAiResponse',
      buildAiInput(kind, { [field]: value }),
    );

    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.error.fieldErrors), [field]);
    assert.equal(body.error.fieldErrors[field].code, expectedCode);
    assert.deepEqual(api.dependencies.aiClient.calls, []);
  });
}

for (const [kind, fields] of [
  ['setlist', { bandId: 'unknown' }],
  ['recommendations', { bandIds: [BAND_ID, 'unknown'] }],
]) {
  test(`a ${kind} request gets 404 for an unknown band before any model call`, async () => {
    assert.equal(await requestOutcome(api.guest, kind, fields), '404 notFound');
    assert.deepEqual(api.dependencies.aiClient.calls, []);
  });
}

for (const kind of AI_KINDS) {
  test(`the ${kind} instructions follow Accept-Language`, async () => {
    const member = await api.signInAsMember();
    await generateResponse(member, kind);
    await generateResponse(member, kind, {}, { 'Accept-Language': 'en' });

    const languages = api.dependencies.aiClient.calls.map(
      ([{ content }]) => /Write in (\w+)/.exec(content)[1],
    );

    assert.deepEqual(languages, ['Spanish', 'English']);
  });
}
