const { buildCountrySortKey } = require('@estruendo/common/countries');
const { getBandSearchTexts } = require('@estruendo/common/searchTexts');
const {
  buildSearchPrefixes,
  buildSortKey,
  normalizeSearchText,
} = require('@estruendo/common/text');
const pick = require('lodash/pick');
const { toCountDeltas, writeChanges } = require('./changes');
const { getCollection, readDocument, readDocumentsById, readWhereIn } = require('./database');
const { writeBandLocationCounts } = require('./locationModel');
const { mapPage, readSearchPage } = require('./pagination');
const { readSample } = require('./sampling');
const { buildShuffleKey } = require('../utils/shuffleKey');

const BAND_FIELDS = [
  'name',
  'country',
  'city',
  'genres',
  'formedYear',
  'imageUrl',
  'createdBy',
  'updatedAt',
];

const getBands = () => getCollection('bands');

const toBand = (document) => pick(document, 'id', BAND_FIELDS);

const toStoredFields = (band) => ({
  ...pick(band, BAND_FIELDS),
  nameKey: normalizeSearchText(band.name),
  cityKey: normalizeSearchText(band.city),
  // A tab sorts before every character of a sort key, so each part orders the next.
  sortKey: [
    buildCountrySortKey(band.country, 'es'),
    buildSortKey(band.city),
    buildSortKey(band.name),
  ].join('\t'),
  shuffleKey: buildShuffleKey(band.id),
  searchPrefixes: buildSearchPrefixes(getBandSearchTexts(band)),
});

const findBand = async (id, transaction) => {
  const document = await readDocument(getBands().doc(id), transaction);
  return document && toBand(document);
};

const findBandsById = async (ids, transaction) =>
  (await readDocumentsById(getBands(), ids, transaction)).map(toBand);

/** Returns every band called one of `names`, ignoring case, accents and punctuation. */
const findBandsByName = async (names, transaction) => {
  const query = getBands().select(...BAND_FIELDS);
  const nameKeys = names.map(normalizeSearchText);
  return (await readWhereIn(query, 'nameKey', nameKeys, transaction)).map(toBand);
};

/** Lists bands by country, then city, then name. */
const listBands = async ({ country, city, searchText, cursor }) => {
  let query = getBands().select(...BAND_FIELDS, 'sortKey');
  if (country) {
    query = query.where('country', '==', country);
  }
  if (city) {
    query = query.where('cityKey', '==', normalizeSearchText(city));
  }
  const pageOptions = {
    sortFields: ['sortKey'],
    cursor,
    searchText,
    getSearchTexts: getBandSearchTexts,
  };
  return mapPage(await readSearchPage(query, pageOptions), toBand);
};

/** Returns up to `sampleSize` bands at random; with `genres`, only those that have one of them. */
const sampleBands = (sampleSize, genres) => {
  const query = getBands().select(...BAND_FIELDS);
  return readSample(
    genres ? query.where('genres', 'array-contains-any', genres) : query,
    sampleSize,
  );
};

const writeBands = (writer, changes) => {
  writeChanges(writer, getBands(), changes, toStoredFields);
  writeBandLocationCounts(writer, toCountDeltas(changes));
};

module.exports = { findBand, findBandsById, findBandsByName, listBands, sampleBands, writeBands };
