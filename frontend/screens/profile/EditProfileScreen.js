import { useTranslation } from 'react-i18next';
import ProfileForm from '../../components/profile/ProfileForm';
import DetailStateScreen from '../../components/ui/DetailStateScreen';
import { hasContent } from '../../components/ui/QueryState';
import Skeleton, { SkeletonBlock, SkeletonRows } from '../../components/ui/Skeleton';
import { useProfile } from '../../hooks/useProfile';
import { RADII } from '../../theme';

const ProfileFormSkeleton = () => (
  <Skeleton>
    <SkeletonRows rowCount={1} lineCount={2} isRound />
    <SkeletonBlock height={72} radius={RADII.field} />
    <SkeletonBlock height={120} radius={RADII.field} />
    <SkeletonBlock height={72} radius={RADII.field} />
  </Skeleton>
);

const EditProfileScreen = () => {
  const { t } = useTranslation();
  const query = useProfile();
  return hasContent(query) ? (
    <ProfileForm profile={query.data} />
  ) : (
    <DetailStateScreen
      query={query}
      title={t('editProfile.title')}
      skeleton={<ProfileFormSkeleton />}
    />
  );
};

export default EditProfileScreen;
