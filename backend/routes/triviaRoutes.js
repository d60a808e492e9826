const { buildObjectSchema, idSchema, instantSchema } = require('@estruendo/common/schemas/fields');
const {
  ROUND_QUESTION_COUNT,
  TIMEOUT_ANSWER,
  TRIVIA_MODES,
  TRIVIA_OPTION_COUNT,
} = require('@estruendo/common/trivia');
const { getTriviaQuestions, submitTriviaRound } = require('../controllers/triviaController');

const getTriviaQuestionsSchema = buildObjectSchema({
  mode: { type: 'string', enum: TRIVIA_MODES, default: 'random' },
});

const roundArraySchema = {
  type: 'array',
  minItems: ROUND_QUESTION_COUNT,
  maxItems: ROUND_QUESTION_COUNT,
};

const submitTriviaRoundSchema = buildObjectSchema(
  {
    id: idSchema,
    questionIds: { ...roundArraySchema, uniqueItems: true, items: idSchema },
    answers: {
      ...roundArraySchema,
      items: { type: 'integer', minimum: TIMEOUT_ANSWER, maximum: TRIVIA_OPTION_COUNT - 1 },
    },
    finishedAt: instantSchema,
  },
  ['id', 'questionIds', 'answers', 'finishedAt'],
);

module.exports = [
  {
    name: 'getTriviaQuestions',
    access: 'guest',
    schema: getTriviaQuestionsSchema,
    controller: getTriviaQuestions,
  },
  {
    name: 'submitTriviaRound',
    access: 'member',
    schema: submitTriviaRoundSchema,
    readOnlyFields: [
      'userId',
      'score',
      'date',
      'bestTriviaScore',
      'triviaStreak',
      'lastTriviaDate',
      'newAchievements',
    ],
    controller: submitTriviaRound,
  },
];
