import { useWatch } from 'react-hook-form';
import CityField from '../../form/CityField';
import CountryField from '../../form/CountryField';
import FieldRow from '../../form/FieldRow';
import FormField from '../../form/FormField';

const LocationFields = ({ control, onCountryChange }) => {
  const country = useWatch({ control, name: 'country' });
  return (
    <FieldRow>
      <FormField
        control={control}
        name="country"
        component={CountryField}
        onValueChange={onCountryChange}
      />
      <FormField control={control} name="city" component={CityField} country={country} />
    </FieldRow>
  );
};

export default LocationFields;
