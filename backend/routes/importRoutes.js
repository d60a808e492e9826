const { IMPORT_RECORD_TYPES } = require('@estruendo/common/importColumns');
const { buildObjectSchema } = require('@estruendo/common/schemas/fields');
const { BULK_WRITE_TIMEOUT_MS } = require('../config/timeouts');
const { importRecords } = require('../controllers/importController');

const importRecordsSchema = buildObjectSchema(
  {
    recordType: { type: 'string', enum: IMPORT_RECORD_TYPES },
    // A pattern that spans megabytes of non-Latin text overflows the stack.
    fileBase64: { type: 'string', not: { pattern: '[^A-Za-z0-9+/=\\r\\n]' } },
    isDryRun: { type: 'boolean', default: false },
  },
  ['recordType', 'fileBase64'],
);

module.exports = [
  {
    name: 'importRecords',
    access: 'editor',
    schema: importRecordsSchema,
    // decodeFile applies the size limit, with an error code that tells the editor what to do.
    maxBodyBytes: Infinity,
    timeoutMs: BULK_WRITE_TIMEOUT_MS,
    controller: importRecords,
  },
];
