const { calculateCurrentStreak } = require('@estruendo/common/trivia');
const { createAchievement, listAchievements } = require('../../models/achievementModel');
const { findTriviaStats } = require('../../models/triviaStatsModel');
const { getLocalDate } = require('../../utils/dates');

/**
 * Grants each of `kinds` at most once, and returns the Achievements that this call created.
 * Call it after the write that earns them, also on a retry, which completes an interrupted request.
 */
const grantAchievements = async (userId, kinds, now) => {
  const earnedAt = now.toISOString();
  const achievements = kinds.map((kind) => ({ id: kind, userId, kind, earnedAt }));
  const isCreatedByIndex = await Promise.all(achievements.map(createAchievement));
  return achievements.filter((_, index) => isCreatedByIndex[index]);
};

const summarizeTriviaStats = ({ bestScore, playedDates }, now, timeZone) => ({
  bestTriviaScore: bestScore,
  triviaStreak: calculateCurrentStreak(playedDates, getLocalDate(now, timeZone)),
  lastTriviaDate: playedDates.at(-1) ?? null,
});

/** Returns the game fields of a member's profile. */
const getGameSummary = async (userId, now, timeZone) => {
  const [achievements, stats] = await Promise.all([
    listAchievements(userId),
    findTriviaStats(userId),
  ]);
  return { achievements, ...summarizeTriviaStats(stats, now, timeZone) };
};

module.exports = { grantAchievements, summarizeTriviaStats, getGameSummary };
