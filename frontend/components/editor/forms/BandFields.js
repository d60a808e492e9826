import { MAX_BAND_GENRE_COUNT, MAX_BAND_NAME_LENGTH } from '@estruendo/common/schemas/band';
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
        hint={t('editor.hints.genres', { limit: MAX_BAND_GENRE_COUNT })}
        options={getGenreOptions()}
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
