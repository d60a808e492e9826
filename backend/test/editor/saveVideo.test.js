const assert = require('node:assert/strict');
const { test } = require('node:test');
const { assertFieldErrors, setUpEditorApi } = require('./editorApi');
const { VIDEO_INPUT } = require('./editorInputs');

const api = setUpEditorApi();

for (const videoId of [
  'Ab3-_x9Zq0w',
  ' https://youtu.be/Ab3-_x9Zq0w?si=abc ',
  'https://m.youtube.com/watch?list=PL1&v=Ab3-_x9Zq0w&t=20',
  'youtube.com/shorts/Ab3-_x9Zq0w',
]) {
  test(`saveVideo stores the id of "${videoId}"`, async () => {
    const video = await api.editor.call('saveVideo', { ...VIDEO_INPUT, videoId });

    assert.equal(video.videoId, 'Ab3-_x9Zq0w');
    assert.equal(video.thumbnailUrl, 'https://i.ytimg.com/vi/Ab3-_x9Zq0w/hqdefault.jpg');
  });
}

test("saveVideo defaults channel to the band's name and publishedAt to now", async () => {
  const video = await api.editor.call('saveVideo', VIDEO_INPUT);

  assert.deepEqual(
    [video.channel, video.publishedAt],
    ['Yunque Negro', '2027-01-08T12:00:00.000Z'],
  );
});

test('saveVideo stores the channel and publishedAt of a video without a band', async () => {
  const fields = {
    bandId: null,
    channel: 'Discos Fragua',
    publishedAt: '2020-05-01T10:00:00.000Z',
  };

  const { bandId, channel, publishedAt } = await api.editor.call('saveVideo', {
    ...VIDEO_INPUT,
    ...fields,
  });

  assert.deepEqual({ bandId, channel, publishedAt }, fields);
});

test('saveVideo refuses another link to a stored video', async () => {
  await api.editor.call('saveVideo', VIDEO_INPUT);
  const videoId = `https://youtu.be/${VIDEO_INPUT.videoId}`;

  const response = await api.editor.request('saveVideo', { ...VIDEO_INPUT, id: 'copy', videoId });

  assertFieldErrors(response, { videoId: 'duplicateVideo' });
});
