const { emptyInputSchema } = require('@estruendo/common/schemas/fields');
const { deleteAccountSchema, updateProfileSchema } = require('@estruendo/common/schemas/profile');
const {
  deleteAccount,
  exportAccountData,
  getProfile,
  initializeProfile,
  updateProfile,
} = require('../controllers/profileController');

module.exports = [
  {
    name: 'initializeProfile',
    access: 'signedIn',
    schema: emptyInputSchema,
    controller: initializeProfile,
  },
  { name: 'getProfile', access: 'member', schema: emptyInputSchema, controller: getProfile },
  {
    name: 'updateProfile',
    access: 'member',
    schema: updateProfileSchema,
    controller: updateProfile,
  },
  {
    name: 'exportAccountData',
    access: 'member',
    schema: emptyInputSchema,
    controller: exportAccountData,
  },
  {
    name: 'deleteAccount',
    access: 'member',
    schema: deleteAccountSchema,
    controller: deleteAccount,
  },
];
