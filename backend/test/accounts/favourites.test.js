const assert = require('node:assert/strict');
const { test } = require('node:test');
const map = require('lodash/map');
const times = require('lodash/times');
const { countFavourites } = require('../../models/favouriteModel');
const { setUpTestApi } = require('../support/testApi');
const { countReads } = require('../support/testDatabase');
const {
  createTestBand,
  createTestBands,
  createTestEvent,
  createTestEvents,
} = require('../support/testRecords');
const { formatOutcome } = require('./support');
const { signInWithFavourites } = require('./testFavourites');

const api = setUpTestApi();

const toggleBand = (member, band, isFavourite = true) =>
  member.request('toggleFavourite', { targetType: 'band', targetId: band.id, isFavourite });

const buildIdRecords = (recordCount) => times(recordCount, (index) => ({ id: `record-${index}` }));

test('5 concurrent identical toggles store one favourite', async () => {
  const member = await api.signInAsMember();
  const band = await createTestBand();

  const responses = await Promise.all(times(5, () => toggleBand(member, band)));

  assert.deepEqual(map(responses, 'status'), [200, 200, 200, 200, 200]);
  assert.deepEqual(await member.call('listFavourites'), { bands: [band], events: [] });
});

test('removing a favourite twice succeeds', async () => {
  const band = await createTestBand();
  const member = await signInWithFavourites(api, { bands: [band] });
  await toggleBand(member, band, false);

  assert.equal(formatOutcome(await toggleBand(member, band, false)), '200');
});

test('removing a favourite band keeps a favourite event with the same id', async () => {
  const band = await createTestBand({ id: 'shared-id' });
  const event = await createTestEvent({ id: 'shared-id' });
  const member = await signInWithFavourites(api, { bands: [band], events: [event] });

  await toggleBand(member, band, false);

  const { bands, events } = await member.call('listFavourites');
  assert.deepEqual([bands.length, events.length], [0, 1]);
});

test('toggleFavourite accepts a favourite as it was returned', async () => {
  const member = await api.signInAsMember();
  const { body: favourite } = await toggleBand(member, await createTestBand());

  assert.deepEqual(await member.call('toggleFavourite', favourite), favourite);
});

for (const targetType of ['band', 'event']) {
  test(`toggleFavourite returns 404 for adding a deleted ${targetType}`, async () => {
    const member = await api.signInAsMember();
    const input = { targetType, targetId: 'deleted', isFavourite: true };

    assert.equal(formatOutcome(await member.request('toggleFavourite', input)), '404 notFound');
  });
}

test('toggleFavourite removes the favourite of a deleted band', async () => {
  const member = await signInWithFavourites(api, { bands: [{ id: 'deleted' }] });

  assert.equal(formatOutcome(await toggleBand(member, { id: 'deleted' }, false)), '200');
  assert.equal(await countFavourites(member.user.id), 0);
});

test('toggleFavourite grants tenFavourites with the tenth favourite only', async () => {
  const bands = await createTestBands(buildIdRecords(11));
  const member = await signInWithFavourites(api, { bands: bands.slice(0, 8) });

  const grantedKinds = [];
  for (const band of bands.slice(8)) {
    grantedKinds.push(map((await toggleBand(member, band)).body.newAchievements, 'kind'));
  }

  assert.deepEqual(grantedKinds, [[], ['tenFavourites'], []]);
});

test('10 concurrent favourites grant tenFavourites, and a removal keeps it', async () => {
  const bands = await createTestBands(buildIdRecords(10));
  const member = await api.signInAsMember();

  await Promise.all(bands.map((band) => toggleBand(member, band)));
  await toggleBand(member, bands[0], false);

  assert.deepEqual(map((await member.call('getProfile')).achievements, 'kind'), ['tenFavourites']);
});

test('with 1,000 favourites a repeated toggle succeeds and a new one gets 409', async () => {
  const [newBand, ...bands] = await createTestBands(buildIdRecords(1001));
  const member = await signInWithFavourites(api, { bands });

  assert.equal(formatOutcome(await toggleBand(member, bands[0])), '200');
  assert.equal(formatOutcome(await toggleBand(member, newBand)), '409 favouriteLimitReached');
  assert.equal(await countFavourites(member.user.id), 1000);
});

test('favourites of deleted targets do not count towards the limit', async () => {
  const member = await signInWithFavourites(api, { events: buildIdRecords(1000) });

  assert.equal(formatOutcome(await toggleBand(member, await createTestBand())), '200');
  assert.equal(await countFavourites(member.user.id), 1);
});

test('listFavourites orders bands by the Spanish alphabet', async () => {
  const names = ['Zarpazo', 'Ñandú Negro', 'Ácido Lunar', 'Nube Tóxica'];
  const bands = await createTestBands(names.map((name) => ({ name })));
  const member = await signInWithFavourites(api, { bands });

  const favourites = await member.call('listFavourites');

  assert.deepEqual(map(favourites.bands, 'name'), [
    'Ácido Lunar',
    'Nube Tóxica',
    'Ñandú Negro',
    'Zarpazo',
  ]);
});

test('listFavourites keeps past and cancelled events, in date order, with their status', async () => {
  const events = await createTestEvents([
    { startsAt: '2027-04-01T20:00:00Z', status: 'cancelled' },
    { startsAt: '2026-06-01T20:00:00Z' },
    { startsAt: '2027-02-01T20:00:00Z' },
  ]);
  const member = await signInWithFavourites(api, { events });

  const favourites = await member.call('listFavourites');

  assert.deepEqual(map(favourites.events, 'status'), ['past', 'scheduled', 'cancelled']);
});

test('listFavourites skips deleted targets', async () => {
  const member = await signInWithFavourites(api, {
    bands: buildIdRecords(1),
    events: buildIdRecords(1),
  });

  assert.deepEqual(await member.call('listFavourites'), { bands: [], events: [] });
});

test('listFavourites costs 2 reads a favourite and 1 for the User', async () => {
  const bands = await createTestBands(buildIdRecords(60));
  const member = await signInWithFavourites(api, { bands: bands.slice(0, 15) });

  assert.equal(await countReads(() => member.call('listFavourites')), 31);
});
