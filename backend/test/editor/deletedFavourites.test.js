const assert = require('node:assert/strict');
const { test } = require('node:test');
const { createTestEvents } = require('../support/testRecords');
const { setUpEditorApi } = require('./editorApi');

const api = setUpEditorApi();

test('listFavourites keeps the other favourites after deleteEvent and deleteBand', async () => {
  await createTestEvents([{ id: 'deleted', bands: [api.band] }, { id: 'remaining' }]);
  const member = await api.signInAsMember();
  for (const [targetType, targetId] of [
    ['band', api.band.id],
    ['event', 'deleted'],
    ['event', 'remaining'],
  ]) {
    await member.call('toggleFavourite', { targetType, targetId, isFavourite: true });
  }

  await api.editor.call('deleteEvent', { id: 'deleted' });
  await api.editor.call('deleteBand', { id: api.band.id });

  const { bands, events } = await member.call('listFavourites');
  assert.deepEqual(
    [...bands, ...events].map(({ id }) => id),
    ['remaining'],
  );
});
