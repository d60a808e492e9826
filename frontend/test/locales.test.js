import fs from 'node:fs';
import path from 'node:path';
import i18n from '../locales';
import en from '../locales/en';
import es from '../locales/es';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Returns `[key, text]` for each text of a locale tree. */
const listTexts = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listTexts(value, `${prefix}${name}.`),
  );

const getPlaceholdersByKey = (files) =>
  Object.fromEntries(
    files
      .flatMap((file) => listTexts(file))
      .map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]),
  );

const readSources = (directory) =>
  fs.readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) {
      return ['node_modules', 'test'].includes(entry.name) ? [] : readSources(entryPath);
    }
    return entry.name.endsWith('.js') ? fs.readFileSync(entryPath, 'utf8') : [];
  });

/** Returns the first group of each match of `pattern` in the production code of `directory`. */
const findInSources = (directory, pattern) =>
  readSources(path.join(ROOT_DIRECTORY, directory)).flatMap((source) =>
    [...source.matchAll(pattern)].map(([, value]) => value),
  );

test('Spanish and English have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(en)).toEqual(getPlaceholdersByKey(es));
});

test('no key is defined in two files', () => {
  const keys = es.flatMap((file) => listTexts(file)).map(([key]) => key);

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test.each([
  ['key that the app spells out', 'frontend', /\bt\(\s*'([\w.]+)'/g, ''],
  ['error code of the API', 'backend', /(?:ApiError|super)\(\s*\d{3},\s*'(\w+)'/g, 'errors.'],
  [
    'field error code of a service',
    'backend',
    /createFieldError\(\s*[^,]+,\s*'(\w+)'/g,
    'fieldErrors.',
  ],
  [
    'field error code of an editor rule',
    'backend/services/editor',
    /code: '(\w+)'/g,
    'fieldErrors.',
  ],
  [
    'field error code of a schema',
    'backend/common',
    /(?:Length|imum|Items|Properties): '(\w+)'/g,
    'fieldErrors.',
  ],
])('every %s has a text', (description, directory, pattern, keyPrefix) => {
  const keys = findInSources(directory, pattern).map((value) => keyPrefix + value);

  expect(keys).not.toHaveLength(0);
  expect(keys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});
