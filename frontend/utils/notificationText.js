import { getEventDates } from '@estruendo/common/events';
import i18n from '../locales';
import { joinDetails } from './catalogueText';
import { formatAtOffset, formatDate, isSameYear } from './dates';
import { formatEventTime, formatShortEventDate } from './eventText';

const CHANGE_LABELS = {
  venue: 'venueChanged',
  city: 'venueChanged',
  lineup: 'lineupChanged',
  endsAt: 'scheduleChanged',
};

const getText = (key, values) => i18n.t(`notifications.${key}`, values);

const formatBandNames = ({ count, names }) => {
  if (count > names.length) {
    const otherCount = count - names.length;
    return i18n.t('events.lineupWithMore', { names: names.join(', '), otherCount });
  }
  return names.join(', ');
};

const describeBands = (key, bands) =>
  bands.count > 0 && getText(key, { count: bands.count, names: formatBandNames(bands) });

export const formatVenue = ({ venue, city }) => `${venue}, ${city}`;

/** Returns "Vie 5 mar · 21:00", with the year if it is not that of `createdAt`. */
const formatStart = (event, createdAt) => {
  const { firstDate } = getEventDates(event);
  const formatName = isSameYear(firstDate, createdAt) ? 'shortWeekday' : 'shortDate';
  return joinDetails(formatDate(firstDate, formatName), formatEventTime(event));
};

const describeEnd = ({ endsAt, endOffsetMinutes }) => {
  const formatEnd = (formatName) => formatAtOffset(endsAt, endOffsetMinutes, formatName);
  return endsAt
    ? getText('newEnd', { date: joinDetails(formatEnd('shortWeekday'), formatEnd('time')) })
    : getText('noEnd');
};

const describeDate = ({ event, createdAt }) => {
  if (event.status === 'postponed') {
    return getText('noDate');
  }
  const isThisYear = isSameYear(getEventDates(event).firstDate, createdAt);
  return isThisYear ? formatShortEventDate(event) : formatStart(event, createdAt);
};

const describeDateAndVenue = (notification) =>
  joinDetails(describeDate(notification), formatVenue(notification.event));

const describeMove = ({ event, previousEvent, changedFields }) => {
  if (changedFields.includes('city')) {
    return getText('moved', { from: formatVenue(previousEvent), to: formatVenue(event) });
  }
  return changedFields.includes('venue')
    ? getText('moved', { from: previousEvent.venue, to: formatVenue(event) })
    : null;
};

const describeLineupChanges = ({ addedBands, removedBands }) => [
  describeBands('addedBands', addedBands),
  describeBands('removedBands', removedBands),
];

const describeUpdate = (notification, labelName = notification.kind) => {
  const move = describeMove(notification);
  return {
    label: getText(`labels.${labelName}`),
    subject: notification.event.name,
    lines: [
      move,
      notification.changedFields.includes('endsAt') && describeEnd(notification.event),
      ...describeLineupChanges(notification),
      move ? describeDate(notification) : describeDateAndVenue(notification),
    ],
  };
};

const describeRelease = ({ kind, release }) => ({
  label: getText(`labels.${kind}`),
  subject: getText('releaseSubject', { title: release.title, bandName: release.bandName }),
  lines: [getText('releaseDate', { date: formatDate(release.releaseDate, 'date') })],
});

const DESCRIBERS = {
  newEvent: (notification) => ({
    label: getText(
      notification.reason === 'city' ? 'labels.newInCity' : `labels.${notification.event.kind}`,
    ),
    subject: notification.event.name,
    lines: [
      describeBands('withBands', notification.favouriteBands),
      describeDateAndVenue(notification),
    ],
  }),
  newEvents: (notification) => ({
    label: getText('labels.newEvents', { eventCount: notification.eventCount }),
    subject: notification.bandId
      ? formatBandNames(notification.favouriteBands)
      : i18n.t('events.lineupWithMore', {
          names: notification.event.name,
          otherCount: notification.eventCount - 1,
        }),
    lines: [
      !notification.bandId && describeBands('withBands', notification.favouriteBands),
      getText('firstDate', { details: describeDateAndVenue(notification) }),
    ],
  }),
  eventRescheduled: (notification) => {
    const { event, previousEvent, createdAt } = notification;
    const isSameDate = getEventDates(event).firstDate === getEventDates(previousEvent).firstDate;
    return {
      label: getText(isSameDate ? 'labels.scheduleChanged' : 'labels.eventRescheduled'),
      subject: event.name,
      lines: [
        getText('currentDate', { date: formatStart(event, createdAt) }),
        getText('previousDate', { date: formatStart(previousEvent, createdAt) }),
        describeMove(notification) ?? formatVenue(event),
        ...describeLineupChanges(notification),
      ],
    };
  },
  eventChanged: (notification) => {
    const labelNames = new Set(notification.changedFields.map((field) => CHANGE_LABELS[field]));
    return describeUpdate(notification, labelNames.size === 1 ? [...labelNames][0] : undefined);
  },
  eventPostponed: describeUpdate,
  eventCancelled: describeUpdate,
  eventRestored: describeUpdate,
  newRelease: describeRelease,
  releaseRescheduled: describeRelease,
};

// A newer backend may send a kind that this version does not know.
const describeUnknownKind = ({ event }) => ({
  label: getText('labels.unknown'),
  subject: event?.name ?? getText('unknownSubject'),
  lines: [],
});

/** Words `notification` in the app's language: what happened, to what, and `lines` of detail. */
export const describeNotification = (notification) => {
  const describe = DESCRIBERS[notification.kind] ?? describeUnknownKind;
  const { label, subject, lines } = describe(notification);
  return { label, subject, lines: lines.filter(Boolean) };
};
