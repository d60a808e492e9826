import { MAX_ATTRIBUTION_LENGTH, MAX_QUOTE_LENGTH } from '@estruendo/common/schemas/quote';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEditorDashboard } from '../../../hooks/useEditorRecords';
import { formatDate } from '../../../utils/dates';
import { getQuoteArtwork } from '../../../utils/quoteShare';
import DateTimeField from '../../form/DateTimeField';
import FormField from '../../form/FormField';
import FormTextField from '../../form/FormTextField';
import ChipsField from '../../ui/ChipsField';
import Column from '../../ui/Column';
import Poster from '../../ui/Poster';
import PosterText from '../../ui/PosterText';
import { RECORD_ARTWORK } from '../recordArtwork';
import RecordTextField from './RecordTextField';

const MAX_SUGGESTED_DATE_COUNT = 3;

const QuoteDateField = ({ value, onChange, error }) => {
  const { t } = useTranslation();
  const freeDates = useEditorDashboard().data?.datesWithoutQuote ?? [];
  return (
    <Column gap="md">
      <DateTimeField
        label={t('editor.fields.date')}
        error={error}
        value={value}
        onChange={onChange}
      />
      {freeDates.length > 0 && (
        <ChipsField
          label={t('editor.labels.freeDates')}
          options={freeDates
            .slice(0, MAX_SUGGESTED_DATE_COUNT)
            .map((date) => ({ value: date, title: formatDate(date, 'shortWeekday') }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
};

const QuotePreview = ({ control }) => {
  const { t } = useTranslation();
  const [text, attribution, date] = useWatch({ control, name: ['text', 'attribution', 'date'] });
  return (
    <Poster
      image={{ artwork: date ? getQuoteArtwork(date) : RECORD_ARTWORK.quote }}
      minHeight={200}
    >
      <PosterText
        overline={t('editor.preview.title')}
        title={text.trim() ? t('quote.text', { text: text.trim() }) : t('editor.preview.noQuote')}
        titleVariant="quote"
        detail={attribution.trim()}
      />
    </Poster>
  );
};

const QuoteFields = ({ form: { control } }) => {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label={t('editor.labels.quote')}
        multiline
        characterLimit={MAX_QUOTE_LENGTH}
      />
      <RecordTextField
        control={control}
        name="attribution"
        placeholder={t('editor.hints.attribution')}
        characterLimit={MAX_ATTRIBUTION_LENGTH}
      />
      <FormField control={control} name="date" component={QuoteDateField} />
      <QuotePreview control={control} />
    </>
  );
};

export default QuoteFields;
