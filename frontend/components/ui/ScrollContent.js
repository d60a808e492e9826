import { useScrollToTop } from '@react-navigation/native';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING, SPACING, useTheme } from '../../theme';
import AutoScrollView from './AutoScrollView';
import PinnedFooter from './PinnedFooter';
import { usePullToRefresh } from './usePullToRefresh';

/**
 * A screen's scrolling, padded body, below an optional edge-to-edge `hero`. `footer` holds the
 * main buttons: pinned below the body, or at its end when large text would fill the screen.
 */
const ScrollContent = ({ ref, hero, footer, gap = 'xl', onRefresh, children, ...props }) => {
  const { isLargeText } = useTheme();
  const refreshControl = usePullToRefresh(onRefresh);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  useImperativeHandle(ref, () => scrollRef.current);

  return (
    <>
      <AutoScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
        {...props}
      >
        {hero}
        <View style={[styles.body, { gap: SPACING[gap] }]}>{children}</View>
        {isLargeText && Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </AutoScrollView>
      {!isLargeText && Boolean(footer) && <PinnedFooter>{footer}</PinnedFooter>}
    </>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});

export default ScrollContent;
