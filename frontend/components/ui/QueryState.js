import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../utils/errorMessages';
import StateView from './StateView';

// A link can carry an id that no record could have.
const isDeleted = ({ error }) => error?.code === 'notFound' || Boolean(error?.fieldErrors?.id);

/** Returns whether `query` has data to show. A failed refresh keeps its data; a deletion does not. */
export const hasContent = (query) => query.data !== undefined && !isDeleted(query);

/** What a screen shows while `hasContent(query)` is false: `skeleton`, offline, error or deleted. */
const QueryState = ({ query, skeleton }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const errorMessage = query.error && getErrorMessage(query.error);
  const retryAction = {
    title: t('actions.retry'),
    isLoading: query.isFetching,
    onPress: query.refetch,
  };
  useAnnouncement(errorMessage);

  if (isDeleted(query)) {
    const backAction = { title: t('states.deletedAction'), onPress: navigation.goBack };
    return (
      <StateView
        artwork="cassette-amber"
        title={t('states.deletedTitle')}
        message={t('states.deletedMessage')}
        action={backAction}
      />
    );
  }
  if (isOffline || query.error?.code === 'offline') {
    return (
      <StateView
        artwork="lightning-cobalt"
        title={t('offline.title')}
        message={t('offline.nothingSaved')}
        action={retryAction}
      />
    );
  }
  if (errorMessage) {
    return (
      <StateView
        artwork="amplifier-crimson"
        title={t('states.errorTitle')}
        message={errorMessage}
        action={retryAction}
      />
    );
  }
  return skeleton;
};

export default QueryState;
