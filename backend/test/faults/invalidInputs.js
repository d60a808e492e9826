const fc = require('fast-check');
const cloneDeep = require('lodash/cloneDeep');
const get = require('lodash/get');
const set = require('lodash/set');
const times = require('lodash/times');
const { encodeCursor } = require('../../utils/cursor');

const SEED = 1;
const RANDOM_INPUT_COUNT = 8;

// JSON.stringify cannot produce these values, so `serializeBody` substitutes them for their keys.
const RAW_JSON = {
  $deepArray: `${'['.repeat(15_000)}${']'.repeat(15_000)}`,
  $deepObject: `${'{"a":'.repeat(5000)}0${'}'.repeat(5000)}`,
  $deepTwins: `[${times(2, () => `${'['.repeat(7500)}${']'.repeat(7500)}`)}]`,
  $infinity: '1e999',
  $negativeZero: '-0',
};

const OBJECT = { toString: 1 };
const HUGE_TEXT = 'a '.repeat(3500);
const PATH_IDS = ['a/b', '../users'];
const WRONG_TYPES = [undefined, null, true, 7, 'text', ['a', 'b'], OBJECT, '$deepObject'];
const NUMBERS = [-2, 0.5, 2 ** 53, -1e308, '$infinity', '$negativeZero'];
const HUGE_ARRAYS = [Array(10_000).fill(0), times(3000, String), '$deepArray', '$deepTwins'];
const IDS = [...PATH_IDS, '.', '__proto__', 'constructor', 'a'.repeat(128)];
// NFKD expands U+FDFA to 18 characters, and removes a lone combining accent.
const TEXTS = ['', 'a\0b', 'a\ud83d', '\u0301', 'ﷺ'.repeat(60), '🤘'.repeat(30), HUGE_TEXT];
const DATES = [
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '1900-01-01T00:00',
  '2099-12-31T23:59:59.999999999-19:59',
  '2016-12-31T23:59:60Z',
  '+275760-09-13T00:00:00Z',
];
const UNKNOWN_FIELDS = ['role', '__proto__', 'constructor', 'a.b/c', '', 'x'.repeat(5000)];
// Some field accepts each of the other values.
const ALWAYS_INVALID_VALUES = [OBJECT, HUGE_TEXT, ...PATH_IDS, ...HUGE_ARRAYS];

const forgeCursors = (cursor) => {
  const values = JSON.parse(Buffer.from(cursor, 'base64url'));
  return [
    ...IDS.map((id) => values.with(-1, id)),
    ...[...TEXTS, null, { a: 1 }].map((value) => values.with(0, value)),
    values.slice(1),
  ].map(encodeCursor);
};

const selectValues = (path, validValue) => {
  if (Array.isArray(validValue)) {
    return [[], ...HUGE_ARRAYS];
  }
  if (['number', 'boolean'].includes(typeof validValue)) {
    return NUMBERS;
  }
  return [
    ...TEXTS,
    ...(/^id|Id/.test(path) ? IDS : []),
    ...(/At$|date$/i.test(path) ? DATES : []),
    ...(path === 'cursor' ? forgeCursors(validValue) : []),
  ];
};

/** Returns the path of each field of `input`, and of the first item of each array. */
const listPaths = (input) =>
  Object.entries(input).flatMap(([field, value]) =>
    Array.isArray(value) ? [field, `${field}.0`] : [field],
  );

const replaceValue = (path, value) => ({
  mutate: (input) => set(cloneDeep(input), path, value),
  isInvalid: ALWAYS_INVALID_VALUES.includes(value),
});

const addUnknownField = (field) => ({
  mutate: (input) => ({ ...input, [field]: { isPolluted: true } }),
  // The query parser drops a parameter with this name.
  isInvalid: field !== '__proto__',
});

const sampleRandomMutations = (paths) => {
  const valueArbitrary = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
  return fc
    .sample(fc.tuple(fc.constantFrom('other', ...paths), valueArbitrary), {
      seed: SEED + paths.join().length,
      numRuns: RANDOM_INPUT_COUNT,
    })
    .map(([path, value]) => replaceValue(path, value));
};

/**
 * Returns `{ mutate, isInvalid }` objects. `mutate` corrupts one part of an input that has the shape
 * of `validInput`, and `isInvalid` is true if no operation may accept the result.
 */
const buildMutations = (validInput) => {
  const paths = listPaths(validInput);
  return [
    ...UNKNOWN_FIELDS.map(addUnknownField),
    ...paths.flatMap((path) =>
      [...selectValues(path, get(validInput, path)), ...WRONG_TYPES].map((value) =>
        replaceValue(path, value),
      ),
    ),
    ...sampleRandomMutations(paths),
  ];
};

const serializeBody = (input) =>
  JSON.stringify(input).replace(/"(\$\w+)"/g, (match, key) => RAW_JSON[key] ?? match);

/** An array becomes a repeated parameter, and an object becomes nested parameters. */
const toQueryEntries = ([name, value]) => {
  if (Array.isArray(value)) {
    return value.flatMap((item) => toQueryEntries([name, item]));
  }
  if (value && typeof value === 'object') {
    return Object.entries(value).flatMap(([key, item]) =>
      toQueryEntries([`${name}[${key}]`, item]),
    );
  }
  return value === undefined ? [] : [[name, value]];
};

const serializeQuery = (input) =>
  String(new URLSearchParams(Object.entries(input).flatMap(toQueryEntries)));

module.exports = { buildMutations, serializeBody, serializeQuery };
