const assert = require('node:assert/strict');
const { test } = require('node:test');
const times = require('lodash/times');
const { createTestBands } = require('../support/testRecords');
const { assertFieldErrors, setUpEditorApi } = require('./editorApi');
const { EVENT_INPUT } = require('./editorInputs');

const api = setUpEditorApi();

const AFTER_EVENT = '2027-04-01T00:00:00Z';

const saveEvent = (fields) => api.editor.call('saveEvent', { ...EVENT_INPUT, ...fields });
const getEvent = () => api.guest.call('getEvent', { id: EVENT_INPUT.id });

for (const [fields, expectedStartsAt, expectedOffsetMinutes] of [
  [
    { country: 'MX', timeZone: 'America/Mexico_City', startsAt: '2027-03-13T21:00' },
    '2027-03-14T03:00:00.000Z',
    -360,
  ],
  [{ country: 'PE', startsAt: '2027-05-15T21:00' }, '2027-05-16T02:00:00.000Z', -300],
  [{ country: 'ES', startsAt: '2027-04-03T21:00' }, '2027-04-03T19:00:00.000Z', 120],
  [{ startsAt: '2027-10-31T02:30' }, '2027-10-31T00:30:00.000Z', 120],
  [{ startsAt: '2027-03-28T02:30:00Z' }, '2027-03-28T02:30:00.000Z', 120],
  [{ startsAt: '2027-03-05T21:00:00-03:00' }, '2027-03-06T00:00:00.000Z', 60],
]) {
  test(`saveEvent stores ${JSON.stringify(fields)} as ${expectedStartsAt}`, async () => {
    await saveEvent(fields);

    const event = await getEvent();
    assert.deepEqual(
      [event.startsAt, event.startOffsetMinutes],
      [expectedStartsAt, expectedOffsetMinutes],
    );
  });
}

test('saveEvent keeps the stored instant of a wall time that occurs twice', async () => {
  const event = await saveEvent({ startsAt: '2027-10-31T01:30:00Z' });

  assert.deepEqual(await saveEvent({ ...event, startsAt: '2027-10-31T02:30' }), event);
});

test('saveEvent keeps the time zone and status that an update omits', async () => {
  const { updatedAt } = await saveEvent({ timeZone: 'Atlantic/Canary', status: 'postponed' });

  const event = await saveEvent({ updatedAt, name: 'Gira Atlántica' });

  assert.deepEqual([event.timeZone, event.status], ['Atlantic/Canary', 'postponed']);
});

test('saveEvent applies each transition between the announced statuses', async () => {
  await saveEvent();

  for (const status of [
    'postponed',
    'cancelled',
    'scheduled',
    'cancelled',
    'postponed',
    'scheduled',
  ]) {
    await saveEvent({ ...(await getEvent()), status });
    assert.equal((await getEvent()).status, status);
  }
});

test('saveEvent refuses to set an upcoming event to past', async () => {
  const response = await api.editor.request('saveEvent', {
    ...(await saveEvent()),
    status: 'past',
  });

  assertFieldErrors(response, { status: 'invalid' });
});

test('saveEvent keeps the announced status of a past event that is sent back as read', async () => {
  await saveEvent({ status: 'cancelled' });
  api.setNow(AFTER_EVENT);

  await saveEvent({ ...(await getEvent()), price: '20 €' });

  const event = await getEvent();
  assert.deepEqual(
    [event.price, event.status, event.announcedStatus],
    ['20 €', 'past', 'cancelled'],
  );
});

test('saveEvent schedules a postponed event that gets a new date after its old one', async () => {
  await saveEvent({ status: 'postponed' });
  api.setNow(AFTER_EVENT);
  const update = { ...(await getEvent()), startsAt: '2027-06-04T21:00' };

  const event = await saveEvent(update);

  assert.equal(event.status, 'scheduled');
  assert.deepEqual(await saveEvent(update), event);
});

test('saveEvent accepts a deleted band only while the event stays past', async () => {
  await saveEvent();
  api.setNow(AFTER_EVENT);
  await api.editor.call('deleteBand', { id: api.band.id });
  const event = await getEvent();

  assert.deepEqual(await saveEvent(event), event);
  const response = await api.editor.request('saveEvent', {
    ...event,
    startsAt: '2027-06-04T21:00',
  });
  assertFieldErrors(response, { bandIds: 'unknownBand' });
});

test('saveEvent accepts a festival of 200 bands as it was read', async () => {
  const bands = await createTestBands(times(200, (index) => ({ name: `Banda ${index}` })));
  const event = await saveEvent({ bandIds: bands.map((band) => band.id) });

  assert.equal((await saveEvent({ ...event, isSoldOut: true })).bands.length, 200);
});

test('saveEvent moves the city of getEventFilters with the event', async () => {
  await saveEvent({ ...(await saveEvent()), city: 'Vigo' });

  assert.deepEqual((await api.guest.call('getEventFilters')).countries, [
    { country: 'ES', cities: ['Vigo'] },
  ]);
});

for (const [filters, expectedIds] of [
  [{}, ['upcoming', 'postponed', 'past']],
  [{ status: 'postponed' }, ['postponed']],
  [{ status: 'scheduled', searchText: 'yunque' }, ['upcoming', 'past']],
]) {
  test(`listEditorEvents returns ${expectedIds} for ${JSON.stringify(filters)}`, async () => {
    await saveEvent({ id: 'past', startsAt: '2025-05-05T21:00' });
    await saveEvent({ id: 'postponed', startsAt: '2026-05-05T21:00', status: 'postponed' });
    await saveEvent({ id: 'upcoming' });

    const events = await api.editor.listAll('listEditorEvents', filters);

    assert.deepEqual(
      events.map((event) => event.id),
      expectedIds,
    );
  });
}

test('saveEvent refuses a second event with the same name, venue, city and start', async () => {
  await saveEvent();

  const response = await api.editor.request('saveEvent', {
    ...EVENT_INPUT,
    id: 'copy',
    venue: 'sala caldera',
  });

  assertFieldErrors(response, { startsAt: 'duplicateEvent' });
});

test('saveEvent accepts a second show on the same date', async () => {
  await saveEvent();

  const event = await saveEvent({ id: 'matinee', startsAt: '2027-03-05T17:00' });

  assert.equal(event.startsAt, '2027-03-05T16:00:00.000Z');
});
