const { LANGUAGES } = require('@estruendo/common/languages');
const { normalizeSearchText } = require('@estruendo/common/text');
const { getTimeZoneName } = require('@estruendo/common/timeZoneNames');
const { getCountryTimeZones } = require('@estruendo/common/timeZones');
const { getCountry } = require('countries-and-timezones');
const memoize = require('lodash/memoize');
const { CellError } = require('./CellError');

// Names other than the app's own and the city that ends the IANA name.
const TIME_ZONE_ALIASES = {
  'Europe/Madrid': ['Península', 'peninsular', 'España peninsular', 'Baleares', 'CET', 'CEST'],
  'Atlantic/Canary': ['canaria', 'Islas Canarias'],
  'Europe/Lisbon': ['Lisboa'],
  'Europe/London': ['Londres'],
  'America/Mexico_City': ['Ciudad de México', 'CDMX', 'centro'],
  'America/Santiago': ['Santiago de Chile', 'continental'],
  'America/Guayaquil': ['Quito', 'continental'],
  'America/New_York': ['Nueva York'],
};

// "Europe/Madrid", "Europa/Madrid" and "hora de Madrid" all give "madrid".
const normalizeZoneName = (name) =>
  normalizeSearchText(
    name
      .split('/')
      .pop()
      .replace(/^hora (del? )?| time$/i, ''),
  );

const listZoneNames = (timeZone) => [
  timeZone,
  ...LANGUAGES.map((language) => getTimeZoneName(timeZone, language)),
  ...(TIME_ZONE_ALIASES[timeZone] ?? []),
];

const getMainTimeZones = memoize(getCountryTimeZones);

const getTimeZonesByName = memoize((country) => {
  const allTimeZones = getCountry(country, { deprecated: true })?.timezones ?? [];
  // A later entry wins, so a main zone replaces a deprecated name for the same city.
  return new Map(
    [...allTimeZones.filter((name) => name.includes('/')), ...getMainTimeZones(country)].flatMap(
      (timeZone) => listZoneNames(timeZone).map((name) => [normalizeZoneName(name), timeZone]),
    ),
  );
});

/** Returns the IANA zone of `country` that `cell` names. `cell` is optional if there is only one. */
const parseTimeZone = (cell, country) => {
  const options = getMainTimeZones(country);
  if (!cell && options.length === 1) {
    return options[0];
  }
  const timeZone = cell && getTimeZonesByName(country).get(normalizeZoneName(cell));
  if (!timeZone) {
    const message = `must name a time zone of ${country}: ${options.join(', ')}`;
    throw new CellError(cell ? 'unknownTimeZone' : 'missingTimeZone', message, {
      country,
      options,
    });
  }
  return timeZone;
};

module.exports = { parseTimeZone };
