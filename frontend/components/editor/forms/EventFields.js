import { EVENT_KINDS } from '@estruendo/common/events';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_EVENT_NAME_LENGTH,
  MAX_PRICE_LENGTH,
  MAX_VENUE_LENGTH,
} from '@estruendo/common/schemas/event';
import { useTranslation } from 'react-i18next';
import { suggestTimeZone } from '../../../utils/editor/cityTimeZones';
import { getEditorStatus } from '../../../utils/editor/eventActions';
import { summarizeRecord } from '../../../utils/editor/recordText';
import FormField from '../../form/FormField';
import Chip from '../../ui/Chip';
import ChipRow from '../../ui/ChipRow';
import Notice from '../../ui/Notice';
import Poster from '../../ui/Poster';
import PosterText from '../../ui/PosterText';
import Section from '../../ui/Section';
import SwitchRow from '../../ui/SwitchRow';
import AudienceNote from '../AudienceNote';
import BandsField from './BandsField';
import EventTimeFields from './EventTimeFields';
import ImageField from './ImageField';
import LocationFields from './LocationFields';
import RecordTextField from './RecordTextField';
import { useHasPastDates } from './useHasPastDates';

const KindChips = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {EVENT_KINDS.map((kind) => (
        <Chip
          key={kind}
          role="radio"
          title={t(`events.kinds.${kind}`)}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipRow>
  );
};

const VenueField = ({ control }) => (
  <RecordTextField
    control={control}
    name="venue"
    autoCapitalize="words"
    characterLimit={MAX_VENUE_LENGTH}
  />
);

const TicketUrlField = ({ control }) => (
  <RecordTextField control={control} name="ticketUrl" isLink placeholder="https://" />
);

const EventAudienceNote = ({ control, audience }) => {
  const { t } = useTranslation();
  const hasPastDates = useHasPastDates(control) && audience !== 'postponed';
  return <AudienceNote text={t(`editor.audience.${hasPastDates ? 'past' : audience}`)} />;
};

/** The fields that change when `record` moves to another date. */
export const RescheduleFields = ({ form, record }) => {
  const { t } = useTranslation();
  const { image, overline, title, detail } = summarizeRecord('event', record);
  return (
    <>
      <Poster image={image} minHeight={168}>
        <PosterText
          overline={t('editor.labels.previousDate', { date: overline })}
          title={title}
          detail={detail}
        />
      </Poster>
      <EventTimeFields form={form} />
      <VenueField control={form.control} />
      <BandsField control={form.control} name="bands" />
      <TicketUrlField control={form.control} />
      <EventAudienceNote control={form.control} audience="followers" />
    </>
  );
};

const EventFields = ({ form, record, intent }) => {
  const { t } = useTranslation();
  const { control } = form;

  const updateTimeZone = (location, previousLocation) => {
    if (location.country) {
      const timeZone = suggestTimeZone(location, previousLocation, form.getValues('timeZone'));
      form.setValue('timeZone', timeZone);
    }
  };

  return (
    <>
      {intent === 'duplicate' && (
        <Notice icon="copy-outline" color="accent" message={t('editor.hints.duplicate')} />
      )}
      <FormField control={control} name="kind" component={KindChips} />
      <RecordTextField control={control} name="name" characterLimit={MAX_EVENT_NAME_LENGTH} />
      <BandsField control={control} name="bands" />
      <VenueField control={control} />
      <LocationFields control={control} onChange={updateTimeZone} />
      <EventTimeFields form={form} />
      <TicketUrlField control={control} />
      <EventAudienceNote
        control={control}
        audience={record ? getEditorStatus(record) : 'newEvent'}
      />
      <Section title={t('editor.labels.optionalSection')} />
      <FormField
        control={control}
        name="imageUrl"
        component={ImageField}
        label={t('editor.labels.poster')}
      />
      <RecordTextField
        control={control}
        name="price"
        placeholder={t('editor.hints.price')}
        characterLimit={MAX_PRICE_LENGTH}
      />
      <FormField
        control={control}
        name="isSoldOut"
        component={SwitchRow}
        title={t('editor.fields.isSoldOut')}
      />
      <RecordTextField
        control={control}
        name="description"
        multiline
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
    </>
  );
};

export default EventFields;
