import { getEventDates } from '@estruendo/common/events';
import { useTranslation } from 'react-i18next';
import { useNextFavouriteEvent } from '../../hooks/useEvents';
import { useToday } from '../../hooks/useNow';
import { usePushScreen } from '../../hooks/usePushScreen';
import { joinDetails } from '../../utils/catalogueText';
import { formatEventProximity, formatShortEventDate } from '../../utils/eventText';
import Poster from '../ui/Poster';
import PosterText from '../ui/PosterText';
import Touchable from '../ui/Touchable';

const NextEventCard = () => {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const today = useToday();
  const event = useNextFavouriteEvent();
  if (!event) {
    return null;
  }

  const hasStarted = getEventDates(event).firstDate < today;
  const overline = joinDetails(
    t(`agenda.${hasStarted ? 'currentEvent' : 'nextEvent'}.${event.kind}`),
    formatEventProximity(event, today),
  );
  const detail = joinDetails(`${event.venue}, ${event.city}`, formatShortEventDate(event));
  return (
    <Touchable
      label={`${overline}: ${event.name}, ${detail}`}
      onPress={() => pushScreen('EventDetail', { id: event.id })}
    >
      <Poster
        image={{ imageUrl: event.imageUrl, recordId: event.id }}
        minHeight={168}
        fadeHeight={56}
      >
        <PosterText overline={overline} title={event.name} maxTitleLineCount={2} detail={detail} />
      </Poster>
    </Touchable>
  );
};

export default NextEventCard;
