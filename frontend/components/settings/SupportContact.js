import { useTranslation } from 'react-i18next';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useSupportEmail } from '../../hooks/useSupportEmail';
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
    <Button
      variant="outline"
      icon="mail-outline"
      title={supportEmail ?? t('states.loading')}
      isLoading={!supportEmail}
      onPress={() => openExternalApp(`mailto:${supportEmail}`)}
    />
  );
};

export default SupportContact;
