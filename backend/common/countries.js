const { buildSortKey } = require('./text');

const NAMES_BY_LANGUAGE = {
  es: require('i18n-iso-countries/langs/es.json').countries,
  en: require('i18n-iso-countries/langs/en.json').countries,
};

// The countries whose shortest name in the library is misspelt, ambiguous or not in common use.
const PREFERRED_NAMES_BY_LANGUAGE = {
  es: {
    BH: 'Baréin',
    BJ: 'Benín',
    BW: 'Botsuana',
    FJ: 'Fiyi',
    KP: 'Corea del Norte',
    KR: 'Corea del Sur',
    LA: 'Laos',
    PG: 'Papúa Nueva Guinea',
    SR: 'Surinam',
    SY: 'Siria',
    VG: 'Islas Vírgenes Británicas',
  },
  en: {
    CD: 'Democratic Republic of the Congo',
    FM: 'Micronesia',
    GB: 'United Kingdom',
    MD: 'Moldova',
  },
};

const COUNTRIES = Object.keys(NAMES_BY_LANGUAGE.es);

// Where most of the audience lives. Stored bands' sort keys depend on this order.
const FIRST_COUNTRIES = ['ES', 'MX', 'AR', 'CO', 'CL', 'PE'];

/** Returns every known name of an ISO 3166 alpha-2 `country`, abbreviations included. */
const getCountryAliases = (country, language) =>
  [
    PREFERRED_NAMES_BY_LANGUAGE[language][country] ?? [],
    NAMES_BY_LANGUAGE[language][country],
  ].flat();

/** Returns the shortest name that is not an abbreviation: "United States", not "USA". */
const getCountryName = (country, language) =>
  PREFERRED_NAMES_BY_LANGUAGE[language][country] ??
  getCountryAliases(country, language)
    .filter((name) => name !== name.toUpperCase())
    .sort((first, second) => first.length - second.length)[0];

/** Returns a key that orders FIRST_COUNTRIES first, and the others by their name in `language`. */
const buildCountrySortKey = (country, language) =>
  FIRST_COUNTRIES.includes(country)
    ? String(FIRST_COUNTRIES.indexOf(country))
    : buildSortKey(getCountryName(country, language));

module.exports = { COUNTRIES, buildCountrySortKey, getCountryAliases, getCountryName };
