const {
  requestSignInCodeSchema,
  verifySignInCodeSchema,
} = require('@estruendo/common/schemas/signIn');
const {
  getGoogleRedirect,
  requestSignInCode,
  verifySignInCode,
} = require('../controllers/signInController');

// Google may add query parameters of its own; the page reads none.
const ignoredInputSchema = { type: 'object' };

module.exports = [
  {
    name: 'requestSignInCode',
    access: 'guest',
    schema: requestSignInCodeSchema,
    controller: requestSignInCode,
  },
  {
    name: 'verifySignInCode',
    access: 'guest',
    schema: verifySignInCodeSchema,
    controller: verifySignInCode,
  },
  {
    name: 'getGoogleRedirect',
    access: 'guest',
    schema: ignoredInputSchema,
    controller: getGoogleRedirect,
  },
];
