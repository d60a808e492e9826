import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTheme } from '../../theme';
import Notice from '../ui/Notice';

const AiOfflineNotice = () => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    useIsOffline() && (
      <Notice
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={isLargeText ? null : t('ai.offline')}
      />
    )
  );
};

export default AiOfflineNotice;
