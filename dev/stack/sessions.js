const assert = require('node:assert/strict');
const { getAuth } = require('firebase-admin/auth');
const { PROJECT_ID } = require('./addresses');

/** Keeps members signed in after a restart: the Auth emulator's import revokes all their tokens. */
const restoreSessions = async () => {
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const url = `http://${host}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`;
  const { users } = await getAuth().listUsers();
  for (const { uid } of users) {
    const response = await fetch(url, {
      method: 'POST',
      // `owner` is the emulator's documented administrator token.
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ localId: uid, validSince: '0' }),
    });
    assert.ok(response.ok, `accounts:update returned ${response.status} for ${uid}`);
  }
};

module.exports = { restoreSessions };
