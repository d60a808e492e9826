import fc from 'fast-check';
import { DATE_PERIODS, getPeriodRange } from '../../utils/datePeriods';
import { addDays, formatAge, formatDate } from '../../utils/dates';
import { formatLongEventDate, formatShortEventDate } from '../../utils/eventText';
import { TEST_NOW, buildTestEvent } from '../support/testRecords';

const dateArbitrary = fc
  .integer({ min: 0, max: 3000 })
  .map((dayCount) => addDays('2027-01-01', dayCount));

test.each([
  ['2027-01-08T17:59:30Z', 'Ahora'],
  ['2027-01-08T17:55:00Z', 'Hace 5 min'],
  ['2027-01-08T16:00:00Z', 'Hace 2 h'],
  ['2027-01-07T07:00:00Z', 'Ayer'],
  ['2027-01-07T05:00:00Z', '6 ene'],
  ['2026-12-20T18:00:00Z', '20 dic 2026'],
])('formatAge of %s is "%s"', (instant, expectedText) => {
  expect(formatAge(instant, TEST_NOW)).toBe(expectedText);
});

test('formatDate keeps a date west of UTC', () => {
  expect(formatDate('2027-03-05', 'dayMonth')).toBe('5 de marzo');
});

test.each([
  ['weekend', '2027-01-04', '2027-01-08', '2027-01-10'],
  ['weekend', '2027-01-09', '2027-01-09', '2027-01-10'],
  ['weekend', '2027-01-10', '2027-01-10', '2027-01-10'],
  ['month', '2028-02-10', '2028-02-10', '2028-02-29'],
])('getPeriodRange of %s on %s is %s to %s', (period, today, startDate, endDate) => {
  expect(getPeriodRange(period, today)).toEqual({ startDate, endDate });
});

test('getPeriodRange never starts before today or after its end', () => {
  const isOrdered = (period, today) => {
    const { startDate, endDate } = getPeriodRange(period, today);
    return today <= startDate && startDate <= endDate;
  };

  fc.assert(fc.property(fc.constantFrom(...DATE_PERIODS), dateArbitrary, isOrdered), { seed: 1 });
});

test.each([
  ['2027-03-06T01:00:00.000Z', 'Vie 5 mar · 21:00', 'Viernes, 5 de marzo'],
  ['2027-03-07T22:00:00.000Z', '5–7 mar', 'Del 5 al 7 de marzo'],
  ['2027-04-01T20:00:00.000Z', '5 mar–1 abr', 'Del 5 de marzo al 1 de abril'],
])('an event from 5 March to %s reads "%s" and "%s"', (endsAt, expectedShort, expectedLong) => {
  const event = buildTestEvent({ endsAt, endOffsetMinutes: 60 });

  expect([formatShortEventDate(event), formatLongEventDate(event, '2027-01-08')]).toEqual([
    expectedShort,
    expectedLong,
  ]);
});
