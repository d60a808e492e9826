const assert = require('node:assert/strict');
const { test } = require('node:test');
const intersection = require('lodash/intersection');
const sortBy = require('lodash/sortBy');
const times = require('lodash/times');
const { drawQuestions } = require('../../services/games/triviaQuestions');
const { buildShuffleKey } = require('../../utils/shuffleKey');
const { setUpTestApi } = require('../support/testApi');
const { countReads } = require('../support/testDatabase');
const { commitQuestionChanges, createTestQuestions } = require('./gameTestRecords');

const api = setUpTestApi();

const getRound = (mode, headers) => api.guest.call('getTriviaQuestions', { mode }, headers);
const getIds = (questions) => questions.map((question) => question.id);
const getRoundIds = async (mode) => getIds((await getRound(mode)).questions);

for (const mode of ['daily', 'random']) {
  test(`getTriviaQuestions returns no ${mode} questions when only 9 are active`, async () => {
    await createTestQuestions(9);
    await createTestQuestions(5, { active: false });

    assert.deepEqual(await getRound(mode), { questions: [] });
  });

  test(`getTriviaQuestions returns each of 10 active questions once in a ${mode} round`, async () => {
    const questions = await createTestQuestions(10);
    await createTestQuestions(5, { active: false });

    assert.deepEqual((await getRoundIds(mode)).sort(), getIds(questions).sort());
  });
}

test('getTriviaQuestions returns whole questions, from easy to hard', async () => {
  const [hardQuestion] = await createTestQuestions(1, {
    difficulty: 'hard',
    explanation: 'Porque sí.',
  });
  await createTestQuestions(8, { difficulty: 'medium' });
  const [easyQuestion] = await createTestQuestions(1, { difficulty: 'easy' });

  const { questions } = await getRound('random');

  assert.deepEqual([questions[0], questions[9]], [easyQuestion, hardQuestion]);
});

test('getTriviaQuestions returns 400 for an unknown mode', async () => {
  assert.equal((await api.guest.request('getTriviaQuestions', { mode: 'weekly' })).status, 400);
});

test('random rounds are not limited to the 20 consecutive runs of 20 questions', async () => {
  await createTestQuestions(20);

  const rounds = await Promise.all(times(40, () => getRoundIds('random')));

  assert.ok(new Set(rounds.map((ids) => ids.sort().join())).size > 20);
});

test('10 simultaneous first requests get the same daily set', async () => {
  await createTestQuestions(60);

  const rounds = await Promise.all(times(10, () => getRoundIds('daily')));

  assert.equal(new Set(rounds.map(String)).size, 1);
});

test('the daily set is unchanged after questions are added, edited and deleted', async () => {
  await createTestQuestions(12);
  const expectedRound = await getRound('daily');
  const [first, second, third] = expectedRound.questions;

  await createTestQuestions(40);
  await commitQuestionChanges([
    { before: first, after: null },
    { before: second, after: { ...second, text: '¿Otra?' } },
    { before: third, after: { ...third, active: false } },
  ]);

  assert.deepEqual(await getRound('daily'), expectedRound);
});

test('the daily set is withheld once fewer than 10 questions are active', async () => {
  const [question] = await createTestQuestions(10);
  await getRound('daily');

  await commitQuestionChanges([{ before: question, after: { ...question, active: false } }]);

  assert.deepEqual(await getRound('daily'), { questions: [] });
});

test('the daily set becomes available on the date when the tenth question is added', async () => {
  await createTestQuestions(9);
  await getRound('daily');

  await createTestQuestions(1);

  assert.equal((await getRoundIds('daily')).length, 10);
});

test('Mexico City gets the set of its own date after midnight in Madrid', async () => {
  await createTestQuestions(60);
  const expectedRound = await getRound('daily');

  api.setNow('2027-01-09T01:00:00Z');

  assert.equal((await getRound('daily')).date, '2027-01-09');
  assert.deepEqual(
    await getRound('daily', { 'X-Time-Zone': 'America/Mexico_City' }),
    expectedRound,
  );
});

test('drawQuestions prefers the questions that are not in recentIds', async () => {
  const questions = await createTestQuestions(400);
  const recentIds = getIds(sortBy(questions, ({ id }) => buildShuffleKey(id))).filter(
    (_, index) => index % 10 === 0,
  );

  const rounds = await Promise.all(times(5, () => drawQuestions(recentIds)));

  assert.deepEqual(intersection(getIds(rounds.flat()), recentIds), []);
});

test('getTriviaQuestions makes a bounded number of reads with 5,000 questions', async () => {
  await Promise.all(times(10, () => createTestQuestions(500)));

  const readCounts = {
    random: await countReads(() => getRound('random')),
    firstDaily: await countReads(() => getRound('daily')),
    laterDaily: await countReads(() => getRound('daily')),
  };

  assert.deepEqual(readCounts, { random: 40, firstDaily: 48, laterDaily: 1 });
});
