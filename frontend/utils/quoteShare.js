import { DAY_MS } from '@estruendo/common/durations';
import i18n from '../locales';
import { joinDetails } from './catalogueText';
import { formatDate } from './dates';

const MAX_LARGE_QUOTE_LENGTH = 90;

const DAILY_ARTWORK = [
  'eclipse-crimson',
  'mountains-teal',
  'highway-crimson',
  'forest-amber',
  'eclipse-cobalt',
  'mountains-amber',
  'forest-teal',
];

export const getQuoteArtwork = (date) =>
  DAILY_ARTWORK[Math.abs(Date.parse(date) / DAY_MS) % DAILY_ARTWORK.length];

/** Returns the `{ message, card }` that shares `quote`. */
export const buildQuoteShare = ({ text, attribution, date }) => {
  const title = i18n.t('quote.text', { text });
  return {
    message: i18n.t('quote.shareMessage', { title, attribution }),
    card: {
      image: { artwork: getQuoteArtwork(date) },
      overline: joinDetails(i18n.t('games.tiles.quote'), formatDate(date, 'dayMonth')),
      title,
      titleVariant: text.length > MAX_LARGE_QUOTE_LENGTH ? 'quote' : 'largeQuote',
      body: attribution,
    },
  };
};
