const {
  findRepeatedOptionErrors,
  triviaQuestionSchema,
} = require('@estruendo/common/schemas/triviaQuestion');
const {
  findTriviaQuestionsById,
  writeTriviaQuestions,
} = require('../../models/triviaQuestionModel');
const { buildTriviaQuestion } = require('../games/gameRecords');

const prepareTriviaQuestion = (input, { now }) => {
  const fieldErrors = findRepeatedOptionErrors(input);
  return fieldErrors ? { fieldErrors } : { record: buildTriviaQuestion(input, now) };
};

const triviaQuestionType = {
  name: 'TriviaQuestion',
  schema: triviaQuestionSchema,
  derivedFields: [],
  findById: findTriviaQuestionsById,
  write: writeTriviaQuestions,
  prepareRecord: prepareTriviaQuestion,
};

module.exports = { triviaQuestionType };
