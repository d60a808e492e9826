import { MAX_RELEASE_TITLE_LENGTH } from '@estruendo/common/schemas/releaseAlert';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../utils/catalogueText';
import { formatDate } from '../../../utils/dates';
import DateTimeField from '../../form/DateTimeField';
import FormField from '../../form/FormField';
import Poster from '../../ui/Poster';
import PosterText from '../../ui/PosterText';
import AudienceNote from '../AudienceNote';
import { RECORD_ARTWORK } from '../recordArtwork';
import BandsField from './BandsField';
import RecordTextField from './RecordTextField';

const ReleasePreview = ({ control, record }) => {
  const { t } = useTranslation();
  const [[band], title, date] = useWatch({ control, name: ['band', 'title', 'releaseDate'] });
  const image =
    record && record.bandId === band?.id
      ? { imageUrl: record.bandImageUrl, recordId: record.bandId }
      : { artwork: RECORD_ARTWORK.releaseAlert };
  return (
    <Poster image={image} minHeight={240}>
      <PosterText
        overline={t('editor.preview.release')}
        title={title.trim() || t('editor.preview.noTitle')}
        detail={joinDetails(band?.name, date && formatDate(date, 'date'))}
      />
    </Poster>
  );
};

const ReleaseAlertFields = ({ form: { control }, record }) => {
  const { t } = useTranslation();
  return (
    <>
      <BandsField control={control} name="band" isSingle />
      <RecordTextField
        control={control}
        name="title"
        placeholder={t('editor.hints.releaseTitle')}
        characterLimit={MAX_RELEASE_TITLE_LENGTH}
      />
      <FormField
        control={control}
        name="releaseDate"
        component={DateTimeField}
        label={t('editor.fields.releaseDate')}
      />
      <AudienceNote text={t(record ? 'editor.audience.release' : 'editor.audience.newRelease')} />
      <ReleasePreview control={control} record={record} />
    </>
  );
};

export default ReleaseAlertFields;
