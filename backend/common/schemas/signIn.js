const { buildObjectSchema } = require('./fields');

const SIGN_IN_CODE_LENGTH = 6;
const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
const SIGN_IN_RESEND_DELAY_SECONDS = 60;

const emailSchema = {
  type: 'string',
  transform: ['trim', 'toLowerCase'],
  maxLength: 254,
  format: 'email',
};

// A pasted code may have spaces around and between its digits.
const codeSchema = { type: 'string', pattern: `^\\s*(\\d\\s*){${SIGN_IN_CODE_LENGTH}}$` };

const requestSignInCodeSchema = buildObjectSchema({ email: emailSchema }, ['email']);

const verifySignInCodeSchema = buildObjectSchema({ email: emailSchema, code: codeSchema }, [
  'email',
  'code',
]);

module.exports = {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_RESEND_DELAY_SECONDS,
  requestSignInCodeSchema,
  verifySignInCodeSchema,
};
