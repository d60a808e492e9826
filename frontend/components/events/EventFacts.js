import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useToday } from '../../hooks/useNow';
import { MIN_HEIGHTS, RADII, createUseStyles, useTheme } from '../../theme';
import { formatLocation } from '../../utils/catalogueText';
import { formatEventTime, formatLongEventDate, formatShortEventDate } from '../../utils/eventText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import RowText from '../ui/RowText';

const Fact = ({ icon, title, detail, color, children }) => {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Row isStackable>
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon name={icon} color={color ?? 'accent'} />
        </View>
      )}
      <RowText title={title} detail={detail} color={color} />
      {children}
    </Row>
  );
};

const CalendarButton = ({ event }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  const { addToCalendar } = useExternalActions();
  const props = {
    icon: 'add',
    label: t('events.addToCalendar'),
    onPress: () => addToCalendar(event),
  };
  if (!isLargeText && isNarrowScreen) {
    return <IconButton {...props} />;
  }
  return (
    <Button
      variant="subtle"
      isCompact
      title={isLargeText ? props.label : t('events.add')}
      {...props}
    />
  );
};

const DateFact = ({ event }) => {
  const { t } = useTranslation();
  const today = useToday();
  const previousDate = t('events.previousDate', { date: formatShortEventDate(event) });

  if (event.status === 'postponed') {
    return (
      <Fact
        icon="time-outline"
        color="warning"
        title={t('events.postponedNoDate')}
        detail={previousDate}
      />
    );
  }
  if (event.status === 'cancelled') {
    return (
      <Fact
        icon="close-circle-outline"
        color="danger"
        title={t('events.badges.cancelled')}
        detail={previousDate}
      />
    );
  }
  return (
    <Fact
      icon="calendar-outline"
      title={formatLongEventDate(event, today)}
      detail={t('events.localTime', { time: formatEventTime(event), city: event.city })}
    >
      {event.status === 'scheduled' && <CalendarButton event={event} />}
    </Fact>
  );
};

/** When, where and for how much. */
const EventFacts = ({ event }) => {
  const { t } = useTranslation();
  const hasTicketFact = event.status === 'scheduled' && (Boolean(event.price) || event.isSoldOut);
  return (
    <Card>
      <DateFact event={event} />
      <Fact icon="location-outline" title={event.venue} detail={formatLocation(event)} />
      {hasTicketFact && (
        <Fact
          icon="ticket-outline"
          color={event.isSoldOut ? 'warning' : undefined}
          title={event.isSoldOut ? t('events.soldOut') : event.price}
          detail={event.isSoldOut ? event.price : t('events.price')}
        />
      )}
    </Card>
  );
};

const useStyles = createUseStyles((colors) => ({
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_HEIGHTS.touchTarget,
    height: MIN_HEIGHTS.touchTarget,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));

export default EventFacts;
