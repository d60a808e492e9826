import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccountId } from '../../hooks/useAccountId';
import SettingsGroup from '../settings/SettingsGroup';
import ListRow from '../ui/ListRow';
import NotificationToggles from './NotificationToggles';
import PermissionCard from './PermissionCard';

const NotificationSettings = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMember = useAccountId() !== null;
  return (
    <SettingsGroup title={t('inbox.title')} header={isMember && <PermissionCard />}>
      {isMember ? (
        <NotificationToggles />
      ) : (
        <ListRow
          icon="notifications-outline"
          title={t('notificationSettings.guest.title')}
          detail={t('notificationSettings.guest.detail')}
          onPress={() => navigation.navigate('SignIn', { reason: t('inbox.signInReason') })}
        />
      )}
    </SettingsGroup>
  );
};

export default NotificationSettings;
