import { normalizeSearchText } from '@estruendo/common/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import BandRow, { BAND_IMAGE_SIZE } from '../../components/bands/BandRow';
import LocationFilterChips from '../../components/search/LocationFilterChips';
import AppText from '../../components/ui/AppText';
import Chip from '../../components/ui/Chip';
import ChipRow from '../../components/ui/ChipRow';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import Skeleton, { SkeletonBlock, SkeletonRows } from '../../components/ui/Skeleton';
import StackHeader from '../../components/ui/StackHeader';
import StateView from '../../components/ui/StateView';
import { useBandCountries, useBandList } from '../../hooks/useBands';
import { useSearchField } from '../../hooks/useSearch';
import { SPACING, useTheme } from '../../theme';
import { compareCountries, formatCountry } from '../../utils/catalogueText';

const SUGGESTED_COUNTRY_COUNT = 4;

const GroupedBandRow = ({ band, previousBand }) => {
  const { isLargeText } = useTheme();
  const startsCountry = band.country !== previousBand?.country;
  const startsCity =
    startsCountry || normalizeSearchText(band.city) !== normalizeSearchText(previousBand.city);
  return (
    <>
      {startsCountry && (
        <AppText
          variant="headline"
          role="heading"
          style={previousBand ? styles.country : styles.firstCountry}
        >
          {formatCountry(band.country)}
        </AppText>
      )}
      {startsCity && (
        <AppText
          variant="overline"
          color="accent"
          role="heading"
          style={[styles.city, isLargeText && styles.largeCity, startsCountry && styles.firstCity]}
        >
          {band.city}
        </AppText>
      )}
      <BandRow band={band} detail={band.formedYear} />
    </>
  );
};

const BandsScreen = () => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [location, setLocation] = useState({});
  const { fieldProps, searchText, clearSearch } = useSearchField();
  const countries = useBandCountries();
  const query = useBandList({ ...location, searchText });

  const clearFilters = () => {
    setLocation({});
    clearSearch();
  };

  const empty =
    searchText || location.country ? (
      <StateView
        artwork="amplifier-violet"
        title={t('states.noMatchTitle')}
        message={t(location.country ? 'bands.noMatchMessage' : 'search.noMatchMessage', {
          searchText,
        })}
        action={{
          title: t(location.country ? 'filters.clearAll' : 'bands.showAll'),
          onPress: clearFilters,
        }}
      />
    ) : (
      <StateView
        artwork="guitar-violet"
        title={t('bands.emptyTitle')}
        message={t('bands.emptyMessage')}
        action={{
          title: t('actions.refresh'),
          isLoading: query.isFetching,
          onPress: query.refetch,
        }}
      />
    );

  return (
    <Screen>
      <StackHeader title={t('bands.title')} />
      <PagedList
        query={query}
        header={
          <>
            <SearchField label={t('bands.searchLabel')} {...fieldProps} />
            <ChipRow isScrollable>
              <LocationFilterChips countries={countries} {...location} onChange={setLocation} />
              {!location.country &&
                !isLargeText &&
                [...countries]
                  .sort(compareCountries)
                  .slice(0, SUGGESTED_COUNTRY_COUNT)
                  .map(({ country }) => (
                    <Chip
                      key={country}
                      title={formatCountry(country)}
                      onPress={() => setLocation({ country })}
                    />
                  ))}
            </ChipRow>
          </>
        }
        renderItem={({ item, index }) => (
          <GroupedBandRow band={item} previousBand={query.data[index - 1]} />
        )}
        skeleton={
          <Skeleton>
            <SkeletonBlock width={120} height={28} />
            <SkeletonRows rowCount={7} imageSize={BAND_IMAGE_SIZE} lineCount={2} isRound />
          </Skeleton>
        }
        empty={empty}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  country: { paddingTop: SPACING.xl },
  firstCountry: { paddingTop: SPACING.sm },
  firstCity: { paddingTop: SPACING.sm },
  city: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  largeCity: { paddingTop: SPACING.xl, marginBottom: -SPACING.lg },
});

export default BandsScreen;
