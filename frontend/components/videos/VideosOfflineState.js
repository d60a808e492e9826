import { useTranslation } from 'react-i18next';
import StateView from '../ui/StateView';

const VideosOfflineState = ({ query }) => {
  const { t } = useTranslation();
  return (
    <StateView
      artwork="lightning-cobalt"
      title={t('videos.offlineTitle')}
      message={t('videos.offlineMessage')}
      action={{ title: t('actions.retry'), isLoading: query.isFetching, onPress: query.refetch }}
    />
  );
};

export default VideosOfflineState;
