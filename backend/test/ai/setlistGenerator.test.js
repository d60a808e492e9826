const assert = require('node:assert/strict');
const { test } = require('node:test');
const times = require('lodash/times');
const { generateResponse, requestOutcome, setUpAiTestApi } = require('./aiTestApi');

const api = setUpAiTestApi();

const buildSongs = (songCount) => times(songCount, (index) => `Canción ${index + 1}`);

test('the setlist generator returns the first 12 of 15 songs', async () => {
  api.dependencies.aiClient.setOutput({ title: 'Noche perfecta', songs: buildSongs(15) });

  assert.deepEqual(await generateResponse(api.guest, 'setlist', { id: 'request', songCount: 12 }), {
    id: 'request',
    kind: 'setlist',
    bandId: 'yunque-negro',
    bandName: 'Yunque Negro',
    title: 'Noche perfecta',
    mood: 'classic',
    songs: buildSongs(12),
    createdAt: '2027-01-08T12:00:00.000Z',
    remainingMessageCount: 9,
  });
});

for (const [title, songs] of [
  ['11 songs', buildSongs(11)],
  ['12 songs with a repeat', [...buildSongs(11), ' CANCION 1 ']],
  ['a blank song', [...buildSongs(11), ' ']],
  ['a song of 81 characters', [...buildSongs(11), 'a'.repeat(81)]],
]) {
  test(`a request for 12 songs returns 502 for ${title}`, async () => {
    api.dependencies.aiClient.setOutput({ songs });

    assert.equal(await requestOutcome(api.guest, 'setlist', { songCount: 12 }), '502 aiFailed');
  });
}

test('songs whose titles are different symbols are not repeats', async () => {
  api.dependencies.aiClient.setOutput({ songs: ['∞', '†', '...', '?', ' Óxido '] });

  const { songs } = await generateResponse(api.guest, 'setlist', { songCount: 5 });

  assert.deepEqual(songs, ['∞', '†', '...', '?', 'Óxido']);
});

for (const [description, title, expectedTitle] of [
  ['no title', undefined, 'Yunque Negro'],
  ['a title of 61 characters', 'a'.repeat(61), `${'a'.repeat(59)}…`],
]) {
  test(`a setlist generated with ${description} can be saved as it was returned`, async () => {
    const member = await api.signInAsMember();
    api.dependencies.aiClient.setOutput({ title, songs: buildSongs(12) });
    const draft = await generateResponse(member, 'setlist');

    const setlist = await member.call('saveSetlist', draft);

    assert.equal(setlist.title, expectedTitle);
  });
}
