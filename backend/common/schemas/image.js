const { buildObjectSchema } = require('./fields');

const MAX_UPLOAD_BYTES = 8 * 1024 * 1024;
const MAX_IMAGE_BASE64_LENGTH = Math.ceil(MAX_UPLOAD_BYTES / 3) * 4;

const uploadImageSchema = buildObjectSchema(
  {
    imageBase64: { type: 'string', minLength: 1 },
    purpose: { type: 'string', enum: ['avatar', 'catalogue'], default: 'avatar' },
  },
  ['imageBase64'],
);

module.exports = { MAX_IMAGE_BASE64_LENGTH, uploadImageSchema };
