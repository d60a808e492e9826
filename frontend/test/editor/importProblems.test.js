import fs from 'node:fs';
import path from 'node:path';
import i18n from '../../locales';
import { formatProblem, formatRowLocation } from '../../utils/editor/importProblems';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');

const readText = (filePath) => fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');

const readSources = (directory) =>
  fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory))
    .map((fileName) => readText(`${directory}/${fileName}`))
    .join('\n');

const findCodes = (text, pattern) => [...text.matchAll(pattern)].map(([, code]) => code);

const importSources = readSources('backend/services/import');
const documentedCodeCells = readText('docs/api/import.md')
  .split('## Codes in `errors`')[1]
  .match(/^\|[^|]+/gm)
  .join('\n');

const PROBLEM_CODES = [
  ...findCodes(documentedCodeCells, /`(\w+)`/g),
  ...findCodes(
    importSources + readSources('backend/services/editor'),
    /(?:code: |CellError\(\s*)'(\w+)'/g,
  ),
  ...findCodes(importSources, /'((?:unknown|invalid|missing)[A-Z]\w+)'/g),
  ...findCodes(
    readText('backend/common/validation.js').match(/CODE_BY_KEYWORD = {[^}]+/)[0],
    /^ {2}\w+: '(\w+)',$/gm,
  ),
];
const REFUSAL_CODES = findCodes(importSources, /ApiError\(\d+, '(\w+)'/g);

test('the codes are found in the backend sources and the manual', () => {
  expect(PROBLEM_CODES).toEqual(
    expect.arrayContaining(['headerNotFound', 'unknownGenre', 'beforeStart', 'tooFew']),
  );
  expect(REFUSAL_CODES).toContain('workbookNotSupported');
});

test.each(['es', 'en'])('every import error code has a text in %s', (language) => {
  const hasText = (key) => typeof i18n.getResource(language, 'translation', key) === 'string';

  const untranslatedCodes = [
    ...PROBLEM_CODES.filter(
      (code) => !hasText(`csvImport.problems.${code}`) && !hasText(`fieldErrors.${code}`),
    ),
    ...REFUSAL_CODES.filter((code) => !hasText(`errors.${code}`)),
  ];

  expect(untranslatedCodes).toEqual([]);
});

test.each([
  [
    'ambiguousBand',
    { value: 'Fragua Muda', options: ['Fragua Muda (España)', 'Fragua Muda (Chile)'] },
    'Hay varias bandas llamadas «Fragua Muda». Escribe una de estas: «Fragua Muda (España)», «Fragua Muda (Chile)».',
  ],
  [
    'missingTimeZone',
    { country: 'ES', options: ['Europe/Madrid', 'Atlantic/Canary'] },
    'España tiene varias zonas horarias. Añade la columna, si falta, y escribe una de estas: «Península y Baleares», «Canarias».',
  ],
  ['tooLong', { limit: 120 }, 'Usa 120 caracteres como máximo'],
  [
    'invalidBoolean',
    { value: '$t(tabs.news) {{row}}' },
    'Escribe sí o no en lugar de «$t(tabs.news) {{row}}».',
  ],
])('formatProblem words %s with its params', (code, params, expectedText) => {
  expect(formatProblem({ code, params })).toBe(expectedText);
});

test('formatRowLocation names no column for a problem of a whole row', () => {
  expect(formatRowLocation({ row: 7, column: null })).toBe('Fila 7');
});
