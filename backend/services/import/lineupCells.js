const { getCountryName } = require('@estruendo/common/countries');
const { MAX_IMPORT_BAND_COUNT } = require('@estruendo/common/importLimits');
const { MAX_BAND_NAME_LENGTH } = require('@estruendo/common/schemas/band');
const { normalizeSearchText } = require('@estruendo/common/text');
const attempt = require('lodash/attempt');
const uniq = require('lodash/uniq');
const { findBandsByName } = require('../../models/bandModel');
const { ApiError } = require('../../utils/ApiError');
const { CellError } = require('./CellError');
const { parseCountry, splitCell } = require('./cells');

// A comma is no separator: it is part of names such as "Sal, Humo y Acero".
const splitLineup = (cell) => splitCell(cell, /[|\n]/);

/** Splits "Fragua Muda (Santiago, Chile)", the way to choose among bands of one name. */
const splitOrigin = (entry) => {
  const [, name = entry, origin = ''] = /^(.+)\(([^()]+)\)$/.exec(entry) ?? [];
  return { name, originParts: splitCell(origin, ',') };
};

const hasOrigin = (band, originParts) =>
  originParts.every(
    (part) =>
      normalizeSearchText(part) === normalizeSearchText(band.city) ||
      attempt(parseCountry, part) === band.country,
  );

/** Resolves to a Map from a normalized name to the bands of that name, for every lineup cell. */
const loadBandsByName = async (lineupCells) => {
  const entries = uniq(lineupCells.flatMap(splitLineup));
  if (entries.length > MAX_IMPORT_BAND_COUNT) {
    const message = `The file must name at most ${MAX_IMPORT_BAND_COUNT} different bands; received ${entries.length}. Split it into several files`;
    throw new ApiError(413, 'tooManyBands', message);
  }
  const names = entries
    .flatMap((entry) => [entry, splitOrigin(entry).name])
    .filter((name) => name.trim().length <= MAX_BAND_NAME_LENGTH);

  const bandsByName = new Map();
  for (const band of await findBandsByName(names)) {
    const name = normalizeSearchText(band.name);
    bandsByName.set(name, [...(bandsByName.get(name) ?? []), band]);
  }
  return bandsByName;
};

/** Returns the one band that a lineup's `entry` names. */
const parseBand = (entry, bandsByName, language) => {
  const { name, originParts } = splitOrigin(entry);
  const sameNameBands = bandsByName.get(normalizeSearchText(name)) ?? [];
  const bands =
    bandsByName.get(normalizeSearchText(entry)) ??
    sameNameBands.filter((band) => hasOrigin(band, originParts));
  if (bands.length === 0) {
    const message = 'names a band that is not in the catalogue; "|" separates bands';
    throw new CellError('unknownBand', message, { value: entry });
  }
  if (bands.length > 1) {
    const options = bands
      .map((band) => `${band.name} (${band.city}, ${getCountryName(band.country, language)})`)
      .sort();
    const message = `names several bands; write one of: ${options.join(' | ')}`;
    throw new CellError('ambiguousBand', message, { value: entry, options });
  }
  return bands[0];
};

module.exports = { splitLineup, loadBandsByName, parseBand };
