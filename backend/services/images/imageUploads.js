const { DAY_MS } = require('@estruendo/common/durations');
const { parseUploadedImageId } = require('@estruendo/common/imageUrls');
const sortBy = require('lodash/sortBy');
const take = require('lodash/take');
const { commitBatch } = require('../../models/database');
const { listOwnedImages, writeImageDeletion } = require('../../models/imageModel');
const { ApiError } = require('../../utils/ApiError');
const { storeImage } = require('./imageStorage');
const { consumeRateLimits } = require('../rateLimits');

const MAX_STORED_AVATAR_COUNT = 5;
const MAX_DAILY_UPLOADS_BY_PURPOSE = { avatar: 20, catalogue: 200 };

const deleteExcessAvatars = async (user, newImageId) => {
  const images = await listOwnedImages(user.id);
  const retainedIds = [newImageId, parseUploadedImageId(user.avatarUrl)];
  const unusedImages = sortBy(images, 'createdAt').filter(({ id }) => !retainedIds.includes(id));
  const excessImages = take(unusedImages, images.length - MAX_STORED_AVATAR_COUNT);
  await commitBatch((batch) => excessImages.forEach(({ id }) => writeImageDeletion(batch, id)));
};

/** Returns `{ id, url }`. A catalogue image has no owner, so it outlives its editor's account. */
const storeUpload = async (user, { imageBase64, purpose }, { now, hashKey }) => {
  if (purpose === 'catalogue' && user.role !== 'editor') {
    throw new ApiError(403, 'forbidden', 'The purpose catalogue requires the editor role');
  }
  const maxCount = MAX_DAILY_UPLOADS_BY_PURPOSE[purpose];
  const rateLimit = { name: `${purpose}Uploads`, subject: user.id, maxCount, windowMs: DAY_MS };
  await consumeRateLimits([rateLimit], { now, hashKey });

  const bytes = Buffer.from(imageBase64, 'base64');
  if (purpose === 'catalogue') {
    return storeImage({ bytes, purpose }, now);
  }
  const image = await storeImage({ bytes, purpose, ownerId: user.id }, now);
  await deleteExcessAvatars(user, image.id);
  return image;
};

module.exports = { storeUpload };
