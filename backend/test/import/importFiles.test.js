const assert = require('node:assert/strict');
const { test } = require('node:test');
const { IMPORT_RECORD_TYPES } = require('@estruendo/common/importColumns');
const { buildImportTemplate } = require('@estruendo/common/importTemplates');
const { LANGUAGES } = require('@estruendo/common/languages');
const times = require('lodash/times');
const { TEST_NOW, createTestBands } = require('../support/testRecords');
const {
  buildEventCsv,
  buildImportInput,
  setUpImportApi,
  summarizeErrors,
} = require('./importSupport');

const api = setUpImportApi();

const buildLongCsv = (rowCount) =>
  buildEventCsv(...times(rowCount, (index) => ({ nombre: `Noche ${index}` })));

test('importRecords returns 401 for a guest', async () => {
  const input = buildImportInput('event', buildEventCsv({}));

  assert.equal((await api.guest.request('importRecords', input)).status, 401);
});

test('importRecords returns 403 for a member, also in a dry run', async () => {
  const member = await api.signInAsMember();
  const input = buildImportInput('event', buildEventCsv({}), { isDryRun: true });

  assert.equal((await member.request('importRecords', input)).status, 403);
});

test('importRecords returns 400 for a fileBase64 that is not base64', async () => {
  const input = { recordType: 'event', fileBase64: 'nombre;sala' };

  const { body } = await api.editor.request('importRecords', input);

  assert.equal(body.error.fieldErrors.fileBase64.code, 'invalid');
});

const REFUSED_FILES = [
  [
    'an .xlsx, .ods or .numbers file',
    Buffer.from('504b030414000600', 'hex'),
    400,
    'workbookNotSupported',
  ],
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 400, 'workbookNotSupported'],
  ['a file of 2 MiB and one byte', Buffer.alloc(2_097_153, 'a'), 413, 'fileTooLarge'],
  ['a file of 10 MB', Buffer.alloc(10_000_000, 'a'), 413, 'fileTooLarge'],
  ['1,001 rows', buildLongCsv(1001), 413, 'tooManyRows'],
  ['5,001 band names', buildEventCsv({ bandas: times(5001).join('|') }), 413, 'tooManyBands'],
];

for (const [description, file, expectedStatus, expectedCode] of REFUSED_FILES) {
  test(`importRecords returns ${expectedCode} for ${description}`, async () => {
    const { status, body } = await api.editor.request(
      'importRecords',
      buildImportInput('event', file),
    );

    assert.deepEqual([status, body.error.code], [expectedStatus, expectedCode]);
  });
}

test('importRecords does not count empty rows towards the limit of 1,000', async () => {
  const file = buildLongCsv(1000) + '\r\n,,,,,,'.repeat(2000);

  assert.equal((await api.importFile('event', file, { isDryRun: true })).createdCount, 1000);
});

test('importRecords names the columns that it ignores', async () => {
  const { ignoredColumns } = await api.importFile('event', buildEventCsv({ Coste: '25 €' }));

  assert.deepEqual(ignoredColumns, ['Coste']);
});

const HEADER = 'Frase;Autoría;FECHA';

const FILES_WITH_ERRORS = [
  ['an empty file', '', [1, null, 'headerNotFound']],
  ['an image', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), [1, null, 'headerNotFound']],
  ['a header alone', HEADER, [1, null, 'noRows']],
  ['an absent column', 'frase;fecha\nHola;1/2/2027', [1, 'autoría', 'missingColumn']],
  [
    'two date columns',
    `${HEADER};date\nHola;Zarpazo;1/2/2027;2/2/2027`,
    [1, 'date', 'repeatedColumn'],
  ],
  ['an unquoted delimiter', `${HEADER}\nHola; adiós;Zarpazo;1/2/2027`, [2, null, 'tooManyCells']],
  [
    'an unclosed quotation mark',
    `${HEADER}\n"Hola;Zarpazo;1/2/2027`,
    [2, null, 'unbalancedQuotes'],
  ],
  [
    'a row after a title and empty rows',
    `Frases\n\n${HEADER}\n\nHola;Zarpazo;x`,
    [5, 'FECHA', 'invalidDate'],
  ],
  [
    'a row after a cell of two lines',
    `${HEADER}\n"A\nB";Zarpazo;1/2/2027\nHola;;2/2/2027`,
    [3, 'Autoría', 'required'],
  ],
  ['a row after a sep= line', `sep=;\n${HEADER}\nHola;Zarpazo;x`, [2, 'FECHA', 'invalidDate']],
];

for (const [description, file, expectedError] of FILES_WITH_ERRORS) {
  test(`importRecords reports the row, column and code of ${description}`, async () => {
    assert.deepEqual(summarizeErrors(await api.importFile('quote', file)), [expectedError]);
  });
}

for (const recordType of IMPORT_RECORD_TYPES) {
  for (const language of LANGUAGES) {
    test(`importRecords imports the ${language} template for ${recordType}`, async () => {
      await createTestBands([{ name: 'Yunque Negro', city: 'Vigo' }, { name: 'Las Furias' }]);
      const { text } = buildImportTemplate(recordType, language, TEST_NOW);

      const { createdCount, errors } = await api.importFile(recordType, text);

      assert.deepEqual({ createdCount, errors }, { createdCount: 1, errors: [] });
    });
  }
}
