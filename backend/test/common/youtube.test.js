const assert = require('node:assert/strict');
const { test } = require('node:test');
const { buildYouTubeUrl, parseYouTubeVideoId } = require('@estruendo/common/youtube');
const fc = require('fast-check');

for (const url of [
  'https://www.youtube.com/watch?v=aB3_-cD4eF5',
  'https://m.youtube.com/watch?list=PL1&v=aB3_-cD4eF5&t=30s',
  'https://music.youtube.com/watch?v=aB3_-cD4eF5',
  ' youtu.be/aB3_-cD4eF5?si=abc ',
  'https://www.youtube.com/shorts/aB3_-cD4eF5',
  'https://www.youtube.com/live/aB3_-cD4eF5',
  '//www.youtube-nocookie.com/embed/aB3_-cD4eF5?rel=0',
]) {
  test(`parseYouTubeVideoId returns the id of ${url}`, () => {
    assert.equal(parseYouTubeVideoId(url), 'aB3_-cD4eF5');
  });
}

for (const url of [
  'https://www.youtube.com/embed/videoseries?list=PL1',
  'https://www.youtube.com/embed/live_stream?channel=UC1',
  'https://www.youtube.com/watch?v=aB3_-cD4eF5x',
  'https://www.youtube.com/@canal',
  'https://notyoutube.com/watch?v=aB3_-cD4eF5',
  'https://youtube.com.blog.test/watch?v=aB3_-cD4eF5',
]) {
  test(`parseYouTubeVideoId returns null for ${url}`, () => {
    assert.equal(parseYouTubeVideoId(url), null);
  });
}

test('parseYouTubeVideoId inverts buildYouTubeUrl', () => {
  const isRecovered = (videoId) => parseYouTubeVideoId(buildYouTubeUrl(videoId)) === videoId;

  fc.assert(fc.property(fc.stringMatching(/^[\w-]{11}$/), isRecovered), { seed: 1 });
});
