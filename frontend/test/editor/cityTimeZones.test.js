import { suggestTimeZone } from '../../utils/editor/cityTimeZones';

const parseLocation = (text) => ({ country: text.slice(0, 2), city: text.slice(3) });

test.each([
  ['MX Tijuan', 'MX tijuana', 'America/Tijuana'],
  ['ES Madrid', 'ES Las Palmas', 'Atlantic/Canary'],
  ['ES Las Palmas', 'ES Vigo', 'Europe/Madrid'],
  ['ES Cancún', 'MX Cancún', 'America/Cancun'],
  ['MX La Paz', 'BO La Paz', 'America/La_Paz'],
  ['ES León', 'MX León', 'America/Mexico_City'],
  ['ES Teld', 'ES Telde', null],
])('suggestTimeZone for a move from %s to %s is %s', (from, to, expectedTimeZone) => {
  expect(suggestTimeZone(parseLocation(to), parseLocation(from))).toBe(expectedTimeZone);
});
