// Accounts in Firebase Authentication.
const { getAuth } = require('firebase-admin/auth');

const ignoreMissingAccount = (error) => {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
  return null;
};

/** The result's `emailVerified` can be false: any account can claim an address without proof. */
const findAuthAccount = (email) => getAuth().getUserByEmail(email).catch(ignoreMissingAccount);

const createVerifiedAuthAccount = (email) => getAuth().createUser({ email, emailVerified: true });

/** Frees the account's address. The Admin SDK cannot remove one, only replace it. */
const detachEmail = (uid) => getAuth().updateUser(uid, { email: `${uid}@unverified.invalid` });

const deleteAuthAccount = (uid) => getAuth().deleteUser(uid).catch(ignoreMissingAccount);

module.exports = { findAuthAccount, createVerifiedAuthAccount, detachEmail, deleteAuthAccount };
