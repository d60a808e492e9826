const assert = require('node:assert/strict');
const { beforeEach, test } = require('node:test');
const times = require('lodash/times');
const { setTestResult } = require('../../models/testResultModel');
const { setUpTestApi } = require('../support/testApi');

const api = setUpTestApi();
const QUEEN_INPUT = { id: 'result', testType: 'whichBand', answers: [3, 1, 2, 1, 0, 3, 1, 2] };
let member;

beforeEach(async () => {
  member = await api.signInAsMember();
});

const sendResult = (fields) => member.request('saveTestResult', { ...QUEEN_INPUT, ...fields });
const listResultIds = async (client) =>
  (await client.listAll('listTestResults')).map((result) => result.id);

test('saveTestResult derives resultKey and ignores the one in the input', async () => {
  const { body } = await sendResult({ resultKey: 'acdc' });

  assert.deepEqual(body, {
    ...QUEEN_INPUT,
    userId: member.user.id,
    resultKey: 'queen',
    createdAt: '2027-01-08T12:00:00.000Z',
  });
});

test('saveTestResult leaves one unchanged result after a later retry', async () => {
  const { body: expectedResult } = await sendResult();
  api.setNow('2027-01-09T12:00:00Z');

  await member.call('saveTestResult', QUEEN_INPUT);

  assert.deepEqual(await member.listAll('listTestResults'), [expectedResult]);
});

test('listTestResults returns the newest createdAt first', async () => {
  await sendResult({ id: 'today' });
  await sendResult({ id: 'yesterday', createdAt: '2027-01-07T12:00:00Z' });

  assert.deepEqual(await listResultIds(member), ['today', 'yesterday']);
});

test('deleteTestResult removes the result and is safe to repeat', async () => {
  await member.call('saveTestResult', QUEEN_INPUT);

  await member.call('deleteTestResult', { id: 'result' });
  await member.call('deleteTestResult', { id: 'result' });

  assert.deepEqual(await listResultIds(member), []);
});

test("a member can neither list nor delete another member's result", async () => {
  await sendResult();
  const otherMember = await api.signInAsMember();

  assert.deepEqual(await listResultIds(otherMember), []);
  await otherMember.call('deleteTestResult', { id: 'result' });
  assert.deepEqual(await listResultIds(member), ['result']);
});

const INVALID_RESULTS = [
  ['an unknown testType', { testType: 'horoscope' }, 'testType'],
  ['7 answers', { answers: [0, 0, 0, 0, 0, 0, 0] }, 'answers'],
  ['an answer of 4', { answers: [0, 0, 0, 0, 0, 0, 0, 4] }, 'answers.7'],
];

for (const [description, fields, expectedField] of INVALID_RESULTS) {
  test(`saveTestResult returns 400 for ${description}`, async () => {
    const { status, body } = await sendResult(fields);

    assert.deepEqual([status, Object.keys(body.error.fieldErrors)], [400, [expectedField]]);
  });
}

test('saveTestResult returns 401 for a guest', async () => {
  assert.equal((await api.guest.request('saveTestResult', QUEEN_INPUT)).status, 401);
});

test('with 100 stored results, saveTestResult refuses a new one and accepts a retry', async () => {
  const { body: result } = await sendResult();
  await Promise.all(times(99, (index) => setTestResult({ ...result, id: `copy-${index}` })));

  const { status, body } = await sendResult({ id: 'new' });

  assert.deepEqual([status, body.error.code], [409, 'testResultLimitReached']);
  assert.equal((await sendResult()).status, 200);
});
