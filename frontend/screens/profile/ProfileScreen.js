import { useTranslation } from 'react-i18next';
import InboxButton from '../../components/notifications/InboxButton';
import GuestProfile from '../../components/profile/GuestProfile';
import MemberProfile from '../../components/profile/MemberProfile';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import TabHeader from '../../components/ui/TabHeader';
import { useAccountId } from '../../hooks/useAccountId';

const ProfileScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isMember = useAccountId() !== null;
  return (
    <Screen hasGradient>
      <TabHeader title={t('tabs.profile')}>
        {isMember && <InboxButton />}
        <IconButton
          icon="settings-outline"
          label={t('settings.open')}
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      {isMember ? <MemberProfile /> : <GuestProfile />}
    </Screen>
  );
};

export default ProfileScreen;
