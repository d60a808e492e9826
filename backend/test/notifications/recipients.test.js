const assert = require('node:assert/strict');
const { beforeEach, test } = require('node:test');
const { setUpEditorApi } = require('../editor/editorApi');
const { EVENT_INPUT, RELEASE_INPUT } = require('../editor/editorInputs');
const { createTestBands } = require('../support/testRecords');
const { createMembers, readKinds, runJobs } = require('./notificationSupport');

const api = setUpEditorApi();

const CITY_ALERTS = { notifyCityConcerts: true, country: 'ES', city: 'MADRID' };

const MEMBERS = [
  { id: 'bandFan', bandIds: ['yunque'] },
  { id: 'supportFan', bandIds: ['support'] },
  { id: 'otherBandFan', bandIds: ['other'] },
  { id: 'eventFan', eventIds: ['gira'] },
  { id: 'everyReason', bandIds: ['yunque', 'support'], eventIds: ['gira'], ...CITY_ALERTS },
  { id: 'concertsOff', bandIds: ['yunque'], eventIds: ['gira'], notifyConcerts: false },
  { id: 'releasesOff', bandIds: ['solo'], notifyReleases: false },
  { id: 'cityAnyGenre', ...CITY_ALERTS },
  { id: 'citySameGenre', ...CITY_ALERTS, genres: ['grunge', 'thrashMetal'] },
  { id: 'cityOtherGenre', ...CITY_ALERTS, genres: ['grunge'] },
  { id: 'cityOtherCountry', ...CITY_ALERTS, country: 'CO' },
  { id: 'cityAlertsOff', ...CITY_ALERTS, notifyCityConcerts: false },
  { id: 'otherCity', ...CITY_ALERTS, city: 'Vigo' },
];

beforeEach(() => createTestBands(['support', 'other', 'solo'].map((id) => ({ id, name: id }))));

/** Resolves to `{ [userId]: kinds }` for the members that `applyChange()` notifies. */
const collectNotifiedKinds = async (applyChange) => {
  await runJobs();
  await createMembers(MEMBERS);
  await applyChange();
  await runJobs();
  const entries = await Promise.all(
    MEMBERS.map(async ({ id }) => [id, (await readKinds(id)).join()]),
  );
  return Object.fromEntries(entries.filter(([, kinds]) => kinds));
};

const saveEvent = (fields) =>
  api.editor.call('saveEvent', { ...EVENT_INPUT, bandIds: ['yunque', 'support'], ...fields });

const buildFanKinds = (kind) => ({
  bandFan: kind,
  supportFan: kind,
  eventFan: kind,
  everyReason: kind,
});

const PAST_DATE = { startsAt: '2026-12-01T21:00' };
const NEW_DATE = { startsAt: '2027-04-02T21:00' };

test('a new event notifies the fans of its bands and its city once each', async () => {
  assert.deepEqual(await collectNotifiedKinds(saveEvent), {
    bandFan: 'newEvent',
    supportFan: 'newEvent',
    everyReason: 'newEvent',
    cityAnyGenre: 'newEvent',
    citySameGenre: 'newEvent',
  });
});

test('a new past event notifies no one', async () => {
  assert.deepEqual(await collectNotifiedKinds(() => saveEvent(PAST_DATE)), {});
});

test('a retried create notifies no one', async () => {
  await saveEvent();

  assert.deepEqual(await collectNotifiedKinds(saveEvent), {});
});

for (const [description, initialFields, changedFields, expectedKinds] of [
  ['a new date', {}, NEW_DATE, buildFanKinds('eventRescheduled')],
  ['a new end', {}, { endsAt: '2027-03-06T02:00' }, buildFanKinds('eventChanged')],
  [
    'a corrected time zone',
    {},
    { timeZone: 'Atlantic/Canary', startsAt: EVENT_INPUT.startsAt },
    {},
  ],
  ['a new venue', {}, { venue: 'La Fundición' }, buildFanKinds('eventChanged')],
  ['a new city', {}, { city: 'Vigo' }, { ...buildFanKinds('eventChanged'), otherCity: 'newEvent' }],
  ['a postponement', {}, { status: 'postponed' }, buildFanKinds('eventPostponed')],
  ['a cancellation', {}, { status: 'cancelled' }, buildFanKinds('eventCancelled')],
  [
    'an undone cancellation',
    { status: 'cancelled' },
    { status: 'scheduled' },
    buildFanKinds('eventRestored'),
  ],
  [
    'a new date after the old date of a postponed event',
    { ...PAST_DATE, status: 'postponed' },
    { ...NEW_DATE, status: 'scheduled' },
    buildFanKinds('eventRescheduled'),
  ],
  [
    'an added band',
    {},
    { bandIds: ['yunque', 'support', 'other'] },
    { ...buildFanKinds('eventChanged'), otherBandFan: 'newEvent' },
  ],
  ['a removed band', {}, { bandIds: ['yunque'] }, buildFanKinds('eventChanged')],
  ['a reordered lineup', {}, { bandIds: ['support', 'yunque'] }, {}],
  ['a corrected name', {}, { name: 'Gira Hierro y Cenizas' }, {}],
  ['a corrected spelling of the venue and city', {}, { venue: 'SALA CALDERA', city: 'madrid' }, {}],
  [
    'a new price, poster and link',
    {},
    { price: '20 €', imageUrl: 'getImage?id=a', ticketUrl: 'https://example.com' },
    {},
  ],
  ['a cancellation of a past event', PAST_DATE, { status: 'cancelled' }, {}],
  ['a new venue of a cancelled event', { status: 'cancelled' }, { venue: 'La Fundición' }, {}],
]) {
  test(`${description} notifies ${Object.keys(expectedKinds).join(', ') || 'no one'}`, async () => {
    const event = await saveEvent(initialFields);

    const kinds = await collectNotifiedKinds(() => saveEvent({ ...event, ...changedFields }));

    assert.deepEqual(kinds, expectedKinds);
  });
}

for (const [title, fields, expectedKinds] of [
  ['deleting an upcoming event notifies as a cancellation', {}, buildFanKinds('eventCancelled')],
  ['deleting a cancelled event notifies no one', { status: 'cancelled' }, {}],
  ['deleting a past event notifies no one', PAST_DATE, {}],
]) {
  test(title, async () => {
    const { id } = await saveEvent(fields);

    assert.deepEqual(
      await collectNotifiedKinds(() => api.editor.call('deleteEvent', { id })),
      expectedKinds,
    );
  });
}

const saveReleaseAlert = (fields) =>
  api.editor.call('saveReleaseAlert', { ...RELEASE_INPUT, ...fields });

const buildReleaseKinds = (kind) => ({ bandFan: kind, everyReason: kind, concertsOff: kind });

test('a release alert notifies the fans of its band', async () => {
  assert.deepEqual(await collectNotifiedKinds(saveReleaseAlert), buildReleaseKinds('newRelease'));
});

test('a release alert skips a fan with notifyReleases off', async () => {
  assert.deepEqual(await collectNotifiedKinds(() => saveReleaseAlert({ bandId: 'solo' })), {});
});

for (const [title, changedFields, expectedKinds] of [
  [
    "a release's new date notifies again",
    { releaseDate: '2027-04-09' },
    buildReleaseKinds('releaseRescheduled'),
  ],
  [
    "a release's corrected band notifies that band's fans",
    { bandId: 'other' },
    { otherBandFan: 'newRelease' },
  ],
  ["a release's corrected title notifies no one", { title: 'Escoria Viva' }, {}],
]) {
  test(title, async () => {
    const releaseAlert = await saveReleaseAlert();

    const kinds = await collectNotifiedKinds(() =>
      saveReleaseAlert({ ...releaseAlert, ...changedFields }),
    );

    assert.deepEqual(kinds, expectedKinds);
  });
}
