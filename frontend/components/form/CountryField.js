import { COUNTRIES } from '@estruendo/common/countries';
import { buildSortKey, compareStrings } from '@estruendo/common/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCountry } from '../../utils/catalogueText';
import SelectField from '../ui/SelectField';

const FIRST_COUNTRIES = ['ES', 'MX', 'AR', 'CO', 'CL', 'PE'];

const toOption = (country) => ({
  value: country,
  title: formatCountry(country),
  sortKey: buildSortKey(formatCountry(country)),
});

const buildOptions = () => [
  ...FIRST_COUNTRIES.map(toOption),
  ...COUNTRIES.filter((country) => !FIRST_COUNTRIES.includes(country))
    .map(toOption)
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey)),
];

const CountryField = (props) => {
  const { t } = useTranslation();
  const [options] = useState(buildOptions);
  return (
    <SelectField
      label={t('filters.country')}
      searchLabel={t('filters.searchCountry')}
      options={options}
      {...props}
    />
  );
};

export default CountryField;
