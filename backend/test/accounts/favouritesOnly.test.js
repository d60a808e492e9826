const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const map = require('lodash/map');
const times = require('lodash/times');
const { setUpTestApi } = require('../support/testApi');
const { countReads } = require('../support/testDatabase');
const { buildTestBand, createTestEvents } = require('../support/testRecords');
const { formatOutcome } = require('./support');
const { signInWithFavourites } = require('./testFavourites');

const api = setUpTestApi();

const listFavouriteEventIds = async (member, filters) =>
  map(await member.listAll('listEvents', { ...filters, favouritesOnly: true }), 'id');

const buildStartInstant = (dayOfJanuary) => new Date(Date.UTC(2027, 0, dayOfJanuary, 20));

/** Creates an event a day for each band, shared with a band at the other end of `bands`. */
const createSharedEvents = (bands) =>
  createTestEvents(
    bands.map((band, index) => ({
      bands: [band, bands.at(-1 - index)],
      startsAt: buildStartInstant(10 + index),
    })),
  );

test('favouritesOnly lists the upcoming favourite events and events of favourite bands', async () => {
  const band = buildTestBand();
  const events = await createTestEvents([
    { id: 'past', startsAt: buildStartInstant(1) },
    { id: 'by-event', startsAt: buildStartInstant(12) },
    { id: 'by-both', startsAt: buildStartInstant(13), bands: [band] },
    { id: 'by-band', startsAt: buildStartInstant(11), bands: [band] },
    { id: 'unrelated', startsAt: buildStartInstant(10), bands: [buildTestBand()] },
  ]);
  const member = await signInWithFavourites(api, { bands: [band], events: events.slice(0, 3) });

  assert.deepEqual(await listFavouriteEventIds(member), ['by-band', 'by-event', 'by-both']);
});

test('favouritesOnly lists all events of 100 favourite bands in date order, each once', async () => {
  const bands = times(100, () => buildTestBand());
  const events = await createSharedEvents(bands);
  const member = await signInWithFavourites(api, { bands });

  assert.deepEqual(await listFavouriteEventIds(member), map(events, 'id'));
});

test('a page of favouritesOnly for 100 bands costs 185 reads among 200 unrelated events', async () => {
  const bands = times(100, () => buildTestBand());
  await createSharedEvents(bands);
  await createTestEvents(times(200, () => ({ startsAt: buildStartInstant(9) })));
  await createTestEvents(times(21, () => ({ bands })));
  const member = await signInWithFavourites(api, { bands });

  assert.equal(await countReads(() => member.call('listEvents', { favouritesOnly: true })), 185);
});

test('a page of favouritesOnly for 40 bands costs 101 reads with every filter', async () => {
  const bands = times(40, () => buildTestBand());
  await createTestEvents(times(21, () => ({ bands })));
  const member = await signInWithFavourites(api, { bands });
  const query =
    'favouritesOnly=true&country=ES&city=Madrid&genre=punk&startDate=2027-03-01&endDate=2027-03-31';

  assert.equal(await countReads(() => member.call('listEvents', query)), 101);
});

/** Signs in a member whose favourite bands play 45 punk events, and then the event `doom`. */
const signInWithLateMatch = async () => {
  const bands = [
    buildTestBand({ genres: ['punk'] }),
    buildTestBand({ id: 'doom-band', genres: ['doomMetal'] }),
  ];
  await createTestEvents([
    ...times(45, () => ({ bands: [bands[0]], startsAt: buildStartInstant(10) })),
    { id: 'doom', bands: [bands[1]], startsAt: buildStartInstant(11) },
  ]);
  return signInWithFavourites(api, { bands });
};

test('favouritesOnly reaches a genre match after 45 other events', async () => {
  const member = await signInWithLateMatch();

  assert.deepEqual(await listFavouriteEventIds(member, { genre: 'doomMetal' }), ['doom']);
});

for (const [query, expectedReadCount] of [
  ['favouritesOnly=true&genre=doomMetal', 24],
  ['favouritesOnly=true&bandId=doom-band', 4],
]) {
  test(`a page of ${query} costs ${expectedReadCount} reads after 45 other events`, async () => {
    const member = await signInWithLateMatch();

    assert.equal(await countReads(() => member.call('listEvents', query)), expectedReadCount);
  });
}

test('favouritesOnly equals listEvents narrowed to the favourites, for any filters', async () => {
  const allBands = times(40, (index) =>
    buildTestBand({ id: `band-${index}`, genres: [index % 3 ? 'punk' : 'doomMetal'] }),
  );
  const allEvents = await createTestEvents(
    times(120, (index) => ({
      id: `event-${index}`,
      city: index % 4 ? 'Madrid' : 'Bilbao',
      bands: [allBands[index % 40], allBands[(index * 7 + 1) % 40]],
      startsAt: buildStartInstant(5 + (index % 17)),
      endsAt: index % 5 ? null : buildStartInstant(8 + (index % 17)),
    })),
  );
  const filterEntries = Object.entries({
    country: 'ES',
    city: 'madrid',
    genre: 'doomMetal',
    startDate: '2027-01-10',
    endDate: '2027-01-19',
  });
  const inputArbitrary = fc.record({
    bands: fc.subarray(allBands),
    events: fc.subarray(allEvents),
    entries: fc.subarray(filterEntries),
    bandId: fc.constantFrom('', '', '', 'band-3'),
  });

  await fc.assert(
    fc.asyncProperty(inputArbitrary, async ({ bands, events, entries, bandId }) => {
      const filters = { ...Object.fromEntries(entries), bandId };
      const member = await signInWithFavourites(api, { bands, events });
      const favouriteIds = map([...bands, ...events], 'id');
      const expectedEvents = (await api.guest.listAll('listEvents', filters)).filter((event) =>
        [event.id, ...event.bandIds].some((id) => favouriteIds.includes(id)),
      );

      assert.deepEqual(await listFavouriteEventIds(member, filters), map(expectedEvents, 'id'));
    }),
    { seed: 20270108, numRuns: 20 },
  );
});

test('favouritesOnly returns 400 for an invalid cursor', async () => {
  const member = await api.signInAsMember();

  const response = await member.request('listEvents', { favouritesOnly: true, cursor: 'invalid' });

  assert.equal(formatOutcome(response), '400 invalidInput');
});

for (const [query, expectedOutcome] of [
  ['favouritesOnly=true', '401 unauthenticated'],
  ['favouritesOnly=false', '200'],
  ['favouritesOnly=1', '400 invalidInput'],
  ['favouritesOnly=true&favouritesOnly=true', '400 invalidInput'],
]) {
  test(`listEvents returns ${expectedOutcome} to a guest for ${query}`, async () => {
    assert.equal(formatOutcome(await api.guest.request('listEvents', query)), expectedOutcome);
  });
}
