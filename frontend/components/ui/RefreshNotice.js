import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import Notice from './Notice';
import OfflineBanner from './OfflineBanner';

/** Says why the content of `query` may be out of date: no connection, or a failed request. */
const RefreshNotice = ({ query }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline || !query.error || query.isFetching) {
    return <OfflineBanner />;
  }
  return (
    <Notice
      icon="alert-circle-outline"
      color="danger"
      message={t('states.refreshFailed')}
      action={{ title: t('actions.retry'), onPress: query.refetch }}
    />
  );
};

export default RefreshNotice;
