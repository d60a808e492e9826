import { getTimeZoneName } from '@estruendo/common/timeZoneNames';
import { OPTION_LETTERS } from '@estruendo/common/trivia';
import i18n from '../../locales';
import { formatGenres, formatLocation, joinDetails } from '../catalogueText';
import { formatAtOffset, formatDate, formatInstant } from '../dates';
import { formatEventDateRange, formatEventTime, lastsSeveralDays } from '../eventText';
import { getEditorStatus } from './eventActions';

const STATUS_COLORS = { postponed: 'warning', cancelled: 'danger' };

export const formatOptionName = (index) =>
  i18n.t('editor.labels.option', { letter: OPTION_LETTERS[index] });

export const formatTimeZone = (timeZone) => getTimeZoneName(timeZone, i18n.language);

const summarizeEvent = (event) => {
  const status = getEditorStatus(event);
  const date = lastsSeveralDays(event)
    ? formatEventDateRange(event, 'shortDate')
    : formatAtOffset(event.startsAt, event.startOffsetMinutes, 'shortDate');
  return {
    image: { imageUrl: event.imageUrl, recordId: event.id },
    overline: joinDetails(date, status === 'scheduled' && formatEventTime(event)),
    badge: status !== 'scheduled' && {
      title: i18n.t(`events.badges.${status}`),
      color: STATUS_COLORS[status],
    },
    title: event.name,
    // The dates of a tour share their name.
    uniqueName: `${event.name} (${event.city}, ${date})`,
    detail: `${event.venue}, ${event.city}`,
  };
};

const SUMMARY_BUILDERS = {
  event: summarizeEvent,
  band: (band) => ({
    image: { imageUrl: band.imageUrl, recordId: band.id },
    overline: formatLocation(band),
    title: band.name,
    uniqueName: `${band.name} (${band.city})`,
    detail: joinDetails(formatGenres(band.genres.slice(0, 1)), band.formedYear),
  }),
  video: (video) => ({
    image: { imageUrl: video.thumbnailUrl, recordId: video.id },
    overline: formatInstant(video.publishedAt, 'shortDate'),
    title: video.title,
    detail: video.bandName ?? video.channel,
  }),
  triviaQuestion: (question) => ({
    overline: i18n.t(`editor.difficulties.${question.difficulty}`),
    badge: !question.active && { title: i18n.t('editor.list.inactive'), color: 'warning' },
    title: question.text,
    detail: i18n.t('editor.list.answer', { answer: question.options[question.correctIndex] }),
  }),
  quote: (quote) => ({
    overline: formatDate(quote.date, 'weekdayWithYear'),
    title: quote.text,
    detail: quote.attribution,
  }),
  releaseAlert: (release) => ({
    image: { imageUrl: release.bandImageUrl, recordId: release.bandId },
    overline: formatDate(release.releaseDate, 'shortDate'),
    title: release.title,
    detail: release.bandName,
  }),
};

/** Returns `{ image?, overline, badge?, title, uniqueName, detail }` for a row of the console. */
export const summarizeRecord = (recordType, record) => {
  const summary = SUMMARY_BUILDERS[recordType](record);
  return { uniqueName: summary.title, ...summary };
};
