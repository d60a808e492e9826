import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useAccountId } from '../../hooks/useAccountId';
import { useAgendaFilters } from '../../hooks/useAgendaFilters';
import { useEventCountries } from '../../hooks/useEvents';
import { getGenreOptions } from '../../utils/catalogueText';
import { DATE_PERIODS } from '../../utils/datePeriods';
import LocationFilterChips from '../search/LocationFilterChips';
import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';
import FilterChip from '../ui/FilterChip';

// With one chip to a line, the filters would fill the screen.
const MIN_WIDTH_FOR_TWO_CHIPS = 180;

const AgendaFilters = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountId = useAccountId();
  const countries = useEventCountries();
  const { width, fontScale } = useWindowDimensions();
  const isCollapsible = width / fontScale < MIN_WIDTH_FOR_TWO_CHIPS;
  const { filters, filterCount, changeFilters } = useAgendaFilters();
  const [rememberedFilters] = useState(filters);
  const [isCollapsed, setIsCollapsed] = useState(true);

  const toggleFavouritesOnly = () => {
    if (accountId) {
      changeFilters({ favouritesOnly: !filters.favouritesOnly });
    } else {
      navigation.navigate('SignIn', { reason: t('agenda.favouritesSignInReason') });
    }
  };

  const chips = [
    <LocationFilterChips
      key="country"
      countries={countries}
      country={filters.country}
      city={filters.city}
      onChange={changeFilters}
    />,
    <FilterChip
      key="genre"
      name={t('filters.genre')}
      searchLabel={t('filters.searchGenre')}
      options={getGenreOptions()}
      value={filters.genre}
      onChange={(genre) => changeFilters({ genre })}
    />,
    <Chip
      key="favouritesOnly"
      role="checkbox"
      title={t('filters.favouritesOnly')}
      icon={filters.favouritesOnly ? 'heart' : 'heart-outline'}
      isSelected={filters.favouritesOnly}
      onPress={toggleFavouritesOnly}
    />,
    <FilterChip
      key="period"
      name={t('filters.date')}
      options={DATE_PERIODS.map((value) => ({ value, title: t(`filters.periods.${value}`) }))}
      value={filters.period}
      onChange={(period) => changeFilters({ period })}
    />,
  ];
  const isRemembered = (chip) => Boolean(rememberedFilters[chip.key]);

  return (
    <ChipRow isScrollable>
      {isCollapsible && (
        <Chip
          title={filterCount > 0 ? `${t('filters.title')} (${filterCount})` : t('filters.title')}
          icon={isCollapsed ? 'chevron-down' : 'chevron-up'}
          isSelected={filterCount > 0}
          aria-expanded={!isCollapsed}
          onPress={() => setIsCollapsed(!isCollapsed)}
        />
      )}
      {/* A remembered filter comes first: off the screen, it would shorten the list unnoticed. */}
      {!(isCollapsible && isCollapsed) && [
        ...chips.filter(isRemembered),
        ...chips.filter((chip) => !isRemembered(chip)),
      ]}
    </ChipRow>
  );
};

export default AgendaFilters;
