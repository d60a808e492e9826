const assert = require('node:assert/strict');
const { test } = require('node:test');
const times = require('lodash/times');
const { commitBatch } = require('../../models/database');
const { writeEvents } = require('../../models/eventModel');
const { setUpTestApi } = require('../support/testApi');
const { countReads } = require('../support/testDatabase');
const { createTestEvent, createTestEvents } = require('../support/testRecords');

const api = setUpTestApi();

const getCountries = async () => (await api.guest.call('getEventFilters')).countries;

test('getEventFilters orders countries by event count and cities alphabetically', async () => {
  await createTestEvents([
    { country: 'AR', city: 'Rosario' },
    { city: 'Madrid' },
    { city: 'Ávila', startsAt: '2028-02-01T20:00:00Z' },
  ]);

  assert.deepEqual(await getCountries(), [
    { country: 'ES', cities: ['Ávila', 'Madrid'] },
    { country: 'AR', cities: ['Rosario'] },
  ]);
});

test('getEventFilters omits a city whose events ended in an earlier month', async () => {
  await createTestEvent({ startsAt: '2027-03-05T20:00:00Z' });
  api.setNow('2027-04-01T00:00:00Z');

  assert.deepEqual(await getCountries(), []);
});

test('getEventFilters follows an event that moves to another city', async () => {
  const before = await createTestEvent({ city: 'Madrid' });
  await commitBatch((batch) =>
    writeEvents(batch, [{ before, after: { ...before, city: 'Lugo' } }]),
  );

  assert.deepEqual(await getCountries(), [{ country: 'ES', cities: ['Lugo'] }]);
});

test('getEventFilters costs 1 read for a year with events in 45 cities', async () => {
  await createTestEvents(times(45, (index) => ({ city: `Ciudad ${index}` })));

  assert.equal(await countReads(getCountries), 1);
});
