const { idInputSchema } = require('@estruendo/common/schemas/fields');
const { MAX_IMAGE_BASE64_LENGTH, uploadImageSchema } = require('@estruendo/common/schemas/image');
const { getImage, uploadImage } = require('../controllers/imageController');

const JSON_OVERHEAD_BYTES = 1024;

module.exports = [
  {
    name: 'uploadImage',
    access: 'member',
    schema: uploadImageSchema,
    maxBodyBytes: MAX_IMAGE_BASE64_LENGTH + JSON_OVERHEAD_BYTES,
    controller: uploadImage,
  },
  { name: 'getImage', access: 'guest', schema: idInputSchema, controller: getImage },
];
