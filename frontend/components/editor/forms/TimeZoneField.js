import { getCountryTimeZones } from '@estruendo/common/timeZones';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatTimeZone } from '../../../utils/editor/recordText';
import FormField from '../../form/FormField';
import SelectField from '../../ui/SelectField';

/** Appears only for a country with several zones, or for an event stored with another zone. */
const TimeZoneField = ({ control }) => {
  const { t } = useTranslation();
  const [country, timeZone] = useWatch({ control, name: ['country', 'timeZone'] });
  const timeZones = timeZone ? [...new Set([...getCountryTimeZones(country), timeZone])] : [];
  return (
    timeZones.length > 1 && (
      <FormField
        control={control}
        name="timeZone"
        component={SelectField}
        label={t('editor.fields.timeZone')}
        options={timeZones.map((value) => ({ value, title: formatTimeZone(value) }))}
      />
    )
  );
};

export default TimeZoneField;
