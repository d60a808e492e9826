import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import { EMPTY_WALL_TIME, getDefaultEndDate, moveEndDate } from '../../../utils/editor/eventForm';
import FormField from '../../form/FormField';
import Button from '../../ui/Button';
import Notice from '../../ui/Notice';
import TimeZoneField from './TimeZoneField';
import { useHasPastDates } from './useHasPastDates';
import WallTimeField from './WallTimeField';

// A longer city would wrap the label of a half-width field.
const MAX_LABEL_CITY_LENGTH = 12;

const EventTimeFields = ({ form }) => {
  const { t } = useTranslation();
  const { control, setValue, clearErrors, getFieldState } = form;
  const [isEndRequested, setIsEndRequested] = useState(false);
  const [kind, name, venue, city, startsAt, endsAt] = useWatch({
    control,
    name: ['kind', 'name', 'venue', 'city', 'startsAt', 'endsAt'],
  });
  const hasPastDates = useHasPastDates(control);
  const hasEnd = endsAt.time !== null;
  const isEndVisible = hasEnd || isEndRequested || kind === 'festival';
  const isCityInLabel = city.trim() !== '' && city.length <= MAX_LABEL_CITY_LENGTH;

  // This error is shown under the date, but another name, venue or city also resolves it.
  useEffect(() => {
    if (getFieldState('startsAt').error?.type === 'duplicateEvent') {
      clearErrors('startsAt');
    }
  }, [name, venue, city, getFieldState, clearErrors]);

  const setEnd = (value) => {
    setValue('endsAt', value, { shouldDirty: true });
    clearErrors('endsAt');
  };

  const moveEnd = (start, previousStart) => {
    if (start.date) {
      setEnd(moveEndDate(endsAt, previousStart.date, start.date));
    }
  };

  const removeEnd = () => {
    setEnd(EMPTY_WALL_TIME);
    setIsEndRequested(false);
  };

  return (
    <>
      <TimeZoneField control={control} />
      <FormField
        control={control}
        name="startsAt"
        component={WallTimeField}
        dateLabel={t('editor.fields.startsAt')}
        timeLabel={isCityInLabel ? t('editor.labels.timeIn', { city }) : t('editor.labels.time')}
        onValueChange={moveEnd}
      />
      {isEndVisible && (
        <FormField
          control={control}
          name="endsAt"
          component={WallTimeField}
          dateLabel={t('editor.fields.endsAt')}
          timeLabel={t('editor.labels.endTime')}
          getDefaultDate={(endTime) => getDefaultEndDate(startsAt, endTime)}
        />
      )}
      {hasPastDates && <Notice icon="time-outline" message={t('editor.hints.pastDate')} />}
      {(hasEnd || !isEndVisible) && (
        <Button
          variant="text"
          align="left"
          isCompact
          icon={hasEnd ? 'close' : 'add'}
          title={t(hasEnd ? 'editor.labels.removeEnd' : 'editor.labels.addEnd')}
          onPress={hasEnd ? removeEnd : () => setIsEndRequested(true)}
          style={styles.endButton}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  endButton: { alignSelf: 'flex-start', marginVertical: -SPACING.md },
});

export default EventTimeFields;
