import { MAX_BAND_GENRE_COUNT, MAX_BAND_NAME_LENGTH } from '@estruendo/common/schemas/band';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getGenreOptions } from '../../../utils/catalogueText';
import FormField from '../../form/FormField';
import ChipsField from '../../ui/ChipsField';
import Section from '../../ui/Section';
import ImageField from './ImageField';
import LocationFields from './LocationFields';
import RecordTextField from './RecordTextField';

const BandFields = ({ form: { control } }) => {
  const { t } = useTranslation();
  const [mainGenre] = useWatch({ control, name: 'genres' });
  const genreOptions = getGenreOptions().map(({ value, title }) => ({
    value,
    title: value === mainGenre ? t('editor.labels.mainGenre', { genre: title }) : title,
  }));
  return (
    <>
      <RecordTextField
        control={control}
        name="name"
        autoCapitalize="words"
        autoCorrect={false}
        characterLimit={MAX_BAND_NAME_LENGTH}
      />
      <LocationFields control={control} />
      <FormField
        control={control}
        name="genres"
        component={ChipsField}
        label={t('editor.fields.genres')}
        instruction={t('editor.hints.genres', { limit: MAX_BAND_GENRE_COUNT })}
        options={genreOptions}
      />
      <Section title={t('editor.labels.optionalSection')} />
      <RecordTextField control={control} name="formedYear" inputMode="numeric" />
      <FormField
        control={control}
        name="imageUrl"
        component={ImageField}
        label={t('editor.fields.imageUrl')}
      />
    </>
  );
};

export default BandFields;
