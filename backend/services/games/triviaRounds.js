const { ACHIEVEMENT_STREAK_LENGTH } = require('@estruendo/common/achievements');
const {
  ROUND_QUESTION_COUNT,
  calculateLongestStreak,
  calculateTriviaScore,
} = require('@estruendo/common/trivia');
const union = require('lodash/union');
const { runTransaction } = require('../../models/database');
const {
  deleteTriviaRound,
  findOldestTriviaRound,
  findTriviaRound,
  writeTriviaRound,
} = require('../../models/triviaRoundModel');
const { findTriviaStats, writeTriviaStats } = require('../../models/triviaStatsModel');
const { clampInstant } = require('../../utils/clampInstant');
const { getLocalDate } = require('../../utils/dates');
const { grantAchievements, summarizeTriviaStats } = require('./achievements');
const { getAnswerKeys } = require('./triviaQuestions');

const MAX_STORED_ROUND_COUNT = 1000;
const MAX_PLAYED_DATE_COUNT = 3650;

const addRoundToStats = (stats, round) => ({
  bestScore: Math.max(stats.bestScore ?? 0, round.score),
  roundCount: stats.roundCount + 1,
  playedDates: union(stats.playedDates, [round.date]).sort().slice(-MAX_PLAYED_DATE_COUNT),
});

/** Returns the stored `{ round, stats }`. A round whose id is already stored changes nothing. */
const storeRound = (round) =>
  runTransaction(async (transaction) => {
    const { id, userId } = round;
    const previousStats = await findTriviaStats(userId, transaction);
    const storedRound = await findTriviaRound(userId, id, transaction);
    if (storedRound) {
      return { round: storedRound, stats: previousStats };
    }

    const isAtLimit = previousStats.roundCount >= MAX_STORED_ROUND_COUNT;
    const evictedRound = isAtLimit ? await findOldestTriviaRound(userId, transaction) : null;
    if (evictedRound) {
      deleteTriviaRound(transaction, evictedRound);
    }
    const stats = addRoundToStats(previousStats, round);
    writeTriviaRound(transaction, round);
    writeTriviaStats(transaction, userId, stats);
    return { round, stats };
  });

const getEarnedKinds = ({ bestScore, playedDates }) =>
  [
    bestScore === ROUND_QUESTION_COUNT && 'triviaPerfect',
    calculateLongestStreak(playedDates) >= ACHIEVEMENT_STREAK_LENGTH && 'triviaStreak5',
  ].filter(Boolean);

const submitRound = async (userId, input, now, timeZone) => {
  const finishedAt = clampInstant(input.finishedAt, now);
  const date = getLocalDate(finishedAt, timeZone);
  const score = calculateTriviaScore(await getAnswerKeys(input.questionIds, date), input.answers);
  const { round, stats } = await storeRound({ ...input, userId, score, finishedAt, date });
  return {
    ...round,
    ...summarizeTriviaStats(stats, now, timeZone),
    newAchievements: await grantAchievements(userId, getEarnedKinds(stats), now),
  };
};

module.exports = { submitRound };
