const assert = require('node:assert/strict');
const { test } = require('node:test');
const { LANGUAGES } = require('@estruendo/common/languages');
const { PERSONALITY_TESTS, calculateResultKey } = require('@estruendo/common/personalityTests');
const countBy = require('lodash/countBy');
const times = require('lodash/times');

const ALL_ANSWER_SETS = times(4 ** 8, (number) =>
  [...number.toString(4).padStart(8, '0')].map(Number),
);

for (const [testType, { questions, resultKeys }] of Object.entries(PERSONALITY_TESTS)) {
  test(`${testType} has 8 questions of 4 options and 8 results`, () => {
    assert.deepEqual(
      questions.map((question) => question.options.length),
      Array(8).fill(4),
    );
    assert.equal(new Set(resultKeys).size, 8);
  });

  test(`each ${testType} result wins between 10% and 16% of all answer sets`, () => {
    const counts = countBy(ALL_ANSWER_SETS, (answers) => calculateResultKey(testType, answers));

    for (const resultKey of resultKeys) {
      const share = counts[resultKey] / ALL_ANSWER_SETS.length;
      assert.ok(share > 0.1 && share < 0.16, `${resultKey} has a share of ${share}`);
    }
  });

  for (const language of LANGUAGES) {
    test(`the ${language} texts cover each question, option and result of ${testType}`, () => {
      const texts = require(`../../../frontend/locales/${language}/personality.json`)[testType];

      assert.deepEqual(
        Object.entries(texts.questions).map(([id, { options }]) => [id, options.length]),
        questions.map(({ id }) => [id, 4]),
      );
      assert.deepEqual(Object.keys(texts.results), resultKeys);
    });
  }
}

test('calculateResultKey gives a tie of acdc, blackSabbath and molotov to acdc', () => {
  assert.equal(calculateResultKey('whichBand', [0, 0, 0, 0, 0, 0, 0, 0]), 'acdc');
});

test('calculateResultKey gives a tie of punk and grunge to punk', () => {
  assert.equal(calculateResultKey('style', [0, 0, 0, 0, 0, 0, 1, 1]), 'punk');
});
