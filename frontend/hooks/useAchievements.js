import {
  ACHIEVEMENT_FAVOURITE_COUNT,
  ACHIEVEMENT_KINDS,
  ACHIEVEMENT_STREAK_LENGTH,
} from '@estruendo/common/achievements';
import { ROUND_QUESTION_COUNT } from '@estruendo/common/trivia';
import { useCallback, useEffect, useState } from 'react';
import { invalidateOperations } from '../services/queryClient';
import { useFavourites } from './useFavourites';
import { useProfile } from './useProfile';
import { useServices } from './useServices';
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

const addToCachedProfile = (queryClient, achievements) => {
  const isOther = ({ kind }) => !achievements.some((achievement) => achievement.kind === kind);
  queryClient.setQueriesData(
    { queryKey: ['getProfile'] },
    (profile) =>
      profile && {
        ...profile,
        achievements: [...profile.achievements.filter(isOther), ...achievements],
      },
  );
  // A response already on its way may predate the achievements.
  invalidateOperations(queryClient, ['getProfile']);
};

/** Collects the achievements that queued writes earn. `kind` is the oldest not yet dismissed. */
export const useNewAchievement = () => {
  const { queryClient, subscribeToWrites } = useServices();
  const [kinds, setKinds] = useState([]);

  useEffect(
    () =>
      subscribeToWrites(({ result }) => {
        // A newer backend may grant a kind that this version does not know.
        const achievements = (result?.newAchievements ?? []).filter(({ kind }) =>
          ACHIEVEMENT_KINDS.includes(kind),
        );
        if (achievements.length > 0) {
          addToCachedProfile(queryClient, achievements);
          setKinds((current) => [...current, ...achievements.map(({ kind }) => kind)]);
        }
      }),
    [queryClient, subscribeToWrites],
  );

  const dismissAchievement = useCallback(() => setKinds((current) => current.slice(1)), []);
  return { kind: kinds[0], dismissAchievement };
};
