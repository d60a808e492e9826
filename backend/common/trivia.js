const { DAY_MS } = require('./durations');

const TRIVIA_MODES = ['daily', 'random'];
const TRIVIA_DIFFICULTIES = ['easy', 'medium', 'hard'];
const ROUND_QUESTION_COUNT = 10;
const TRIVIA_OPTION_COUNT = 4;
const OPTION_LETTERS = 'ABCD';
const TIMEOUT_ANSWER = -1;

/** `answers[i]` is the option index chosen for `questions[i]`, or TIMEOUT_ANSWER. */
const calculateTriviaScore = (questions, answers) =>
  questions.filter((question, index) => question.correctIndex === answers[index]).length;

// Dates parse as UTC midnights, so clock changes cannot alter the distance between two of them.
const toDayNumber = (date) => Date.parse(date) / DAY_MS;

/** Returns a `{ lastDay, length }` for each run of consecutive `YYYY-MM-DD` dates, oldest first. */
const findStreaks = (dates) => {
  const days = [...new Set(dates.map(toDayNumber))].sort((first, second) => first - second);
  const streaks = [];
  for (const day of days) {
    const isConsecutive = streaks[streaks.length - 1]?.lastDay === day - 1;
    streaks.push({ lastDay: day, length: isConsecutive ? streaks.pop().length + 1 : 1 });
  }
  return streaks;
};

/** Returns the length of the latest streak, or 0 if it ended before the date preceding `today`. */
const calculateCurrentStreak = (playedDates, today) => {
  const streak = findStreaks(playedDates).pop();
  return streak && streak.lastDay >= toDayNumber(today) - 1 ? streak.length : 0;
};

const calculateLongestStreak = (playedDates) =>
  Math.max(0, ...findStreaks(playedDates).map((streak) => streak.length));

module.exports = {
  TRIVIA_MODES,
  TRIVIA_DIFFICULTIES,
  ROUND_QUESTION_COUNT,
  TRIVIA_OPTION_COUNT,
  OPTION_LETTERS,
  TIMEOUT_ANSWER,
  calculateTriviaScore,
  calculateCurrentStreak,
  calculateLongestStreak,
};
