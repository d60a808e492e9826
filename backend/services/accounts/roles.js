const { findAuthAccount } = require('../../models/authAccountModel');
const { updateUser } = require('../../models/userModel');

const ROLES = ['editor', 'member'];

const setRole = async (email, role) => {
  if (!ROLES.includes(role)) {
    throw new Error(`role must be ${ROLES.join(' or ')}; received ${role}`);
  }
  const account = await findAuthAccount(email.trim().toLowerCase());
  const isUpdated = account?.emailVerified && (await updateUser(account.uid, { role }));
  if (!isUpdated) {
    throw new Error(`No member has the verified address ${email}; its owner must sign in first`);
  }
};

module.exports = { setRole };
