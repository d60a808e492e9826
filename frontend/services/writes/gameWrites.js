import { addDays } from '../../utils/dates';
import { applyListDeletion, upsertListItem } from './pagedListUpdates';

const estimateTriviaSummary = (profile, { score, date }) => {
  const bestTriviaScore = Math.max(profile.bestTriviaScore ?? 0, score);
  if (profile.lastTriviaDate >= date) {
    return { ...profile, bestTriviaScore };
  }
  const previousStreak = profile.lastTriviaDate === addDays(date, -1) ? profile.triviaStreak : 0;
  return { bestTriviaScore, triviaStreak: previousStreak + 1, lastTriviaDate: date };
};

// `preview` is the round's `{ score, date }`.
const applyTriviaRound = (profile, { preview }, result) => {
  const { bestTriviaScore, triviaStreak, lastTriviaDate } =
    result ?? estimateTriviaSummary(profile, preview);
  return { ...profile, bestTriviaScore, triviaStreak, lastTriviaDate };
};

// `preview` is the TestResult.
const addTestResult = (list, { preview }, result = preview) => upsertListItem(list, result);

export const GAME_WRITES = {
  submitTriviaRound: { updates: { getProfile: applyTriviaRound } },
  voteBattle: {},
  saveTestResult: { updates: { listTestResults: addTestResult }, invalidates: ['listTestResults'] },
  deleteTestResult: { updates: { listTestResults: applyListDeletion } },
};
