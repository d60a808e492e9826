// Importing this module connects the Admin SDK, so tests can also call the backend's models.
const assert = require('node:assert/strict');
const { initializeApp } = require('firebase-admin/app');
const { createApiClient } = require('../../backend/test/support/apiClient');
const { createTestAccount } = require('../../backend/test/support/testAccounts');
const { findSignInCode } = require('../../dev/server/inbox');
const { PROJECT_ID } = require('../../dev/stack/addresses');
const { loadSampleData } = require('../../dev/sampleData/loadSampleData');
const { API_URL, AUTH_URL, DEV_SERVER_URL, FIRESTORE_URL } = require('./stackAddresses');
const { waitUntil } = require('./waitUntil');

initializeApp();

const sendRequest = async (method, url) => {
  const response = await fetch(url, { method });
  assert.ok(response.ok, `${method} ${url} returned ${response.status}`);
  return response.json();
};

const guest = createApiClient(() => API_URL);

/** Creates an account. Resolves to its `user` and the methods of an API client that acts as it. */
const createMember = async (userFields) => {
  const { user, idToken } = await createTestAccount(userFields);
  return { user, ...createApiClient(() => API_URL, { Authorization: `Bearer ${idToken}` }) };
};

const createEditor = (userFields) => createMember({ ...userFields, role: 'editor' });

/** Resolves to the code in the newest message to `email`, once one differs from `previousCode`. */
const readSignInCode = (email, previousCode) =>
  waitUntil(async () => {
    const [message] = await sendRequest(
      'GET',
      `${DEV_SERVER_URL}/mail?to=${encodeURIComponent(email)}`,
    );
    const code = message && findSignInCode(message);
    return code !== previousCode && code;
  });

const clearData = async () => {
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  await sendRequest('DELETE', `${AUTH_URL}/${projectPath}/accounts`);
  await sendRequest('DELETE', `${FIRESTORE_URL}/${projectPath}/databases/(default)/documents`);
};

/** Replaces every account and document with the sample data. */
const resetData = async () => {
  await clearData();
  await Promise.all([
    loadSampleData(new Date()),
    sendRequest('POST', `${DEV_SERVER_URL}/jobs/refreshNews`),
  ]);
};

module.exports = { guest, createMember, createEditor, readSignInCode, clearData, resetData };
