import { MAX_IMPORT_FILE_BYTES, MAX_IMPORT_ROW_COUNT } from '@estruendo/common/importLimits';
import i18n from '../../locales';
import { formatCountry, joinDetails } from '../catalogueText';
import { formatDate } from '../dates';
import { formatTimeZone } from './recordText';

const MEGABYTE_BYTES = 1024 * 1024;
const TIME_ZONE_CODES = ['missingTimeZone', 'unknownTimeZone'];

export const IMPORT_LIMITS = {
  maxRowCount: MAX_IMPORT_ROW_COUNT,
  maxMegabytes: MAX_IMPORT_FILE_BYTES / MEGABYTE_BYTES,
};

export const getImportErrorMessage = ({ code }) =>
  i18n.t([`errors.${code}`, 'errors.internal'], IMPORT_LIMITS);

/** Returns "Fila 7 · columna «inicio»" for an entry of the `errors` or `rows` of importRecords. */
export const formatRowLocation = ({ row, column }) =>
  joinDetails(i18n.t('csvImport.row', { row }), column && i18n.t('csvImport.column', { column }));

const formatOptions = (code, options) =>
  (TIME_ZONE_CODES.includes(code) ? options.map(formatTimeZone) : options)
    .map((text) => i18n.t('csvImport.quoted', { text }))
    .join(', ');

/** A code without a text for spreadsheets takes that of the form's field error. */
export const formatProblem = ({ code, params }) =>
  i18n.t([`csvImport.problems.${code}`, `fieldErrors.${code}`, 'fieldErrors.invalid'], {
    replace: {
      ...params,
      options: params.options && formatOptions(code, params.options),
      country: params.country && formatCountry(params.country),
      date: params.date && formatDate(params.date, 'weekdayWithYear'),
      delimiter: params.delimiter === '\t' ? i18n.t('csvImport.tab') : params.delimiter,
    },
  });

/** Returns whether sending the same file again can succeed. */
export const isRetriableError = ({ code }) => ['offline', 'internal'].includes(code);
