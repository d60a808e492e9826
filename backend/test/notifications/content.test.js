const assert = require('node:assert/strict');
const { test } = require('node:test');
const fc = require('fast-check');
const {
  buildEventAnnouncement,
  buildReleaseAnnouncement,
} = require('../../services/notifications/announcements');
const {
  buildNotificationContent,
  indexAnnouncements,
} = require('../../services/notifications/recipientRules');
const { buildTestBand, buildTestEvent } = require('../support/testRecords');

const BAND_IDS = ['a', 'b', 'c', 'd', 'e'];

const buildEvent = (bandIds, fields) => {
  const bands = bandIds.map((id) => buildTestBand({ id, name: `Banda ${id}` }));
  return buildTestEvent({ id: 'gira', announcedStatus: 'scheduled', bands, ...fields });
};

const buildContent = (announcement, favouriteBandIds) =>
  buildNotificationContent(indexAnnouncements(announcement ? [announcement] : []), {
    user: { notifyConcerts: true, notifyReleases: true },
    targetKeys: new Set(favouriteBandIds.map((id) => `band_${id}`)),
  });

test('a notification holds what changed, with the old and new dates and offsets', () => {
  const before = buildEvent(['a', 'b']);
  const after = buildEvent(['a', 'c'], {
    startsAt: '2027-04-02T19:00:00Z',
    imageUrl: 'getImage?id=cartel',
  });
  const expectedEventFields = {
    name: 'Gira Hierro y Ceniza',
    kind: 'concert',
    venue: 'Sala Caldera',
    city: 'Madrid',
    country: 'ES',
    endsAt: null,
    endOffsetMinutes: null,
    status: 'scheduled',
  };

  assert.deepEqual(buildContent(buildEventAnnouncement({ before, after }), ['a']), {
    kind: 'eventRescheduled',
    reason: 'favouriteBand',
    eventId: 'gira',
    bandId: null,
    imageUrl: 'getImage?id=cartel',
    changedFields: ['startsAt', 'lineup'],
    event: {
      ...expectedEventFields,
      startsAt: '2027-04-02T19:00:00.000Z',
      startOffsetMinutes: 120,
    },
    previousEvent: {
      ...expectedEventFields,
      startsAt: '2027-03-05T20:00:00.000Z',
      startOffsetMinutes: 60,
    },
    favouriteBands: { count: 1, names: ['Banda a'] },
    addedBands: { count: 1, names: ['Banda c'] },
    removedBands: { count: 1, names: ['Banda b'] },
    isEventDeleted: false,
  });
});

test('a notification names three of five favourite bands and counts them all', () => {
  const announcement = buildEventAnnouncement({ before: null, after: buildEvent(BAND_IDS) });

  assert.deepEqual(buildContent(announcement, BAND_IDS).favouriteBands, {
    count: 5,
    names: ['Banda a', 'Banda b', 'Banda c'],
  });
});

test('the cancellation of a deleted event has isEventDeleted', () => {
  const announcement = buildEventAnnouncement({ before: buildEvent(['a']), after: null });

  assert.equal(buildContent(announcement, ['a']).isEventDeleted, true);
});

test('a release notification holds its band and its calendar date', () => {
  const release = { bandName: 'Banda a', title: 'Escoria viva', releaseDate: '2027-03-05' };
  const after = { id: 'escoria', bandId: 'a', ...release };

  const content = buildContent(buildReleaseAnnouncement({ before: null, after }), ['a']);

  assert.deepEqual([content.bandId, content.release], ['a', release]);
});

test('a lineup change notifies exactly the fans of a band on the old or new lineup', () => {
  const bandIdLists = fc.shuffledSubarray(BAND_IDS);

  fc.assert(
    fc.property(bandIdLists, bandIdLists, bandIdLists, (oldIds, newIds, favouriteIds) => {
      const change = { before: buildEvent(oldIds), after: buildEvent(newIds) };
      const hasChanged = oldIds.toSorted().join() !== newIds.toSorted().join();
      const isFan = favouriteIds.some((id) => [...oldIds, ...newIds].includes(id));

      const content = buildContent(buildEventAnnouncement(change), favouriteIds);

      assert.equal(content !== null, hasChanged && isFan);
    }),
    { seed: 1 },
  );
});
