const deburr = require('lodash/deburr');
const { TRIVIA_DIFFICULTIES, TRIVIA_OPTION_COUNT } = require('../trivia');
const {
  allowNull,
  buildObjectSchema,
  buildTextSchema,
  idSchema,
  instantSchema,
} = require('./fields');

const MAX_QUESTION_LENGTH = 140;
const MAX_OPTION_LENGTH = 60;
const MAX_EXPLANATION_LENGTH = 280;

const triviaQuestionSchema = buildObjectSchema(
  {
    id: idSchema,
    text: buildTextSchema(1, MAX_QUESTION_LENGTH),
    options: {
      type: 'array',
      minItems: TRIVIA_OPTION_COUNT,
      maxItems: TRIVIA_OPTION_COUNT,
      items: buildTextSchema(1, MAX_OPTION_LENGTH),
    },
    correctIndex: { type: 'integer', minimum: 0, maximum: TRIVIA_OPTION_COUNT - 1 },
    difficulty: { type: 'string', enum: TRIVIA_DIFFICULTIES },
    explanation: allowNull(buildTextSchema(0, MAX_EXPLANATION_LENGTH)),
    active: { type: 'boolean', default: true },
    updatedAt: allowNull(instantSchema),
  },
  ['id', 'text', 'options', 'correctIndex', 'difficulty'],
);

// Unlike normalizeSearchText, this keeps punctuation: "1,5" and "15" are different options.
const normalizeOption = (option) => deburr(option).trim().toLowerCase().replace(/\s+/g, ' ');

/**
 * Checks the rule that JSON Schema cannot state. Returns a field error for each option that repeats
 * an earlier one, ignoring case and accents, or null.
 */
const findRepeatedOptionErrors = ({ options }) => {
  const error = { code: 'repeated', message: 'must differ from the other options' };
  const entries = options
    .map(normalizeOption)
    .flatMap((key, index, keys) =>
      keys.indexOf(key) < index ? [[`options.${index}`, error]] : [],
    );
  return entries.length > 0 ? Object.fromEntries(entries) : null;
};

module.exports = {
  MAX_QUESTION_LENGTH,
  MAX_OPTION_LENGTH,
  MAX_EXPLANATION_LENGTH,
  triviaQuestionSchema,
  normalizeOption,
  findRepeatedOptionErrors,
};
