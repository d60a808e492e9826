import { normalizeSearchText } from '@estruendo/common/text';
import { getCountryTimeZones } from '@estruendo/common/timeZones';

// Touring cities outside their country's main zone, other than the one in the zone's IANA name.
const CITIES_BY_TIME_ZONE = {
  'Atlantic/Canary': [
    'Las Palmas',
    'Las Palmas de Gran Canaria',
    'Tenerife',
    'Santa Cruz de Tenerife',
    'La Laguna',
    'San Cristóbal de La Laguna',
    'Arrecife',
  ],
  'America/Tijuana': ['Mexicali', 'Ensenada'],
  'America/Hermosillo': ['Mazatlán', 'Culiacán', 'La Paz', 'Tepic'],
  'America/Matamoros': ['Reynosa', 'Nuevo Laredo'],
  'America/Cancun': ['Playa del Carmen', 'Chetumal'],
};

const findCityTimeZone = (timeZones, city) =>
  timeZones.find((timeZone) =>
    [timeZone.split('/').pop(), ...(CITIES_BY_TIME_ZONE[timeZone] ?? [])]
      .map(normalizeSearchText)
      .includes(normalizeSearchText(city)),
  );

/** Returns the zone of an event in `timeZone` that moves to `{ country, city }`. */
export const suggestTimeZone = ({ country, city }, previousLocation, timeZone) => {
  const timeZones = getCountryTimeZones(country);
  const isOutdated =
    country !== previousLocation.country ||
    timeZone === findCityTimeZone(timeZones, previousLocation.city);
  return findCityTimeZone(timeZones, city) ?? (isOutdated ? timeZones[0] : timeZone);
};
