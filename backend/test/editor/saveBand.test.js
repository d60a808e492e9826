const assert = require('node:assert/strict');
const { test } = require('node:test');
const times = require('lodash/times');
const { writeBands } = require('../../models/bandModel');
const { commitBatch } = require('../../models/database');
const { createTestEvent, createTestEvents, createTestVideo } = require('../support/testRecords');
const { setUpEditorApi } = require('./editorApi');
const { BAND_INPUT, RELEASE_INPUT } = require('./editorInputs');

const api = setUpEditorApi();

const updateBand = (fields) => api.editor.call('saveBand', { ...api.band, ...fields });
const getBand = () => api.guest.call('getBand', { id: api.band.id });

test('saveBand accepts the same name in another city', async () => {
  const band = await api.editor.call('saveBand', { ...BAND_INPUT, id: 'other', city: 'Vigo' });

  assert.equal(band.name, 'Yunque Negro');
});

test('saveBand keeps the creator when another editor updates the band', async () => {
  const band = await api.editor.call('saveBand', { ...BAND_INPUT, id: 'other', name: 'Zarpazo' });
  const otherEditor = await api.signInAsEditor();

  const updatedBand = await otherEditor.call('saveBand', { ...band, city: 'Vigo', createdBy: 'x' });

  assert.equal(updatedBand.createdBy, api.editor.user.id);
});

test('saveBand accepts the response of getBand', async () => {
  await createTestEvent({ bands: [api.band] });

  assert.deepEqual(await api.editor.call('saveBand', await getBand()), api.band);
});

test("saveBand copies its changes to all of the band's events and keeps their updatedAt", async () => {
  await createTestEvents(times(25, () => ({ bands: [api.band] })));
  api.setNow('2027-01-09T12:00:00Z');
  const changes = { name: 'Martillo', city: 'Vigo', genres: ['punk'], imageUrl: 'getImage?id=a' };

  await updateBand(changes);

  const events = await api.guest.listAll('listEvents', { genre: 'punk' });
  assert.equal(events.length, 25);
  for (const event of events) {
    assert.deepEqual(event.bands, [{ id: 'yunque', country: 'ES', ...changes }]);
    assert.equal(event.updatedAt, '2027-01-08T12:00:00.000Z');
  }
});

test('saveBand renames the band on a past event and keeps its announced status', async () => {
  await createTestEvent({
    bands: [api.band],
    startsAt: '2026-05-05T20:00:00Z',
    status: 'postponed',
  });

  await updateBand({ name: 'Martillo' });

  const [event] = await api.editor.listAll('listEditorEvents', { searchText: 'martillo' });
  assert.equal(event.announcedStatus, 'postponed');
});

test('saveBand renames the band on its videos and release alerts', async () => {
  await createTestVideo({ id: 'b', band: api.band });
  await createTestVideo({ id: 'a', band: api.band, channel: 'Discos Fragua' });
  await api.editor.call('saveReleaseAlert', RELEASE_INPUT);

  await updateBand({ name: 'Martillo' });

  const { videos, releases } = await getBand();
  assert.deepEqual(
    videos.map((video) => [video.bandName, video.channel]),
    [
      ['Martillo', 'Martillo'],
      ['Martillo', 'Discos Fragua'],
    ],
  );
  assert.equal(releases[0].bandName, 'Martillo');
});

test('a retried saveBand finishes a rename that stored only the band', async () => {
  await createTestEvent({ bands: [api.band] });
  const after = { ...api.band, name: 'Martillo', updatedAt: '2027-01-08T12:00:00.001Z' };
  await commitBatch((batch) => writeBands(batch, [{ before: api.band, after }]));

  await updateBand({ name: 'Martillo' });

  assert.equal((await getBand()).events[0].bands[0].name, 'Martillo');
});

test('deleteBand returns 409 for a band on an upcoming lineup', async () => {
  await createTestEvent({ bands: [api.band] });

  const { status, body } = await api.editor.request('deleteBand', { id: api.band.id });

  assert.deepEqual([status, body.error.code], [409, 'bandInUse']);
  assert.equal((await getBand()).name, 'Yunque Negro');
});

test("deleteBand unlinks the band's videos and deletes its release alerts", async () => {
  await createTestVideo({ band: api.band });
  await api.editor.call('saveReleaseAlert', RELEASE_INPUT);

  await api.editor.call('deleteBand', { id: api.band.id });

  const [video] = await api.guest.listAll('listVideos');
  assert.deepEqual([video.bandId, video.channel], [null, 'Yunque Negro']);
  assert.deepEqual(await api.editor.listAll('listReleaseAlerts'), []);
});
