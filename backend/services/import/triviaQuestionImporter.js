const { IMPORT_COLUMNS } = require('@estruendo/common/importColumns');
const { normalizeOption } = require('@estruendo/common/schemas/triviaQuestion');
const { OPTION_LETTERS } = require('@estruendo/common/trivia');
const uniq = require('lodash/uniq');
const { findTriviaQuestionsByText } = require('../../models/triviaQuestionModel');
const { buildTriviaQuestionKey } = require('../../utils/identityKey');
const { triviaQuestionType } = require('../editor/triviaQuestionType');
const { CellError } = require('./CellError');
const { createChoiceParser, parseBoolean, splitCell } = require('./cells');

const OPTION_KEYS = IMPORT_COLUMNS.triviaQuestion.options.replaces;
const OPTION_REFERENCE_PATTERN =
  /^(?:opcion|option|respuesta|answer)? ?\(?(?:([a-d])|([1-4]))[.)]?$/;

const parseDifficulty = createChoiceParser(
  {
    easy: ['fácil', 'baja'],
    medium: ['media', 'medio', 'normal', 'intermedia'],
    hard: ['difícil', 'alta'],
  },
  'unknownDifficulty',
);

/** Returns the index that "b", "2" or "opcion b" refers to, or -1. */
const findReferencedIndex = (answer) => {
  const [, letter, number = 0] = OPTION_REFERENCE_PATTERN.exec(answer) ?? [];
  return letter ? OPTION_LETTERS.indexOf(letter.toUpperCase()) : number - 1;
};

/** Returns the index of the option that `cell` gives by letter, by number from 1, or by text. */
const parseAnswer = (cell, options, language) => {
  const answer = normalizeOption(cell);
  const textIndex = options.map(normalizeOption).indexOf(answer);
  const indexes = uniq([textIndex, findReferencedIndex(answer)]).filter((index) => index !== -1);
  if (indexes.length === 0) {
    throw new CellError('unknownAnswer', "must be A to D, 1 to 4, or an option's text");
  }
  if (indexes.length > 1) {
    const names = indexes.map(
      (index) => IMPORT_COLUMNS.triviaQuestion[OPTION_KEYS[index]][language],
    );
    const message = `is one option's text and another's position; write "${names.join('" or "')}"`;
    throw new CellError('ambiguousAnswer', message, { options: names });
  }
  return indexes[0];
};

const readInput = ({ readCell }, { language }) => {
  const options =
    readCell('options', (cell) => splitCell(cell, /[|\n]/)) ??
    OPTION_KEYS.map((key) => readCell(key) ?? '');
  const readAnswer = (cell) => parseAnswer(cell, options.slice(0, OPTION_KEYS.length), language);
  return {
    text: readCell('text'),
    options,
    correctIndex: readCell('correctIndex', Number) ?? readCell('answer', readAnswer),
    difficulty: readCell('difficulty', parseDifficulty),
    explanation: readCell('explanation'),
    active: readCell('active', parseBoolean),
  };
};

const prepareRecords = async (inputs, { now }) => ({
  results: inputs.map((input) => triviaQuestionType.prepareRecord(input, { now })),
  storedKeys: (await findTriviaQuestionsByText(inputs.map((input) => input.text))).map(
    buildTriviaQuestionKey,
  ),
});

const triviaQuestionImporter = {
  recordType: triviaQuestionType,
  readInput,
  prepareRecords,
  buildKey: buildTriviaQuestionKey,
  describeRecord: ({ text, options, correctIndex }) => ({
    label: text,
    detail: options[correctIndex],
  }),
};

module.exports = { triviaQuestionImporter };
