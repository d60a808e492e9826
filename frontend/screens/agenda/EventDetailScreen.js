import { useTranslation } from 'react-i18next';
import EventFacts from '../../components/events/EventFacts';
import LineupSection from '../../components/events/LineupSection';
import PosterButton from '../../components/events/PosterButton';
import FavouriteButton from '../../components/favourites/FavouriteButton';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import HeroScreen from '../../components/ui/HeroScreen';
import HeroStateScreen from '../../components/ui/HeroStateScreen';
import IconButton from '../../components/ui/IconButton';
import PosterText from '../../components/ui/PosterText';
import { hasContent } from '../../components/ui/QueryState';
import RefreshNotice from '../../components/ui/RefreshNotice';
import { useEvent } from '../../hooks/useEvents';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useToday } from '../../hooks/useNow';
import { useShareCard } from '../../hooks/useShareCard';
import { useTheme } from '../../theme';
import { joinDetails } from '../../utils/catalogueText';
import { buildEventShare, hasTicketLink } from '../../utils/eventShare';
import { formatEventProximity } from '../../utils/eventText';

const EventDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const today = useToday();
  const shareCard = useShareCard();
  const { openLink } = useExternalActions();
  const query = useEvent(route.params.id);
  if (!hasContent(query)) {
    return <HeroStateScreen query={query} />;
  }

  const event = query.data;
  const isOnSale = event.status === 'scheduled' && !event.isSoldOut;
  const overline = joinDetails(
    t(`events.kinds.${event.kind}`),
    event.status === 'scheduled'
      ? formatEventProximity(event, today)
      : t(`events.badges.${event.status}`),
    event.status === 'scheduled' && event.isSoldOut && t('events.badges.soldOut'),
  );
  const ticketButton = hasTicketLink(event) && (
    <Button
      variant={isOnSale ? 'primary' : 'outline'}
      icon="ticket-outline"
      title={t(isOnSale ? 'events.buyTickets' : 'events.viewTickets')}
      onPress={() => openLink(event.ticketUrl)}
    />
  );

  return (
    <HeroScreen
      image={{ imageUrl: event.imageUrl, recordId: event.id }}
      heroContent={
        <PosterText isHeading overline={overline} title={event.name} titleVariant="display" />
      }
      renderActions={(variant) => (
        <>
          {Boolean(event.imageUrl) && <PosterButton event={event} variant={variant} />}
          <IconButton
            variant={variant}
            icon="share-outline"
            label={t('events.share')}
            onPress={() => shareCard(buildEventShare(event))}
          />
          <FavouriteButton isInHeader variant={variant} targetType="event" target={event} />
        </>
      )}
      footer={!isLargeText && ticketButton}
    >
      <RefreshNotice query={query} />
      <EventFacts event={event} />
      {/* Large text unpins a footer, which would come after the whole lineup. */}
      {isLargeText && ticketButton}
      {Boolean(event.description) && <AppText selectable>{event.description}</AppText>}
      {event.bands.length > 0 && <LineupSection bands={event.bands} />}
    </HeroScreen>
  );
};

export default EventDetailScreen;
