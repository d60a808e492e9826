import { useTranslation } from 'react-i18next';
import AgendaFilters from '../../components/events/AgendaFilters';
import EventList from '../../components/events/EventList';
import NextEventCard from '../../components/events/NextEventCard';
import SearchButton from '../../components/search/SearchButton';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import StateView from '../../components/ui/StateView';
import TabHeader from '../../components/ui/TabHeader';
import { useAgendaFilters } from '../../hooks/useAgendaFilters';
import { useEventList } from '../../hooks/useEvents';

const AgendaScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { filters, filterCount, clearFilters } = useAgendaFilters();
  const query = useEventList(filters);
  const openBands = () => navigation.navigate('Bands');

  const empty =
    filterCount > 0 ? (
      <StateView
        artwork="amplifier-violet"
        title={t('states.noMatchTitle')}
        message={t(filters.favouritesOnly ? 'agenda.noFavouritesMessage' : 'agenda.noMatchMessage')}
        action={{ title: t('filters.clearAll'), onPress: clearFilters }}
      />
    ) : (
      <StateView
        artwork="crowd-violet"
        title={t('agenda.emptyTitle')}
        message={t('agenda.emptyMessage')}
        action={{ title: t('bands.browse'), onPress: openBands }}
      />
    );

  return (
    <Screen>
      <TabHeader title={t('tabs.agenda')}>
        <SearchButton />
        <IconButton icon="people-outline" label={t('bands.browse')} onPress={openBands} />
      </TabHeader>
      <EventList
        query={query}
        header={
          <>
            <AgendaFilters />
            <NextEventCard />
          </>
        }
        empty={empty}
      />
    </Screen>
  );
};

export default AgendaScreen;
