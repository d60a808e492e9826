// An importer adapts one record type of the editor's forms to CSV rows:
// - recordType: the schema and rules of the form, and the model's functions
// - loadLookups(rows), optional: the stored records that cells refer to, added to `context`
// - readInput(reader, context): the form's input for a row
// - prepareRecords(inputs, context): `results`, one `{ record }` or `{ fieldErrors }` for each
//   input, and `storedKeys`, the keys of the stored records that may equal one of them
// - buildKey(record): equal for duplicates
// - describeRecord(record, language): the preview's `{ label, detail }`
const { IMPORT_COLUMNS } = require('@estruendo/common/importColumns');
const sortBy = require('lodash/sortBy');
const truncate = require('lodash/truncate');
const uniqBy = require('lodash/uniqBy');
const { createRecords } = require('../editor/recordWrites');
const { bandImporter } = require('./bandImporter');
const { eventImporter } = require('./eventImporter');
const { parseTable } = require('./parseTable');
const { quoteImporter } = require('./quoteImporter');
const { readRecords } = require('./readRecords');
const { triviaQuestionImporter } = require('./triviaQuestionImporter');

const MAX_REPORTED_ERROR_COUNT = 2000;
const MAX_REPORTED_VALUE_LENGTH = 80;

const IMPORTERS = {
  event: eventImporter,
  band: bandImporter,
  triviaQuestion: triviaQuestionImporter,
  quote: quoteImporter,
};

/** An error's `key` is a key of `headers`. An error of a whole row has neither `key` nor `column`. */
const formatError = ({ row, key, code, message, params = {}, ...error }, headers) => {
  const column = error.column ?? headers[key] ?? null;
  const value = truncate(params.value, { length: MAX_REPORTED_VALUE_LENGTH });
  const location = column ? `Row ${row}, column "${column}"` : `Row ${row}`;
  return {
    row,
    column,
    code,
    params: { ...params, value },
    message: `${location}: ${message}${value && `; received "${value}"`}`,
  };
};

/** Resolves to the `newRows` numbers, and the `records` to pass to `createRecords`. */
const planImport = async ({ recordType }, { entries, storedKeys }, now) => {
  const distinctEntries = uniqBy(entries, 'record.id');
  const ids = distinctEntries.map(({ record }) => record.id);
  // A record that was edited after its import has another key, but still has that id.
  const importedIds = new Set((await recordType.findById(ids, null, now)).map(({ id }) => id));
  const existingIds = new Set([...importedIds, ...storedKeys]);
  const newEntries = distinctEntries.filter(({ record }) => !existingIds.has(record.id));
  // An interrupted import may have stored these without announcing them.
  const importedEntries = distinctEntries.filter(({ record }) => importedIds.has(record.id));
  return {
    newRows: new Set(newEntries.map(({ row }) => row)),
    records: [...newEntries, ...importedEntries].map(({ record }) => record),
  };
};

/** Creates the records of CSV `text` that do not exist, unless `isDryRun` or it has an error. */
const importCsv = async (recordTypeName, text, { isDryRun, ...context }) => {
  const { language, now } = context;
  const importer = IMPORTERS[recordTypeName];
  const columns = IMPORT_COLUMNS[recordTypeName];
  const table = parseTable(text, columns, language);
  const content = await readRecords(importer, { rows: table.rows, columns }, context);
  const errors = sortBy([...table.errors, ...content.errors], 'row');
  const { newRows, records } = await planImport(importer, content, now);

  let createdCount = newRows.size;
  if (!isDryRun) {
    createdCount =
      errors.length > 0 ? 0 : await createRecords(importer.recordType, records, { now });
  }
  return {
    createdCount,
    existingCount: content.entries.length - (errors.length > 0 ? newRows.size : createdCount),
    errors: errors
      .slice(0, MAX_REPORTED_ERROR_COUNT)
      .map((error) => formatError(error, table.headers)),
    ignoredColumns: table.ignoredColumns,
    rows: content.entries.map(({ row, record }) => ({
      row,
      ...importer.describeRecord(record, language),
      status: newRows.has(row) ? 'created' : 'existing',
    })),
  };
};

module.exports = { importCsv };
