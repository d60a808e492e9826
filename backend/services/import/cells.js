// Each parser takes a non-empty cell and returns a field's value, or throws a CellError.
const { COUNTRIES, getCountryAliases } = require('@estruendo/common/countries');
const { LANGUAGES } = require('@estruendo/common/languages');
const { normalizeSearchText } = require('@estruendo/common/text');
const { CellError } = require('./CellError');

// Everyday names that ISO 3166 lacks.
const INFORMAL_COUNTRY_NAMES = {
  GB: ['Inglaterra', 'Escocia', 'Gales', 'Gran Bretaña', 'England', 'Scotland', 'Wales'],
  MX: ['Méjico'],
  NL: ['Holanda', 'Holland'],
  US: ['EE. UU.', 'EUA'],
  CZ: ['Chequia'],
};

const NO_VALUE_PATTERN = /^(?:[-–—]+|n\/[ad])$/i;

/** Returns whether `cell` is empty, or holds a mark that stands for no value: "-", "N/A". */
const isBlank = (cell) => !cell || NO_VALUE_PATTERN.test(cell);

/** Returns a parser that finds a key of `namesByValue` by itself or by one of its names. */
const createChoiceParser = (namesByValue, code) => {
  const entries = Object.entries(namesByValue).flatMap(([value, names]) =>
    [value, ...names].map((name) => [normalizeSearchText(name), value]),
  );
  // Reversed, so that a shared name keeps its first value: "Congo" is CG and an alias of CD.
  const valuesByName = new Map(entries.reverse());
  return (cell) => {
    const value = valuesByName.get(normalizeSearchText(cell));
    if (!value) {
      throw new CellError(code, 'is not a known Spanish or English name', { value: cell });
    }
    return value;
  };
};

const listCountryNames = (country) => [
  ...LANGUAGES.flatMap((language) => getCountryAliases(country, language)),
  ...(INFORMAL_COUNTRY_NAMES[country] ?? []),
];

const parseCountry = createChoiceParser(
  Object.fromEntries(COUNTRIES.map((country) => [country, listCountryNames(country)])),
  'unknownCountry',
);

const parseYesOrNo = createChoiceParser(
  { yes: ['sí', 's', 'y', 'x', '1', 'verdadero', 'true'], no: ['n', '0', 'falso', 'false'] },
  'invalidBoolean',
);

const parseBoolean = (cell) => parseYesOrNo(cell) === 'yes';

const parseLine = (cell) => cell.replace(/\s+/g, ' ');

const parseUrl = (cell) => cell.replace(/^(?=www\.)/i, 'https://');

const splitCell = (cell, separatorPattern) =>
  cell
    .split(separatorPattern)
    .map((item) => item.trim())
    .filter(Boolean);

module.exports = {
  isBlank,
  createChoiceParser,
  parseCountry,
  parseBoolean,
  parseLine,
  parseUrl,
  splitCell,
};
