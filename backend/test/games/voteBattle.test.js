const assert = require('node:assert/strict');
const { beforeEach, test } = require('node:test');
const countBy = require('lodash/countBy');
const times = require('lodash/times');
const { getUserCollection } = require('../../models/database');
const { setUpTestApi } = require('../support/testApi');
const { createTestBands } = require('../support/testRecords');
const { buildTestVote } = require('./gameTestRecords');

const api = setUpTestApi();
const REVERSED_PAIR = { bandAId: 'b', bandBId: 'a' };
let member;

beforeEach(async () => {
  member = await api.signInAsMember();
  await createTestBands([{ id: 'a' }, { id: 'b' }, { id: 'punk', genres: ['punk'] }]);
});

const sendVote = (fields, headers) => member.request('voteBattle', buildTestVote(fields), headers);

/** Resolves to the stored vote counts of bands `a` and `b`. */
const getVoteCounts = async () => {
  const { voteCountA, voteCountB } = await api.guest.call('getBattle', { bandId: 'a' });
  return [voteCountA, voteCountB];
};

test("voteBattle returns the counts in the caller's order of the pair", async () => {
  const otherMember = await api.signInAsMember();
  await otherMember.call('voteBattle', buildTestVote({ winnerId: 'a' }));

  const { body } = await sendVote({ ...REVERSED_PAIR, winnerId: 'a' });

  assert.deepEqual([body.voteCountA, body.voteCountB], [0, 2]);
});

test('voteBattle grants battleVoter for the first vote only', async () => {
  const firstVote = await sendVote();
  api.setNow('2027-01-09T12:00:00Z');
  const secondVote = await sendVote();

  assert.equal(firstVote.body.newAchievements[0].kind, 'battleVoter');
  assert.deepEqual(secondVote.body.newAchievements, []);
});

test('voteBattle returns 409 for a second vote on the same pair and date', async () => {
  await sendVote();

  const { status, body } = await sendVote({ ...REVERSED_PAIR, winnerId: 'b' });

  assert.deepEqual([status, body.error.code], [409, 'alreadyVotedToday']);
  assert.deepEqual(await getVoteCounts(), [1, 0]);
});

test('voteBattle accepts the pair again at midnight in Mexico City, not at midnight UTC', async () => {
  const statuses = [];
  for (const localTime of ['2027-01-08T12:00', '2027-01-08T18:01', '2027-01-09T00:00']) {
    api.setNow(`${localTime}:00-06:00`);
    statuses.push((await sendVote({}, { 'X-Time-Zone': 'America/Mexico_City' })).status);
  }

  assert.deepEqual(statuses, [200, 409, 200]);
  assert.deepEqual(await getVoteCounts(), [2, 0]);
});

test('voteBattle accepts a retry on a later date without counting it', async () => {
  await sendVote({ id: 'vote' });
  api.setNow('2027-01-10T12:00:00Z');

  const { status, body } = await sendVote({ id: 'vote' });

  assert.deepEqual([status, body.voteCountA], [200, 1]);
});

test('10 simultaneous retries of a vote all succeed and count once', async () => {
  const responses = await Promise.all(times(10, () => sendVote({ id: 'vote' })));

  assert.deepEqual(countBy(responses, 'status'), { 200: 10 });
  assert.deepEqual(await getVoteCounts(), [1, 0]);
});

test('10 simultaneous votes of one member, in either order of the pair, count once', async () => {
  const responses = await Promise.all(
    times(10, (index) => sendVote(index % 2 === 0 ? REVERSED_PAIR : {})),
  );

  assert.deepEqual(countBy(responses, 'status'), { 200: 1, 409: 9 });
  assert.deepEqual(await getVoteCounts(), [1, 0]);
});

test('simultaneous votes of 50 members count exactly 50', async () => {
  const members = await Promise.all(times(50, () => api.signInAsMember()));

  await Promise.all(
    members.map((voter, index) =>
      voter.call('voteBattle', buildTestVote({ winnerId: index < 30 ? 'a' : 'b' })),
    ),
  );

  assert.deepEqual(await getVoteCounts(), [30, 20]);
});

const INVALID_VOTES = [
  ['a band against itself', { bandBId: 'a' }, 400],
  ['a winner outside the pair', { winnerId: 'punk' }, 400],
  ['bands without a shared genre', { bandBId: 'punk' }, 400],
  ['an unknown band', { bandBId: 'unknown' }, 404],
];

for (const [description, fields, expectedStatus] of INVALID_VOTES) {
  test(`voteBattle returns ${expectedStatus} for ${description}`, async () => {
    assert.equal((await sendVote(fields)).status, expectedStatus);
  });
}

test('voteBattle returns 401 for a guest', async () => {
  assert.equal((await api.guest.request('voteBattle', buildTestVote())).status, 401);
});

test('voteBattle returns 409 for vote 501 of a date', async () => {
  const pairIds = times(500, (index) => `a:b${index}`);
  await getUserCollection(member.user.id, 'battleDays').doc('2027-01-08').set({ pairIds });

  const { status, body } = await sendVote();

  assert.deepEqual([status, body.error.code], [409, 'voteLimitReached']);
});
