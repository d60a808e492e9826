import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import Notice from '../ui/Notice';

const ConnectionNotice = () => {
  const { t } = useTranslation();
  return (
    useIsOffline() && (
      <Notice
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={t('editor.needsConnection')}
      />
    )
  );
};

export default ConnectionNotice;
