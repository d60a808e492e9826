import { matchesSearchText, normalizeSearchText } from '@estruendo/common/text';
import { useTranslation } from 'react-i18next';
import { useBandCountries } from '../../hooks/useBands';
import { useEventCountries } from '../../hooks/useEvents';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';
import Column from '../ui/Column';
import TextField from '../ui/TextField';

const MAX_SUGGESTION_COUNT = 4;

const getSuggestions = (countries, country, text) => {
  const cities = countries
    .filter((entry) => entry.country === country)
    .flatMap((entry) => entry.cities);
  if (text === '' || cities.includes(text)) {
    return [];
  }
  const cityByKey = new Map(cities.map((city) => [normalizeSearchText(city), city]));
  return [...cityByKey.values()]
    .filter((city) => matchesSearchText([city], text))
    .slice(0, MAX_SUGGESTION_COUNT);
};

/** Free text that suggests the cities of `country` already in the catalogue. */
const CityField = ({ country, value, onChange, ...props }) => {
  const { t } = useTranslation();
  const countries = [...useEventCountries(), ...useBandCountries()];
  return (
    <Column>
      <TextField
        label={t('filters.city')}
        value={value}
        onChangeText={onChange}
        autoCapitalize="words"
        {...props}
      />
      <ChipRow>
        {getSuggestions(countries, country, value).map((city) => (
          <Chip key={city} title={city} onPress={() => onChange(city)} />
        ))}
      </ChipRow>
    </Column>
  );
};

export default CityField;
