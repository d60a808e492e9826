const { createFieldError } = require('../utils/ApiError');

const MAX_STORED_BYTES = 300_000;
const MAX_INPUT_PIXELS = 50_000_000;
const INPUT_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const SHRINK_FACTOR = 0.7;

const openImage = (bytes) => {
  // Loaded on first use: libvips would lengthen the cold start of every other operation.
  const sharp = require('sharp');
  // encodeImage applies a lower pixel limit, from the header, before anything is decoded.
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
};

const refuseUnreadableImage = () => {
  const message = `must be a complete image in one of the formats ${INPUT_FORMATS.join(', ')}`;
  throw createFieldError('imageBase64', 'unsupportedImage', message);
};

const resizeWithinByteLimit = async (image, sidePixels, fit) => {
  const bytes = await image
    .clone()
    .resize(sidePixels, sidePixels, { fit, withoutEnlargement: true })
    .webp()
    .toBuffer();
  return bytes.length <= MAX_STORED_BYTES
    ? bytes
    : resizeWithinByteLimit(image, Math.round(sidePixels * SHRINK_FACTOR), fit);
};

/** Returns `{ bytes, contentType }`: upright, without metadata and within MAX_STORED_BYTES. */
const encodeImage = async (inputBytes, { sidePixels, fit }) => {
  if (inputBytes.length === 0) {
    refuseUnreadableImage();
  }
  const image = openImage(inputBytes);
  const { format, width, height } = await image.metadata().catch(refuseUnreadableImage);
  if (!INPUT_FORMATS.includes(format)) {
    refuseUnreadableImage();
  }
  if (width * height > MAX_INPUT_PIXELS) {
    const message = `must have at most ${MAX_INPUT_PIXELS} pixels; received ${width} x ${height}`;
    throw createFieldError('imageBase64', 'tooManyPixels', message);
  }
  const bytes = await resizeWithinByteLimit(image, sidePixels, fit).catch(refuseUnreadableImage);
  return { bytes, contentType: 'image/webp' };
};

module.exports = { encodeImage };
