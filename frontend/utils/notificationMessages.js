import i18n from '../locales';
import { describeNotification } from './notificationText';

const MAX_SEPARATE_MESSAGE_COUNT = 3;
const CHANNEL_IDS = ['concerts', 'releases', 'trivia'];
const INBOX_ROUTE = { name: 'Inbox' };

export const listChannels = () =>
  CHANNEL_IDS.map((id) => ({ id, name: i18n.t(`notificationSettings.${id}.title`) }));

/** Returns the `{ name, params }` of the screen that `notification` opens, or null. */
export const getNotificationRoute = ({ kind, eventId, bandId, isEventDeleted }) => {
  if (bandId) {
    return { name: 'BandDetail', params: { id: bandId } };
  }
  if (kind === 'newEvents') {
    return {
      name: 'Tabs',
      params: { screen: 'AgendaTab', params: { screen: 'Agenda', pop: true } },
    };
  }
  return eventId && !isEventDeleted ? { name: 'EventDetail', params: { id: eventId } } : null;
};

const buildMessage = (notification) => {
  const { label, subject, lines } = describeNotification(notification);
  return {
    id: notification.id,
    channelId: notification.release ? 'releases' : 'concerts',
    title: `${label}: ${subject}`,
    body: lines.join('\n'),
    data: {
      route: getNotificationRoute(notification) ?? INBOX_ROUTE,
      notificationId: notification.id,
    },
  };
};

const buildSummary = (messages) => {
  const titles = messages.slice(0, MAX_SEPARATE_MESSAGE_COUNT).map(({ title }) => title);
  const otherCount = messages.length - titles.length;
  return {
    id: `summary-${messages[0].id}`,
    channelId: messages[0].channelId,
    title: i18n.t('notifications.summaryTitle', { notificationCount: messages.length }),
    body: [...titles, i18n.t('notifications.summaryRest', { otherCount })].join('\n'),
    data: { route: INBOX_ROUTE },
  };
};

/** Returns the PushGateway messages, oldest first, for `notifications`, which are newest first. */
export const buildMessages = (notifications) => {
  const messages = notifications.filter(({ isRead }) => !isRead).map(buildMessage);
  return messages.length > MAX_SEPARATE_MESSAGE_COUNT
    ? [buildSummary(messages)]
    : messages.reverse();
};
