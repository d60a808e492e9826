const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { beforeEach, test } = require('node:test');
const times = require('lodash/times');
const { commitBatch, getUserCollection, readQuery } = require('../../models/database');
const { findTriviaStats, writeTriviaStats } = require('../../models/triviaStatsModel');
const { setUpTestApi } = require('../support/testApi');
const { commitQuestionChanges, createTestQuestions } = require('./gameTestRecords');

const api = setUpTestApi();
let member;
let questions;

beforeEach(async () => {
  member = await api.signInAsMember();
  questions = await createTestQuestions(10);
});

const buildPerfectRound = (fields, roundQuestions = questions) => ({
  id: randomUUID(),
  questionIds: roundQuestions.map((question) => question.id),
  answers: roundQuestions.map((question) => question.correctIndex),
  finishedAt: '2027-01-08T11:00:00Z',
  ...fields,
});

const buildTimedOutRound = (fields) =>
  buildPerfectRound({ answers: Array(10).fill(-1), ...fields });
const submitRound = (round, headers) => member.call('submitTriviaRound', round, headers);
const getKinds = (achievements) => achievements.map((achievement) => achievement.kind);

const listStoredRoundIds = async () =>
  (await readQuery(getUserCollection(member.user.id, 'triviaRounds'))).map((round) => round.id);

/** Submits a round without a correct answer for each instant, in order. */
const submitRoundsAt = async (instants) => {
  const rounds = [];
  for (const finishedAt of instants) {
    rounds.push(await submitRound(buildTimedOutRound({ finishedAt })));
  }
  return rounds;
};

test('submitTriviaRound scores 10 correct answers and grants triviaPerfect', async () => {
  const round = await submitRound(buildPerfectRound());

  assert.equal(round.score, 10);
  assert.deepEqual(round.newAchievements, [
    {
      id: 'triviaPerfect',
      userId: member.user.id,
      kind: 'triviaPerfect',
      earnedAt: '2027-01-08T12:00:00.000Z',
    },
  ]);
});

test('getProfile keeps the best score and triviaPerfect after a worse round', async () => {
  await submitRound(buildPerfectRound());
  await submitRound(buildTimedOutRound());

  const profile = await member.call('getProfile');

  assert.equal(profile.bestTriviaScore, 10);
  assert.deepEqual(getKinds(profile.achievements), ['triviaPerfect']);
});

test('submitTriviaRound does not grant triviaPerfect a second time', async () => {
  await submitRound(buildPerfectRound());

  assert.deepEqual((await submitRound(buildPerfectRound())).newAchievements, []);
});

test('submitTriviaRound counts a timeout as a wrong answer', async () => {
  const answers = [-1, 0, 2, 3, 0, 1, 2, 3, 0, 1];

  assert.equal((await submitRound(buildPerfectRound({ answers }))).score, 8);
});

test('submitTriviaRound ignores a score in the input', async () => {
  const round = await submitRound(buildTimedOutRound({ score: 10 }));

  assert.equal(round.score, 0);
  assert.deepEqual(round.newAchievements, []);
});

test('submitTriviaRound accepts a round as it was returned', async () => {
  const round = await submitRound(buildTimedOutRound());

  assert.deepEqual(await submitRound(round), round);
});

const INVALID_ROUNDS = [
  ['a repeated question id', (ids) => ({ questionIds: ids.with(9, ids[0]) }), 'questionIds'],
  [
    'an id that no question ever had',
    (ids) => ({ questionIds: ids.with(3, 'x') }),
    'questionIds.3',
  ],
  ['9 question ids', (ids) => ({ questionIds: ids.slice(1) }), 'questionIds'],
  ['9 answers', () => ({ answers: Array(9).fill(0) }), 'answers'],
  ['an answer of 4', () => ({ answers: Array(10).fill(0).with(2, 4) }), 'answers.2'],
  ['a finishedAt without a time', () => ({ finishedAt: '2027-01-08' }), 'finishedAt'],
];

for (const [description, buildFields, expectedField] of INVALID_ROUNDS) {
  test(`submitTriviaRound returns 400 for ${description}`, async () => {
    const round = buildPerfectRound(buildFields(questions.map((question) => question.id)));

    const { status, body } = await member.request('submitTriviaRound', round);

    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.error.fieldErrors), [expectedField]);
    assert.deepEqual(await listStoredRoundIds(), []);
  });
}

test('submitTriviaRound returns 401 for a guest', async () => {
  assert.equal((await api.guest.request('submitTriviaRound', buildPerfectRound())).status, 401);
});

test('submitTriviaRound stores one round and one achievement for simultaneous retries', async () => {
  const rounds = await Promise.all(times(3, () => submitRound(buildPerfectRound({ id: 'round' }))));

  assert.deepEqual(await listStoredRoundIds(), ['round']);
  assert.deepEqual(getKinds(rounds.flatMap((round) => round.newAchievements)), ['triviaPerfect']);
});

test('submitTriviaRound keeps the stored round when its id returns with other answers', async () => {
  await submitRound(buildTimedOutRound({ id: 'round' }));

  assert.equal((await submitRound(buildPerfectRound({ id: 'round' }))).score, 0);
});

test('submitTriviaRound scores questions deleted or deactivated since the round', async () => {
  await commitQuestionChanges([
    { before: questions[1], after: null },
    { before: questions[2], after: { ...questions[2], active: false } },
  ]);

  assert.equal((await submitRound(buildPerfectRound())).score, 10);
});

test('submitTriviaRound scores a daily set as served, also when it ends after midnight', async () => {
  const dailySet = await member.call('getTriviaQuestions', { mode: 'daily' });
  await commitQuestionChanges([
    { before: questions[0], after: { ...questions[0], correctIndex: 3 } },
  ]);
  const finishedAt = '2027-01-09T00:01:00+01:00';
  api.setNow(finishedAt);

  const round = await submitRound(buildPerfectRound({ finishedAt }, dailySet.questions));

  assert.equal(round.score, 10);
});

test('a round that ends at 23:58 in Bogotá and is sent the next day counts for its date', async () => {
  api.setNow('2027-02-11T15:00:00Z');
  const input = buildPerfectRound({ finishedAt: '2027-02-11T04:58:00Z' });

  const round = await submitRound(input, { 'X-Time-Zone': 'America/Bogota' });

  assert.equal(round.date, '2027-02-10');
});

test('a future finishedAt counts as now', async () => {
  const [round] = await submitRoundsAt(['2027-06-01T10:00:00Z']);

  assert.deepEqual([round.finishedAt, round.date], ['2027-01-08T12:00:00.000Z', '2027-01-08']);
});

test('a finishedAt in the year 0 leaves the current streak unchanged', async () => {
  const rounds = await submitRoundsAt(['2027-01-08T10:00:00Z', '0000-01-01T00:00:00+14:00']);

  assert.deepEqual([rounds[1].triviaStreak, rounds[1].lastTriviaDate], [1, '2027-01-08']);
});

test('the round that completes five consecutive dates grants triviaStreak5, in any order', async () => {
  const rounds = await submitRoundsAt([8, 4, 7, 5, 6].map((day) => `2027-01-0${day}T10:00:00Z`));

  assert.deepEqual(
    rounds.map((round) => round.triviaStreak),
    [1, 1, 2, 2, 5],
  );
  assert.deepEqual(
    rounds.map((round) => getKinds(round.newAchievements)),
    [[], [], [], [], ['triviaStreak5']],
  );
});

const CLOCK_CHANGE_INSTANTS = {
  spring: [
    '2027-03-26T23:59:00+01:00',
    '2027-03-27T23:59:00+01:00',
    '2027-03-28T00:01:00+01:00',
    '2027-03-29T00:01:00+02:00',
    '2027-03-30T23:59:00+02:00',
  ],
  autumn: [
    '2027-10-29T23:59:00+02:00',
    '2027-10-30T00:01:00+02:00',
    '2027-10-31T23:59:00+01:00',
    '2027-11-01T00:01:00+01:00',
    '2027-11-02T00:01:00+01:00',
  ],
};

for (const [season, instants] of Object.entries(CLOCK_CHANGE_INSTANTS)) {
  test(`a streak continues across the ${season} clock change in Madrid`, async () => {
    api.setNow(instants.at(-1));

    assert.equal((await submitRoundsAt(instants)).at(-1).triviaStreak, 5);
  });
}

test('a missed date resets triviaStreak and keeps triviaStreak5', async () => {
  await submitRoundsAt([4, 5, 6, 7, 8].map((day) => `2027-01-0${day}T10:00:00Z`));
  api.setNow('2027-01-10T00:00:00+01:00');

  const profile = await member.call('getProfile');

  assert.equal(profile.triviaStreak, 0);
  assert.deepEqual(getKinds(profile.achievements), ['triviaStreak5']);
});

test('round 1,001 replaces the oldest stored round and keeps the best score', async () => {
  await submitRound(buildPerfectRound({ id: 'oldest', finishedAt: '2027-01-01T10:00:00Z' }));
  const stats = { ...(await findTriviaStats(member.user.id)), roundCount: 999 };
  await commitBatch((batch) => writeTriviaStats(batch, member.user.id, stats));
  await submitRound(buildTimedOutRound({ id: 'round-1000' }));

  const round = await submitRound(buildTimedOutRound({ id: 'round-1001' }));

  assert.deepEqual(await listStoredRoundIds(), ['round-1000', 'round-1001']);
  assert.equal(round.bestTriviaScore, 10);
});
