const { getAuth } = require('firebase-admin/auth');
const { findDeletionMarker } = require('../../models/accountDeletionModel');
const {
  createVerifiedAuthAccount,
  deleteAuthAccount,
  detachEmail,
  findAuthAccount,
} = require('../../models/authAccountModel');
const { ApiError } = require('../../utils/ApiError');

const findOrCreateAuthAccount = async (email) => {
  const account = await findAuthAccount(email);
  if (!account) {
    return createVerifiedAuthAccount(email);
  }
  if (!account.emailVerified) {
    // Whoever claimed the address without proof still holds that account's credentials.
    await detachEmail(account.uid);
    return createVerifiedAuthAccount(email);
  }
  if (await findDeletionMarker(account.uid)) {
    await deleteAuthAccount(account.uid);
    return createVerifiedAuthAccount(email);
  }
  return account;
};

/** Returns a custom token for the account of `email`, whose owner has just proved to hold it. */
const issueCustomToken = async (email) => {
  const account = await findOrCreateAuthAccount(email);
  if (account.disabled) {
    throw new ApiError(403, 'accountDisabled', 'The account of email is disabled');
  }
  return getAuth().createCustomToken(account.uid);
};

module.exports = { issueCustomToken };
