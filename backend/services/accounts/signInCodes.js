const crypto = require('node:crypto');
const { HOUR_MS, MINUTE_MS, SECOND_MS } = require('@estruendo/common/durations');
const {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_RESEND_DELAY_SECONDS,
} = require('@estruendo/common/schemas/signIn');
const logger = require('firebase-functions/logger');
const { default: pTimeout } = require('p-timeout');
const { saveSignInCode, updateSignInCode } = require('../../models/signInCodeModel');
const { ApiError } = require('../../utils/ApiError');
const { createKeyedHash } = require('../../utils/keyedHash');
const { consumeRateLimits } = require('../rateLimits');
const { issueCustomToken } = require('./customTokens');
const { buildSignInMail } = require('./signInMail');

const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_HOUR = 5;
const RESEND_DELAY_MS = SIGN_IN_RESEND_DELAY_SECONDS * SECOND_MS;
// Leaves time to restore the code before the request times out.
const TOKEN_TIMEOUT_MS = 12 * SECOND_MS;

const generateCode = () =>
  String(crypto.randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

const hashCode = (email, code, hashKey) =>
  createKeyedHash(`${email} ${code.replace(/\s/g, '')}`, hashKey);

const buildRateLimits = (email, ipRange, { signInCodesPerHour }) => [
  { name: 'signInResend', subject: email, maxCount: 1, windowMs: RESEND_DELAY_MS },
  { name: 'signInCodesPerEmail', subject: email, maxCount: MAX_CODES_PER_HOUR, windowMs: HOUR_MS },
  { name: 'signInCodesPerIp', subject: ipRange, maxCount: signInCodesPerHour, windowMs: HOUR_MS },
];

const sendSignInCode = async ({ email, language, ipRange, now }, dependencies) => {
  const { mailer, hashKey, ipLimits } = dependencies;
  const rateLimits = buildRateLimits(email, ipRange, ipLimits);
  const refundRequest = await consumeRateLimits(rateLimits, { now, hashKey });

  const code = generateCode();
  try {
    await mailer.sendMail({ to: email, ...buildSignInMail(code, language) });
  } catch (error) {
    // The message of an SMTP error can hold the recipient's address.
    logger.error('Sign-in mail failed', { errorCode: error.code, smtpStatus: error.responseCode });
    await refundRequest();
    throw new ApiError(502, 'mailFailed', 'The SMTP server did not accept the sign-in e-mail');
  }

  // Stored after the send, so that a failed send leaves the previous code valid.
  await saveSignInCode(createKeyedHash(email, hashKey), {
    codeHash: hashCode(email, code, hashKey),
    expiresAt: new Date(now.getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
};

const createExpiredCodeError = () =>
  new ApiError(400, 'codeExpired', 'email has no pending code; call requestSignInCode');

const incrementAttemptCount = (storedCode, now) => {
  if (!storedCode || storedCode.expiresAt <= now) {
    throw createExpiredCodeError();
  }
  if (storedCode.attemptCount >= MAX_ATTEMPT_COUNT) {
    const message = `The code had its ${MAX_ATTEMPT_COUNT} attempts; call requestSignInCode`;
    throw new ApiError(400, 'tooManyAttempts', message);
  }
  return { ...storedCode, attemptCount: storedCode.attemptCount + 1 };
};

/** Deletes and returns the pending code of `emailHash` if it has `codeHash`, and throws otherwise. */
const consumeSignInCode = async (emailHash, codeHash, now) => {
  // The attempt is stored before the comparison, so concurrent requests cannot exceed the limit.
  const pendingCode = await updateSignInCode(emailHash, (storedCode) =>
    incrementAttemptCount(storedCode, now),
  );
  if (!crypto.timingSafeEqual(Buffer.from(pendingCode.codeHash), Buffer.from(codeHash))) {
    throw new ApiError(400, 'wrongCode', 'code does not match the pending code of email');
  }
  await updateSignInCode(emailHash, (storedCode) => {
    if (storedCode?.codeHash !== codeHash) {
      throw createExpiredCodeError();
    }
    return null;
  });
  return pendingCode;
};

/** Returns a custom token for a correct `code`. If no token is issued, the code stays valid. */
const exchangeSignInCode = async ({ email, code }, { now, hashKey }) => {
  const emailHash = createKeyedHash(email, hashKey);
  const consumedCode = await consumeSignInCode(emailHash, hashCode(email, code, hashKey), now);
  try {
    return await pTimeout(issueCustomToken(email), { milliseconds: TOKEN_TIMEOUT_MS });
  } catch (error) {
    const restoredCode = { ...consumedCode, attemptCount: consumedCode.attemptCount - 1 };
    await updateSignInCode(emailHash, (newerCode) => newerCode ?? restoredCode);
    throw error;
  }
};

module.exports = { sendSignInCode, exchangeSignInCode };
