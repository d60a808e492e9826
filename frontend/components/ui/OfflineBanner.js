import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePendingWriteCount } from '../../hooks/usePendingWrites';
import { useTheme } from '../../theme';
import Notice from './Notice';

const OfflineBanner = () => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isOffline = useIsOffline();
  const pendingWriteCount = usePendingWriteCount();
  if (!isOffline) {
    return null;
  }
  const defaultMessage = isLargeText ? null : t('offline.showingSaved');
  return (
    <Notice
      icon="cloud-offline-outline"
      title={t('offline.title')}
      message={
        pendingWriteCount > 0
          ? t('offline.pendingWrites', { count: pendingWriteCount })
          : defaultMessage
      }
    />
  );
};

export default OfflineBanner;
