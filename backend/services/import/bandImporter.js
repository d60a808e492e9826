const { getCountryName } = require('@estruendo/common/countries');
const { GENRE_NAMES } = require('@estruendo/common/genres');
const mapValues = require('lodash/mapValues');
const uniq = require('lodash/uniq');
const { findBandsByName } = require('../../models/bandModel');
const { buildIdentityKey } = require('../../utils/identityKey');
const { bandType, getBandKey } = require('../editor/bandType');
const { CellError } = require('./CellError');
const { createChoiceParser, parseCountry, parseUrl, splitCell } = require('./cells');

const GENRE_SHORT_NAMES = {
  heavyMetal: ['heavy'],
  thrashMetal: ['thrash'],
  deathMetal: ['death'],
  blackMetal: ['black'],
  doomMetal: ['doom'],
  powerMetal: ['power'],
  stonerRock: ['stoner'],
  punk: ['punk rock'],
};

const parseGenre = createChoiceParser(
  mapValues(GENRE_NAMES, (names, genre) => [
    ...Object.values(names),
    ...(GENRE_SHORT_NAMES[genre] ?? []),
  ]),
  'unknownGenre',
);

const parseGenres = (cell) => uniq(splitCell(cell, /[|,;/\n]| y | and /).map(parseGenre));

// A spreadsheet's number format may add a thousands separator or decimals: "1.988", "1988,00".
const parseYear = (cell) => {
  const match = /^(\d)[., ]?(\d{3})(?:[.,]0+)?$/.exec(cell);
  if (!match) {
    throw new CellError('invalidYear', 'must be a four-digit year');
  }
  return Number(match[1] + match[2]);
};

const readInput = ({ readCell }) => ({
  name: readCell('name'),
  country: readCell('country', parseCountry),
  city: readCell('city'),
  genres: readCell('genres', parseGenres),
  formedYear: readCell('formedYear', parseYear),
  imageUrl: readCell('imageUrl', parseUrl),
});

const buildKey = (band) => buildIdentityKey([getBandKey(band)]);

// A form refuses a duplicate band. An import skips it, so the rule gets no sameNameBands.
const prepareRecords = async (inputs, { userId, now }) => ({
  results: inputs.map((input) => bandType.prepareRecord(input, { sameNameBands: [], userId, now })),
  storedKeys: (await findBandsByName(inputs.map((input) => input.name))).map(buildKey),
});

const describeRecord = ({ name, city, country, genres }, language) => {
  const genreNames = genres.map((genre) => GENRE_NAMES[genre][language]).join(', ');
  return { label: name, detail: `${city}, ${getCountryName(country, language)} · ${genreNames}` };
};

const bandImporter = { recordType: bandType, readInput, prepareRecords, buildKey, describeRecord };

module.exports = { bandImporter };
