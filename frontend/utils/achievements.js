import { ACHIEVEMENT_KINDS } from '@estruendo/common/achievements';

/** Returns the achievements in a write's `result`, without kinds that only a newer backend knows. */
export const getNewAchievements = (result) =>
  (result?.newAchievements ?? []).filter(({ kind }) => ACHIEVEMENT_KINDS.includes(kind));
