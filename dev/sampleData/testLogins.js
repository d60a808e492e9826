const { getAuth } = require('firebase-admin/auth');
const { commitBatch } = require('../../backend/models/database');
const { buildNewUser, writeUser } = require('../../backend/models/userModel');

const TEST_LOGINS = [
  { email: 'fan@estruendo.test', role: 'member', displayName: 'Lucía' },
  { email: 'editor@estruendo.test', role: 'editor', displayName: 'Redacción' },
];

const createTestLogins = async (now) => {
  for (const { email, ...userFields } of TEST_LOGINS) {
    const { uid } = await getAuth().createUser({ email, emailVerified: true });
    const user = { ...buildNewUser({ authId: uid, email, now }), ...userFields };
    await commitBatch((batch) => writeUser(batch, user));
  }
};

module.exports = { TEST_LOGINS, createTestLogins };
