const { findImage } = require('../models/imageModel');
const { storeUpload } = require('../services/images/imageUploads');
const { createNotFoundError } = require('../utils/ApiError');

const uploadImage = async (request, response, { hashKey }) => {
  response.json(await storeUpload(request.user, request.input, { now: request.now, hashKey }));
};

const getImage = async (request, response) => {
  const image = await findImage(request.input.id);
  if (!image) {
    throw createNotFoundError('image', request.input.id);
  }
  response.set({
    'Content-Type': image.contentType,
    'Cache-Control': 'public, max-age=31536000, immutable',
    'X-Content-Type-Options': 'nosniff',
  });
  response.send(image.bytes);
};

module.exports = { uploadImage, getImage };
