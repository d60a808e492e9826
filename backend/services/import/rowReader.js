const { CellError } = require('./CellError');
const { isBlank, parseLine } = require('./cells');

// What remains of an accent after a file is saved in the wrong encoding: "LogroÃ±o".
const CORRUPT_TEXT_PATTERN = /\uFFFD|Ã[¡-¿]/;

/** Reads the `cells` of one row and collects the problems of all of them in `errors`. */
const createRowReader = ({ row, cells }, columns) => {
  const errors = [];

  const addError = (key, { code, message, params }) =>
    errors.push({ row, key, code, message, params: { value: cells[key], ...params } });

  /** Returns `parse(cell)`, where a blank cell is undefined, or undefined after a CellError. */
  const parseCell = (key, parse) => {
    try {
      if (CORRUPT_TEXT_PATTERN.test(cells[key])) {
        throw new CellError('corruptText', 'has corrupt characters; retype them and save as UTF-8');
      }
      return parse(isBlank(cells[key]) ? undefined : cells[key]);
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      addError(key, error);
      return undefined;
    }
  };

  /** As `parseCell`, without calling `parse` for a blank cell. */
  const readCell = (key, parse = parseLine) => parseCell(key, (cell) => cell && parse(cell));

  // The path `options.2` is in the column that `options` replaces, unless the file has `options`.
  const findColumnKey = (fieldPath) => {
    const [field, index = 0] = fieldPath.split('.');
    return field in cells ? field : (columns[field].replaces?.[index] ?? field);
  };

  /** Adds a form's `fieldErrors`, except those of the cells that already have an error. */
  const addFieldErrors = (fieldErrors) => {
    for (const [fieldPath, { code, message, ...params }] of Object.entries(fieldErrors ?? {})) {
      const key = findColumnKey(fieldPath);
      if (!errors.some((error) => error.key === key)) {
        addError(key, { code, message, params });
      }
    }
  };

  return { row, errors, parseCell, readCell, addFieldErrors };
};

module.exports = { createRowReader };
