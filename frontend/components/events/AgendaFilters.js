import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccountId } from '../../hooks/useAccountId';
import { useAgendaFilters } from '../../hooks/useAgendaFilters';
import { useEventCountries } from '../../hooks/useEvents';
import { getGenreOptions } from '../../utils/catalogueText';
import { DATE_PERIODS } from '../../utils/datePeriods';
import LocationFilterChips from '../search/LocationFilterChips';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';
import FilterChip from '../ui/FilterChip';

const AgendaFilters = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountId = useAccountId();
  const countries = useEventCountries();
  const { filters, changeFilters } = useAgendaFilters();

  const toggleFavouritesOnly = () => {
    if (accountId) {
      changeFilters({ favouritesOnly: !filters.favouritesOnly });
    } else {
      navigation.navigate('SignIn', { reason: t('agenda.favouritesSignInReason') });
    }
  };

  return (
    <ChipRow isScrollable>
      <LocationFilterChips
        countries={countries}
        country={filters.country}
        city={filters.city}
        onChange={changeFilters}
      />
      <FilterChip
        name={t('filters.genre')}
        searchLabel={t('filters.searchGenre')}
        options={getGenreOptions()}
        value={filters.genre}
        onChange={(genre) => changeFilters({ genre })}
      />
      <Chip
        role="checkbox"
        title={t('filters.favouritesOnly')}
        icon={filters.favouritesOnly ? 'heart' : 'heart-outline'}
        isSelected={filters.favouritesOnly}
        onPress={toggleFavouritesOnly}
      />
      <FilterChip
        name={t('filters.date')}
        options={DATE_PERIODS.map((value) => ({ value, title: t(`filters.periods.${value}`) }))}
        value={filters.period}
        onChange={(period) => changeFilters({ period })}
      />
    </ChipRow>
  );
};

export default AgendaFilters;
