const { getUserCollection, readDocument } = require('./database');

const getStatsReference = (userId) => getUserCollection(userId, 'gameStats').doc('trivia');

/** Returns the summary of a member's rounds, which is all that a profile needs to read. */
const findTriviaStats = async (userId, transaction) => {
  const document = await readDocument(getStatsReference(userId), transaction);
  const { bestScore = null, roundCount = 0, playedDates = [] } = document ?? {};
  return { bestScore, roundCount, playedDates };
};

const writeTriviaStats = (writer, userId, stats) => writer.set(getStatsReference(userId), stats);

module.exports = { findTriviaStats, writeTriviaStats };
