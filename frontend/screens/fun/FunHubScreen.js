import { useTranslation } from 'react-i18next';
import PosterTile from '../../components/ui/PosterTile';
import TriviaStatsCard from '../../components/games/TriviaStatsCard';
import Grid from '../../components/ui/Grid';
import OfflineBanner from '../../components/ui/OfflineBanner';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import TabHeader from '../../components/ui/TabHeader';
import { useQuote } from '../../hooks/useQuote';
import { useTriviaQuestions } from '../../hooks/useTrivia';

const TILES = {
  trivia: { artwork: 'lightning-violet', screen: 'Trivia', params: { mode: 'random' } },
  assistant: { artwork: 'amplifier-teal', screen: 'Assistant' },
  recommender: { artwork: 'vinyl-cobalt', screen: 'Recommender' },
  battle: { artwork: 'flames-amber', screen: 'Battle' },
  quote: { artwork: 'eclipse-crimson', screen: 'Quote' },
  whichBand: {
    artwork: 'crowd-violet',
    screen: 'PersonalityTest',
    params: { testType: 'whichBand' },
  },
  setlist: { artwork: 'cassette-lime', screen: 'SetlistGenerator' },
  style: { artwork: 'cathedral-cobalt', screen: 'PersonalityTest', params: { testType: 'style' } },
};

const FunHubScreen = ({ navigation }) => {
  const { t } = useTranslation();
  // Fetched here so that both games open at once, and later without a connection.
  useTriviaQuestions('daily');
  useQuote();

  return (
    <Screen>
      <TabHeader title={t('tabs.fun')} />
      <ScrollContent gap="md">
        <OfflineBanner />
        <TriviaStatsCard />
        <Grid>
          {Object.entries(TILES).map(([name, { artwork, screen, params }]) => (
            <PosterTile
              key={name}
              title={t(`games.tiles.${name}`)}
              artwork={artwork}
              onPress={() => navigation.navigate(screen, params)}
            />
          ))}
        </Grid>
      </ScrollContent>
    </Screen>
  );
};

export default FunHubScreen;
