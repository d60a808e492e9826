import { suggestTimeZone } from '../../utils/editor/cityTimeZones';

const parseLocation = (text) => ({ country: text.slice(0, 2), city: text.slice(3) });

test.each([
  ['MX Tijuan', 'America/Mexico_City', 'MX tijuana', 'America/Tijuana'],
  ['ES Madrid', 'Europe/Madrid', 'ES Las Palmas', 'Atlantic/Canary'],
  ['ES Las Palmas', 'Atlantic/Canary', 'ES Vigo', 'Europe/Madrid'],
  ['ES Cancún', 'Europe/Madrid', 'MX Cancún', 'America/Cancun'],
  ['MX La Paz', 'America/Hermosillo', 'BO La Paz', 'America/La_Paz'],
  ['ES León', 'Europe/Madrid', 'MX León', 'America/Mexico_City'],
  ['ES Madrid', 'Atlantic/Canary', 'ES Telde', 'Atlantic/Canary'],
])('an event in %s (%s) that moves to %s gets %s', (from, timeZone, to, expectedTimeZone) => {
  expect(suggestTimeZone(parseLocation(to), parseLocation(from), timeZone)).toBe(expectedTimeZone);
});
