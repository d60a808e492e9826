const assert = require('node:assert/strict');
const { test } = require('node:test');
const {
  findRepeatedOptionErrors,
  triviaQuestionSchema,
} = require('@estruendo/common/schemas/triviaQuestion');
const { findFieldErrors } = require('@estruendo/common/validation');
const uniqBy = require('lodash/uniqBy');
const questions = require('../../data/triviaQuestions.json');

const getShare = (predicate) => questions.filter(predicate).length / questions.length;

test("every seed question passes the editor's validation", () => {
  for (const question of structuredClone(questions)) {
    const errors =
      findFieldErrors(triviaQuestionSchema, question) ?? findRepeatedOptionErrors(question);
    assert.equal(errors, null, question.id);
  }
});

test('the seed has at least 200 questions, with distinct ids and texts', () => {
  assert.ok(questions.length >= 200);
  assert.equal(uniqBy(uniqBy(questions, 'id'), 'text').length, questions.length);
});

test('at least a third of the seed questions are on rock and metal in Spanish', () => {
  assert.ok(getShare(({ id }) => id.startsWith('es-')) >= 1 / 3);
});

test('each difficulty has at least 30% of the seed questions', () => {
  for (const difficulty of ['easy', 'medium', 'hard']) {
    assert.ok(getShare((question) => question.difficulty === difficulty) >= 0.3, difficulty);
  }
});

test('each option index is correct in at least 23% of the seed questions', () => {
  for (const index of [0, 1, 2, 3]) {
    assert.ok(getShare(({ correctIndex }) => correctIndex === index) >= 0.23, `index ${index}`);
  }
});
