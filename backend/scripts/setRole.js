// Grants or revokes the editor role, with the operator's Application Default Credentials.
const { initializeApp } = require('firebase-admin/app');
const { getRequiredSetting } = require('../config/settings');
const { setRole } = require('../services/accounts/roles');

const runCommand = async ([email, role]) => {
  if (!role) {
    throw new Error('Usage: npm run role -- ADDRESS editor|member');
  }
  initializeApp({ projectId: getRequiredSetting('GOOGLE_CLOUD_PROJECT') });
  await setRole(email, role);
  console.log(`${email} now has the role ${role}`);
};

runCommand(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
