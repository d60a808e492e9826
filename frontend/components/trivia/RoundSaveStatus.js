import { useTranslation } from 'react-i18next';
import { useAccountId } from '../../hooks/useAccountId';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getNewAchievements } from '../../utils/achievements';
import NewAchievementCard from '../achievements/NewAchievementCard';
import Notice from '../ui/Notice';

/** Says whether a finished round is stored, and what it earned. `outcome` is useWriteOutcome's. */
const RoundSaveStatus = ({ outcome: { result, error }, onSave }) => {
  const { t } = useTranslation();
  const isMember = useAccountId() !== null;
  const isOffline = useIsOffline();

  if (!isMember) {
    return (
      <Notice
        icon="bookmark-outline"
        color="accent"
        message={t('trivia.guestMessage')}
        action={{ title: t('actions.signIn'), onPress: onSave }}
      />
    );
  }
  if (error) {
    return <Notice icon="alert-circle-outline" color="danger" message={t('trivia.saveFailed')} />;
  }
  if (!result) {
    return (
      <Notice
        icon="cloud-upload-outline"
        message={t(isOffline ? 'trivia.savedOffline' : 'trivia.saving')}
      />
    );
  }
  const achievements = getNewAchievements(result);
  if (achievements.length === 0) {
    return (
      <Notice
        icon="flame"
        title={t('trivia.saved')}
        message={
          result.triviaStreak > 0 && t('trivia.streakMessage', { count: result.triviaStreak })
        }
      />
    );
  }
  return achievements.map(({ kind }) => <NewAchievementCard key={kind} kind={kind} />);
};

export default RoundSaveStatus;
