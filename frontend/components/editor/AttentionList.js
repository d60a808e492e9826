import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getFeedState, listAttentionItems } from '../../utils/editor/attentionItems';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import Section from '../ui/Section';
import Skeleton, { SkeletonRows } from '../ui/Skeleton';
import ActionRow from './ActionRow';
import FeedStatusRow from './FeedStatusRow';

/** What the dashboard `query` says needs an editor. */
const AttentionList = ({ query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: dashboard, error } = query;
  if (isOffline && !dashboard) {
    return null;
  }
  const hasError = Boolean(error) && !isOffline;
  const items = dashboard && listAttentionItems(dashboard);
  const isFeedWorking = dashboard && getFeedState(dashboard.feedStatus) === 'succeeded';
  const isUpToDate = isFeedWorking && items.length === 0;
  if (isUpToDate && !hasError) {
    return <Notice icon="checkmark-circle" color="success" title={t('editor.attention.none')} />;
  }

  return (
    <Section title={t('editor.attention.title')}>
      {hasError && (
        <Notice
          icon="alert-circle"
          color="danger"
          message={t('editor.attention.loadFailed')}
          action={{ title: t('actions.retry'), onPress: query.refetch }}
        />
      )}
      {!dashboard && !error && (
        <Card>
          <Skeleton>
            <SkeletonRows rowCount={3} imageSize={40} lineCount={2} isRound />
          </Skeleton>
        </Card>
      )}
      {dashboard && !isUpToDate && (
        <Card isList>
          {items.map(({ route, ...item }) => (
            <ActionRow key={item.icon} {...item} onPress={() => navigation.navigate(...route)} />
          ))}
          {!isFeedWorking && <FeedStatusRow feedStatus={dashboard.feedStatus} />}
        </Card>
      )}
    </Section>
  );
};

export default AttentionList;
