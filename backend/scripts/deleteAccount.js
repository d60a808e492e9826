// Deletes the account of a member who asked by e-mail, with Application Default Credentials.
const { initializeApp } = require('firebase-admin/app');
const { getRequiredSetting } = require('../config/settings');
const { deleteAccountByEmail } = require('../services/accounts/accountDeletion');

const deleteAccount = async (email) => {
  if (!email) {
    throw new Error('Usage: node backend/scripts/deleteAccount.js ADDRESS');
  }
  const hashKey = getRequiredSetting('HASH_KEY');
  initializeApp({ projectId: getRequiredSetting('GOOGLE_CLOUD_PROJECT') });
  await deleteAccountByEmail(email, { now: new Date(), hashKey });
  console.log(`The account of ${email} is deleted`);
};

deleteAccount(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
