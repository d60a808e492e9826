import { addUnseenKinds } from '../store/achievementsSlice';
import { getNewAchievements } from '../utils/achievements';
import { invalidateOperations } from './queryClient';

/** Adds the achievements in a write's `result` to the cached profile, and queues their banners. */
export const recordAchievements = ({ store, queryClient }, result) => {
  const achievements = getNewAchievements(result);
  if (achievements.length === 0) {
    return;
  }
  const kinds = achievements.map(({ kind }) => kind);
  const isOtherKind = ({ kind }) => !kinds.includes(kind);
  queryClient.setQueriesData(
    { queryKey: ['getProfile'] },
    (profile) =>
      profile && {
        ...profile,
        achievements: [...profile.achievements.filter(isOtherKind), ...achievements],
      },
  );
  // A response already on its way may predate the achievements.
  invalidateOperations(queryClient, ['getProfile']);
  store.dispatch(addUnseenKinds(kinds));
};
