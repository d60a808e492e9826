import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFavourites } from '../../hooks/useFavourites';
import { useAccountRefresh, useProfile } from '../../hooks/useProfile';
import AchievementsSection from '../achievements/AchievementsSection';
import TestResultsSection from '../personality/TestResultsSection';
import SetlistsSection from '../setlists/SetlistsSection';
import QueryState, { hasContent } from '../ui/QueryState';
import RefreshNotice from '../ui/RefreshNotice';
import ScrollContent from '../ui/ScrollContent';
import Skeleton, { SkeletonBlock, SkeletonRows } from '../ui/Skeleton';
import ActionCard from './ActionCard';
import ProfileFavourites from './ProfileFavourites';
import ProfileSummary, { PROFILE_AVATAR_SIZE } from './ProfileSummary';

const skeleton = (
  <Skeleton>
    <SkeletonRows rowCount={1} imageSize={PROFILE_AVATAR_SIZE} isRound />
    <SkeletonBlock width={160} height={22} />
    <SkeletonBlock height={96} />
    <SkeletonBlock width={160} height={22} />
    <SkeletonRows rowCount={3} />
  </Skeleton>
);

const MemberProfile = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileQuery = useProfile();
  const favouritesQuery = useFavourites();
  const refreshAccount = useAccountRefresh();

  if (!hasContent(profileQuery)) {
    return (
      <ScrollContent>
        <QueryState query={{ ...profileQuery, refetch: refreshAccount }} skeleton={skeleton} />
      </ScrollContent>
    );
  }

  const profile = profileQuery.data;
  const noticeQuery =
    favouritesQuery.data && favouritesQuery.error ? favouritesQuery : profileQuery;
  return (
    <ScrollContent gap="lg" onRefresh={refreshAccount}>
      <RefreshNotice query={{ ...noticeQuery, refetch: refreshAccount }} />
      <ProfileSummary profile={profile} />
      {profile.displayName === '' && (
        <ActionCard
          artwork="lightning-violet"
          title={t('profile.setNameTitle')}
          detail={t('profile.setNameMessage')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
      {profile.role === 'editor' && (
        <ActionCard
          artwork="amplifier-teal"
          title={t('profile.editorTitle')}
          detail={t('profile.editorMessage')}
          onPress={() => navigation.navigate('EditorHome')}
        />
      )}
      <ProfileFavourites query={favouritesQuery} />
      <AchievementsSection />
      <SetlistsSection />
      <TestResultsSection />
    </ScrollContent>
  );
};

export default MemberProfile;
