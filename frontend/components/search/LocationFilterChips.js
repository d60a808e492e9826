import { compareNames } from '@estruendo/common/text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCountry } from '../../utils/catalogueText';
import FilterChip from '../ui/FilterChip';

// Two countries can have a city of the same name, so a city's value starts with its country.
const toCityValue = (country, city) => `${country}${city}`;
const parseCityValue = (value) => ({ country: value.slice(0, 2), city: value.slice(2) });

// A remembered filter stays among the options after its last record is gone.
const includeValue = (values, value) =>
  value && !values.includes(value) ? [value, ...values] : values;

/** The country and city chips. `countries` is `[{ country, cities }]`. */
const LocationFilterChips = ({ countries, country, city, onChange }) => {
  const { t } = useTranslation();
  const cityValue = city && toCityValue(country, city);

  const cityValues = useMemo(
    () =>
      countries
        .filter((entry) => !country || entry.country === country)
        .flatMap((entry) => entry.cities.map((name) => toCityValue(entry.country, name)))
        .sort((first, second) =>
          compareNames(parseCityValue(first).city, parseCityValue(second).city),
        ),
    [countries, country],
  );
  const cityOptions = includeValue(cityValues, cityValue).map((value) => {
    const location = parseCityValue(value);
    return { value, title: location.city, detail: !country && formatCountry(location.country) };
  });
  const countryValues = countries.map((entry) => entry.country);

  return (
    <>
      <FilterChip
        name={t('filters.country')}
        searchLabel={t('filters.searchCountry')}
        options={includeValue(countryValues, country).map((value) => ({
          value,
          title: formatCountry(value),
        }))}
        value={country}
        onChange={(value) => onChange({ country: value ?? undefined, city: undefined })}
      />
      <FilterChip
        name={t('filters.city')}
        title={country ? t('filters.cityIn', { country: formatCountry(country) }) : undefined}
        searchLabel={t('filters.searchCity')}
        options={cityOptions}
        value={cityValue}
        onChange={(value) => onChange(value ? parseCityValue(value) : { country, city: undefined })}
      />
    </>
  );
};

export default LocationFilterChips;
