const assert = require('node:assert/strict');
const { test } = require('node:test');
const {
  compareEvents,
  getEventDates,
  getEventStatus,
  matchesEventFilters,
} = require('@estruendo/common/events');
const fc = require('fast-check');
const { getLocalDate } = require('../../utils/dates');
const { buildTestBand, buildTestEvent } = require('../support/testRecords');

const FESTIVAL = buildTestEvent({
  country: 'MX',
  city: 'León',
  timeZone: 'America/Mexico_City',
  startsAt: '2027-03-14T03:00:00Z',
  endsAt: '2027-03-16T05:00:00Z',
  bands: [buildTestBand({ id: 'fragua', genres: ['punk'] })],
});

for (const [fields, now, expectedStatus] of [
  [{}, '2027-03-16T04:59:59Z', 'scheduled'],
  [{}, '2027-03-16T05:00:00Z', 'past'],
  [{ endsAt: null, status: 'cancelled' }, '2027-03-15T02:59:59Z', 'cancelled'],
  [{ endsAt: null, status: 'cancelled' }, '2027-03-15T03:00:00Z', 'past'],
]) {
  test(`getEventStatus returns ${expectedStatus} at ${now} for ${JSON.stringify(fields)}`, () => {
    assert.equal(getEventStatus({ ...FESTIVAL, ...fields }, new Date(now)), expectedStatus);
  });
}

for (const [filters, isMatchExpected] of [
  [{}, true],
  [{ country: 'MX', city: ' LEON', genre: 'punk', bandId: 'fragua' }, true],
  [{ country: 'ES', city: 'León' }, false],
  [{ city: 'Lima' }, false],
  [{ genre: 'grunge' }, false],
  [{ bandId: 'yunque' }, false],
  [{ startDate: '2027-03-15' }, true],
  [{ startDate: '2027-03-16' }, false],
  [{ endDate: '2027-03-13' }, true],
  [{ endDate: '2027-03-12' }, false],
]) {
  test(`matchesEventFilters returns ${isMatchExpected} for ${JSON.stringify(filters)}`, () => {
    assert.equal(matchesEventFilters(FESTIVAL, filters), isMatchExpected);
  });
}

test('compareEvents orders by start, then end, then id', () => {
  const events = [
    { ...FESTIVAL, id: 'b' },
    { ...FESTIVAL, id: 'a' },
    { ...FESTIVAL, id: 'shorter', endsAt: null },
    { ...FESTIVAL, id: 'earlier', startsAt: '2027-03-13T03:00:00.000Z' },
  ];

  assert.deepEqual(
    events.sort(compareEvents).map(({ id }) => id),
    ['earlier', 'shorter', 'a', 'b'],
  );
});

test('getEventDates agrees with the time zone database for any start', () => {
  const fieldsArbitrary = fc.record({
    startsAt: fc.date({ min: new Date('2020'), max: new Date('2040'), noInvalidDate: true }),
    timeZone: fc.constantFrom('Europe/Madrid', 'America/Santiago', 'Pacific/Kiritimati'),
  });
  const hasVenueDate = (fields) =>
    getEventDates(buildTestEvent(fields)).firstDate ===
    getLocalDate(fields.startsAt, fields.timeZone);

  fc.assert(fc.property(fieldsArbitrary, hasVenueDate), { seed: 1 });
});
