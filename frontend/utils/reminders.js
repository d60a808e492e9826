import { compareEvents, getEventDates } from '@estruendo/common/events';
import dayjs from 'dayjs';
import i18n from '../locales';
import { joinDetails } from './catalogueText';
import { addDays, getLocalDate } from './dates';
import { formatEventTime } from './eventText';
import { formatVenue } from './notificationText';

const TRIVIA_HOUR = 18;
const EVENT_REMINDER_HOUR = 10;

// iOS keeps 64 scheduled notifications.
const MAX_EVENT_REMINDER_COUNT = 50;

const buildTriviaReminder = () => ({
  id: 'trivia',
  channelId: 'trivia',
  title: i18n.t('reminders.triviaTitle'),
  body: i18n.t('reminders.triviaBody'),
  data: { route: { name: 'Trivia', params: { mode: 'daily' } } },
  trigger: { type: 'daily', hour: TRIVIA_HOUR, minute: 0 },
});

// The day before is that of the venue's date, which every screen shows; the hour is the phone's.
const buildEventReminder = (event) => {
  const previousDate = addDays(getEventDates(event).firstDate, -1);
  return {
    id: `event-${event.id}`,
    channelId: 'concerts',
    title: i18n.t('reminders.eventTitle', { name: event.name }),
    body: joinDetails(formatEventTime(event), formatVenue(event)),
    data: { route: { name: 'EventDetail', params: { id: event.id } } },
    trigger: { type: 'date', date: dayjs(previousDate).hour(EVENT_REMINDER_HOUR).toDate() },
  };
};

/**
 * Returns the PushGateway messages that remind a member of the daily trivia and of their favourite
 * `events`. A reminder stays in the plan until its day ends, even once it is due.
 */
export const planReminders = ({ profile, events, now }) => {
  const today = getLocalDate(now);
  const eventReminders = events
    .filter((event) => event.status === 'scheduled' && getEventDates(event).firstDate > today)
    .sort(compareEvents)
    .slice(0, MAX_EVENT_REMINDER_COUNT)
    .map(buildEventReminder);
  return [
    ...(profile.notifyTrivia ? [buildTriviaReminder()] : []),
    ...(profile.notifyConcerts ? eventReminders : []),
  ];
};
