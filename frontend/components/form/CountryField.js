import { COUNTRIES, buildCountrySortKey } from '@estruendo/common/countries';
import { compareStrings } from '@estruendo/common/text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCountry } from '../../utils/catalogueText';
import SelectField from '../ui/SelectField';

const buildOptions = (language) =>
  COUNTRIES.map((country) => ({
    value: country,
    title: formatCountry(country),
    sortKey: buildCountrySortKey(country, language),
  })).sort((first, second) => compareStrings(first.sortKey, second.sortKey));

const CountryField = (props) => {
  const { t, i18n } = useTranslation();
  const options = useMemo(() => buildOptions(i18n.language), [i18n.language]);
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
