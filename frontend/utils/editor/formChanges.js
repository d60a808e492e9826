import i18n from '../../locales';
import { formatCountry, formatGenres, joinDetails } from '../catalogueText';
import { formatDate } from '../dates';
import { formatOptionName, formatTimeZone } from './recordText';

const formatShortDate = (date) => formatDate(date, 'shortDate');
const formatWallTime = ({ date, time }) => date && joinDetails(formatShortDate(date), time);
const formatBands = (bands) => bands.map((band) => band.name).join(', ');
const formatBoolean = (value) => i18n.t(value ? 'editor.values.yes' : 'editor.values.no');

// The form fields whose value is not the text that an editor typed.
const VALUE_FORMATTERS = {
  kind: (kind) => i18n.t(`events.kinds.${kind}`),
  status: (status) => i18n.t(`editor.statuses.${status}`),
  bands: formatBands,
  band: formatBands,
  country: formatCountry,
  timeZone: formatTimeZone,
  startsAt: formatWallTime,
  endsAt: formatWallTime,
  date: formatShortDate,
  releaseDate: formatShortDate,
  publishedAt: formatShortDate,
  genres: formatGenres,
  options: (options) => joinDetails(...options),
  correctIndex: formatOptionName,
  difficulty: (difficulty) => i18n.t(`editor.difficulties.${difficulty}`),
  isSoldOut: formatBoolean,
  active: formatBoolean,
  imageUrl: () => i18n.t('editor.values.newImage'),
};

export const formatFormValue = (fieldName, value) =>
  (value !== null && (VALUE_FORMATTERS[fieldName] ?? String)(value)) ||
  i18n.t('editor.values.empty');

/** Returns the entries of the form's `values` that differ from `previousValues`. */
export const pickChangedValues = (previousValues, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([fieldName, value]) => JSON.stringify(value) !== JSON.stringify(previousValues[fieldName]),
    ),
  );
