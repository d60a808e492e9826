const { normalizeSearchText } = require('@estruendo/common/text');
const mapValues = require('lodash/mapValues');
const pickBy = require('lodash/pickBy');

const MAX_HEADER_LENGTH = 80;

// A header may end with a hint in parentheses: "inicio (dd/mm/aaaa)".
const normalizeHeader = (header) =>
  header.length > MAX_HEADER_LENGTH ? '' : normalizeSearchText(header.replace(/\(.*\)/, ''));

const findIndexes = (normalizedHeaders, names) => {
  const normalizedNames = names.map(normalizeSearchText);
  return [...normalizedHeaders.keys()].filter((index) =>
    normalizedNames.includes(normalizedHeaders[index]),
  );
};

/** Returns `{ [columnKey]: cellIndexes }` for each of `columns` that `cells` names. */
const matchHeaders = (cells, columns) => {
  const normalizedHeaders = cells.map(normalizeHeader);
  const indexesByKey = mapValues(columns, ({ es, en, aliases = [] }, key) => {
    const indexes = findIndexes(normalizedHeaders, [es, en, key]);
    return indexes.length > 0 ? indexes : findIndexes(normalizedHeaders, aliases);
  });
  return pickBy(indexesByKey, (indexes) => indexes.length > 0);
};

/** Reports each repeated column, and each missing one by its header in `language`. */
const findHeaderErrors = ({ cells, indexesByKey }, columns, language) => {
  const coveredKeys = Object.keys(indexesByKey).flatMap((key) => columns[key].replaces ?? key);
  const missingColumnErrors = Object.entries(columns)
    .filter(([key, { isRequired }]) => isRequired && !coveredKeys.includes(key))
    .map(([, column]) => ({
      column: column[language],
      code: 'missingColumn',
      message: `The header must have a column named "${column.es}" or "${column.en}"`,
    }));
  const repeatedColumnErrors = Object.values(indexesByKey)
    .filter((indexes) => indexes.length > 1)
    .map(([firstIndex, secondIndex]) => ({
      column: cells[secondIndex],
      code: 'repeatedColumn',
      params: { otherColumn: cells[firstIndex] },
      message: `has the same meaning as column "${cells[firstIndex]}"; remove or rename one`,
    }));
  return [...missingColumnErrors, ...repeatedColumnErrors];
};

const buildHeaderNotFoundError = (columns, language) => {
  const options = Object.values(columns)
    .filter((column) => column.isRequired)
    .map((column) => column[language]);
  const message = `The file must be CSV text with a header row that names: ${options.join(', ')}`;
  return { code: 'headerNotFound', params: { options }, message };
};

module.exports = { matchHeaders, findHeaderErrors, buildHeaderNotFoundError };
