const assert = require('node:assert/strict');
const { test } = require('node:test');
const { createTestBands } = require('../support/testRecords');
const { generateResponse, requestOutcome, setUpAiTestApi } = require('./aiTestApi');

const api = setUpAiTestApi();

const setRecommendedNames = (names, reason = 'Riffs enormes.') =>
  api.dependencies.aiClient.setOutput({ recommendations: names.map((name) => ({ name, reason })) });

const getRecommendations = async () =>
  (await generateResponse(api.guest, 'recommendations')).recommendations;

test('a recommendation has a band only if exactly one catalogue band has its name', async () => {
  await createTestBands([
    { id: 'anima', name: 'Ánima' },
    { name: 'Fragua Muda', country: 'ES' },
    { name: 'Fragua Muda', country: 'CL' },
  ]);
  setRecommendedNames(['anima', 'Fragua Muda', 'C', 'D', 'E']);

  const links = (await getRecommendations()).map(({ name, band }) => [name, band && band.id]);

  assert.deepEqual(links, [
    ['Ánima', 'anima'],
    ['Fragua Muda', null],
    ['C', null],
    ['D', null],
    ['E', null],
  ]);
});

test('the recommender returns the first 5 bands that are neither liked nor repeated', async () => {
  setRecommendedNames(['yunque negro', 'A', 'a', 'B', 'C', 'D', 'E', 'F']);

  assert.deepEqual(
    (await getRecommendations()).map(({ name }) => name),
    ['A', 'B', 'C', 'D', 'E'],
  );
});

test('a reason is joined into one line', async () => {
  setRecommendedNames(['A', 'B', 'C', 'D', 'E'], ' Riffs\n enormes. ');

  assert.equal((await getRecommendations())[0].reason, 'Riffs enormes.');
});

for (const [title, names, reason] of [
  ['4 bands', ['A', 'B', 'C', 'D']],
  ['5 bands with a liked one', ['A', 'B', 'C', 'D', 'Yunque Negro']],
  ['5 bands with a repeat', ['A', 'B', 'C', 'D', 'á']],
  ['a blank reason', ['A', 'B', 'C', 'D', 'E'], ' '],
]) {
  test(`the recommender returns 502 for ${title}`, async () => {
    setRecommendedNames(names, reason);

    assert.equal(await requestOutcome(api.guest, 'recommendations'), '502 aiFailed');
  });
}

test('the liked bands and the mood reach the model in the user message', async () => {
  await getRecommendations();

  const { likedBands, mood } = JSON.parse(api.dependencies.aiClient.calls[0][1].content);

  assert.deepEqual([likedBands[0].name, mood], ['Yunque Negro', 'dark']);
});
