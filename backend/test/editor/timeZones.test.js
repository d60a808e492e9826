const assert = require('node:assert/strict');
const { test } = require('node:test');
const { COUNTRIES } = require('@estruendo/common/countries');
const { getCountryTimeZones } = require('@estruendo/common/timeZones');
const fc = require('fast-check');
const { resolveEventTimes } = require('../../services/editor/eventTimes');
const { getUtcOffsetMinutes, isTimeZone } = require('../../utils/dates');

for (const [country, expectedTimeZones] of [
  ['ES', ['Europe/Madrid', 'Atlantic/Canary']],
  ['AR', ['America/Argentina/Buenos_Aires']],
  ['CL', ['America/Santiago', 'America/Punta_Arenas', 'Pacific/Easter']],
  ['DE', ['Europe/Berlin']],
  ['SE', ['Europe/Stockholm']],
]) {
  test(`getCountryTimeZones returns ${expectedTimeZones} for ${country}`, () => {
    assert.deepEqual(getCountryTimeZones(country), expectedTimeZones);
  });
}

test('getCountryTimeZones puts the main zone first', () => {
  assert.deepEqual(
    ['MX', 'US', 'BR', 'PT'].map((country) => getCountryTimeZones(country)[0]),
    ['America/Mexico_City', 'America/New_York', 'America/Sao_Paulo', 'Europe/Lisbon'],
  );
});

test('getCountryTimeZones gives every country zones that the server knows', () => {
  for (const country of COUNTRIES) {
    const timeZones = getCountryTimeZones(country);
    assert.ok(timeZones.length > 0 && timeZones.every(isTimeZone), country);
  }
});

test("resolveEventTimes returns a stored instant for that instant's wall time", () => {
  const dates = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });
  const timeZones = fc.constantFrom(...COUNTRIES.flatMap(getCountryTimeZones));

  fc.assert(
    fc.property(dates, timeZones, (date, timeZone) => {
      const offsetMs = getUtcOffsetMinutes(date, timeZone) * 60_000;
      const wallTime = new Date(date.getTime() + offsetMs).toISOString().slice(0, -1);
      const before = { startsAt: date.toISOString() };

      const { times } = resolveEventTimes({ timeZone, startsAt: wallTime }, before);

      assert.equal(times.startsAt, before.startsAt);
    }),
    { seed: 1 },
  );
});
