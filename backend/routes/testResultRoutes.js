const {
  TEST_OPTION_COUNT,
  TEST_QUESTION_COUNT,
  TEST_TYPES,
} = require('@estruendo/common/personalityTests');
const {
  buildObjectSchema,
  idInputSchema,
  idSchema,
  instantSchema,
  pageInputSchema,
} = require('@estruendo/common/schemas/fields');
const {
  deleteTestResult,
  listTestResults,
  saveTestResult,
} = require('../controllers/testResultController');

const saveTestResultSchema = buildObjectSchema(
  {
    id: idSchema,
    testType: { type: 'string', enum: TEST_TYPES },
    answers: {
      type: 'array',
      minItems: TEST_QUESTION_COUNT,
      maxItems: TEST_QUESTION_COUNT,
      items: { type: 'integer', minimum: 0, maximum: TEST_OPTION_COUNT - 1 },
    },
    createdAt: instantSchema,
  },
  ['id', 'testType', 'answers'],
);

module.exports = [
  {
    name: 'saveTestResult',
    access: 'member',
    schema: saveTestResultSchema,
    readOnlyFields: ['userId', 'resultKey'],
    controller: saveTestResult,
  },
  {
    name: 'listTestResults',
    access: 'member',
    schema: pageInputSchema,
    controller: listTestResults,
  },
  {
    name: 'deleteTestResult',
    access: 'member',
    schema: idInputSchema,
    controller: deleteTestResult,
  },
];
