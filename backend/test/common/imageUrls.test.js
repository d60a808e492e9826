const assert = require('node:assert/strict');
const { test } = require('node:test');
const {
  buildUploadedImageUrl,
  parseUploadedImageId,
  resolveImageUrl,
} = require('@estruendo/common/imageUrls');
const fc = require('fast-check');

for (const [url, expectedUrl] of [
  ['getImage?id=a1', 'https://api.test/api/getImage?id=a1'],
  ['https://blog.test/getImage?id=a1', 'https://blog.test/getImage?id=a1'],
  [null, null],
]) {
  test(`resolveImageUrl returns ${expectedUrl} for ${url}`, () => {
    assert.equal(resolveImageUrl(url, 'https://api.test/api'), expectedUrl);
  });
}

for (const url of ['getImage?id=', 'getImage?id=a/b', 'getImage?id=a&b=1', 'getImage?id=__a__']) {
  test(`parseUploadedImageId returns null for ${url}`, () => {
    assert.equal(parseUploadedImageId(url), null);
  });
}

test('parseUploadedImageId inverts buildUploadedImageUrl', () => {
  const isRecovered = (imageId) => parseUploadedImageId(buildUploadedImageUrl(imageId)) === imageId;

  fc.assert(fc.property(fc.uuid(), isRecovered), { seed: 1 });
});
