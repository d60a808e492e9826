import { useTranslation } from 'react-i18next';
import SearchResults from '../../components/search/SearchResults';
import BackButton from '../../components/ui/BackButton';
import Column from '../../components/ui/Column';
import HeaderBar from '../../components/ui/HeaderBar';
import OfflineBanner from '../../components/ui/OfflineBanner';
import QueryState, { hasContent } from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import SearchField from '../../components/ui/SearchField';
import Skeleton, { SkeletonRows } from '../../components/ui/Skeleton';
import StateView from '../../components/ui/StateView';
import { useCatalogueSearch, useSearchField } from '../../hooks/useSearch';
import { hasSearchResults } from '../../utils/offlineSearch';

const SearchContent = ({ searchText, onBrowseBands }) => {
  const { t } = useTranslation();
  const query = useCatalogueSearch(searchText);
  const browseAction = { title: t('bands.browse'), onPress: onBrowseBands };

  if (!searchText) {
    return (
      <StateView
        artwork="vinyl-cobalt"
        title={t('search.introTitle')}
        message={t('search.introMessage')}
        action={browseAction}
      />
    );
  }
  if (!hasContent(query)) {
    const skeleton = (
      <Skeleton>
        <SkeletonRows rowCount={6} />
      </Skeleton>
    );
    return <QueryState query={query} skeleton={skeleton} />;
  }
  if (!hasSearchResults(query.data)) {
    return (
      <StateView
        artwork="amplifier-violet"
        title={t('states.noMatchTitle')}
        message={t('search.noMatchMessage', { searchText })}
        action={browseAction}
      />
    );
  }
  return (
    <>
      <OfflineBanner />
      <SearchResults results={query.data} />
    </>
  );
};

const SearchScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { fieldProps, searchText } = useSearchField();
  return (
    <Screen>
      <HeaderBar>
        <BackButton />
        <Column isFlexible>
          <SearchField autoFocus label={t('search.label')} {...fieldProps} />
        </Column>
      </HeaderBar>
      <ScrollContent keyboardDismissMode="on-drag">
        <SearchContent searchText={searchText} onBrowseBands={() => navigation.navigate('Bands')} />
      </ScrollContent>
    </Screen>
  );
};

export default SearchScreen;
