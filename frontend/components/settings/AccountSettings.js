import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAccountExport } from '../../hooks/useAccountActions';
import { useAccountId } from '../../hooks/useAccountId';
import { useProfile } from '../../hooks/useProfile';
import { useTheme } from '../../theme';
import { wrapEmail } from '../../utils/lineBreaks';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import DeleteAccountSheet from './DeleteAccountSheet';
import SettingsGroup from './SettingsGroup';
import SignOutRow from './SignOutRow';

const ExportRow = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPending, mutate } = useAccountExport();
  return (
    <ListRow
      icon="download-outline"
      title={t('settings.export')}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      aria-busy={isPending}
      isDisabled={isPending}
      onPress={mutate}
    />
  );
};

const DeleteAccountRow = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="trash-outline"
        color="danger"
        title={t('settings.deletion.action')}
        trailing={null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAccountSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

const AccountSettings = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMember = useAccountId() !== null;
  const profile = useProfile().data;

  const footer = profile && (
    <AppText variant="caption" color="textSecondary">
      {t('settings.signedInAs', { email: wrapEmail(profile.email) })}
    </AppText>
  );
  return (
    <SettingsGroup title={t('settings.account')} footer={footer}>
      {isMember ? (
        <ExportRow />
      ) : (
        <ListRow
          icon="log-in-outline"
          title={t('actions.signIn')}
          trailing={null}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <ListRow
        icon="shield-checkmark-outline"
        title={t('settings.privacy')}
        trailing={null}
        onPress={() => navigation.navigate('Privacy')}
      />
      {isMember && <SignOutRow />}
      {isMember && <DeleteAccountRow />}
    </SettingsGroup>
  );
};

export default AccountSettings;
