const { LANGUAGES } = require('@estruendo/common/languages');
const { emptyInputSchema } = require('@estruendo/common/schemas/fields');
const {
  getAccountDeletionPage,
  getPrivacyPage,
  getSupportContact,
} = require('../controllers/privacyController');

// Other parameters are allowed, because sites that link to these pages add their own.
const pageSchema = { type: 'object', properties: { language: { enum: LANGUAGES } } };

module.exports = [
  { name: 'getPrivacyPage', access: 'guest', schema: pageSchema, controller: getPrivacyPage },
  {
    name: 'getAccountDeletionPage',
    access: 'guest',
    schema: pageSchema,
    controller: getAccountDeletionPage,
  },
  {
    name: 'getSupportContact',
    access: 'guest',
    schema: emptyInputSchema,
    controller: getSupportContact,
  },
];
