const { randomUUID } = require('node:crypto');
const { getAuth } = require('firebase-admin/auth');
const { commitBatch } = require('../../models/database');
const { buildNewUser, writeUser } = require('../../models/userModel');

/** Exchanges `customToken` for an ID token at the Auth emulator. */
const exchangeCustomToken = async (customToken) => {
  const host = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const response = await fetch(
    `http://${host}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ token: customToken, returnSecureToken: true }),
    },
  );
  return (await response.json()).idToken;
};

/** Creates an Auth account and its User with `userFields`. Resolves to `{ user, idToken }`. */
const createTestAccount = async (userFields = {}) => {
  const email = userFields.email ?? `${randomUUID()}@example.com`;
  const { uid } = await getAuth().createUser({ email, emailVerified: true });
  const user = { ...buildNewUser({ authId: uid, email, now: new Date() }), ...userFields };
  await commitBatch((batch) => writeUser(batch, user));
  return { user, idToken: await exchangeCustomToken(await getAuth().createCustomToken(uid)) };
};

module.exports = { exchangeCustomToken, createTestAccount };
