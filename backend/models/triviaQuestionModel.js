const { buildSearchPrefixes, normalizeSearchText } = require('@estruendo/common/text');
const difference = require('lodash/difference');
const pick = require('lodash/pick');
const { buildShuffleKey } = require('../utils/shuffleKey');
const { writeChanges } = require('./changes');
const { countDocuments, getCollection, readDocumentsById, readWhereIn } = require('./database');
const { readSearchPage } = require('./pagination');
const { readSample } = require('./sampling');

const QUESTION_FIELDS = [
  'text',
  'options',
  'correctIndex',
  'difficulty',
  'explanation',
  'active',
  'updatedAt',
];

const getQuestions = () => getCollection('triviaQuestions');

// A deleted question leaves its correctIndex here, to score the rounds that phones still hold.
const getTombstones = () => getCollection('deletedTriviaQuestions');

const selectQuestions = () => getQuestions().select(...QUESTION_FIELDS);

const getSearchTexts = (question) => [question.text, question.options[question.correctIndex]];

const toQuestion = (document) => pick(document, 'id', QUESTION_FIELDS);

const toStoredFields = (question) => ({
  ...pick(question, QUESTION_FIELDS),
  textKey: normalizeSearchText(question.text),
  shuffleKey: buildShuffleKey(question.id),
  searchPrefixes: buildSearchPrefixes(getSearchTexts(question)),
});

const findTriviaQuestionsById = async (ids, transaction) =>
  (await readDocumentsById(getQuestions(), ids, transaction)).map(toQuestion);

/** Returns every question with one of `texts`, ignoring case, accents and punctuation. */
const findTriviaQuestionsByText = (texts) =>
  readWhereIn(selectQuestions(), 'textKey', texts.map(normalizeSearchText));

/** Returns `{ id, correctIndex }` for each of `ids` that a question has, or had before deletion. */
const findAnswerKeys = async (ids) => {
  const questions = await findTriviaQuestionsById(ids);
  const missingIds = difference(
    ids,
    questions.map((question) => question.id),
  );
  const tombstones = await readDocumentsById(getTombstones(), missingIds);
  return [...questions, ...tombstones].map((document) => pick(document, 'id', 'correctIndex'));
};

/** Counts the active questions, stopping at the optional `maxCount`. */
const countActiveTriviaQuestions = (maxCount) => {
  const query = getQuestions().where('active', '==', true);
  return countDocuments(maxCount ? query.limit(maxCount) : query);
};

const sampleActiveTriviaQuestions = (sampleSize) =>
  readSample(selectQuestions().where('active', '==', true), sampleSize);

/** Lists active and inactive questions, the last saved first. */
const listTriviaQuestions = ({ searchText, cursor }) =>
  readSearchPage(selectQuestions(), {
    sortFields: ['updatedAt'],
    direction: 'desc',
    cursor,
    searchText,
    getSearchTexts,
  });

const writeTriviaQuestions = (writer, changes) => {
  writeChanges(writer, getQuestions(), changes, toStoredFields);
  for (const { before } of changes.filter(({ after }) => !after)) {
    writer.set(getTombstones().doc(before.id), { correctIndex: before.correctIndex });
  }
};

module.exports = {
  findTriviaQuestionsById,
  findTriviaQuestionsByText,
  findAnswerKeys,
  countActiveTriviaQuestions,
  sampleActiveTriviaQuestions,
  listTriviaQuestions,
  writeTriviaQuestions,
};
