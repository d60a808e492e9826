import { useTranslation } from 'react-i18next';
import EventList from '../../components/events/EventList';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import StateView from '../../components/ui/StateView';
import { useBand } from '../../hooks/useBands';
import { useEventList } from '../../hooks/useEvents';

const BandEventsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const band = useBand(route.params.id).data;
  const query = useEventList({ bandId: route.params.id });
  return (
    <Screen>
      <StackHeader title={band?.name ?? t('bands.upcomingEvents')} />
      <EventList
        query={query}
        empty={
          <StateView
            artwork="highway-cobalt"
            title={t('bands.noEventsTitle')}
            message={t('bands.noEventsMessage')}
            action={{ title: t('states.deletedAction'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
};

export default BandEventsScreen;
