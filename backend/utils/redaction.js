const EMAIL_ADDRESS_PATTERN = /[^\s@]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/gu;
const JWT_PATTERN = /eyJ[\w-]+\.[\w.-]+/g;
const MAX_STACK_LENGTH = 4000;

const redactEmailAddresses = (text) => text.replace(EMAIL_ADDRESS_PATTERN, '[email]');

/** Returns the log fields of an unexpected `error`. An SDK's message can quote its request. */
const describeError = (error) => ({
  errorCode: error.code,
  stack: redactEmailAddresses(String(error.stack).slice(0, MAX_STACK_LENGTH)).replace(
    JWT_PATTERN,
    '[token]',
  ),
});

module.exports = { redactEmailAddresses, describeError };
