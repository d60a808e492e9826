const { MAX_IMPORT_ROW_COUNT } = require('@estruendo/common/importLimits');
const difference = require('lodash/difference');
const mapValues = require('lodash/mapValues');
const maxBy = require('lodash/maxBy');
const size = require('lodash/size');
const Papa = require('papaparse');
const { ApiError } = require('../../utils/ApiError');
const { buildHeaderNotFoundError, findHeaderErrors, matchHeaders } = require('./headers');

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_COLUMN_COUNT = 1000;
const MIN_HEADER_MATCH_COUNT = 2;

// Excel hides a first `sep=;` line, so that line has no row number.
const SEPARATOR_LINE_PATTERN = /^"?sep=."?\n/i;
const INVISIBLE_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\u00AD\u200B\uFEFF]/gu;

const cleanCell = (cell) =>
  cell
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[^\S\n]+/g, ' ')
    .normalize('NFC')
    .trim();

// Papa Parse reads the quotation marks of `a, "b, c"` as text because of the space before them.
// The repetition is bounded to keep the regular expression's backtracking stack small.
const removeQuotePadding = (text, delimiter) =>
  text.replace(new RegExp(`(^|${delimiter}) *((?:"[^"]*"){1,999})`, 'gm'), '$1$2');

// Papa Parse guesses a delimiter from cell counts, which a title row upsets. The header decides.
const findHeader = (text, columns) => {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT };
    return Papa.parse(text, options).data.map((rawCells, index) => {
      const cells = rawCells.slice(0, HEADER_SEARCH_COLUMN_COUNT).map(cleanCell);
      return { delimiter, row: index + 1, cells, indexesByKey: matchHeaders(cells, columns) };
    });
  });
  return maxBy(
    candidates.filter(({ indexesByKey }) => size(indexesByKey) >= MIN_HEADER_MATCH_COUNT),
    ({ indexesByKey }) => size(indexesByKey),
  );
};

/** Returns the rows below `header`, without empty rows and repetitions of the header. */
const readDataRows = (text, header) => {
  const rows = [];
  let row = 0;
  const addRow = ({ data, errors }) => {
    row += 1;
    const cells = data.map(cleanCell);
    if (row > header.row && cells.some((cell, index) => cell && cell !== header.cells[index])) {
      rows.push({ row, cells, hasQuoteError: errors.length > 0 });
    }
    if (rows.length > MAX_IMPORT_ROW_COUNT) {
      const message = `The file must have at most ${MAX_IMPORT_ROW_COUNT} data rows. Split it into several files`;
      throw new ApiError(413, 'tooManyRows', message);
    }
  };
  const { delimiter } = header;
  Papa.parse(removeQuotePadding(text, delimiter), { delimiter, newline: '\n', step: addRow });
  return rows;
};

const findSyntaxErrors = ({ row, cells, hasQuoteError }, header) => {
  if (hasQuoteError) {
    const message = 'A cell starts with a quotation mark and does not end with one';
    return [{ row, code: 'unbalancedQuotes', message }];
  }
  if (cells.slice(header.cells.length).some(Boolean)) {
    const message = `The row has more than the header's ${header.cells.length} cells; quote each cell that holds the delimiter`;
    return [{ row, code: 'tooManyCells', params: { delimiter: header.delimiter }, message }];
  }
  return [];
};

const rejectTable = (row, errors) => ({
  headers: {},
  ignoredColumns: [],
  rows: [],
  errors: errors.map((error) => ({ row, ...error })),
});

/**
 * Returns `{ headers, ignoredColumns, rows, errors }`. `headers` and each row's `cells` are keyed
 * as `columns` is, and `row` is the number that a spreadsheet shows. A column that the file lacks
 * has its header in `language`.
 */
const parseTable = (fileText, columns, language) => {
  const text = fileText.replace(/\r\n?/g, '\n').replace(SEPARATOR_LINE_PATTERN, '');
  const header = findHeader(text, columns);
  if (!header) {
    return rejectTable(1, [buildHeaderNotFoundError(columns, language)]);
  }
  const dataRows = readDataRows(text, header);
  const headerErrors = findHeaderErrors(header, columns, language);
  if (headerErrors.length > 0) {
    return rejectTable(header.row, headerErrors);
  }
  if (dataRows.length === 0) {
    return rejectTable(header.row, [{ code: 'noRows', message: 'No rows follow the header' }]);
  }

  const pickCells = (cells) => mapValues(header.indexesByKey, ([index]) => cells[index] ?? '');
  const fileHeaders = pickCells(header.cells);
  return {
    headers: { ...mapValues(columns, language), ...fileHeaders },
    ignoredColumns: difference(header.cells.filter(Boolean), Object.values(fileHeaders)),
    rows: dataRows
      .filter((dataRow) => findSyntaxErrors(dataRow, header).length === 0)
      .map(({ row, cells }) => ({ row, cells: pickCells(cells) })),
    errors: dataRows.flatMap((dataRow) => findSyntaxErrors(dataRow, header)),
  };
};

module.exports = { parseTable };
