import { useWatch } from 'react-hook-form';
import CityField from '../../form/CityField';
import CountryField from '../../form/CountryField';
import FieldRow from '../../form/FieldRow';
import FormField from '../../form/FormField';

/** `onChange(location, previousLocation)` receives two `{ country, city }`. */
const LocationFields = ({ control, onChange }) => {
  const [country, city] = useWatch({ control, name: ['country', 'city'] });
  const reportChange = (changes) => onChange?.({ country, city, ...changes }, { country, city });
  return (
    <FieldRow>
      <FormField
        control={control}
        name="country"
        component={CountryField}
        onValueChange={(value) => reportChange({ country: value })}
      />
      <FormField
        control={control}
        name="city"
        component={CityField}
        country={country}
        onValueChange={(value) => reportChange({ city: value })}
      />
    </FieldRow>
  );
};

export default LocationFields;
