import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../../components/ui/Column';
import Grid from '../../components/ui/Grid';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import SearchField from '../../components/ui/SearchField';
import Skeleton, { SkeletonBlock, SkeletonLines } from '../../components/ui/Skeleton';
import StateView from '../../components/ui/StateView';
import TabHeader from '../../components/ui/TabHeader';
import FeaturedVideo, { FEATURED_VIDEO_HEIGHT } from '../../components/videos/FeaturedVideo';
import VideoCard from '../../components/videos/VideoCard';
import VideosOfflineState from '../../components/videos/VideosOfflineState';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSearchField } from '../../hooks/useSearch';
import { useVideoList } from '../../hooks/useVideos';
import { SPACING, useTheme } from '../../theme';
import { joinDetails } from '../../utils/catalogueText';

const VideosSkeleton = () => (
  <Skeleton>
    <SkeletonBlock height={FEATURED_VIDEO_HEIGHT} />
    <Grid>
      {Array.from({ length: 6 }, (_, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock style={styles.thumbnail} />
          <SkeletonLines lineCount={2} />
        </Column>
      ))}
    </Grid>
  </Skeleton>
);

const VideoGrid = ({ query, search }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const columnCount = isLargeText ? 1 : 2;
  const featuredVideo = search.searchText ? undefined : query.data?.[0];

  const empty = search.searchText ? (
    <StateView
      artwork="amplifier-violet"
      title={t('states.noMatchTitle')}
      message={t('search.noMatchMessage', { searchText: search.searchText })}
      action={{ title: t('videos.showAll'), onPress: search.clearSearch }}
    />
  ) : (
    <StateView
      artwork="flames-violet"
      title={t('videos.emptyTitle')}
      message={t('videos.emptyMessage')}
      action={{ title: t('actions.refresh'), isLoading: query.isFetching, onPress: query.refetch }}
    />
  );

  return (
    <PagedList
      // FlatList cannot change its column count while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={isLargeText ? undefined : styles.row}
      query={featuredVideo ? { ...query, data: query.data.slice(1) } : query}
      header={
        <Column gap="md">
          <SearchField label={t('videos.searchLabel')} {...search.fieldProps} />
          {featuredVideo && (
            <FeaturedVideo
              video={featuredVideo}
              overline={joinDetails(t('videos.latest'), featuredVideo.bandName)}
            />
          )}
        </Column>
      }
      renderItem={({ item }) => (
        <VideoCard
          video={item}
          style={[styles.card, isLargeText ? styles.fullWidth : styles.halfWidth]}
        />
      )}
      skeleton={<VideosSkeleton />}
      empty={!featuredVideo && empty}
    />
  );
};

const VideosScreen = () => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const search = useSearchField();
  const query = useVideoList({ searchText: search.searchText });
  return (
    <Screen>
      <TabHeader title={t('tabs.videos')} />
      {isOffline ? (
        <ScrollContent>
          <VideosOfflineState query={query} />
        </ScrollContent>
      ) : (
        <VideoGrid query={query} search={search} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: 16 / 9 },
  row: { justifyContent: 'space-between' },
  card: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  fullWidth: { paddingBottom: SPACING.lg },
  halfWidth: { width: '48.3%' },
});

export default VideosScreen;
