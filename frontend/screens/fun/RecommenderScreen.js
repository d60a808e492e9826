import { MAX_LIKED_BAND_COUNT, RECOMMENDATION_MOODS } from '@estruendo/common/schemas/ai';
import { useTranslation } from 'react-i18next';
import AiFormScreen from '../../components/ai/AiFormScreen';
import LikedBandsField from '../../components/ai/LikedBandsField';
import FormField from '../../components/form/FormField';
import ChipsField from '../../components/ui/ChipsField';
import { useAiForm } from '../../hooks/useAiForm';
import { useFavourites } from '../../hooks/useFavourites';

const RecommenderScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const defaultBands = useFavourites().data?.bands.slice(0, MAX_LIKED_BAND_COUNT) ?? [];
  const form = useAiForm({
    kind: 'recommendations',
    // The favourites can arrive after the form opens, so `bands` is null until it is edited.
    defaultValues: { bands: null, mood: RECOMMENDATION_MOODS[0] },
    fieldNames: { bandIds: 'bands' },
    toInput: ({ bands, mood }) => ({ bandIds: (bands ?? defaultBands).map(({ id }) => id), mood }),
    onResponse: (response, { mood }) => navigation.navigate('Recommendations', { response, mood }),
  });

  return (
    <AiFormScreen form={form} textsKey="recommender" artwork="vinyl-crimson">
      <FormField
        control={form.control}
        name="bands"
        component={LikedBandsField}
        defaultBands={defaultBands}
      />
      <FormField
        control={form.control}
        name="mood"
        component={ChipsField}
        label={t('recommender.mood')}
        options={RECOMMENDATION_MOODS.map((value) => ({
          value,
          title: t(`recommender.moods.${value}`),
        }))}
      />
    </AiFormScreen>
  );
};

export default RecommenderScreen;
