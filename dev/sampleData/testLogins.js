const {
  createVerifiedAuthAccount,
  findAuthAccount,
} = require('../../backend/models/authAccountModel');
const { commitBatch } = require('../../backend/models/database');
const { buildNewUser, writeUser } = require('../../backend/models/userModel');

const TEST_LOGINS = [
  { email: 'fan@estruendo.test', role: 'member', displayName: 'Lucía' },
  { email: 'editor@estruendo.test', role: 'editor', displayName: 'Redacción' },
];

const createTestLogins = async (now) => {
  for (const { email, ...userFields } of TEST_LOGINS) {
    // An interrupted first start can leave the account without its User.
    const { uid } = (await findAuthAccount(email)) ?? (await createVerifiedAuthAccount(email));
    const user = { ...buildNewUser({ authId: uid, email, now }), ...userFields };
    await commitBatch((batch) => writeUser(batch, user));
  }
};

module.exports = { TEST_LOGINS, createTestLogins };
