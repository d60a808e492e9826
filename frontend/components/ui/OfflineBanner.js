import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsRetryingWrite, usePendingWriteCount } from '../../hooks/usePendingWrites';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import Notice from './Notice';

/** Says that the app is offline, or that the server is failing to accept the pending writes. */
const OfflineBanner = () => {
  const { t } = useTranslation();
  const { isExtraLargeText } = useTheme();
  const isOffline = useIsOffline();
  const pendingWriteCount = usePendingWriteCount();
  const isRetryingWrite = useIsRetryingWrite();
  const { writeQueue } = useServices();
  const pendingMessage = t('offline.pendingWrites', { count: pendingWriteCount });

  if (!isOffline) {
    const action = { title: t('offline.sendNow'), onPress: writeQueue.replay };
    return (
      isRetryingWrite && (
        <Notice icon="cloud-upload-outline" message={pendingMessage} action={action} />
      )
    );
  }
  const defaultMessage = isExtraLargeText ? null : t('offline.showingSaved');
  return (
    <Notice
      icon="cloud-offline-outline"
      title={t('offline.title')}
      message={pendingWriteCount > 0 ? pendingMessage : defaultMessage}
    />
  );
};

export default OfflineBanner;
