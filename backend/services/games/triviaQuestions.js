const { ROUND_QUESTION_COUNT, TRIVIA_DIFFICULTIES } = require('@estruendo/common/trivia');
const isEqual = require('lodash/isEqual');
const map = require('lodash/map');
const shuffle = require('lodash/shuffle');
const sortBy = require('lodash/sortBy');
const times = require('lodash/times');
const uniqBy = require('lodash/uniqBy');
const { DateTime } = require('luxon');
const { createDailySet, findDailySets } = require('../../models/dailyTriviaModel');
const {
  countActiveTriviaQuestions,
  findAnswerKeys,
  sampleActiveTriviaQuestions,
} = require('../../models/triviaQuestionModel');
const { createFieldError } = require('../../utils/ApiError');

// One sample always holds the same neighbouring questions, so a round is drawn from several.
const SAMPLE_COUNT = 4;
const RECENT_DAILY_SET_COUNT = 7;

const getPrecedingDates = (date, count) =>
  times(count, (index) =>
    DateTime.fromISO(date, { zone: 'utc' })
      .minus({ days: index + 1 })
      .toISODate(),
  );

/** Returns a round from easy to hard, or [] without enough questions. `recentIds` are drawn last. */
const drawQuestions = async (recentIds = []) => {
  const samples = await Promise.all(
    times(SAMPLE_COUNT, () => sampleActiveTriviaQuestions(ROUND_QUESTION_COUNT)),
  );
  const candidates = shuffle(uniqBy(samples.flat(), 'id'));
  if (candidates.length < ROUND_QUESTION_COUNT) {
    return [];
  }
  const questions = sortBy(candidates, ({ id }) => recentIds.includes(id)).slice(
    0,
    ROUND_QUESTION_COUNT,
  );
  return sortBy(questions, ({ difficulty }) => TRIVIA_DIFFICULTIES.indexOf(difficulty));
};

const drawDailySet = async (date) => {
  const recentSets = await findDailySets(getPrecedingDates(date, RECENT_DAILY_SET_COUNT));
  const questions = await drawQuestions(map(recentSets.flat(), 'id'));
  if (questions.length === 0 || (await createDailySet(date, questions))) {
    return questions;
  }
  // A concurrent request stored its set first.
  return (await findDailySets([date]))[0];
};

/** Returns the set of `date`, which its first request draws, or [] without enough questions. */
const getDailyQuestions = async (date) => {
  const [activeCount, [storedSet]] = await Promise.all([
    countActiveTriviaQuestions(ROUND_QUESTION_COUNT),
    findDailySets([date]),
  ]);
  if (activeCount < ROUND_QUESTION_COUNT) {
    return [];
  }
  return storedSet ?? drawDailySet(date);
};

/**
 * Returns an object with `correctIndex` for each of `questionIds`, in order. A daily set is scored
 * as it was served, whatever was edited since; it may have been started on the date before `date`.
 */
const getAnswerKeys = async (questionIds, date) => {
  const dailySets = await findDailySets([date, ...getPrecedingDates(date, 1)]);
  const answerKeys =
    dailySets.find((questions) => isEqual(map(questions, 'id'), questionIds)) ??
    (await findAnswerKeys(questionIds));
  return questionIds.map((questionId, index) => {
    const answerKey = answerKeys.find(({ id }) => id === questionId);
    if (!answerKey) {
      throw createFieldError(
        `questionIds.${index}`,
        'notFound',
        `no question has id ${questionId}`,
      );
    }
    return answerKey;
  });
};

module.exports = { drawQuestions, getDailyQuestions, getAnswerKeys };
