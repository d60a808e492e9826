import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SCREEN_PADDING } from '../../theme';
import BackButton from './BackButton';
import Column from './Column';
import DetailStateScreen from './DetailStateScreen';
import HeaderBar from './HeaderBar';
import { useHeroHeight } from './HeroScreen';
import Screen from './Screen';
import Skeleton, { SkeletonBlock, SkeletonRows } from './Skeleton';

const ROWS = <SkeletonRows rowCount={4} imageSize={44} lineCount={2} isRound />;

/** A HeroScreen whose `query` has no content yet. `children` are its body's SkeletonBlocks. */
const HeroStateScreen = ({ query, title, children = ROWS }) => {
  const isOffline = useIsOffline();
  const heroHeight = useHeroHeight();
  if (isOffline || query.error) {
    return <DetailStateScreen query={query} title={title} />;
  }
  return (
    <Screen>
      <HeaderBar style={styles.header}>
        <BackButton variant="overlay" />
      </HeaderBar>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={heroHeight} radius={0} />
        <Column gap="lg" style={styles.body}>
          {children}
        </Column>
      </Skeleton>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { position: 'absolute', zIndex: 1 },
  skeleton: { flex: 1, overflow: 'hidden', paddingTop: 0 },
  body: { paddingHorizontal: SCREEN_PADDING },
});

export default HeroStateScreen;
