import { useTranslation } from 'react-i18next';
import NewsRow, { FEATURED_NEWS_HEIGHT, NEWS_IMAGE_SIZE } from '../../components/news/NewsRow';
import InboxButton from '../../components/notifications/InboxButton';
import SearchButton from '../../components/search/SearchButton';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Skeleton, { SkeletonBlock, SkeletonRows } from '../../components/ui/Skeleton';
import StateView from '../../components/ui/StateView';
import TabHeader from '../../components/ui/TabHeader';
import { useNewsList } from '../../hooks/useNews';
import { useNow } from '../../hooks/useNow';

const NewsListScreen = () => {
  const { t } = useTranslation();
  const query = useNewsList();
  const now = useNow();
  return (
    <Screen>
      <TabHeader title="Estruendo" hasLogo>
        <SearchButton />
        <InboxButton />
      </TabHeader>
      <PagedList
        query={query}
        renderItem={({ item, index }) => (
          <NewsRow newsItem={item} now={now} isFeatured={index === 0} />
        )}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={FEATURED_NEWS_HEIGHT} />
            <SkeletonRows rowCount={3} imageSize={NEWS_IMAGE_SIZE} lineCount={4} isImageLast />
          </Skeleton>
        }
        empty={
          <StateView
            artwork="cassette-violet"
            title={t('news.emptyTitle')}
            message={t('news.emptyMessage')}
            action={{
              title: t('actions.refresh'),
              isLoading: query.isFetching,
              onPress: query.refetch,
            }}
          />
        }
      />
    </Screen>
  );
};

export default NewsListScreen;
