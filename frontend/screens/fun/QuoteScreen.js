import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import GameStateScreen from '../../components/games/GameStateScreen';
import QuotePoster from '../../components/games/QuotePoster';
import DarkScheme from '../../components/ui/DarkScheme';
import DetailStateScreen from '../../components/ui/DetailStateScreen';
import { hasContent } from '../../components/ui/QueryState';
import RefreshNotice from '../../components/ui/RefreshNotice';
import Skeleton, { SkeletonBlock } from '../../components/ui/Skeleton';
import { useQuote } from '../../hooks/useQuote';
import { MIN_HEIGHTS, RADII } from '../../theme';

const QuoteSkeleton = () => (
  <Skeleton style={styles.fill}>
    <SkeletonBlock style={styles.fill} />
    <SkeletonBlock width="45%" height={13} />
    {['96%', '84%', '60%'].map((width) => (
      <SkeletonBlock key={width} width={width} height={32} />
    ))}
    <SkeletonBlock width="55%" height={16} />
    <SkeletonBlock height={MIN_HEIGHTS.button} radius={RADII.pill} />
  </Skeleton>
);

const QuoteScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useQuote();
  if (!hasContent(query)) {
    return (
      <DetailStateScreen
        query={query}
        title={t('games.tiles.quote')}
        skeleton={<QuoteSkeleton />}
      />
    );
  }
  if (query.data === null) {
    return (
      <GameStateScreen
        gameTitle={t('games.tiles.quote')}
        artwork="guitar-teal"
        title={t('quote.emptyTitle')}
        message={t('quote.emptyMessage')}
        action={{ title: t('games.chooseOther'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <DarkScheme>
      <QuotePoster quote={query.data}>
        <RefreshNotice query={query} />
      </QuotePoster>
    </DarkScheme>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});

export default QuoteScreen;
