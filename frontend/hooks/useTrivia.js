import { MINUTE_MS } from '@estruendo/common/durations';
import { useQueryClient } from '@tanstack/react-query';
import { addDays } from '../utils/dates';
import { useApiQuery, useQueryOptions } from './useApiQuery';
import { useToday } from './useNow';
import { useProfile } from './useProfile';

const QUESTIONS_STALE_TIME_MS = 10 * MINUTE_MS;

const hasQuestions = (questionSet) => questionSet?.questions.length > 0;

const getStaleTime = ({ state }) => (hasQuestions(state.data) ? QUESTIONS_STALE_TIME_MS : 0);

/**
 * `data` is `{ questions, date? }`: today's set, or the next random round. `consumeQuestions()`
 * returns it, and replaces a random set so that it is played once.
 */
export const useTriviaQuestions = (mode, { enabled } = {}) => {
  const queryClient = useQueryClient();
  const today = useToday();
  const options = { enabled, staleTime: getStaleTime, date: mode === 'daily' ? today : undefined };
  const queryOptions = useQueryOptions('getTriviaQuestions', { mode }, options);
  const query = useApiQuery('getTriviaQuestions', { mode }, options);

  const consumeQuestions = () => {
    if (mode === 'random') {
      queryClient.removeQueries({ queryKey: queryOptions.queryKey, exact: true });
      queryClient.prefetchQuery(queryOptions);
    }
    return query.data;
  };

  return { ...query, isPlayable: hasQuestions(query.data), consumeQuestions };
};

/** Both values are null until the profile loads. A cached streak ends after a date without play. */
export const useTriviaStats = () => {
  const today = useToday();
  const profile = useProfile().data;
  if (!profile) {
    return { bestScore: null, streak: null };
  }
  const isStreakCurrent = profile.lastTriviaDate >= addDays(today, -1);
  return { bestScore: profile.bestTriviaScore, streak: isStreakCurrent ? profile.triviaStreak : 0 };
};
