import {
  MAX_CHANNEL_LENGTH,
  MAX_VIDEO_TITLE_LENGTH,
  parseVideoIdOrUrl,
} from '@estruendo/common/schemas/video';
import { buildYouTubeThumbnailUrl } from '@estruendo/common/youtube';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../form/DateTimeField';
import FormField from '../../form/FormField';
import Poster from '../../ui/Poster';
import PosterText from '../../ui/PosterText';
import Section from '../../ui/Section';
import { RECORD_ARTWORK } from '../recordArtwork';
import BandsField from './BandsField';
import RecordTextField from './RecordTextField';

const VideoPreview = ({ control, record }) => {
  const { t } = useTranslation();
  const [link, title] = useWatch({ control, name: ['videoId', 'title'] });
  const videoId = parseVideoIdOrUrl(link.trim());
  const imageUrl = videoId && buildYouTubeThumbnailUrl(videoId);
  const placeholder = record ? { recordId: record.id } : { artwork: RECORD_ARTWORK.video };
  return (
    <Poster image={{ imageUrl, ...placeholder }} minHeight={190} fadeHeight={40}>
      <PosterText
        overline={t(videoId ? 'editor.preview.validLink' : 'editor.preview.title')}
        title={title.trim() || t(videoId ? 'editor.preview.noTitle' : 'editor.preview.noLink')}
        titleVariant="section"
        maxTitleLineCount={2}
      />
    </Poster>
  );
};

const VideoFields = ({ form: { control }, record }) => {
  const { t } = useTranslation();
  return (
    <>
      <RecordTextField control={control} name="videoId" isLink placeholder="https://youtu.be/…" />
      <RecordTextField control={control} name="title" characterLimit={MAX_VIDEO_TITLE_LENGTH} />
      <VideoPreview control={control} record={record} />
      <Section title={t('editor.labels.optionalSection')} />
      <BandsField control={control} name="band" isSingle />
      <RecordTextField
        control={control}
        name="channel"
        hint={t('editor.hints.channel')}
        characterLimit={MAX_CHANNEL_LENGTH}
      />
      <FormField
        control={control}
        name="publishedAt"
        component={DateTimeField}
        label={t('editor.fields.publishedAt')}
        hint={t('editor.hints.publishedAt')}
      />
    </>
  );
};

export default VideoFields;
