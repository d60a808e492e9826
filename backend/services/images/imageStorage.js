const { randomUUID } = require('node:crypto');
const { buildUploadedImageUrl } = require('@estruendo/common/imageUrls');
const { saveImage } = require('../../models/imageModel');
const { encodeImage } = require('./imageEncoding');

const SIZE_BY_PURPOSE = {
  avatar: { sidePixels: 512, fit: 'cover' },
  catalogue: { sidePixels: 1280, fit: 'inside' },
};

/** An image with an `ownerId` is deleted with that member's account. */
const storeImage = async ({ id = randomUUID(), bytes, purpose, ownerId = null }, now) => {
  const encodedImage = await encodeImage(bytes, SIZE_BY_PURPOSE[purpose]);
  await saveImage({ id, ...encodedImage, ownerId, createdAt: now.toISOString() });
  return { id, url: buildUploadedImageUrl(id) };
};

module.exports = { storeImage };
