const { getTimezonesForCountry } = require('countries-and-timezones');

// The time zone database does not rank a country's zones. This list has the main zone of each
// country with several, then the best-known name of each other group of zones that share a clock.
const PREFERRED_TIME_ZONES = `
  Europe/Madrid Europe/Lisbon Europe/Berlin Europe/Kyiv Europe/Moscow
  America/Mexico_City America/Argentina/Buenos_Aires America/Santiago America/Guayaquil
  America/Sao_Paulo America/New_York America/Toronto America/Nuuk
  Asia/Shanghai Asia/Jakarta Asia/Kuala_Lumpur Asia/Nicosia Asia/Tashkent Asia/Ulaanbaatar
  Australia/Sydney Pacific/Auckland Pacific/Port_Moresby Pacific/Tahiti Pacific/Tarawa
  America/Chicago America/Denver America/Los_Angeles America/Vancouver America/Halifax
  America/Manaus America/Rio_Branco America/Punta_Arenas
  Europe/Samara Asia/Novosibirsk Asia/Yakutsk Asia/Vladivostok Asia/Kamchatka
`
  .trim()
  .split(/\s+/);

// The countries that the time zone database omits.
const FALLBACK_TIME_ZONES = { XK: 'Europe/Belgrade', BV: 'Etc/UTC', HM: 'Indian/Kerguelen' };

const getRank = ({ name, aliasOf }) => {
  const index = PREFERRED_TIME_ZONES.indexOf(name);
  return index === -1 ? PREFERRED_TIME_ZONES.length + Number(Boolean(aliasOf)) : index;
};

const hasSameOffsets = (first, second) =>
  first.utcOffset === second.utcOffset && first.dstOffset === second.dstOffset;

/** Returns one IANA name for each distinct clock of `country`, the main zone first. */
const getCountryTimeZones = (country) => {
  if (FALLBACK_TIME_ZONES[country]) {
    return [FALLBACK_TIME_ZONES[country]];
  }
  // The library calls every alias deprecated, even a country's only name, such as Europe/Oslo.
  return getTimezonesForCountry(country, { deprecated: true })
    .filter(({ name, countries }) => name.includes('/') && countries[0] === country)
    .sort((first, second) => getRank(first) - getRank(second))
    .filter((zone, _, zones) => zone === zones.find((other) => hasSameOffsets(zone, other)))
    .map((zone) => zone.name);
};

module.exports = { getCountryTimeZones };
