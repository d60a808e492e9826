import { bandSchema } from '@estruendo/common/schemas/band';
import { quoteSchema } from '@estruendo/common/schemas/quote';
import { releaseAlertSchema } from '@estruendo/common/schemas/releaseAlert';
import { triviaQuestionSchema } from '@estruendo/common/schemas/triviaQuestion';
import { videoSchema } from '@estruendo/common/schemas/video';
import { TRIVIA_OPTION_COUNT } from '@estruendo/common/trivia';
import { buildYouTubeUrl } from '@estruendo/common/youtube';
import dayjs from 'dayjs';
import { getLocalDate } from '../dates';
import { EVENT_FORM } from './eventForm';

const toBandValues = ({ bandId, bandName }) => (bandId ? [{ id: bandId, name: bandName }] : []);

const BAND_FORM = {
  schema: bandSchema,
  emptyValues: { name: '', country: null, city: '', genres: [], formedYear: '', imageUrl: null },
  toValues: ({ name, country, city, genres, formedYear, imageUrl }) => ({
    name,
    country,
    city,
    genres,
    formedYear: String(formedYear ?? ''),
    imageUrl,
  }),
  toInput: ({ formedYear, ...values }) => ({
    ...values,
    formedYear: formedYear.trim() === '' ? null : Number(formedYear),
  }),
};

/** An unchanged date keeps the stored instant, which orders the videos. */
const toPublishedAt = (date, video) =>
  video && date === getLocalDate(video.publishedAt)
    ? video.publishedAt
    : date && dayjs(date).hour(12).toISOString();

const VIDEO_FORM = {
  schema: videoSchema,
  fieldNames: { bandId: 'band' },
  emptyValues: { videoId: '', title: '', band: [], channel: '', publishedAt: null },
  toValues: (video) => ({
    videoId: buildYouTubeUrl(video.videoId),
    title: video.title,
    band: toBandValues(video),
    channel: video.channel,
    publishedAt: getLocalDate(video.publishedAt),
  }),
  toInput: ({ band, publishedAt, ...values }, video) => ({
    ...values,
    bandId: band[0]?.id ?? null,
    publishedAt: toPublishedAt(publishedAt, video),
  }),
};

const TRIVIA_QUESTION_FORM = {
  schema: triviaQuestionSchema,
  emptyValues: {
    text: '',
    options: Array(TRIVIA_OPTION_COUNT).fill(''),
    correctIndex: null,
    difficulty: 'medium',
    explanation: '',
    active: true,
  },
  toValues: ({ text, options, correctIndex, difficulty, explanation, active }) => ({
    text,
    options,
    correctIndex,
    difficulty,
    explanation: explanation ?? '',
    active,
  }),
  toInput: (values) => values,
};

const QUOTE_FORM = {
  schema: quoteSchema,
  emptyValues: { text: '', attribution: '', date: null },
  toValues: ({ text, attribution, date }) => ({ text, attribution, date }),
  toInput: (values) => values,
};

const RELEASE_ALERT_FORM = {
  schema: releaseAlertSchema,
  fieldNames: { bandId: 'band' },
  emptyValues: { band: [], title: '', releaseDate: null },
  toValues: (release) => ({
    band: toBandValues(release),
    title: release.title,
    releaseDate: release.releaseDate,
  }),
  toInput: ({ band, ...values }) => ({ ...values, bandId: band[0]?.id ?? null }),
};

/**
 * For each record type: `toValues(record)` fills its form, `toInput(values, record)` gives the
 * input of its save, and `fieldNames` maps an input field to the form field with another name.
 */
export const RECORD_FORMS = {
  event: EVENT_FORM,
  band: BAND_FORM,
  releaseAlert: RELEASE_ALERT_FORM,
  video: VIDEO_FORM,
  triviaQuestion: TRIVIA_QUESTION_FORM,
  quote: QUOTE_FORM,
};

export const RECORD_TYPES = Object.keys(RECORD_FORMS);
