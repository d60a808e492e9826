import { useTranslation } from 'react-i18next';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useSupportEmail } from '../../hooks/useSupportEmail';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

const SupportContact = () => {
  const { t } = useTranslation();
  const { openExternalApp } = useExternalActions();
  const { data: supportEmail, error, refetch } = useSupportEmail();

  if (error && !supportEmail) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message={t('privacy.contactFailed')}
        action={{ title: t('actions.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <>
      <AppText variant="title" selectable>
        {supportEmail}
      </AppText>
      <Button
        variant="outline"
        icon="mail-outline"
        title={t('privacy.sendMail')}
        isLoading={!supportEmail}
        onPress={() => openExternalApp(`mailto:${supportEmail}`)}
      />
    </>
  );
};

export default SupportContact;
