const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const { test } = require('node:test');
const { IMPORT_COLUMNS, IMPORT_RECORD_TYPES } = require('@estruendo/common/importColumns');
const iconv = require('iconv-lite');
const deburr = require('lodash/deburr');
const Papa = require('papaparse');
const { decodeFile } = require('../../services/import/decodeFile');
const { parseTable } = require('../../services/import/parseTable');

const toCsv = (rows, options) => Papa.unparse(rows, { delimiter: ';', ...options });

const mapHeader = ([header, ...rows], toHeader) => [header.map(toHeader), ...rows];

const VARIANTS = {
  tabs: (rows) => toCsv(rows, { delimiter: '\t' }),
  'CR line ends': (rows) => toCsv(rows, { newline: '\r' }),
  'mixed line ends': (rows) => toCsv(rows).replace('\r\n', '\n'),
  'UTF-8 with a byte order mark': (rows) => `\uFEFF${toCsv(rows, { quotes: true })}`,
  'UTF-16LE': (rows) => iconv.encode(toCsv(rows, { delimiter: '\t' }), 'utf16le', { addBOM: true }),
  'UTF-16BE without a byte order mark': (rows) => iconv.encode(toCsv(rows), 'utf16be'),
  'Windows-1252': (rows) => iconv.encode(toCsv(rows), 'windows-1252'),
  'decomposed accents': (rows) => toCsv(rows).normalize('NFD'),
  'non-breaking spaces': (rows) => toCsv(rows).replaceAll(' ', '\u00A0'),
  'a sep= line': (rows) => `sep=;\r\n${toCsv(rows)}`,
  'a title': (rows) => `Temporada 2027, primavera, verano\r\n\r\n${toCsv(rows)}`,
  'empty rows': (rows) => toCsv(rows.flatMap((row) => [row, [], ['', ' ', '']])),
  'an extra column': (rows) => toCsv(rows.map((row) => ['notas', ...row, ''])),
  'reversed columns': (rows) => toCsv(rows.map((row) => [...row].reverse())),
  'a repeated header': (rows) => toCsv([...rows, rows[0]]),
  'unaccented capital headers': (rows) =>
    toCsv(mapHeader(rows, (name) => deburr(name).toUpperCase())),
  'hints in the headers': (rows) => toCsv(mapHeader(rows, (name) => `${name} (obligatorio) *`)),
  'a space after each delimiter': (rows) => toCsv(rows, { delimiter: ', ', quotes: true }),
};

const readCells = (recordType, file) => {
  const { rows, errors } = parseTable(
    decodeFile(Buffer.from(file)),
    IMPORT_COLUMNS[recordType],
    'es',
  );
  assert.deepEqual(errors, []);
  return rows.map(({ cells }) => Object.values(cells));
};

for (const recordType of IMPORT_RECORD_TYPES) {
  const sample = readFileSync(`${__dirname}/samples/${recordType}.csv`, 'utf8');
  const sampleRows = Papa.parse(sample, { delimiter: ',', skipEmptyLines: true }).data;

  for (const [variant, buildFile] of Object.entries(VARIANTS)) {
    test(`parseTable reads the ${recordType} sample with ${variant}`, () => {
      assert.deepEqual(readCells(recordType, buildFile(sampleRows)), sampleRows.slice(1));
    });
  }
}

test('parseTable ignores an alias when the column also has its own header', () => {
  const file = 'banda,frase,autoría,fecha\nZarpazo,Hola,Lobo de Mar,1/2/2027';

  assert.deepEqual(readCells('quote', file), [['Hola', 'Lobo de Mar', '1/2/2027']]);
});

test('parseTable removes control characters and zero-width spaces', () => {
  const file = 'frase,autoría,fecha\nHola\0,\u200BZarpazo,1/2/2027';

  assert.deepEqual(readCells('quote', file), [['Hola', 'Zarpazo', '1/2/2027']]);
});
