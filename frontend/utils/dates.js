import dayjs from 'dayjs';
import 'dayjs/locale/es';
import utc from 'dayjs/plugin/utc';
import i18n from '../locales';

dayjs.extend(utc);

const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** `formatName` is a key of `dateFormats` in the locale files. */
const formatMoment = (moment, formatName) =>
  capitalizeText(
    moment
      .locale(i18n.language)
      .format(i18n.t(`dateFormats.${formatName}`))
      .replace('.', ''),
  );

/** Formats `instant` in the phone's time zone. */
export const formatInstant = (instant, formatName) => formatMoment(dayjs(instant), formatName);

/** Formats `instant` as a clock at `utcOffsetMinutes` shows it, without a time zone database. */
export const formatAtOffset = (instant, utcOffsetMinutes, formatName) =>
  formatMoment(dayjs.utc(instant).add(utcOffsetMinutes, 'minute'), formatName);

/** Formats a `YYYY-MM-DD` date, which is the same in every time zone. */
export const formatDate = (date, formatName) => formatMoment(dayjs.utc(date), formatName);

/** Returns the `YYYY-MM-DD` date of `instant` in the phone's time zone. */
export const getLocalDate = (instant) => dayjs(instant).format('YYYY-MM-DD');

export const addDays = (date, dayCount) =>
  dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');

export const isSameYear = (firstDate, secondDate) =>
  firstDate.slice(0, 4) === secondDate.slice(0, 4);

/** Returns "hace 5 min", "hace 2 h", "ayer" or a short date. */
export const formatAge = (instant, now) => {
  const minuteCount = dayjs(now).diff(instant, 'minute');
  const hourCount = dayjs(now).diff(instant, 'hour');
  const date = getLocalDate(instant);
  const today = getLocalDate(now);
  if (minuteCount < 1) {
    return i18n.t('time.now');
  }
  if (hourCount < 1) {
    return i18n.t('time.minutesAgo', { minuteCount });
  }
  if (hourCount < 24) {
    return i18n.t('time.hoursAgo', { hourCount });
  }
  if (date === addDays(today, -1)) {
    return i18n.t('time.yesterday');
  }
  return formatDate(date, isSameYear(date, today) ? 'shortDayMonth' : 'shortDate');
};
