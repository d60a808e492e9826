const { createFieldError } = require('../../utils/ApiError');

const MAX_STORED_BYTES = 300_000;
const MAX_INPUT_PIXELS = 50_000_000;
const HEX_SIGNATURE_BY_FORMAT = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
  gif: /^47494638/,
};
const INPUT_FORMATS = Object.keys(HEX_SIGNATURE_BY_FORMAT);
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
  // sharp would identify an SVG by parsing all of it, which can exhaust the function's memory.
  const hexHeader = inputBytes.toString('hex', 0, 12);
  if (!Object.values(HEX_SIGNATURE_BY_FORMAT).some((signature) => signature.test(hexHeader))) {
    refuseUnreadableImage();
  }
  const image = openImage(inputBytes);
  const { width, height } = await image.metadata().catch(refuseUnreadableImage);
  if (width * height > MAX_INPUT_PIXELS) {
    const message = `must have at most ${MAX_INPUT_PIXELS} pixels; received ${width} x ${height}`;
    throw createFieldError('imageBase64', 'tooManyPixels', message);
  }
  const bytes = await resizeWithinByteLimit(image, sidePixels, fit).catch(refuseUnreadableImage);
  return { bytes, contentType: 'image/webp' };
};

module.exports = { encodeImage };
