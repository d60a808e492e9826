const { normalizeSearchText } = require('@estruendo/common/text');
const { findFieldErrors } = require('@estruendo/common/validation');
const groupBy = require('lodash/groupBy');
const isEqualWith = require('lodash/isEqualWith');
const isString = require('lodash/isString');
const isUndefined = require('lodash/isUndefined');
const omitBy = require('lodash/omitBy');
const { createRowReader } = require('./rowReader');

/** Returns `{ reader, input }` for each row whose cells pass the schema of the editor's form. */
const readValidInputs = (importer, readers, context) =>
  readers.flatMap((reader) => {
    // The record's key replaces this id, but is known only once the record is prepared.
    const input = {
      id: `row-${reader.row}`,
      ...omitBy(importer.readInput(reader, context), isUndefined),
    };
    reader.addFieldErrors(findFieldErrors(importer.recordType.schema, input));
    return reader.errors.length === 0 ? [{ reader, input }] : [];
  });

const compareTexts = (first, second) =>
  isString(first) && isString(second)
    ? normalizeSearchText(first) === normalizeSearchText(second)
    : undefined;

/** Skipping a row that repeats a record with other values would lose those values unnoticed. */
const findConflictErrors = (entries) =>
  Object.values(groupBy(entries, 'record.id')).flatMap(([first, ...repetitions]) =>
    repetitions
      .filter(({ record }) => !isEqualWith(record, first.record, compareTexts))
      .map(({ row }) => ({
        row,
        code: 'conflictingRow',
        params: { otherRow: first.row },
        message: `The row repeats the record of row ${first.row} with different values; merge them`,
      })),
  );

/**
 * Resolves to `{ entries, storedKeys, errors }`. An entry is `{ row, record }`. A record's id is
 * its key, so two imports of one row, even at the same moment, address one document.
 */
const readRecords = async (importer, { rows, columns }, requestContext) => {
  const context = { ...requestContext, ...(await importer.loadLookups?.(rows)) };
  const readers = rows.map((row) => createRowReader(row, columns));
  const validRows = readValidInputs(importer, readers, context);
  const inputs = validRows.map(({ input }) => input);
  const { results, storedKeys } = await importer.prepareRecords(inputs, context);

  const entries = validRows.flatMap(({ reader }, index) => {
    const { record, fieldErrors } = results[index];
    reader.addFieldErrors(fieldErrors);
    return record
      ? [{ row: reader.row, record: { ...record, id: importer.buildKey(record) } }]
      : [];
  });
  const errors = [...readers.flatMap((reader) => reader.errors), ...findConflictErrors(entries)];
  return { entries, storedKeys, errors };
};

module.exports = { readRecords };
