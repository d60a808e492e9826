import { useTranslation } from 'react-i18next';
import ProfileForm from '../../components/profile/ProfileForm';
import DetailStateScreen from '../../components/ui/DetailStateScreen';
import { hasContent } from '../../components/ui/QueryState';
import { useProfile } from '../../hooks/useProfile';

const EditProfileScreen = () => {
  const { t } = useTranslation();
  const query = useProfile();
  return hasContent(query) ? (
    <ProfileForm profile={query.data} />
  ) : (
    <DetailStateScreen query={query} title={t('editProfile.title')} />
  );
};

export default EditProfileScreen;
