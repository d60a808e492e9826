import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsRetryingWrite } from '../../hooks/usePendingWrites';
import { SCREEN_PADDING, SPACING, useTheme } from '../../theme';
import Button from './Button';
import QueryState, { hasContent } from './QueryState';
import RefreshNotice from './RefreshNotice';
import { usePullToRefresh } from './usePullToRefresh';

// Mounts two screens of rows on each side of the visible one.
const WINDOW_SIZE = 5;

const ListFooter = ({ query }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.hasNextPage) {
    return null;
  }
  if (query.error && !query.isFetching) {
    return <Button variant="text" title={t('actions.loadMore')} onPress={query.loadNextPage} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t('states.loadingMore')} style={styles.spinner}>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
};

/**
 * The list of a usePagedQuery `query`, with paging, pull to refresh and every state. `header`
 * scrolls with the rows; `empty` is the StateView for a list with no items.
 */
const PagedList = ({ query, header, skeleton, empty, ...props }) => {
  const isOffline = useIsOffline();
  const isRetryingWrite = useIsRetryingWrite();
  const refreshControl = usePullToRefresh(query.refetch);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const isLoaded = hasContent(query);
  const hasNotice = isLoaded && (isOffline || isRetryingWrite || Boolean(query.error));
  return (
    <FlatList
      ref={listRef}
      data={query.data}
      ListHeaderComponent={
        <View style={(hasNotice || Boolean(header)) && styles.header}>
          {hasNotice && <RefreshNotice query={query} />}
          {header}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.state}>
          {isLoaded ? (
            !query.hasNextPage && empty
          ) : (
            <QueryState query={query} skeleton={skeleton} />
          )}
        </View>
      }
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={query.error ? undefined : query.loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.lg },
  header: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  state: { flexGrow: 1 },
  spinner: { padding: SPACING.lg },
});

export default PagedList;
