const assert = require('node:assert/strict');
const { test } = require('node:test');
const times = require('lodash/times');
const { setUpTestApi } = require('../support/testApi');
const { countReads } = require('../support/testDatabase');
const {
  createTestBand,
  createTestBands,
  createTestEvent,
  createTestEvents,
} = require('../support/testRecords');

const api = setUpTestApi();

const listEventNames = async (filters) =>
  (await api.guest.listAll('listEvents', filters)).map((event) => event.name);

test('listEvents returns events in date order', async () => {
  await createTestEvents([
    { name: 'April', startsAt: '2027-04-01T20:00:00Z' },
    { name: 'February', startsAt: '2027-02-01T20:00:00Z' },
  ]);

  assert.deepEqual(await listEventNames(), ['February', 'April']);
});

test('listEvents returns each of 45 simultaneous events once across its pages', async () => {
  const events = await createTestEvents(times(45, (index) => ({ name: `Event ${index}` })));

  assert.deepEqual((await listEventNames()).sort(), events.map((event) => event.name).sort());
});

test('listEvents matches a city without regard to case, accents or outer spaces', async () => {
  await createTestEvents([
    { name: 'Spain', city: 'Córdoba', country: 'ES' },
    { name: 'Argentina', city: 'Córdoba', country: 'AR' },
    { name: 'Other city', city: 'Madrid', country: 'ES' },
  ]);

  assert.deepEqual(await listEventNames({ country: 'ES', city: ' CORDOBA ' }), ['Spain']);
});

test('listEvents matches the genre of any band on the lineup', async () => {
  const [punkBand, doomBand] = await createTestBands([
    { genres: ['punk'] },
    { genres: ['doomMetal'] },
  ]);
  await createTestEvents([
    { name: 'Mixed', bands: [punkBand, doomBand] },
    { name: 'Punk', bands: [punkBand] },
  ]);

  assert.deepEqual(await listEventNames({ genre: 'doomMetal' }), ['Mixed']);
});

// Each combination has its own composite index, which setUpTestApi checks.
for (const location of ['', 'country=ES', 'city=Madrid', 'country=ES&city=Madrid']) {
  for (const lineup of ['', 'genre=thrashMetal', 'bandId=yunque']) {
    const query = [location, lineup].filter(Boolean).join('&');
    test(`listEvents returns an event that matches the query "${query}"`, async () => {
      await createTestEvents([{ id: 'match', bands: [await createTestBand({ id: 'yunque' })] }]);

      const { items } = await api.guest.call('listEvents', query);

      assert.deepEqual(
        items.map((event) => event.id),
        ['match'],
      );
    });
  }
}

test('listEvents compares startDate and endDate with the date at the venue', async () => {
  await createTestEvents([
    { name: 'Mexico', timeZone: 'America/Mexico_City', startsAt: '2027-03-14T03:00:00Z' },
    { name: 'Madrid', timeZone: 'Europe/Madrid', startsAt: '2027-03-14T03:00:00Z' },
  ]);

  const names = await listEventNames({ startDate: '2027-03-13', endDate: '2027-03-13' });

  assert.deepEqual(names, ['Mexico']);
});

const FESTIVAL = {
  name: 'Festival',
  startsAt: '2027-07-01T16:00:00Z',
  endsAt: '2027-07-04T01:00:00Z',
};

test('listEvents includes a festival one second before its endsAt', async () => {
  await createTestEvent(FESTIVAL);
  api.setNow('2027-07-04T00:59:59Z');

  assert.deepEqual(await listEventNames(), ['Festival']);
});

test('listEvents omits a festival one second after its endsAt', async () => {
  await createTestEvent(FESTIVAL);
  api.setNow('2027-07-04T01:00:01Z');

  assert.deepEqual(await listEventNames(), []);
});

test('getEvent returns status past one second after endsAt', async () => {
  const { id } = await createTestEvent(FESTIVAL);
  api.setNow('2027-07-04T01:00:01Z');

  assert.equal((await api.guest.call('getEvent', { id })).status, 'past');
});

test('a page of listEvents costs 21 reads', async () => {
  await createTestEvents(times(60, () => ({})));

  assert.equal(await countReads(() => api.guest.call('listEvents', { country: 'ES' })), 21);
});

for (const [field, value] of [
  ['cursor', 'not-a-cursor'],
  ['country', 'Spain'],
  ['genre', 'polka'],
  ['bandId', 'a/b'],
  ['startDate', '2027-02-31'],
  ['unknownFilter', '1'],
]) {
  test(`listEvents returns a 400 that names ${field} for the value ${value}`, async () => {
    const { status, body } = await api.guest.request('listEvents', { [field]: value });

    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.error.fieldErrors), [field]);
  });
}
