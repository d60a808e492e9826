import {
  ACHIEVEMENT_FAVOURITE_COUNT,
  ACHIEVEMENT_KINDS,
  ACHIEVEMENT_STREAK_LENGTH,
} from '@estruendo/common/achievements';
import { ROUND_QUESTION_COUNT } from '@estruendo/common/trivia';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { removeUnseenKind, setIsBannerPaused } from '../store/achievementsSlice';
import { useFavourites } from './useFavourites';
import { useProfile } from './useProfile';
import { useTriviaStats } from './useTrivia';

/** Returns `{ kind, earnedAt?, progress? }` for every kind. `progress` is `{ value, target }`. */
export const useAchievements = () => {
  const earnedAchievements = useProfile().data?.achievements ?? [];
  const { bands = [], events = [] } = useFavourites().data ?? {};
  const { bestScore, streak } = useTriviaStats();
  const buildProgress = (value, target) => ({ value: Math.min(value ?? 0, target), target });
  const progressByKind = {
    triviaPerfect: buildProgress(bestScore, ROUND_QUESTION_COUNT),
    triviaStreak5: buildProgress(streak, ACHIEVEMENT_STREAK_LENGTH),
    tenFavourites: buildProgress(bands.length + events.length, ACHIEVEMENT_FAVOURITE_COUNT),
  };
  return ACHIEVEMENT_KINDS.map((kind) => ({
    kind,
    earnedAt: earnedAchievements.find((achievement) => achievement.kind === kind)?.earnedAt,
    progress: progressByKind[kind],
  }));
};

/** Marks the achievement `kind` as seen once the caller has been mounted for `delayMs`. */
export const useMarkAchievementSeen = (kind, delayMs) => {
  const dispatch = useDispatch();
  useEffect(() => {
    const timeoutId = setTimeout(() => dispatch(removeUnseenKind(kind)), delayMs);
    return () => clearTimeout(timeoutId);
  }, [dispatch, kind, delayMs]);
};

/** Defers achievement banners while the caller's screen is focused. */
export const usePauseAchievementBanner = () => {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(setIsBannerPaused(true));
      return () => dispatch(setIsBannerPaused(false));
    }, [dispatch]),
  );
};
