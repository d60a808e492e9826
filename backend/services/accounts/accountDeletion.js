const { SECOND_MS } = require('@estruendo/common/durations');
const logger = require('firebase-functions/logger');
const { default: pTimeout } = require('p-timeout');
const { deleteAccountDocuments } = require('../../models/accountDataModel');
const { replaceUserWithDeletionMarker } = require('../../models/accountDeletionModel');
const { deleteAuthAccount, findAuthAccount } = require('../../models/authAccountModel');
const { deleteRateLimitWindows } = require('../../models/rateLimitModel');
const { deleteSignInCode } = require('../../models/signInCodeModel');
const { createKeyedHash } = require('../../utils/keyedHash');
const { describeError } = require('../../utils/redaction');

// Below the request's timeout, which would report a failure for an account that is already closed.
const PURGE_TIMEOUT_MS = 12 * SECOND_MS;

/** Deletes all that `userId` identifies, and returns whether it found a document. Idempotent. */
const purgeAccount = async (userId, hashKey) => {
  await deleteAuthAccount(userId);
  const [hasFoundDocuments, windowCount] = await Promise.all([
    deleteAccountDocuments(userId),
    deleteRateLimitWindows(createKeyedHash(userId, hashKey)),
  ]);
  return hasFoundDocuments || windowCount > 0;
};

const startAccountDeletion = async (user, { now, hashKey }) => {
  // Deleted first, so that the marker needs no trace of the address.
  const emailHash = createKeyedHash(user.email, hashKey);
  await Promise.all([deleteSignInCode(emailHash), deleteRateLimitWindows(emailHash)]);

  await replaceUserWithDeletionMarker(user.id, now);
  try {
    await pTimeout(purgeAccount(user.id, hashKey), { milliseconds: PURGE_TIMEOUT_MS });
  } catch (error) {
    // Access has ended and finishAccountDeletions repeats the purge, so the request succeeded.
    logger.error('Account purge interrupted', describeError(error));
  }
};

const deleteAccountByEmail = async (email, context) => {
  const account = await findAuthAccount(email.trim().toLowerCase());
  if (!account?.emailVerified) {
    throw new Error(`No account has the verified address ${email}`);
  }
  await startAccountDeletion({ id: account.uid, email: account.email }, context);
};

module.exports = { purgeAccount, startAccountDeletion, deleteAccountByEmail };
