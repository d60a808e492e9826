import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import Notice from '../ui/Notice';

const AiOfflineNotice = () => {
  const { t } = useTranslation();
  return (
    useIsOffline() && (
      <Notice icon="cloud-offline-outline" title={t('offline.title')} message={t('ai.offline')} />
    )
  );
};

export default AiOfflineNotice;
