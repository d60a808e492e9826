import { SIGN_IN_CODE_LENGTH } from '@estruendo/common/schemas/signIn';
import i18n from '../locales';

const CODE_REFUSALS = ['wrongCode', 'codeExpired', 'tooManyAttempts'];

/** Returns whether sending the same code again would fail again. */
export const isCodeRefusal = (error) => CODE_REFUSALS.includes(error.code);

/** Returns the code in the input's new `text`. A whole pasted code replaces `previousCode`. */
export const parseSignInCode = (text, previousCode) => {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  const code = addedDigits.length >= SIGN_IN_CODE_LENGTH ? addedDigits : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
};

export const formatDelay = (secondCount) =>
  secondCount > 60 ? `${Math.ceil(secondCount / 60)} min` : `${secondCount} s`;

/** `error` comes from the API, Firebase Authentication or Google. */
export const getSignInErrorMessage = ({ code }) =>
  i18n.t([`signIn.errors.${code}`, `errors.${code}`, 'signIn.errors.failed']);
