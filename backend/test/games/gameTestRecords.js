const { randomUUID } = require('node:crypto');
const times = require('lodash/times');
const { toCreations } = require('../../models/changes');
const { commitBatch } = require('../../models/database');
const { writeTriviaQuestions } = require('../../models/triviaQuestionModel');
const { buildTriviaQuestion } = require('../../services/games/gameRecords');
const { TEST_NOW } = require('../support/testRecords');

const commitQuestionChanges = (changes) =>
  commitBatch((batch) => writeTriviaQuestions(batch, changes));

const createTestQuestions = async (count, fields) => {
  const questions = times(count, (index) =>
    buildTriviaQuestion(
      {
        id: randomUUID(),
        text: `¿${index}?`,
        options: ['A', 'B', 'C', 'D'],
        correctIndex: index % 4,
        difficulty: 'easy',
        ...fields,
      },
      TEST_NOW,
    ),
  );
  await commitQuestionChanges(toCreations(questions));
  return questions;
};

/** Returns a `voteBattle` input on the bands with ids `a` and `b`. */
const buildTestVote = (fields) => ({
  id: randomUUID(),
  bandAId: 'a',
  bandBId: 'b',
  winnerId: 'a',
  ...fields,
});

module.exports = { commitQuestionChanges, createTestQuestions, buildTestVote };
