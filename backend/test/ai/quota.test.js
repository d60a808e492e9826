const assert = require('node:assert/strict');
const { test } = require('node:test');
const countBy = require('lodash/countBy');
const times = require('lodash/times');
const { getCollection, readQuery } = require('../../models/database');
const {
  AI_KINDS,
  generateResponse,
  getRemainingCount,
  requestOutcome,
  setUpAiTestApi,
} = require('./aiTestApi');

const api = setUpAiTestApi();

const MEXICO_CITY = { 'X-Time-Zone': 'America/Mexico_City' };
const OTHER_IP = { 'X-Forwarded-For': '203.0.113.7' };

const generateResponses = async (client, kind, responseCount, headers) => {
  for (let index = 0; index < responseCount; index += 1) {
    await generateResponse(client, kind, {}, headers);
  }
};

const countParallelOutcomes = async (client, kind, requestCount) =>
  countBy(await Promise.all(times(requestCount, () => requestOutcome(client, kind))));

test('generateAiResponse returns 429 for the 31st message without calling the model', async () => {
  const member = await api.signInAsMember();
  await generateResponses(member, 'chat', 30);

  assert.equal(await requestOutcome(member, 'chat'), '429 dailyLimitReached');
  assert.equal(api.dependencies.aiClient.calls.length, 30);
});

test('the three kinds share one quota', async () => {
  const member = await api.signInAsMember();
  const remainingCounts = [];
  for (const kind of AI_KINDS) {
    remainingCounts.push((await generateResponse(member, kind)).remainingMessageCount);
  }

  assert.deepEqual(remainingCounts, [29, 28, 27]);
});

test('a member with 29 messages used gets one answer from 10 parallel requests', async () => {
  const member = await api.signInAsMember();
  await generateResponses(member, 'setlist', 29);

  const outcomeCounts = await countParallelOutcomes(member, 'chat', 10);

  assert.deepEqual(outcomeCounts, { 200: 1, '429 dailyLimitReached': 9 });
  assert.equal((await member.listAll('listChatMessages')).length, 2);
});

test('10 parallel requests are each counted', async () => {
  const member = await api.signInAsMember();

  assert.deepEqual(await countParallelOutcomes(member, 'chat', 10), { 200: 10 });
  assert.equal(await getRemainingCount(member), 20);
});

for (const [instant, expectedCount] of [
  ['2027-01-09T05:59:59Z', 28],
  ['2027-01-09T06:00:00Z', 29],
]) {
  test(`a second message in Mexico City at ${instant} leaves ${expectedCount}`, async () => {
    const member = await api.signInAsMember();
    await generateResponse(member, 'chat', {}, MEXICO_CITY);
    api.setNow(instant);

    const { remainingMessageCount } = await generateResponse(member, 'chat', {}, MEXICO_CITY);

    assert.equal(remainingMessageCount, expectedCount);
  });
}

test('changing X-Time-Zone back and forth does not reset the quota', async () => {
  const member = await api.signInAsMember();
  for (const timeZone of [
    'Europe/Madrid',
    'Pacific/Kiritimati',
    'Etc/GMT+12',
    'Pacific/Kiritimati',
  ]) {
    await generateResponse(member, 'chat', {}, { 'X-Time-Zone': timeZone });
  }

  assert.equal(await getRemainingCount(member), 26);
});

test('deleteChatMessages does not reset the quota', async () => {
  const member = await api.signInAsMember();
  await generateResponse(member, 'chat');
  await member.call('deleteChatMessages');

  assert.equal(await getRemainingCount(member), 29);
});

test('nothing is counted or stored during the model call, so a crash costs no message', async () => {
  const member = await api.signInAsMember();
  let pageDuringCall;
  api.dependencies.aiClient.completeChat = async () => {
    pageDuringCall = await member.call('listChatMessages');
    return '{"text": "Hola"}';
  };

  await generateResponse(member, 'chat');

  assert.deepEqual(pageDuringCall, { items: [], nextCursor: null, remainingMessageCount: 30 });
});

for (const kind of AI_KINDS) {
  test(`a retried ${kind} id returns the stored response without calling the model`, async () => {
    const member = await api.signInAsMember();
    const firstResponse = await generateResponse(member, kind, { id: 'retried' });

    assert.deepEqual(await generateResponse(member, kind, { id: 'retried' }), firstResponse);
    assert.equal(api.dependencies.aiClient.calls.length, 1);
  });
}

test('5 parallel requests with one id are counted and stored once', async () => {
  const member = await api.signInAsMember();
  api.dependencies.aiClient.setDelay(200);

  await Promise.all(times(5, () => generateResponse(member, 'chat', { id: 'retried' })));

  const { items, remainingMessageCount } = await member.call('listChatMessages');
  assert.deepEqual([items.length, remainingMessageCount], [2, 29]);
});

test('generateAiResponse returns 409 for a stored id with a different input', async () => {
  await generateResponse(api.guest, 'setlist', { id: 'reused' });

  assert.equal(
    await requestOutcome(api.guest, 'recommendations', { id: 'reused' }),
    '409 idReused',
  );
});

test('a retry of the request that exhausted the quota returns its response', async () => {
  await generateResponses(api.guest, 'setlist', 9);
  const lastResponse = await generateResponse(api.guest, 'setlist', { id: 'last' });

  assert.deepEqual(await generateResponse(api.guest, 'setlist', { id: 'last' }), lastResponse);
});

test('a guest retry from another IP address is not counted', async () => {
  await generateResponse(api.guest, 'setlist', { id: 'retried' });

  const response = await generateResponse(api.guest, 'setlist', { id: 'retried' }, OTHER_IP);

  assert.equal(response.remainingMessageCount, 10);
});

test('guests get 10 responses a day for each IP address, also in parallel', async () => {
  const outcomeCounts = await countParallelOutcomes(api.guest, 'recommendations', 12);

  assert.deepEqual(outcomeCounts, { 200: 10, '429 dailyLimitReached': 2 });
  assert.equal(await requestOutcome(api.guest, 'setlist', {}, OTHER_IP), '200');
});

test('the cap for all guests refuses a new IP address but not a member', async () => {
  api.dependencies.ipLimits = { guestAiRequestsPerDay: 10, allGuestAiRequestsPerDay: 2 };
  await generateResponses(api.guest, 'setlist', 2);

  assert.equal(await requestOutcome(api.guest, 'setlist', {}, OTHER_IP), '429 dailyLimitReached');
  assert.equal(await requestOutcome(await api.signInAsMember(), 'setlist'), '200');
});

test('a guest quota stores no IP address', async () => {
  await generateResponse(api.guest, 'setlist', {}, OTHER_IP);

  const counters = await readQuery(getCollection('aiQuotas'));

  assert.equal(counters.length, 2);
  assert.doesNotMatch(JSON.stringify(counters), /203\.0\.113\.7/);
});

/** Resolves to the outcomes of `requestCount` guest requests that the model fails. */
const sendFailingRequests = async (requestCount) => {
  api.dependencies.aiClient.setOutput('malformed');
  const outcomes = [];
  for (let index = 0; index < requestCount; index += 1) {
    outcomes.push(await requestOutcome(api.guest, 'setlist'));
  }
  return outcomes;
};

test('the per-minute limit allows 35 failed calls after successful ones', async () => {
  await generateResponses(api.guest, 'setlist', 2);

  const outcomes = await sendFailingRequests(36);

  assert.deepEqual(countBy(outcomes), { '502 aiFailed': 35, '429 rateLimited': 1 });
});

test('the per-minute limit expires after a minute', async () => {
  await sendFailingRequests(35);

  api.setNow('2027-01-08T12:01:00Z');

  assert.deepEqual(await sendFailingRequests(1), ['502 aiFailed']);
});
