import { useTranslation } from 'react-i18next';
import { usePushScreen } from '../../hooks/usePushScreen';
import { formatDate } from '../../utils/dates';
import EventRow from '../events/EventRow';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import RowText from '../ui/RowText';
import Section from '../ui/Section';

const VISIBLE_EVENT_COUNT = 3;

export const BandEventsSection = ({ bandId, events }) => {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const action = {
    title: t('bands.allEvents'),
    onPress: () => pushScreen('BandEvents', { id: bandId }),
  };
  return (
    <Section
      title={t('bands.upcomingEvents')}
      action={events.length > VISIBLE_EVENT_COUNT ? action : undefined}
    >
      <Column>
        {events.slice(0, VISIBLE_EVENT_COUNT).map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
        {events.length === 0 && (
          <AppText color="textSecondary">{t('bands.noEventsMessage')}</AppText>
        )}
      </Column>
    </Section>
  );
};

export const BandReleasesSection = ({ releases }) => {
  const { t } = useTranslation();
  return (
    <Section title={t('bands.releases')}>
      <Card>
        {releases.map((release) => (
          <Row key={release.id} isStackable>
            <Icon name="disc-outline" size={36} color="accent" />
            <RowText title={release.title} detail={formatDate(release.releaseDate, 'date')} />
          </Row>
        ))}
      </Card>
    </Section>
  );
};
