import { useTranslation } from 'react-i18next';
import GameStateScreen from '../../components/games/GameStateScreen';
import QuotePoster from '../../components/games/QuotePoster';
import DarkScheme from '../../components/ui/DarkScheme';
import DetailStateScreen from '../../components/ui/DetailStateScreen';
import { hasContent } from '../../components/ui/QueryState';
import RefreshNotice from '../../components/ui/RefreshNotice';
import { useQuote } from '../../hooks/useQuote';

const QuoteScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useQuote();
  if (!hasContent(query)) {
    return <DetailStateScreen query={query} title={t('games.tiles.quote')} />;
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

export default QuoteScreen;
