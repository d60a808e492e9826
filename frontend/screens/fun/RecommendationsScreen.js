import { useTranslation } from 'react-i18next';
import AiDisclaimer from '../../components/ai/AiDisclaimer';
import RecommendationCard from '../../components/ai/RecommendationCard';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import StackHeader from '../../components/ui/StackHeader';

const RecommendationsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { response, mood } = route.params;
  return (
    <Screen hasGradient>
      <StackHeader title={t('recommender.title')} />
      <ScrollContent gap="md">
        <Column>
          <AppText variant="overline" color="accent">
            {t('recommender.resultsOverline', { mood: t(`recommender.moods.${mood}`) })}
          </AppText>
          <AppText variant="display" role="heading">
            {t('recommender.resultsTitle')}
          </AppText>
        </Column>
        {response.recommendations.map((recommendation) => (
          <RecommendationCard key={recommendation.name} recommendation={recommendation} />
        ))}
        <AiDisclaimer responseId={response.id} />
        <Button variant="outline" title={t('recommender.restart')} onPress={navigation.goBack} />
      </ScrollContent>
    </Screen>
  );
};

export default RecommendationsScreen;
