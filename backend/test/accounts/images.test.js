const assert = require('node:assert/strict');
const { test } = require('node:test');
const times = require('lodash/times');
const sharp = require('sharp');
const { listOwnedImages } = require('../../models/imageModel');
const { setUpTestApi } = require('../support/testApi');
const {
  createAccountDependencies,
  createSolidImage,
  formatOutcome,
  toBase64,
  uploadTestImage,
} = require('./support');

const api = setUpTestApi(createAccountDependencies);

const createNoiseImage = (sidePixels) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 100 };
  return sharp({ create: { width: sidePixels, height: sidePixels, channels: 3, noise } });
};

const uploadAndReadMetadata = async (image, purpose) => {
  const editor = await api.signInAsEditor();
  const { url } = await editor.call('uploadImage', { imageBase64: await toBase64(image), purpose });
  const response = await fetch(`${api.getBaseUrl()}/${url}`);
  return sharp(await response.arrayBuffer()).metadata();
};

test('getImage serves an upload to a guest as an immutable WebP image', async () => {
  const { id, url } = await uploadTestImage(await api.signInAsMember());

  const { headers } = await fetch(`${api.getBaseUrl()}/${url}`);

  assert.equal(url, `getImage?id=${id}`);
  assert.equal(headers.get('Content-Type'), 'image/webp');
  assert.equal(headers.get('Cache-Control'), 'public, max-age=31536000, immutable');
});

test('uploadImage crops an avatar to 512 pixels a side', async () => {
  const { width, height } = await uploadAndReadMetadata(createSolidImage(2000, 1500).jpeg());

  assert.deepEqual([width, height], [512, 512]);
});

test('uploadImage applies the EXIF orientation', async () => {
  const image = createSolidImage(400, 200).withMetadata({ orientation: 6 }).jpeg();

  const { width, height } = await uploadAndReadMetadata(image, 'catalogue');

  assert.deepEqual([width, height], [200, 400]);
});

test('uploadImage removes EXIF metadata', async () => {
  const image = createSolidImage()
    .withExif({ IFD3: { GPSLatitude: '40/1 25/1 0/1' } })
    .jpeg();

  assert.equal((await uploadAndReadMetadata(image)).exif, undefined);
});

test('uploadImage stores an incompressible image in at most 300 KB', async () => {
  const { size } = await uploadAndReadMetadata(createNoiseImage(1280).jpeg(), 'catalogue');

  assert.ok(size <= 300_000, `size is ${size}`);
});

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>';

for (const [description, createImageBase64, expectedCode] of [
  ['an SVG', () => btoa(SVG), 'unsupportedImage'],
  ['plain text', () => btoa('not an image'), 'unsupportedImage'],
  ['invalid base64', () => '!!!', 'unsupportedImage'],
  [
    'a truncated JPEG',
    async () => (await toBase64(createNoiseImage(200).jpeg())).slice(0, 4000),
    'unsupportedImage',
  ],
  ['56 megapixels', () => toBase64(createSolidImage(8000, 7000).png()), 'tooManyPixels'],
]) {
  test(`uploadImage returns the field error ${expectedCode} for ${description}`, async () => {
    const member = await api.signInAsMember();

    const { body } = await member.request('uploadImage', {
      imageBase64: await createImageBase64(),
    });

    assert.equal(body.error.fieldErrors.imageBase64.code, expectedCode);
  });
}

test('uploadImage returns 413 for 9 MB', async () => {
  const member = await api.signInAsMember();

  const response = await member.request('uploadImage', { imageBase64: 'A'.repeat(12_000_000) });

  assert.equal(formatOutcome(response), '413 payloadTooLarge');
});

test('uploadImage returns 403 to a member for the purpose catalogue', async () => {
  await assert.rejects(uploadTestImage(await api.signInAsMember(), 'catalogue'), /returned 403/);
});

test('a member keeps the avatar in use and the 4 newest uploads', async () => {
  const member = await api.signInAsMember();
  const images = [await uploadTestImage(member)];
  await member.call('updateProfile', { avatarUrl: images[0].url });

  for (const minute of times(6)) {
    api.setNow(`2027-01-08T13:0${minute}:00Z`);
    images.push(await uploadTestImage(member));
  }

  const storedImages = await listOwnedImages(member.user.id);
  const storedIndexes = storedImages.map(({ id }) => images.findIndex((image) => image.id === id));
  assert.deepEqual(storedIndexes.sort(), [0, 3, 4, 5, 6]);
});

test('uploadImage returns 429 for the 21st avatar of a day', async () => {
  const member = await api.signInAsMember();
  await Promise.all(times(20, () => uploadTestImage(member)));

  await assert.rejects(uploadTestImage(member), /returned 429/);
});
