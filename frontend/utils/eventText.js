import { HOUR_MS } from '@estruendo/common/durations';
import { getEventDates } from '@estruendo/common/events';
import i18n from '../locales';
import { joinDetails } from './catalogueText';
import { addDays, formatAtOffset, formatDate, isSameYear } from './dates';

const MAX_LISTED_BAND_COUNT = 3;
const MAX_ONE_NIGHT_DURATION_MS = 18 * HOUR_MS;

// A concert that ends after midnight is still one date.
export const lastsSeveralDays = ({ startsAt, endsAt }) =>
  Date.parse(endsAt) - Date.parse(startsAt) > MAX_ONE_NIGHT_DURATION_MS;

const isSameMonth = (firstDate, lastDate) => firstDate.slice(0, 7) === lastDate.slice(0, 7);

export const formatEventTime = (event) =>
  formatAtOffset(event.startsAt, event.startOffsetMinutes, 'time');

/** Returns "5–7 feb". `lastFormatName` is the date format of the last day. */
export const formatEventDateRange = (event, lastFormatName) => {
  const { firstDate, lastDate } = getEventDates(event);
  const firstFormatName = isSameMonth(firstDate, lastDate) ? 'day' : 'shortDayMonth';
  return `${formatDate(firstDate, firstFormatName)}–${formatDate(lastDate, lastFormatName)}`;
};

/** Returns "Sáb 9 ene · 21:00", or "5–7 feb" for a festival. */
export const formatShortEventDate = (event) => {
  if (lastsSeveralDays(event)) {
    return formatEventDateRange(event, 'shortDayMonth');
  }
  return joinDetails(
    formatDate(getEventDates(event).firstDate, 'shortWeekday'),
    event.status === 'scheduled' && formatEventTime(event),
  );
};

/** Returns "Sábado, 9 de enero" or "Del 5 al 7 de febrero", with the year if not `today`'s. */
export const formatLongEventDate = (event, today) => {
  const { firstDate, lastDate } = getEventDates(event);
  const isThisYear = isSameYear(lastDate, today);
  if (lastsSeveralDays(event)) {
    return i18n.t('events.dateRange', {
      first: formatDate(firstDate, isSameMonth(firstDate, lastDate) ? 'day' : 'dayMonth'),
      last: formatDate(lastDate, isThisYear ? 'dayMonth' : 'date'),
    });
  }
  return formatDate(firstDate, isThisYear ? 'weekday' : 'weekdayWithYear');
};

/** Returns "Hoy", "Mañana" or "En curso" for a scheduled event that is that near, else null. */
export const formatEventProximity = (event, today) => {
  const { firstDate } = getEventDates(event);
  if (event.status !== 'scheduled') {
    return null;
  }
  if (firstDate < today) {
    return lastsSeveralDays(event) ? i18n.t('events.inProgress') : null;
  }
  if (firstDate === today) {
    return i18n.t('time.today');
  }
  return firstDate === addDays(today, 1) ? i18n.t('time.tomorrow') : null;
};

export const formatLineup = (bands) => {
  const names = bands.map((band) => band.name);
  if (names.length <= MAX_LISTED_BAND_COUNT) {
    return names.join(', ');
  }
  const listedNames = names.slice(0, MAX_LISTED_BAND_COUNT - 1);
  return i18n.t('events.lineupWithMore', {
    names: listedNames.join(', '),
    otherCount: names.length - listedNames.length,
  });
};
